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

/** True for a signup that is in the future or under way. */
export function isUpcomingCommitment({ status, slotEnd }: Commitment, now: Instant): boolean {
  return UNFINISHED_STATUSES.includes(status) && isAfter(slotEnd, now);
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
  const upcoming = commitments.filter((entry) => isUpcomingCommitment(entry, now));
  const confirmed = upcoming.filter((entry) => entry.status !== 'pending');
  const pending = upcoming.filter((entry) => entry.status === 'pending');

  const kept = commitments.filter((entry) => !isUpcomingCommitment(entry, now));
  for (const entry of [...confirmed, ...pending]) {
    if (decideEligibility(entry, { ...record, suspended: false, commitments: kept }, entry).ok)
      kept.push(entry);
  }
  return upcoming.filter((entry) => !kept.includes(entry));
}
