import { listIneligibleCommitments } from '@volunteer/core/safeguarding/dbs';
import type { Person } from '@volunteer/core/schemas/people';
import type { DbsRecord } from '@volunteer/core/signups/eligibility';
import { isolateText } from '@volunteer/core/text/bidi';
import { formatDayAndTime } from '@volunteer/core/time/format';
import { useNow } from '../../data/use-now';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';

/** Lists the signups that saving `record` would cancel, by the rule that the server applies. */
export function LostPlacesWarning({ person, record }: { person: Person; record: DbsRecord }) {
  const { t, locale } = useI18n();
  const lines = listIneligibleCommitments(record, person.commitments, useNow()).map(
    ({ title, slotStart }) => `${isolateText(title)} · ${formatDayAndTime(slotStart, locale)}`,
  );
  if (lines.length === 0) return null;
  return <Banner tone="danger" title={t('people.dbs.lostPlaces')} message={lines.join('\n')} />;
}
