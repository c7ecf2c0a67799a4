import { beforeEach, describe, expect, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { signInWithCode } from '../../support/code-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  createSignup,
  createTask,
  FLEXIBLE_TASK,
  joinTask,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, volunteer;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
});

describe('joining', () => {
  test('confirms at once and shows the address', async () => {
    const task = await createTask(organiser);

    expect(await joinTask(volunteer, task)).toMatchObject({
      mySignup: { status: 'confirmed', slotStart: atTime('10:00'), slotEnd: atTime('12:00') },
      placesLeft: 1,
      addressPrivate: '1 Example Street',
    });
  });

  test('needs no request body', async () => {
    const task = await createTask(organiser);

    expect(await volunteer.request('POST', `/api/tasks/${task.id}/signups`)).toMatchObject({ status: 200 });
  });

  test('gives a double tap the same signup', async () => {
    const task = await createTask(organiser);

    const [first, second] = await Promise.all([joinTask(volunteer, task), joinTask(volunteer, task)]);

    expect(second.mySignup.id).toBe(first.mySignup.id);
    expect(second.placesLeft).toBe(1);
  });

  test('is rejected once the task is full', async () => {
    const task = await createTask(organiser, { capacity: 1 });
    expect(await joinTask(await app.createPerson(), task)).toMatchObject({ status: 'full' });

    await expect(joinTask(volunteer, task)).rejects.toMatchObject({ status: 409, code: 'task_full' });
  });

  test('rejects an overlapping slot and names the other task', async () => {
    await joinTask(volunteer, await createTask(organiser, { title: 'Morning clean' }));
    const task = await createTask(organiser, { startsAt: atTime('11:45'), endsAt: atTime('13:00') });

    await expect(joinTask(volunteer, task)).rejects.toMatchObject({
      code: 'slot_overlaps',
      title: expect.stringContaining('Morning clean'),
    });
  });

  test('counts a pending request as an overlap', async () => {
    await joinTask(volunteer, await createTask(organiser, CHILDREN_TASK));

    await expect(joinTask(volunteer, await createTask(organiser))).rejects.toMatchObject({
      code: 'slot_overlaps',
    });
  });

  test('accepts back-to-back slots', async () => {
    await joinTask(volunteer, await createTask(organiser));
    const task = await createTask(organiser, { startsAt: atTime('12:00'), endsAt: atTime('13:00') });

    expect(await joinTask(volunteer, task)).toMatchObject({ myStatus: 'confirmed' });
  });

  test('is rejected until the profile is complete', async () => {
    const { accessToken } = await signInWithCode(app, 'amina@example.org');
    const newcomer = createApiClient(app.server, () => accessToken);

    await expect(joinTask(newcomer, await createTask(organiser))).rejects.toMatchObject({
      code: 'profile_incomplete',
    });
  });

  test('does not reveal a draft', async () => {
    const task = await createTask(organiser, { status: 'draft' });

    await expect(joinTask(volunteer, task)).rejects.toMatchObject({ status: 404 });
  });

  test('ignores the volunteer’s interests and languages', async () => {
    await volunteer.patch('/api/me', { interests: ['stall'], languages: ['en'] });
    const task = await createTask(organiser, { languages: ['tr'] });

    expect(await joinTask(volunteer, task)).toMatchObject({ myStatus: 'confirmed' });
  });

  test.each([
    ['an ordinary task at its end', {}, '11:59', '12:00'],
    ['a children’s task at its start', CHILDREN_TASK, '09:59', '10:00'],
    ['a task that needs approval at its start', { needsApproval: true }, '09:59', '10:00'],
    ['a pair task at its start', { needsPair: true }, '09:59', '10:00'],
    ['a flexible task when no minimum slot remains', FLEXIBLE_TASK, '14:59', '15:01'],
  ])('closes for %s', async (_name, fields, openTime, closedTime) => {
    const task = await createTask(organiser, fields);
    const slot = { slotStart: atTime('15:00'), slotEnd: atTime('16:00') };

    app.clock.setNow(atTime(openTime));
    expect((await joinTask(volunteer, task, slot)).mySignup).not.toBeNull();
    app.clock.setNow(atTime(closedTime));
    await expect(joinTask(await app.createPerson(), task, slot)).rejects.toMatchObject({
      code: 'task_closed',
    });
  });
});

