import { useUnreadCount } from '../data/notices';
import type { Destination } from './destinations';
import { NavigationLink } from './navigation-link';

const MAX_STACKED_FONT_SCALE = 1.4;

export function Shortcuts({
  destinations,
  layout,
}: {
  destinations: Destination[];
  layout: 'stacked' | 'inline';
}) {
  const unreadCount = useUnreadCount();
  return destinations.map((destination) => (
    <NavigationLink
      key={destination}
      destination={destination}
      layout={layout}
      unreadCount={destination === 'inbox' ? unreadCount : 0}
      maxFontScale={layout === 'stacked' ? MAX_STACKED_FONT_SCALE : undefined}
    />
  ));
}
