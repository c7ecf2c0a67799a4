import { describe, expect, test } from 'vitest';
import { getLondonInstant } from '../time/london';
import { decideEligibility } from './eligibility';

const homeTask = { atHome: true, children: false, needsDbs: true };
const childrenTask = { atHome: false, children: true, needsDbs: false };
const unchecked = { suspended: false, dbsVerified: false, dbsExpiry: null, dbsCovers: null, commitments: [] };

function createChecked(dbsCovers, dbsExpiry = '2030-01-01') {
  return { ...unchecked, dbsVerified: true, dbsCovers, dbsExpiry };
}

function createSlot(day = '2027-06-12', start = '10:00', end = '12:00', endDay = day) {
  return { slotStart: getLondonInstant(day, start), slotEnd: getLondonInstant(endDay, end) };
}

function createCommitments(days, fields = {}) {
  return days.map((day) => ({
    ...createSlot(day),
    title: 'Club',
    children: true,
    status: 'confirmed',
    ...fields,
  }));
}

function getOutcome(task, volunteer, slot = createSlot()) {
  return decideEligibility(task, volunteer, slot).code ?? 'eligible';
}

describe('a task that needs DBS', () => {
  test.each([
    ['no check', unchecked, 'dbs_required'],
    ['a check for adults', createChecked('adults'), 'eligible'],
    ['a check for both', createChecked('both'), 'eligible'],
    ['a check for children', createChecked('children'), 'dbs_adults_required'],
    ['a check that expires that day', createChecked('adults', '2027-06-12'), 'eligible'],
    ['a check that expires the day before', createChecked('adults', '2027-06-11'), 'dbs_expired'],
  ])('at home, with %s', (_name, volunteer, expected) => {
    expect(getOutcome(homeTask, volunteer)).toBe(expected);
  });

  test('with children needs a check for children', () => {
    expect(getOutcome({ ...childrenTask, needsDbs: true }, createChecked('adults'))).toBe(
      'dbs_children_required',
    );
  });

  test('needs the check to last past midnight if the slot does', () => {
    const slot = createSlot('2027-06-12', '23:00', '00:30', '2027-06-13');

    expect(getOutcome(homeTask, createChecked('adults', '2027-06-12'), slot)).toBe('dbs_expired');
  });
});

describe('helping with children without a check', () => {
  test.each([
    ['a third day', ['2027-06-01', '2027-06-05'], 'eligible'],
    ['a fourth day', ['2027-06-01', '2027-06-05', '2027-06-08'], 'dbs_required_regular'],
    ['a day before three future days', ['2027-06-19', '2027-06-26', '2027-07-11'], 'dbs_required_regular'],
    ['a fourth day that spans 31 days', ['2027-06-19', '2027-06-26', '2027-07-12'], 'eligible'],
    [
      'a day between past and future days',
      ['2027-06-01', '2027-06-20', '2027-06-30'],
      'dbs_required_regular',
    ],
    [
      'a day over 30 days after four others',
      ['2027-05-01', '2027-05-02', '2027-05-03', '2027-05-04'],
      'eligible',
    ],
    ['a second slot on the third day', ['2027-06-01', '2027-06-05', '2027-06-12'], 'eligible'],
  ])('on %s', (_name, days, expected) => {
    expect(getOutcome(childrenTask, { ...unchecked, commitments: createCommitments(days) })).toBe(expected);
  });

  test('counts both days of a slot over midnight', () => {
    const volunteer = { ...unchecked, commitments: createCommitments(['2027-06-01', '2027-06-05']) };
    const slot = createSlot('2027-06-12', '23:00', '00:30', '2027-06-13');
    expect(getOutcome(childrenTask, volunteer, slot)).toBe('dbs_required_regular');
  });

  test('is overnight if an evening slot runs past 02:00', () => {
    const slot = createSlot('2027-06-12', '20:00', '02:15', '2027-06-13');
    expect(getOutcome(childrenTask, unchecked, slot)).toBe('dbs_required_overnight');
  });

  test.each([
    ['pending requests', { status: 'pending' }],
    ['tasks without children', { children: false }],
  ])('does not count %s', (_name, fields) => {
    const commitments = createCommitments(['2027-06-01', '2027-06-05', '2027-06-08'], fields);

    expect(getOutcome(childrenTask, { ...unchecked, commitments })).toBe('eligible');
  });

  test.each([
    ['2027-06-12', '00:00', '02:00', 'eligible'],
    ['2027-06-12', '00:00', '02:15', 'dbs_required_overnight'],
    ['2027-06-12', '05:45', '08:00', 'dbs_required_overnight'],
    ['2027-03-28', '06:00', '08:00', 'eligible'],
    ['2027-10-31', '05:30', '08:00', 'dbs_required_overnight'],
  ])('on %s from %s to %s is %s', (day, start, end, expected) => {
    expect(getOutcome(childrenTask, unchecked, createSlot(day, start, end))).toBe(expected);
  });
});

test('a check for children lifts the limit on days', () => {
  const commitments = createCommitments(['2027-06-01', '2027-06-05', '2027-06-08']);

  expect(getOutcome(childrenTask, { ...createChecked('children'), commitments })).toBe('eligible');
});

test.each([
  ['a check for adults', createChecked('adults')],
  ['an expired check for children', createChecked('children', '2027-06-11')],
])('%s does not lift the limit on days', (_name, volunteer) => {
  const commitments = createCommitments(['2027-06-01', '2027-06-05', '2027-06-08']);
  expect(getOutcome(childrenTask, { ...volunteer, commitments })).toBe('dbs_required_regular');
});
