import { expect, test } from 'vitest';
import { addMinutes } from '../time/instant';
import { calculateDates, getMinutesWorked } from './dates';

const startedAt = '2027-06-12T09:00:00.000Z';

test.each([
  [0, 1],
  [59, 1],
  [60, 2],
  [90, 2],
  [239, 4],
  [240, 5],
  [600, 5],
])('%i minutes earn %i dates', (minutes, expected) => {
  expect(calculateDates(startedAt, addMinutes(startedAt, minutes))).toBe(expected);
});

test('a very short visit counts as 15 minutes', () => {
  expect(getMinutesWorked(startedAt, addMinutes(startedAt, 2))).toBe(15);
});
