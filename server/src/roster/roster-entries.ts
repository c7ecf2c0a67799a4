import type { Locale } from '@volunteer/core/locales';
import { ineligibleReasonSchema, type RosterEntry, type RosterTask } from '@volunteer/core/schemas/roster';
import { decideEligibility, type VolunteerFacts } from '@volunteer/core/signups/eligibility';
import type { CancelReason } from '@volunteer/core/signups/status';
import { sql } from 'kysely';
import type { Viewer } from '../access/viewer';
import { selectVolunteerFacts } from '../signups/volunteer-facts';
import {
  safeguardingColumns,
  selectCardColumns,
  unfinishedStatuses,
  type Reader,
} from '../tasks/task-columns';

/** If `ineligible` were the only hidden reason, its absence would reveal it. */
const REASONS_HIDDEN_FROM_ORGANISERS: (CancelReason | null)[] = ['ineligible', 'withdrawn', 'cannot_come'];

export interface EntryRow extends Omit<RosterEntry, 'eligible' | 'ineligibleReason'> {
  volunteer: VolunteerFacts | null;
}

/** The fields of `RosterTask`. Expects the table `tasks` in scope. */
export function selectRosterTask(reader: Reader) {
  return sql`(
    select to_json(task) from (
      select ${selectCardColumns(reader)}, ${safeguardingColumns},
        tasks.organiser_id as "organiserId", tasks.min_minutes as "minMinutes"
    ) as task
  )`;
}

/** The fields of `EntryRow`. Expects the tables `signups` and `tasks` in scope. */
export function selectEntryColumns(locale: Locale) {
  return sql`
    signups.id, signups.user_id as "userId", signups.status, signups.cancel_reason as "cancelReason",
    coalesce(signups.guest_name, (select display_name from users where id = signups.user_id)) as "displayName",
    signups.guest_name is not null as "isGuest",
    to_instant(signups.slot_start) as "slotStart", to_instant(signups.slot_end) as "slotEnd",
    to_instant(signups.started_at) as "startedAt", to_instant(signups.finished_at) as "finishedAt",
    signups.finish_estimated as "finishEstimated",
    case when signups.status in ${unfinishedStatuses}
      then ${selectVolunteerFacts(sql.ref('signups.user_id'), locale)}
    end as volunteer`;
}

/** Reduces the volunteer's DBS record to what `viewer` may know of it. */
export function toRosterEntry(
  { volunteer, ...entry }: EntryRow,
  task: RosterTask,
  viewer: Viewer,
): RosterEntry {
  const eligibility = volunteer && decideEligibility(task, volunteer, entry);
  const eligible = eligibility?.ok ?? null;

  if (viewer.role === 'coordinator') {
    const ineligibleReason =
      eligibility?.ok === false ? ineligibleReasonSchema.parse(eligibility.code) : null;
    return { ...entry, eligible, ineligibleReason };
  }
  const cancelReason = REASONS_HIDDEN_FROM_ORGANISERS.includes(entry.cancelReason)
    ? null
    : entry.cancelReason;
  return { ...entry, eligible, ineligibleReason: null, cancelReason };
}
