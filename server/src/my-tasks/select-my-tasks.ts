import type { MyTask } from '@volunteer/core/schemas/tasks';
import { sql, type RawBuilder } from 'kysely';
import { toJsonArray } from '../db/json';
import { HISTORY_PAGE_SIZE, instantAndIdKey, parseCursor, toPage } from '../http/pagination';
import { safeguardingColumns, selectCardColumns, signupObject, type Reader } from '../tasks/task-columns';

function selectRows(reader: Reader, condition: RawBuilder<unknown>) {
  return sql`
    select ${selectCardColumns(reader)}, ${safeguardingColumns}, ${signupObject} as "mySignup"
    from signups join tasks on tasks.id = signups.task_id
    where signups.user_id = ${reader.viewer.id} and ${condition}`;
}

/** A JSON array of `MyTask`: all the viewer's signups that meet `condition`, soonest first. */
export function selectMyTasks(reader: Reader, condition: RawBuilder<unknown>) {
  return toJsonArray(sql`${selectRows(reader, condition)} order by signups.slot_start`);
}

/** As `selectMyTasks`, but latest first and one page at a time. Pass the result to `toHistoryPage`. */
export function selectHistory(reader: Reader, condition: RawBuilder<unknown>, cursor: string | undefined) {
  const before = parseCursor(cursor, instantAndIdKey);
  const isBeforeCursor = before
    ? sql`(signups.slot_end, signups.id) < (${before[0]}, ${before[1]})`
    : sql`true`;
  return toJsonArray(sql`
    ${selectRows(reader, condition)} and ${isBeforeCursor}
    order by signups.slot_end desc, signups.id desc limit ${sql.lit(HISTORY_PAGE_SIZE + 1)}`);
}

export function toHistoryPage(rows: MyTask[]) {
  return toPage(rows, ({ mySignup }) => [mySignup.slotEnd, mySignup.id], HISTORY_PAGE_SIZE);
}
