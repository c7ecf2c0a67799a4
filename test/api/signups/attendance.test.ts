import { beforeEach, describe, expect, test } from 'vitest';
import {
  atTime,
  createSignup,
  createTask,
  FLEXIBLE_TASK,
  joinTask,
  readSignup,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, volunteer, task, signupUrl;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
  task = await createTask(organiser);
  signupUrl = await createSignup(volunteer, task);
});

function postAt(time, action, body = {}) {
  app.clock.setNow(atTime(time));
  return volunteer.post(`${signupUrl}/${action}`, body);
}

describe('checking in', () => {
  test.each(['09:30', '12:00'])('is accepted at %s', async (time) => {
    await postAt(time, 'start');

    expect(await readSignup(volunteer, task)).toMatchObject({ status: 'started', startedAt: atTime(time) });
  });

  test.each([
    ['09:29', 'check_in_too_early'],
    ['12:01', 'check_in_too_late'],
  ])('is rejected at %s', async (time, code) => {
    await expect(postAt(time, 'start')).rejects.toMatchObject({ code });
  });

  test('must come before checking out', async () => {
    await expect(postAt('11:00', 'finish')).rejects.toMatchObject({ code: 'signup_not_started' });
  });
});

describe('a queued event', () => {
  test('is recorded at its device time', async () => {
    await postAt('13:00', 'start', { at: atTime('10:04') });
    await postAt('13:00', 'finish', { at: atTime('11:50') });

    expect(await readSignup(volunteer, task)).toMatchObject({
      startedAt: atTime('10:04'),
      finishedAt: atTime('11:50'),
    });
  });

  test('is never later than now', async () => {
    await postAt('10:00', 'start', { at: atTime('11:00') });
    await postAt('10:30', 'finish', { at: atTime('13:00') });

    expect(await readSignup(volunteer, task)).toMatchObject({
      startedAt: atTime('10:00'),
      finishedAt: atTime('10:30'),
    });
  });

  test('changes nothing when replayed', async () => {
    await postAt('10:00', 'start');
    await postAt('11:00', 'finish');
    await postAt('12:00', 'start', { at: atTime('09:45') });
    await postAt('12:00', 'finish', { at: atTime('11:45') });

    expect(await readSignup(volunteer, task)).toMatchObject({
      startedAt: atTime('10:00'),
      finishedAt: atTime('11:00'),
    });
  });

  test('reverses a no-show within 7 days', async () => {
    await app.advanceTo(atTime('10:00', '2027-06-19'));

    await volunteer.post(`${signupUrl}/start`, { at: atTime('10:00') });

    expect(await readSignup(volunteer, task)).toMatchObject({ status: 'started' });
  });

  test('is rejected after 7 days', async () => {
    await app.advanceTo(atTime('10:01', '2027-06-19'));

    await expect(volunteer.post(`${signupUrl}/start`, { at: atTime('10:00') })).rejects.toMatchObject({
      code: 'attendance_too_old',
    });
  });

  test('does not replace an estimated finish after 7 days', async () => {
    await postAt('10:00', 'start');
    await app.advanceTo(atTime('13:01', '2027-06-19'));

    await expect(volunteer.post(`${signupUrl}/finish`, { at: atTime('13:00') })).rejects.toMatchObject({
      code: 'attendance_too_old',
    });
  });

  test('raises no alert when it is rejected at a venue', async () => {
    await expect(postAt('10:00', 'start', { at: atTime('09:00') })).rejects.toMatchObject({
      code: 'check_in_too_early',
    });

    expect(await app.listNoticeKinds(organiser)).toEqual([]);
  });

  test('never revives a cancelled signup', async () => {
    await organiser.post(`${signupUrl}/remove`);

    await expect(postAt('11:00', 'start', { at: atTime('10:00') })).rejects.toMatchObject({
      code: 'signup_not_confirmed',
    });
  });

  test('does not reverse a no-show after the task was cancelled', async () => {
    app.clock.setNow(atTime('10:15'));
    await organiser.put(`${signupUrl}/attendance`, { startedAt: null, finishedAt: null });
    await organiser.post(`/api/tasks/${task.id}/cancel`);

    await expect(postAt('11:00', 'start', { at: atTime('10:30') })).rejects.toMatchObject({
      code: 'task_cancelled',
    });
  });

  test('reverses a no-show even if its capacity has been refilled', async () => {
    const [early, late] = [await app.createPerson(), await app.createPerson()];
    const event = await createTask(organiser, { ...FLEXIBLE_TASK, capacity: 1 });
    const earlyUrl = await createSignup(early, event, {
      slotStart: atTime('10:00'),
      slotEnd: atTime('11:00'),
    });
    await app.advanceTo(atTime('13:00'));
    await joinTask(late, event, { slotStart: atTime('14:00'), slotEnd: atTime('15:00') });

    expect(await early.post(`${earlyUrl}/start`, { at: atTime('10:00') })).toMatchObject({
      myStatus: 'started',
      capacity: 2,
      placesLeft: 0,
    });
  });
});