describe('a flexible task', () => {
  test.each([
    ['15:30', '16:00', 'slot_too_short'],
    ['09:45', '11:00', 'slot_outside_window'],
    ['15:00', '16:15', 'slot_outside_window'],
    ['14:00', '13:00', 'slot_reversed'],
  ])('rejects %s to %s as %s', async (start, end, code) => {
    const task = await createTask(organiser, FLEXIBLE_TASK);

    await expect(
      joinTask(volunteer, task, { slotStart: atTime(start), slotEnd: atTime(end) }),
    ).rejects.toMatchObject({ code });
  });

  test('requires a slot', async () => {
    await expect(joinTask(volunteer, await createTask(organiser, FLEXIBLE_TASK))).rejects.toMatchObject({
      code: 'slot_required',
    });
  });

  test('rejects a slot whose first step has passed', async () => {
    const task = await createTask(organiser, FLEXIBLE_TASK);
    app.clock.setNow(atTime('12:15'));

    await expect(
      joinTask(volunteer, task, { slotStart: atTime('12:00'), slotEnd: atTime('14:00') }),
    ).rejects.toMatchObject({ code: 'slot_in_past' });
  });

  describe('that needs approval', () => {
    const slot = { slotStart: atTime('12:00'), slotEnd: atTime('14:00') };
    let task;

    beforeEach(async () => {
      task = await createTask(organiser, { ...FLEXIBLE_TASK, needsApproval: true });
    });

    test('rejects a slot that has started', async () => {
      app.clock.setNow(slot.slotStart);

      await expect(joinTask(volunteer, task, slot)).rejects.toMatchObject({ code: 'slot_in_past' });
    });

    test('keeps a request pending until its own slot starts', async () => {
      await joinTask(volunteer, task, slot);
      await app.advanceTo(atTime('11:59'));

      expect(await readTask(volunteer, task)).toMatchObject({ myStatus: 'pending' });
    });
  });

  test('shows others the occupied hours without names', async () => {
    const task = await createTask(organiser, FLEXIBLE_TASK);
    const slot = { slotStart: atTime('14:00'), slotEnd: atTime('15:00') };
    await joinTask(volunteer, task, slot);

    expect((await readTask(await app.createPerson(), task)).occupiedSlots).toEqual([slot]);
  });
});

describe('cancelling', () => {
  let task, signupUrl;

  beforeEach(async () => {
    task = await createTask(organiser, { capacity: 1 });
    signupUrl = await createSignup(volunteer, task);
  });

  test('reopens a full task', async () => {
    expect(await volunteer.post(`${signupUrl}/cancel`)).toMatchObject({
      status: 'open',
      placesLeft: 1,
      mySignup: { status: 'cancelled', cancelReason: 'withdrawn' },
    });
  });

  test('deletes the reminders', async () => {
    await volunteer.post(`${signupUrl}/cancel`);

    expect(await app.db.selectFrom('reminders').selectAll().execute()).toEqual([]);
  });

  test('twice tells the organiser once and the volunteer never', async () => {
    await volunteer.post(`${signupUrl}/cancel`);
    await volunteer.post(`${signupUrl}/cancel`);

    expect(await app.listNoticeKinds(organiser)).toEqual(['vacancy']);
    expect(await app.listNoticeKinds(volunteer)).toEqual([]);
  });

  test('allows rejoining', async () => {
    await volunteer.post(`${signupUrl}/cancel`);

    expect(await joinTask(volunteer, task)).toMatchObject({ mySignup: { status: 'confirmed' } });
  });

  test('after the start is recorded as "cannot come"', async () => {
    app.clock.setNow(atTime('10:05'));

    expect(await volunteer.post(`${signupUrl}/cancel`)).toMatchObject({
      mySignup: { cancelReason: 'cannot_come' },
    });
  });

  test('is rejected after checking in', async () => {
    app.clock.setNow(atTime('10:00'));
    await volunteer.post(`${signupUrl}/start`);

    await expect(volunteer.post(`${signupUrl}/cancel`)).rejects.toMatchObject({
      code: 'signup_not_cancellable',
    });
  });
});
