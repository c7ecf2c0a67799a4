import type { AttentionKind } from '@volunteer/core/safeguarding/attention';
import type { AttentionRow } from '@volunteer/core/schemas/safeguarding';
import { formatDayAndTime } from '@volunteer/core/time/format';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserSearch from 'lucide-react-native/icons/user-search';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { formatDayOf } from '../../../i18n/format-instant';
import { useI18n } from '../../../i18n/use-i18n';
import type { IconSource } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';

const TASK_PATH = '/organise';
const PERSON_PATH = '/coordinate/people';

/** `path` is the screen on which a row of that kind is resolved. */
const TARGETS: Record<AttentionKind, { icon: IconSource; path: string }> = {
  visit_alerts: { icon: House, path: TASK_PATH },
  concerns: { icon: Flag, path: '/coordinate/concerns' },
  missing_leads: { icon: UserX, path: TASK_PATH },
  incomplete_pairs: { icon: Users, path: TASK_PATH },
  returned_contacts: { icon: UserSearch, path: PERSON_PATH },
  unchecked_leads: { icon: ShieldAlert, path: PERSON_PATH },
  dbs_requests: { icon: MessageCircle, path: PERSON_PATH },
  children_limit: { icon: ShieldAlert, path: PERSON_PATH },
  dbs_expiries: { icon: CalendarClock, path: PERSON_PATH },
  no_shows: { icon: CalendarX, path: PERSON_PATH },
};

export function AttentionLink({ kind, row }: { kind: AttentionKind; row: AttentionRow }) {
  const { t, locale } = useI18n();
  const { icon, path } = TARGETS[kind];
  const fallbackTitle = t(kind === 'concerns' ? 'safeguarding.concerns.detailTitle' : 'people.unnamed');
  const replace = { when: formatDayAndTime(row.at, locale), day: formatDayOf(row.at, locale) };
  return (
    <ListRow
      icon={icon}
      danger={kind === 'visit_alerts'}
      title={row.title || fallbackTitle}
      subtitle={t(`safeguarding.attention.rows.${kind}`, { replace })}
      href={`${path}/${row.id}`}
    />
  );
}
