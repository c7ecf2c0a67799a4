import { CATEGORIES, type Category } from '@volunteer/core/categories';
import type { Period, Totals } from '@volunteer/core/schemas/reports';
import type { Day } from '@volunteer/core/time/london';
import { sql, type Expression } from 'kysely';
import { isInPeriod, isWorkInPeriod, minutesWorked, type SqlPeriod } from './work-columns';

/** Some of the totals of one month, of one category, or of the whole period if both are null. */
interface TotalsRow extends Partial<Totals> {
  month: Day | null;
  category: Category | null;
}

/** A signup with no user, which is a guest's or a deleted account's, counts as a person of its own. */
const personKey = sql`coalesce(signups.user_id, signups.id)`;

/** How many times `personKey` counts a deleted account again. See the table `repeat_attendance`. */
function countRepeats({ firstDay, lastDay }: SqlPeriod, category: Expression<unknown> | null) {
  return sql`(
    select coalesce(sum(signup_count), 0) from repeat_attendance
    where day between ${firstDay} and ${lastDay} and previous_day >= ${firstDay}
      and category is not distinct from ${category}
  )`;
}

/** A row named `months` for every month of `period`, with the days of it that lie in the period. */
function selectMonths({ firstDay, lastDay }: Period) {
  return sql`(
    select month::date, greatest(month::date, ${firstDay}) as first_day,
      least((month + interval '1 month')::date - 1, ${lastDay}) as last_day
    from generate_series(date_trunc('month', ${firstDay}::timestamp), ${lastDay}, '1 month') as month
  ) as months`;
}

const monthPeriod = { firstDay: sql`months.first_day`, lastDay: sql`months.last_day` };

/** Returns a row for every month of `period`. */
export function selectPeopleByMonth(period: Period) {
  return sql<TotalsRow>`
    select month, null as category,
      (select count(distinct ${personKey}) from signups where ${isWorkInPeriod(monthPeriod)})
        - ${countRepeats(monthPeriod, null)} as person_count
    from ${selectMonths(period)}`;
}

function getCategoryBit(column: string) {
  const cases = CATEGORIES.map((category, index) => `when '${category}' then ${2 ** index}`);
  return sql.raw(`case ${column} ${cases.join(' ')} end`);
}

/**
 * Returns a row for each category and one for the whole period. Grouping once by person, with a bit for each
 * of their categories, is faster than counting distinct people in each category.
 */
export function selectPeopleByCategory(period: Period) {
  const selectMask = sql`select bit_or(${getCategoryBit('task_category')}) as mask from signups where ${isWorkInPeriod(period)}`;
  // The union equals grouping by `personKey`, for which the planner has no statistics and so sorts every row.
  return sql<TotalsRow>`
    with masks as materialized (
      select mask, count(*) as key_count from (
        ${selectMask} and user_id is not null group by user_id
        union all
        ${selectMask} and user_id is null group by id
      ) as people group by mask
    )
    select null as month, name as category,
      (select coalesce(sum(key_count), 0) from masks where name is null or mask & ${getCategoryBit('name')} <> 0)
        - ${countRepeats(period, sql.ref('name'))} as person_count
    from unnest(${[null, ...CATEGORIES]}::text[]) as name`;
}

/** Returns rows by month, by category and for the whole period. */
export function selectMinutesWorked(period: Period) {
  return sql<TotalsRow>`
    select month, category, coalesce(sum(minutes), 0) as minutes_worked
    from ${selectMonths(period)}, lateral (
      select task_category as category, sum(${minutesWorked}) as minutes
      from signups where ${isWorkInPeriod(monthPeriod)} group by task_category
    ) as work
    group by grouping sets (month, category, ())`;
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
