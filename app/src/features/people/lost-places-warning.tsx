import type { HistoryEntry } from '@volunteer/core/schemas/people';
import { formatDayAndTime } from '@volunteer/core/time/format';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { FactRow } from '../../ui/fact-row';

/** Lists the `signups` that a change will cancel. Renders nothing if there are none. */
export function LostPlacesWarning({ signups }: { signups: HistoryEntry[] }) {
  const { t, locale } = useI18n();
  if (signups.length === 0) return null;
  return (
    <Banner tone="danger" message={t('people.dbs.lostPlaces')}>
      {signups.map(({ id, title, slotStart }) => (
        <FactRow
          key={id}
          bold
          icon={CalendarX}
          text={title}
          direction="auto"
          hint={formatDayAndTime(slotStart, locale)}
        />
      ))}
    </Banner>
  );
}
