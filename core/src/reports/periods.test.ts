import { expect, test } from 'vitest';
import { getPresetPeriod } from './periods';

test.each([
  ['last12Months', '2027-06-07', '2026-06-08', '2027-06-07'],
  ['last12Months', '2028-02-29', '2027-03-01', '2028-02-29'],
  ['thisMonth', '2027-06-07', '2027-06-01', '2027-06-07'],
  ['thisYear', '2027-06-07', '2027-01-01', '2027-06-07'],
  ['lastYear', '2027-01-01', '2026-01-01', '2026-12-31'],
] as const)('%s on %s runs from %s to %s', (preset, today, firstDay, lastDay) => {
  expect(getPresetPeriod(preset, today)).toEqual({ firstDay, lastDay });
});
