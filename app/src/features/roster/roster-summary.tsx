import { needsHelp } from '@volunteer/core/outreach/needs';
import { isOnRegister } from '@volunteer/core/reports/register-table';
import type { Roster, RosterEntry } from '@volunteer/core/schemas/roster';
import { useNow } from '../../data/use-now';
import { useI18n } from '../../i18n/use-i18n';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { hasCheckInOpened } from './check-in';
import { sumReceivedQuantity } from './items-view';
import { ProgressRow } from './progress-row';
import { RecruitButtons } from './recruit-buttons';

const MAX_RATING = 5;

export function RosterSummary({ roster, entries }: { roster: Roster; entries: RosterEntry[] }) {
  const { t } = useI18n();
  const now = useNow();
  const { task, itemNeeds, averageRating } = roster;
  if (task.status === 'draft' || task.status === 'cancelled') return null;

  const expectedEntries = entries.filter(isOnRegister);
  const arrivedCount = expectedEntries.filter((entry) => entry.startedAt !== null).length;
  const quantityNeeded = itemNeeds.reduce((sum, need) => sum + need.quantityNeeded, 0);
  const quantityPledged = quantityNeeded - task.itemsRemaining;
  const hasOffers = entries.length > 0 || quantityPledged > 0;
  const isDone = task.status === 'done';
  const showsArrivals = expectedEntries.length > 0 && hasCheckInOpened(task, now);
  const showsReceipts = quantityPledged > 0 && hasCheckInOpened(task, now);
  return (
    <Card accessibilityLabel={t('roster.summary.label')}>
      {needsHelp(task, now) && !hasOffers && (
        <Banner tone="success" message={t('roster.summary.published')} />
      )}
      {task.capacity > 0 && !(isDone && showsArrivals) && (
        <ProgressRow
          label={t('roster.summary.places')}
          value={task.capacity - task.placesLeft}
          total={task.capacity}
        />
      )}
      {showsArrivals && (
        <ProgressRow
          label={t('roster.summary.arrived')}
          value={arrivedCount}
          total={expectedEntries.length}
        />
      )}
      {quantityNeeded > 0 && !showsReceipts && (
        <ProgressRow label={t('roster.summary.pledged')} value={quantityPledged} total={quantityNeeded} />
      )}
      {showsReceipts && (
        <ProgressRow
          label={t('roster.summary.received')}
          value={sumReceivedQuantity(itemNeeds.flatMap((need) => need.pledges))}
          total={quantityPledged}
        />
      )}
      {averageRating !== null && (
        <ProgressRow label={t('roster.summary.rating')} value={averageRating} total={MAX_RATING} />
      )}
      {needsHelp(task, now) && <RecruitButtons taskId={task.id} />}
    </Card>
  );
}
