import { expect, test } from 'vitest';
import { parseDay } from './parse-day';

test.each([
  '2030-02-01',
  '01/02/2030',
  ' 1.2.2030 ',
  '1 2 2030',
  '1st of February 2030',
  '1-FEB-2030',
  'Feb 1, 2030',
  '1 Şubat 2030',
  '1 subat 2030',
  '1 فبراير 2030',
  '\u200f٠١/٠٢/٢٠٣٠',
])('parses %j as 1 February 2030', (text) => {
  expect(parseDay(text)).toEqual({ ok: true, day: '2030-02-01' });
});

test.each([
  ['01/02/30', 'day_needs_full_year'],
  ['30/02/2030', 'day_nonexistent'],
  ['12/31/2030', 'day_nonexistent'],
  ['February 2030', 'day_unreadable'],
  ['1 Ju 2030', 'day_unreadable'],
  ['01/02/3020', 'day_unreadable'],
  ['in three years', 'day_unreadable'],
])('rejects %j with %s', (text, code) => {
  expect(parseDay(text)).toEqual({ ok: false, code });
});

test.each([
  ['7/6', '2027-06-07'],
  ['12 June', '2027-06-12'],
  ['13.01', '2028-01-13'],
])('parses %j as %s, the first such day from earliestDay on', (text, day) => {
  expect(parseDay(text, '2027-06-07')).toEqual({ ok: true, day });
});
