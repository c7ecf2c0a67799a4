import type { Locale } from '@volunteer/core/locales';
import { addMinutes, DAY, type Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Context } from '../context';
import { liveStatuses } from '../tasks/task-columns';
import { selectTaskTitle } from '../tasks/task-title';

const HISTORY_MINUTES = 90 * DAY;

export interface CalendarEntry {
  uid: string;
  /** Increases with each edit of the task, and when the signup is approved or ended. */
  sequence: number;
  revisedAt: Instant;
  state: 'pending' | 'confirmed' | 'cancelled' | 'pledged';
  startsAt: Instant;
  endsAt: Instant;
  taskId: string;
  title: string;
  areaName: string;
  atHome: boolean;
  children: boolean;
}

/** Returns one entry per signup of `user`, and one per task to which they have only pledged items. */
export async function listCalendarEntries(
  { db, now }: Context,
  user: { id: string; locale: Locale },
): Promise<CalendarEntry[]> {
  const earliestEndAt = addMinutes(now, -HISTORY_MINUTES);
  const taskColumns = sql`
    tasks.id as task_id, ${selectTaskTitle(user.locale)} as title, tasks.area_name, tasks.at_home, tasks.children`;
  const isEnded = sql`(signups.status in ('cancelled', 'declined'))`;

  const { rows } = await sql<CalendarEntry>`
    select signups.id as uid,
      tasks.version - 1 + (tasks.needs_approval and signups.confirmed_at is not null)::int + ${isEnded}::int
        as sequence,
      greatest(tasks.updated_at, signups.created_at, signups.confirmed_at, signups.cancelled_at) as revised_at,
      case when ${isEnded} then 'cancelled' when signups.status = 'pending' then 'pending' else 'confirmed' end
        as state,
      signups.slot_start as starts_at, signups.slot_end as ends_at, ${taskColumns}
    from signups join tasks on tasks.id = signups.task_id
    where signups.user_id = ${user.id} and signups.slot_end > ${earliestEndAt}
    union all
    select md5(tasks.id::text || pledges.user_id::text)::uuid, tasks.version - 1,
      greatest(tasks.updated_at, min(pledges.created_at)), 'pledged', tasks.starts_at, tasks.ends_at, ${taskColumns}
    from pledges join tasks on tasks.id = pledges.task_id
    where pledges.user_id = ${user.id} and tasks.ends_at > ${earliestEndAt} and not exists (
      select from signups where task_id = tasks.id and user_id = pledges.user_id and status in ${liveStatuses}
    )
    group by tasks.id, pledges.user_id
    order by starts_at, uid
  `.execute(db);
  return rows;
}
