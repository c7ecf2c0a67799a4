import type { Me } from '@volunteer/core/schemas/account';
import { listShortcuts } from './destinations';
import { NavigationLink } from './navigation-link';

export function Shortcuts({ user, layout }: { user: Me; layout: 'stacked' | 'inline' }) {
  return listShortcuts(user).map((destination) => (
    <NavigationLink key={destination} destination={destination} layout={layout} />
  ));
}
