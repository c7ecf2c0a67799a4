import type { Locale } from '@volunteer/core/locales';
import { CHILDREN_PERIOD_DAYS } from '@volunteer/core/signups/eligibility';
import { LIVE_STATUSES } from '@volunteer/core/signups/status';
import { addMinutes, DAY, type Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Database } from '../db/database';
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
    .where(sql<boolean>`signups.user_id = any(${userIds})`)
    .where('signups.status', 'in', LIVE_STATUSES)
    .where('slotEnd', '>', addMinutes(instant, -(CHILDREN_PERIOD_DAYS + 1) * DAY))
    .orderBy('slotEnd')
    .execute();
}
