import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addGuest, readRoster } from '../../support/roster-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  createTask,
  FLEXIBLE_TASK,
  HOME_TASK,
  joinTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
});

describe('a guest', () => {
  test('takes a place', async () => {
    const task = await createTask(organiser);

    expect(await addGuest(organiser, task, { name: ' Fatma Teyze ' })).toMatchObject({
      task: { placesLeft: 1 },
      items: [{ displayName: 'Fatma Teyze', isGuest: true, status: 'confirmed', userId: null }],
    });
  });

  test('is added once when the request is retried, even for the last place', async () => {
    const task = await createTask(organiser, { capacity: 1 });
    const guest = { id: randomUUID() };

    await Promise.all([addGuest(organiser, task, guest), addGuest(organiser, task, guest)]);

    expect((await readRoster(organiser, task)).items).toHaveLength(1);
  });

  test('cannot reuse the id of another signup', async () => {
    const task = await createTask(organiser);
    const { mySignup } = await joinTask(await app.createPerson(), task);

    await expect(addGuest(organiser, task, { id: mySignup.id })).rejects.toMatchObject({ code: 'conflict' });
  });

  test('is rejected when the task is full', async () => {
    const task = await createTask(organiser, { capacity: 1 });
    await addGuest(organiser, task);

    await expect(addGuest(organiser, task)).rejects.toMatchObject({ code: 'task_full' });
  });

  test('is rejected on a cancelled task', async () => {
    const task = await createTask(organiser);
    await organiser.post(`/api/tasks/${task.id}/cancel`);

    await expect(addGuest(organiser, task)).rejects.toMatchObject({ code: 'task_cancelled' });
  });

  test.each([
    ['children’s', CHILDREN_TASK],
    ['home', HOME_TASK],
    ['pair', { needsPair: true }],
    ['DBS', { needsDbs: true }],
  ])('is rejected on a %s task', async (_kind, fields) => {
    const task = await createTask(organiser, fields);

    await expect(addGuest(organiser, task)).rejects.toMatchObject({ code: 'guests_not_allowed' });
  });

  test('may have a slot shorter than a flexible task’s minimum', async () => {
    const slot = { slotStart: atTime('15:30'), slotEnd: atTime('16:00') };

    const roster = await addGuest(organiser, await createTask(organiser, FLEXIBLE_TASK), slot);

    expect(roster.items).toMatchObject([slot]);
  });

  test('frees the place when removed', async () => {
    const { items } = await addGuest(organiser, await createTask(organiser));

    expect(await organiser.post(`/api/signups/${items[0].id}/remove`)).toMatchObject({ placesLeft: 2 });
  });
});

describe('a walk-in', () => {
  test('is checked in at once', async () => {
    const task = await createTask(organiser);
    app.clock.setNow(atTime('10:20'));

    const roster = await addGuest(organiser, task, { arrived: true });

    expect(roster.items).toMatchObject([{ status: 'started', startedAt: atTime('10:20') }]);
  });

  test('can be recorded after the task is done', async () => {
    const task = await createTask(organiser);
    await app.advanceTo(atTime('18:00'));
    const attendance = { startedAt: atTime('10:30'), finishedAt: atTime('12:00') };

    const { items } = await addGuest(organiser, task);
    await organiser.put(`/api/signups/${items[0].id}/attendance`, attendance);

    expect(await readRoster(organiser, task)).toMatchObject({
      task: { status: 'done' },
      items: [attendance],
    });
  });

  test('is not saved before check-in opens', async () => {
    const task = await createTask(organiser);

    await expect(addGuest(organiser, task, { arrived: true })).rejects.toMatchObject({
      code: 'attendance_in_future',
    });
    expect((await readRoster(organiser, task)).items).toEqual([]);
  });
});
