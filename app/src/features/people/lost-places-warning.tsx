import type { HistoryEntry } from '@volunteer/core/schemas/people';
import { isolateText } from '@volunteer/core/text/bidi';
import { formatDayAndTime } from '@volunteer/core/time/format';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';

/** Lists the `signups` that a change will cancel. Renders nothing if there are none. */
export function LostPlacesWarning({ signups }: { signups: HistoryEntry[] }) {
  const { t, locale } = useI18n();
  if (signups.length === 0) return null;
  const lines = signups.map(
    ({ title, slotStart }) => `${isolateText(title)} · ${formatDayAndTime(slotStart, locale)}`,
  );
  return <Banner tone="danger" title={t('people.dbs.lostPlaces')} message={lines.join('\n')} />;
}
