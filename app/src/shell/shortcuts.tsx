import type { Me } from '@volunteer/core/schemas/account';
import { useUnreadCount } from '../data/notices';
import { listShortcuts } from './destinations';
import { NavigationLink } from './navigation-link';

export function Shortcuts({ user, layout }: { user: Me; layout: 'stacked' | 'inline' }) {
  const unreadCount = useUnreadCount();
  return listShortcuts(user).map((destination) => (
    <NavigationLink
      key={destination}
      destination={destination}
      layout={layout}
      unreadCount={destination === 'inbox' ? unreadCount : 0}
    />
  ));
}
