import { expect, test } from 'vitest';
import { formatDayAndTimeRange } from './format';

test.each([
  ['en', 'Saturday 12 June, \u206610:00–11:30\u2069'],
  ['tr', '12 Haziran Cumartesi, \u206610:00–11:30\u2069'],
  ['ar', 'السبت 12 يونيو، \u206610:00–11:30\u2069'],
])('formats a range in %s, in London time', (locale, expected) => {
  expect(formatDayAndTimeRange('2027-06-12T09:00:00Z', '2027-06-12T10:30:00Z', locale)).toBe(expected);
});

test('a range over midnight names both days', () => {
  expect(formatDayAndTimeRange('2027-06-12T21:00:00Z', '2027-06-13T00:00:00Z', 'en')).toBe(
    'Saturday 12 June, 22:00 – Sunday 13 June, 01:00',
  );
});
