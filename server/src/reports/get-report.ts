import { CATEGORIES, type Category } from '@volunteer/core/categories';
import { METRICS } from '@volunteer/core/reports/report-rows';
import type { Period, Report, Totals } from '@volunteer/core/schemas/reports';
import type { Day } from '@volunteer/core/time/london';
import type { Context } from '../context';
import {
  selectMinutesWorked,
  selectPeopleByCategory,
  selectPeopleByMonth,
  selectTaskTotals,
} from './report-queries';
import { runAggregations } from './run-aggregations';

const ZERO_TOTALS: Totals = {
  personCount: 0,
  minutesWorked: 0,
  filledTaskCount: 0,
  unfilledTaskCount: 0,
  cancelledTaskCount: 0,
  quantityNeeded: 0,
  quantityPledged: 0,
};

function hasActivity(totals: Totals): boolean {
  return METRICS.some((metric) => totals[metric] > 0);
}

export async function getReport({ pool }: Context, period: Period): Promise<Report> {
  const rows = await runAggregations(pool, [
    selectPeopleByMonth(period),
    selectPeopleByCategory(period),
    selectMinutesWorked(period),
    selectTaskTotals(period),
  ]);

  function mergeTotals(month: Day | null, category: Category | null): Totals {
    return rows
      .filter((row) => row.month === month && row.category === category)
      .reduce<Totals>((totals, row) => ({ ...totals, ...row }), ZERO_TOTALS);
  }

  const monthKeys = [...new Set(rows.flatMap(({ month }) => month ?? []))].sort();
  const months = monthKeys.map((month) => ({ ...mergeTotals(month, null), month }));
  return {
    ...period,
    totals: mergeTotals(null, null),
    months: months.slice(months.findIndex(hasActivity), months.findLastIndex(hasActivity) + 1),
    categories: CATEGORIES.map((category) => ({ ...mergeTotals(null, category), category })).filter(
      hasActivity,
    ),
  };
}
