import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Period } from '../schemas/reports';
import type { Day } from '../time/london';

dayjs.extend(utc);

export const PERIOD_PRESETS = ['last12Months', 'thisMonth', 'thisYear', 'lastYear'] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function createPeriod(first: dayjs.Dayjs, last: dayjs.Dayjs): Period {
  return { firstDay: first.format('YYYY-MM-DD'), lastDay: last.format('YYYY-MM-DD') };
}

export function getPresetPeriod(preset: PeriodPreset, today: Day): Period {
  const date = dayjs.utc(today);
  const yearAgo = date.subtract(1, 'year');
  switch (preset) {
    case 'last12Months':
      return createPeriod(yearAgo.add(1, 'day'), date);
    case 'thisMonth':
      return createPeriod(date.startOf('month'), date);
    case 'thisYear':
      return createPeriod(date.startOf('year'), date);
    case 'lastYear':
      return createPeriod(yearAgo.startOf('year'), yearAgo.endOf('year'));
  }
}
