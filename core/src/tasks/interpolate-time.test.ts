import { expect, test } from 'vitest';
import { interpolateTime } from './interpolate-time';
import { listRepeatDays } from './repeat';

function listTimes(firstDay: string, firstTime: string, lastDay: string, lastTime: string) {
  return listRepeatDays(firstDay, lastDay, 1).map((day) =>
    interpolateTime({ day: firstDay, time: firstTime }, { day: lastDay, time: lastTime }, day),
  );
}

test('a time moves in steps of five minutes and ends exactly on the last time', () => {
  expect(listTimes('2027-02-08', '17:00', '2027-02-11', '17:07')).toEqual([
    '17:00',
    '17:00',
    '17:05',
    '17:07',
  ]);
});

test('a moving time jumps by an hour on the day the clocks go forward', () => {
  expect(listTimes('2027-03-26', '18:25', '2027-03-29', '19:40')).toEqual([
    '18:25',
    '18:30',
    '19:35',
    '19:40',
  ]);
});

test('a time that is equal at both ends ignores a clock change', () => {
  expect(listTimes('2027-03-27', '21:00', '2027-03-29', '21:00')).toEqual(['21:00', '21:00', '21:00']);
});

test('a time moves backwards across midnight', () => {
  expect(listTimes('2027-02-08', '00:05', '2027-02-10', '23:45')).toEqual(['00:05', '23:55', '23:45']);
});
