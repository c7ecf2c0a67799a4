import type { Locale } from '@volunteer/core/locales';
import { CHILDREN_PERIOD_DAYS } from '@volunteer/core/signups/eligibility';
import { LIVE_STATUSES } from '@volunteer/core/signups/status';
import { addMinutes, DAY, type Instant } from '@volunteer/core/time/instant';
import type { Database } from '../db/database';
import { isAfterRecent } from '../db/is-after-recent';
import { isOneOf } from '../db/is-one-of';
import { selectTaskTitle } from '../tasks/task-title';

/** Selects every signup as a `HistoryEntry`. */
export function selectHistory(db: Database, locale: Locale) {
  return db
    .selectFrom('signups')
    .innerJoin('tasks', 'tasks.id', 'signups.taskId')
    .select(['signups.id', 'signups.status', 'taskId', 'cancelReason', 'slotStart', 'slotEnd'])
    .select(['children', 'atHome', 'needsDbs', 'datesAwarded', selectTaskTitle(locale).as('title')]);
}

/** Lists the live signups that, at `instant`, are upcoming or still count towards the limit on days with children. */
export function listCommitments(db: Database, userIds: string[], instant: Instant, locale: Locale) {
  return selectHistory(db, locale)
    .select('signups.userId')
    .where(isOneOf('signups.user_id', userIds))
    .where('signups.status', 'in', LIVE_STATUSES)
    .where(isAfterRecent('signups.slot_end', addMinutes(instant, -(CHILDREN_PERIOD_DAYS + 1) * DAY)))
    .orderBy('slotEnd')
    .execute();
}
