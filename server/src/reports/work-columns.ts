// SQL fragments that make the report and the statement count the same work on the same days.
import { MIN_MINUTES_WORKED } from '@volunteer/core/signups/dates';
import type { Day } from '@volunteer/core/time/london';
import { sql, type RawBuilder } from 'kysely';

/** London days, both included, as values or as SQL expressions. */
export interface SqlPeriod {
  firstDay: Day | RawBuilder<unknown>;
  lastDay: Day | RawBuilder<unknown>;
}

/** `getMinutesWorked` for the finished row of `signups` in scope. */
export const minutesWorked = sql`greatest(
  ${sql.lit(MIN_MINUTES_WORKED)}, floor(date_part('epoch', signups.finished_at - signups.started_at) / 60)::int
)`;

export function isInPeriod(instant: RawBuilder<unknown>, { firstDay, lastDay }: SqlPeriod) {
  return sql`
    ${instant} >= ${firstDay}::date::timestamp at time zone 'Europe/London'
    and ${instant} < (${lastDay}::date + 1)::timestamp at time zone 'Europe/London'`;
}

export function isWorkInPeriod(period: SqlPeriod) {
  return sql`signups.status = 'finished' and ${isInPeriod(sql`signups.slot_start`, period)}`;
}
