import { decideEligibility, type Commitment, type DbsRecord } from '../signups/eligibility';
import { UNFINISHED_STATUSES } from '../signups/status';
import { isAfter, type Instant } from '../time/instant';
import { getDaysBetween, type Day } from '../time/london';

/** A warning is sent this many days before a check expires. */
export const DBS_WARNING_DAYS = [60, 30, 7];
export const FIRST_DBS_WARNING_DAYS = Math.max(...DBS_WARNING_DAYS);

export const NO_DBS_RECORD: DbsRecord = { dbsVerified: false, dbsExpiry: null, dbsCovers: null };

type DbsStatus = 'none' | 'valid' | 'expiring' | 'expired';

export function getDbsStatus({ dbsVerified, dbsExpiry }: DbsRecord, today: Day): DbsStatus {
  if (!dbsVerified || dbsExpiry === null) return 'none';
  if (dbsExpiry < today) return 'expired';
  return getDaysBetween(today, dbsExpiry) <= FIRST_DBS_WARNING_DAYS ? 'expiring' : 'valid';
}

interface FlaggedCommitment extends Commitment {
  atHome: boolean;
  needsDbs: boolean;
}

/**
 * Returns the future and under-way entries of `commitments` that `record` does not permit. `commitments`
 * must be in time order, so that the earliest days with children are kept and only the excess is lost.
 */
export function listIneligibleCommitments<Entry extends FlaggedCommitment>(
  record: DbsRecord,
  commitments: Entry[],
  now: Instant,
): Entry[] {
  const isUpcoming = (entry: Entry) =>
    UNFINISHED_STATUSES.includes(entry.status) && isAfter(entry.slotEnd, now);
  const upcoming = commitments.filter(isUpcoming);
  const confirmed = upcoming.filter((entry) => entry.status !== 'pending');
  const pending = upcoming.filter((entry) => entry.status === 'pending');

  const kept = commitments.filter((entry) => !isUpcoming(entry));
  for (const entry of [...confirmed, ...pending]) {
    if (decideEligibility(entry, { ...record, suspended: false, commitments: kept }, entry).ok)
      kept.push(entry);
  }
  return upcoming.filter((entry) => !kept.includes(entry));
}
