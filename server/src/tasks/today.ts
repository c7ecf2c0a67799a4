import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import { isAfterRecent } from '../db/is-after-recent';
import type { SqlValue } from '../db/precompile';
import {
  safeguardingColumns,
  selectCardColumns,
  selectPrivateFields,
  signupObject,
  type Reader,
} from './task-columns';

/** The result of `getTodayWindow`, or the corresponding parameters of a precompiled query. */
type TodayWindow = Record<'endsAfter' | 'startsBy', SqlValue<Instant>>;

/** A JSON array of `TodayTask`. */
export function selectTodayTasks(reader: Reader, { endsAfter, startsBy }: TodayWindow) {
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
    where signups.user_id = ${reader.viewer.id}
      and signups.status in ('confirmed', 'started', 'finished', 'no_show')
      and ${isAfterRecent('signups.slot_end', endsAfter)} and signups.slot_start <= ${startsBy}
  )`;
}
