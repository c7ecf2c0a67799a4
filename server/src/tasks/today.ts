import { CLOSE_AFTER_MINUTES } from '@volunteer/core/signups/attendance';
import { sql } from 'kysely';
import {
  safeguardingColumns,
  selectCardColumns,
  selectPrivateFields,
  signupObject,
  type Reader,
} from './task-columns';

/** A JSON array of `TodayTask`: the viewer's slots that ended today, are under way or start within 24 hours. */
export function selectTodayTasks(reader: Reader) {
  const { viewer, now } = reader;
  // A slot that ended just before midnight still needs its finish button.
  const endedAfter = sql`least(
    get_london_day_end(get_london_day(${now}) - 1),
    ${now}::timestamptz - make_interval(mins => ${sql.lit(CLOSE_AFTER_MINUTES)})
  )`;
  return sql`(
    select coalesce(
      jsonb_agg(to_jsonb(task) || coalesce(${selectPrivateFields(reader)}::jsonb, '{}') order by signups.slot_start),
      '[]'
    )
    from signups
    join tasks on tasks.id = signups.task_id
    cross join lateral (
      select ${selectCardColumns(reader)}, ${safeguardingColumns}, ${signupObject} as "mySignup"
    ) as task
    where signups.user_id = ${viewer.id}
      and signups.status in ('confirmed', 'started', 'finished', 'no_show')
      and signups.slot_end > ${endedAfter} and signups.slot_start <= ${now}::timestamptz + interval '24 hours'
  )`;
}
