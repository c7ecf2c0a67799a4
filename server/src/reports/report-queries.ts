import { CATEGORIES, type Category } from '@volunteer/core/categories';
import type { Period, Totals } from '@volunteer/core/schemas/reports';
import type { Day } from '@volunteer/core/time/london';
import { sql } from 'kysely';
import { isInPeriod, isWorkInPeriod, minutesWorked, type SqlPeriod } from './work-columns';

/** Some of the totals of one month, of one category, or of the whole period if both are null. */
interface TotalsRow extends Partial<Totals> {
  month: Day | null;
  category: Category | null;
}

/** A signup with no user, which is a guest's or a deleted account's, counts as a person of its own. */
const personKey = sql`coalesce(signups.user_id, signups.id)`;

/** How many times `personKey` counts a deleted account again. See the table `repeat_attendance`. */
function countRepeats({ firstDay, lastDay }: SqlPeriod, category: Category | null) {
  return sql`(
    select coalesce(sum(signup_count), 0) from repeat_attendance
    where day between ${firstDay} and ${lastDay} and previous_day >= ${firstDay}
      and category is not distinct from ${sql.lit(category)}
  )`;
}

/** Returns a row for every month of `period`, in order. */
export function selectWorkByMonth({ firstDay, lastDay }: Period) {
  const monthPeriod = { firstDay: sql`months.first_day`, lastDay: sql`months.last_day` };
  return sql<TotalsRow>`
    with months as (
      select month::date, greatest(month::date, ${firstDay}) as first_day,
        least((month + interval '1 month')::date - 1, ${lastDay}) as last_day
      from generate_series(date_trunc('month', ${firstDay}::timestamp), ${lastDay}, '1 month') as month
    )
    select month, null as category, minutes_worked, key_count - ${countRepeats(monthPeriod, null)} as person_count
    from months, lateral (
      select count(distinct ${personKey}) as key_count, coalesce(sum(${minutesWorked}), 0) as minutes_worked
      from signups where ${isWorkInPeriod(monthPeriod)}
    ) as work
    order by month`;
}

/**
 * Returns a row for each category and one for the whole period. Grouping by person alone, with a column of
 * minutes for each category, is twice as fast as counting distinct people in each category.
 */
export function selectWorkByCategory(period: Period) {
  const categoryColumns = CATEGORIES.map(
    (category) =>
      sql`sum(${minutesWorked}) filter (where tasks.category = ${sql.lit(category)}) as ${sql.id(category)}`,
  );
  const categoryMinutes = CATEGORIES.map((category) => sql`coalesce(sum(${sql.id(category)}), 0)`);
  const personCounts = [null, ...CATEGORIES].map(
    (category) => sql`count(${category ? sql.id(category) : sql`*`}) - ${countRepeats(period, category)}`,
  );
  const selectMinutes = sql`
    select ${sql.join(categoryColumns)}
    from signups join tasks on tasks.id = signups.task_id where ${isWorkInPeriod(period)}`;
  // The union equals grouping by `personKey`, for which the planner has no statistics and so sorts every row.
  // One pass over it computes every total, and `unnest` turns those columns into rows.
  return sql<TotalsRow>`
    select null as month,
      unnest(${[null, ...CATEGORIES]}::text[]) as category,
      unnest(array[${sql.join(categoryMinutes, sql` + `)}, ${sql.join(categoryMinutes)}]) as minutes_worked,
      unnest(array[${sql.join(personCounts)}]) as person_count
    from (
      ${selectMinutes} and signups.user_id is not null group by signups.user_id
      union all
      ${selectMinutes} and signups.user_id is null group by signups.id
    ) as minutes_by_person`;
}

/** Returns rows by month, by category and for the whole period. */
export function selectTaskTotals(period: Period) {
  return sql<TotalsRow>`
    with items as (
      select task_id, sum(quantity_needed)::int as needed, sum(quantity_pledged)::int as pledged
      from item_needs group by task_id
    ), closed_tasks as (
      select date_trunc('month', starts_at at time zone 'Europe/London')::date as month, category, needed, pledged,
        status = 'done' as is_done,
        case when capacity > 0 then places_left = 0 else items_remaining = 0 end as is_filled
      from tasks left join items on items.task_id = tasks.id
      where status in ('done', 'cancelled') and ${isInPeriod(sql`starts_at`, period)}
    )
    select month, category,
      count(*) filter (where is_done and is_filled) as filled_task_count,
      count(*) filter (where is_done and not is_filled) as unfilled_task_count,
      count(*) filter (where not is_done) as cancelled_task_count,
      coalesce(sum(needed) filter (where is_done), 0) as quantity_needed,
      coalesce(sum(pledged) filter (where is_done), 0) as quantity_pledged
    from closed_tasks group by grouping sets (month, category, ())`;
}
