import { describe, expect, test } from 'vitest';
import { getMinutesBetween, HOUR } from './instant';
import {
  fromLondonTime,
  getDayEnd,
  getDayStart,
  getLondonDay,
  getLondonTime,
  listLondonDays,
} from './london';

test('London time agrees with Intl for every hour of ten years', () => {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/London',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const mismatches = [];

  for (let time = Date.UTC(2026, 0); time < Date.UTC(2036, 0); time += 3_600_000) {
    const instant = new Date(time).toISOString();
    if (`${getLondonDay(instant)} ${getLondonTime(instant)}` !== formatter.format(time))
      mismatches.push(instant);
  }

  expect(mismatches).toEqual([]);
});

describe('fromLondonTime', () => {
  test.each([
    ['a winter time', '2027-01-08', '10:00', '2027-01-08T10:00:00.000Z'],
    ['a summer midnight', '2027-06-12', '00:00', '2027-06-11T23:00:00.000Z'],
    ['the minute before the spring change', '2027-03-28', '00:59', '2027-03-28T00:59:00.000Z'],
    ['the minute after the spring change', '2027-03-28', '02:00', '2027-03-28T01:00:00.000Z'],
    ['a repeated time as its first occurrence', '2027-10-31', '01:30', '2027-10-31T00:30:00.000Z'],
    ['the hour after the autumn change', '2027-10-31', '02:00', '2027-10-31T02:00:00.000Z'],
  ])('resolves %s', (_name, day, time, expected) => {
    expect(fromLondonTime(day, time)).toBe(expected);
  });

  test('returns null for a time that the spring change skips', () => {
    expect(fromLondonTime('2027-03-28', '01:30')).toBeNull();
  });
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s lasts %i hours', (day, hourCount) => {
  expect(getMinutesBetween(getDayStart(day), getDayEnd(day))).toBe(hourCount * HOUR);
});

describe('listLondonDays', () => {
  test('excludes a day that the interval only touches', () => {
    expect(listLondonDays('2027-06-12T20:00:00Z', '2027-06-12T23:00:00Z')).toEqual(['2027-06-12']);
  });

  test('includes both days of an interval over midnight', () => {
    expect(listLondonDays('2027-06-12T20:00:00Z', '2027-06-12T23:01:00Z')).toEqual([
      '2027-06-12',
      '2027-06-13',
    ]);
  });
});
