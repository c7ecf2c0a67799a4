import { hasRole } from '@volunteer/core/roles';
import type { Me } from '@volunteer/core/schemas/account';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { DateFruitIcon } from '../ui/date-fruit';

export const DESTINATIONS = {
  tasks: { path: '/', icon: HandHeart },
  myTasks: { path: '/my-tasks', icon: CalendarCheck },
  dates: { path: '/dates', icon: DateFruitIcon },
  organise: { path: '/organise', icon: ClipboardList },
  settings: { path: '/settings', icon: Settings },
  coordinate: { path: '/coordinate', icon: ShieldCheck },
  inbox: { path: '/inbox', icon: Inbox },
};
export type Destination = keyof typeof DESTINATIONS;

export function listTabs(user: Me): Destination[] {
  if (user.suspended) return ['tasks', 'settings'];
  return hasRole(user, 'organiser')
    ? ['tasks', 'myTasks', 'dates', 'organise', 'settings']
    : ['tasks', 'myTasks', 'dates', 'settings'];
}

/** The destinations that a phone shows in the header, because the tabs already fill its width. */
export function listShortcuts(user: Me): Destination[] {
  return hasRole(user, 'coordinator') && !user.suspended ? ['coordinate', 'inbox'] : ['inbox'];
}