describe('two hours after the slot', () => {
  test('a signup with no check-in becomes a no-show, and not before', async () => {
    await app.advanceTo(atTime('13:59'));
    expect(await readSignup(volunteer, task)).toMatchObject({ status: 'confirmed' });

    await app.advanceTo(atTime('14:00'));
    expect(await readSignup(volunteer, task)).toMatchObject({ status: 'no_show' });
  });

  test('the task is done', async () => {
    await app.advanceTo(atTime('14:00'));

    expect(await readTask(volunteer, task)).toMatchObject({ status: 'done' });
  });

  test('a forgotten check-out closes at the slot’s end, as an estimate', async () => {
    await postAt('10:00', 'start');
    await app.advanceTo(atTime('14:00'));

    expect(await readSignup(volunteer, task)).toMatchObject({
      status: 'finished',
      finishedAt: atTime('12:00'),
      finishEstimated: true,
    });
  });

  test('a queued finish replaces the estimate and amends the award', async () => {
    await postAt('10:00', 'start');
    await app.advanceTo(atTime('14:00'));
    await postAt('15:00', 'feedback', { rating: 5 });

    await postAt('16:00', 'finish', { at: atTime('13:10') });

    expect(await readSignup(volunteer, task)).toMatchObject({
      finishedAt: atTime('13:10'),
      finishEstimated: false,
      datesAwarded: 4,
    });
  });

  test('a finish gets the estimate even if the sweep has not run', async () => {
    await postAt('10:00', 'start');
    await postAt('20:00', 'finish');

    expect(await readSignup(volunteer, task)).toMatchObject({
      finishedAt: atTime('12:00'),
      finishEstimated: true,
    });
  });
});

describe('feedback', () => {
  test('is rejected before the finish', async () => {
    await postAt('10:00', 'start');

    await expect(postAt('11:00', 'feedback', { rating: 5 })).rejects.toMatchObject({
      code: 'signup_not_finished',
    });
  });

  describe('after 90 minutes of work', () => {
    beforeEach(async () => {
      await postAt('10:00', 'start');
      await postAt('11:30', 'finish');
    });

    test('is listed as awaited until it is given', async () => {
      expect(await volunteer.get('/api/me/dates')).toMatchObject({
        total: 0,
        items: [],
        awaitingFeedback: [{ id: task.id }],
      });
    });

    test('awards 2 dates once, however often it is sent', async () => {
      await Promise.all([1, 2, 3].map((rating) => postAt('12:00', 'feedback', { rating, issue: false })));

      expect(await volunteer.get('/api/me/dates')).toMatchObject({
        total: 2,
        items: [{ id: task.id }],
        awaitingFeedback: [],
      });
    });

    test('has no deadline', async () => {
      await app.advanceTo(atTime('10:00', '2027-08-30'));

      expect(await volunteer.post(`${signupUrl}/feedback`, { rating: 4 })).toMatchObject({
        mySignup: { datesAwarded: 2 },
      });
    });

    test('is limited to 500 characters', async () => {
      await expect(postAt('12:00', 'feedback', { rating: 4, text: 'a'.repeat(501) })).rejects.toMatchObject({
        status: 400,
        code: 'text_too_long',
        field: 'text',
      });
    });

    test('keeps one award when the organiser corrects the times', async () => {
      await postAt('13:30', 'feedback', { rating: 5 });

      await organiser.put(`${signupUrl}/attendance`, {
        startedAt: atTime('10:00'),
        finishedAt: atTime('13:00'),
      });

      expect(await volunteer.get('/api/me/dates')).toMatchObject({ total: 4, items: [{ id: task.id }] });
    });
  });
});

describe('the organiser’s record', () => {
  test('replaces an estimated finish', async () => {
    await postAt('10:00', 'start');
    await app.advanceTo(atTime('14:00'));
    const record = { startedAt: atTime('10:00'), finishedAt: atTime('11:00') };
    await organiser.put(`${signupUrl}/attendance`, record);

    expect(await readSignup(volunteer, task)).toMatchObject({ ...record, finishEstimated: false });
  });

  test('reverses a no-show', async () => {
    await app.advanceTo(atTime('15:00'));

    await organiser.put(`${signupUrl}/attendance`, {
      startedAt: atTime('10:00'),
      finishedAt: atTime('12:00'),
    });

    expect(await readSignup(volunteer, task)).toMatchObject({ status: 'finished', finishEstimated: false });
  });

  test.each([
    ['attendance_in_future', atTime('10:00'), atTime('16:00')],
    ['finish_before_start', atTime('11:00'), atTime('10:00')],
    ['attendance_outside_slot', atTime('10:00', '2027-06-11'), atTime('12:00')],
  ])('is rejected with %s', async (code, startedAt, finishedAt) => {
    app.clock.setNow(atTime('15:00'));

    await expect(organiser.put(`${signupUrl}/attendance`, { startedAt, finishedAt })).rejects.toMatchObject({
      code,
    });
  });
});
