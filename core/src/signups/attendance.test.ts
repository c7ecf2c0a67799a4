import { describe, expect, test } from 'vitest';
import { getLondonInstant } from '../time/london';
import { decideAttendanceRecord, decideCancel, decideFinish } from './attendance';

function getInstant(time) {
  return getLondonInstant('2027-06-12', time);
}

const confirmedSignup = {
  status: 'confirmed',
  slotStart: getInstant('10:00'),
  slotEnd: getInstant('12:00'),
  startedAt: null,
  finishEstimated: false,
};
const startedSignup = { ...confirmedSignup, status: 'started', startedAt: getInstant('10:00') };

describe('a queued check-out', () => {
  const now = getInstant('12:00');

  test('never revives a signup that was cancelled after its check-in', () => {
    const signup = { ...startedSignup, status: 'cancelled' };
    expect(decideFinish({ signup, at: getInstant('11:00'), now }).code).toBe('signup_not_confirmed');
  });

  test('cannot precede the check-in', () => {
    expect(decideFinish({ signup: startedSignup, at: getInstant('09:59'), now }).code).toBe(
      'finish_before_start',
    );
  });
});

describe('the organiser’s record', () => {
  const record = { startedAt: getInstant('10:00'), finishedAt: getInstant('12:00') };
  const now = getInstant('15:00');

  test.each(['pending', 'declined', 'cancelled'])('is rejected for a %s signup', (status) => {
    expect(decideAttendanceRecord({ ...confirmedSignup, status }, record, now).code).toBe(
      'signup_not_confirmed',
    );
  });

  test('cannot start after the slot has ended', () => {
    const lateRecord = { startedAt: getInstant('12:01'), finishedAt: getInstant('13:00') };
    expect(decideAttendanceRecord(confirmedSignup, lateRecord, now).code).toBe('attendance_outside_slot');
  });

  test('cannot be a no-show before check-in opens', () => {
    const noShow = { startedAt: null, finishedAt: null };
    expect(decideAttendanceRecord(confirmedSignup, noShow, getInstant('09:29')).code).toBe(
      'attendance_in_future',
    );
  });
});

test('a volunteer cannot cancel after their slot has ended', () => {
  expect(decideCancel(confirmedSignup, getInstant('12:01')).code).toBe('signup_not_cancellable');
});
