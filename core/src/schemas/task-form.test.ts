import { expect, test } from 'vitest';
import { toHours } from '../tasks/hours';
import { normalizeTaskFields } from '../tasks/task-fields';
import { describeIssue } from './issues';
import { createTaskFormSchema } from './task-form';

const NOW = '2027-03-01T09:00:00.000Z';
const FIELDS = normalizeTaskFields({
  title: 'Clean the hall',
  category: 'hall_cleaning',
  startsAt: '2027-06-12T09:00:00.000Z',
  endsAt: '2027-06-12T11:00:00.000Z',
  capacity: 2,
  areaPostcode: 'LS1 3AD',
  addressPrivate: '1 Example Street',
});

function parseForm(values, stored = undefined) {
  return createTaskFormSchema(NOW, stored).safeParse({
    ...FIELDS,
    ...toHours(FIELDS),
    capacity: '2',
    ...values,
  });
}

test('an end time before the start time is on the next day', () => {
  expect(parseForm({ startTime: '22:00', endTime: '01:00' }).data).toMatchObject({
    startsAt: '2027-06-12T21:00:00.000Z',
    endsAt: '2027-06-13T00:00:00.000Z',
  });
});

test.each([
  [' 12 ', 12],
  ['١٢', 12],
  ['1,000', 1000],
  ['1.000', 1000],
])('the typed number %j is %i', (capacity, expected) => {
  expect(parseForm({ capacity }).data.capacity).toBe(expected);
});

test.each([
  ['capacity', 'invalid_number', { capacity: '2.5' }],
  ['startTime', 'time_skipped', { day: '2027-03-28', startTime: '01:30' }],
  ['endTime', 'time_skipped', { day: '2027-03-27', startTime: '22:00', endTime: '01:30' }],
  ['endTime', 'end_not_after_start', { endTime: '10:00' }],
  ['startTime', 'time_in_past', { day: '2027-02-28' }],
  ['addressPrivate', 'required', { addressPrivate: '' }],
  ['dropOff', 'required', { items: [{ name: 'Brooms', quantityNeeded: '2' }] }],
])('%s reports %s', (field, code, values) => {
  const { issues } = parseForm(values).error;

  expect(issues.map((issue) => [issue.path.join('.'), describeIssue(issue).code])).toEqual([[field, code]]);
});

test('an untouched start in the repeated autumn hour keeps its stored instant', () => {
  const range = { startsAt: '2027-10-31T01:30:00.000Z', endsAt: '2027-10-31T04:00:00.000Z' };
  const stored = { ...FIELDS, ...range, status: 'open', occupiedCount: 0 };

  expect(parseForm({ ...toHours(range), endTime: '05:00' }, stored).data).toMatchObject({
    startsAt: range.startsAt,
    endsAt: '2027-10-31T05:00:00.000Z',
  });
});
