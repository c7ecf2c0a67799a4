import { expect, test } from 'vitest';
import { parseTime } from './parse-time';

test.each(['09:30', '9:30', '9.30', '9,30', ' 9 30 ', '930', '0930', '9.30am', '٩٣٠', '\u200f٠٩٫٣٠'])(
  'parses %j as 09:30',
  (text) => {
    expect(parseTime(text)).toEqual({ ok: true, time: '09:30' });
  },
);

test.each([
  ['9', '09:00'],
  ['17', '17:00'],
  ['1745', '17:45'],
  ['24:00', '00:00'],
  ['5 P.M.', '17:00'],
  ['17:45pm', '17:45'],
  ['12am', '00:00'],
  ['12:15pm', '12:15'],
  ['٥:٣٠ مساءً', '17:30'],
])('parses %j as %s', (text, time) => {
  expect(parseTime(text)).toEqual({ ok: true, time });
});

test.each(['', '9.3', '9-11', '25:00', '9:60', '17am', '12345', '9 sharp', 'noon'])('rejects %j', (text) => {
  expect(parseTime(text)).toEqual({ ok: false, code: 'time_unreadable' });
});
