import { randomUUID } from 'node:crypto';
import { addMinutes, DAY } from '@volunteer/core/time/instant';
import { describe, expect, test } from 'vitest';
import { requestSignInCode } from '../../support/code-fixtures';
import { insertNotices } from '../../support/notice-fixtures';
import { addGuest } from '../../support/roster-fixtures';
import { CLEANING_TASK, createTask, HOME_TASK, readTask } from '../../support/task-fixtures';
import { INITIAL_NOW } from '../../support/test-server';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

const ERASURE_AT = addMinutes(CLEANING_TASK.endsAt, 30 * DAY);

const createCoordinator = () => app.createPerson({ role: 'coordinator' });
const listRows = (table) => app.db.selectFrom(table).selectAll().execute();
const raiseConcern = (person, taskId?) =>
  person.post('/api/concerns', { about: 'other', text: randomUUID(), taskId });
const closeConcern = (person, { id }) =>
  person.put(`/api/concerns/${id}/status`, { status: 'closed', outcome: 'Resolved' });

/** Resolves to the row counts of `table` one minute before `deadline` and at `deadline`. */
async function countRowsAround(table, deadline) {
  const counts = [];
  for (const instant of [addMinutes(deadline, -1), deadline]) {
    await app.advanceTo(instant);
    counts.push((await listRows(table)).length);
  }
  return counts;
}

describe('30 days after a task', () => {
  test('the recipient’s details are erased', async () => {
    await createTask(await createCoordinator(), HOME_TASK);
    await app.advanceTo(addMinutes(ERASURE_AT, -1));
    expect(await listRows('taskPrivate')).toMatchObject([{ address: HOME_TASK.addressPrivate }]);
    await app.advanceTo(ERASURE_AT);
    expect(await listRows('taskPrivate')).toMatchObject([
      { address: null, postcode: null, recipientName: null, recipientPhone: null, visitNotes: null },
    ]);
  });

  test('postponing the task postpones the erasure', async () => {
    const coordinator = await createCoordinator();
    const { id, version, endsAt } = await createTask(coordinator, HOME_TASK);
    await coordinator.patch(`/api/tasks/${id}`, { version, endsAt: addMinutes(endsAt, 60) });
    await app.advanceTo(ERASURE_AT);
    expect(await listRows('taskPrivate')).toMatchObject([{ address: HOME_TASK.addressPrivate }]);
  });

  test('an open concern holds the recipient’s details until it is closed', async () => {
    const coordinator = await createCoordinator();
    const task = await createTask(coordinator, HOME_TASK);
    const concern = await raiseConcern(coordinator, task.id);
    await app.advanceTo(ERASURE_AT);
    expect((await readTask(coordinator, task)).addressPrivate).toBe(HOME_TASK.addressPrivate);

    await closeConcern(coordinator, concern);
    await app.advanceTo(ERASURE_AT);
    expect(await readTask(coordinator, task)).not.toHaveProperty('addressPrivate');
  });

  test('a concern in progress holds the recipient’s details', async () => {
    const coordinator = await createCoordinator();
    const concern = await raiseConcern(coordinator, (await createTask(coordinator, HOME_TASK)).id);
    await coordinator.put(`/api/concerns/${concern.id}/status`, { status: 'in_progress' });
    await app.advanceTo(ERASURE_AT);
    expect(await listRows('taskPrivate')).toMatchObject([{ address: HOME_TASK.addressPrivate }]);
  });

  test('a concern about another task does not hold the recipient’s details', async () => {
    const coordinator = await createCoordinator();
    const task = await createTask(coordinator, HOME_TASK);
    await raiseConcern(coordinator, (await createTask(coordinator)).id);
    await app.advanceTo(ERASURE_AT);
    expect(await readTask(coordinator, task)).not.toHaveProperty('addressPrivate');
  });

  test('details entered after an erasure are erased in their turn', async () => {
    await createTask(await createCoordinator(), { ...HOME_TASK, status: 'draft' });
    await app.advanceTo(ERASURE_AT);
    await app.db.updateTable('taskPrivate').set({ address: '2 Other Road' }).execute();
    await app.advanceTo(ERASURE_AT);
    expect(await listRows('taskPrivate')).toMatchObject([{ address: null }]);
  });

  test('a venue keeps its address but not the organiser’s contact', async () => {
    await createTask(await createCoordinator(), { organiserContactPrivate: '07700 900456' });
    await app.advanceTo(ERASURE_AT);
    expect(await listRows('taskPrivate')).toMatchObject([
      { address: CLEANING_TASK.addressPrivate, organiserContact: null },
    ]);
  });

  test('a guest’s name is erased', async () => {
    const coordinator = await createCoordinator();
    const task = await createTask(coordinator);
    await addGuest(coordinator, task, { name: 'Uncle Hasan' });
    await app.advanceTo(addMinutes(ERASURE_AT, -1));
    expect(await listRows('signups')).toMatchObject([{ guestName: 'Uncle Hasan' }]);
    await app.advanceTo(ERASURE_AT);
    expect(await listRows('signups')).toMatchObject([{ guestName: null }]);
  });

  test('an open concern holds a guest’s name', async () => {
    const coordinator = await createCoordinator();
    const task = await createTask(coordinator);
    await addGuest(coordinator, task, { name: 'Uncle Hasan' });
    await raiseConcern(coordinator, task.id);
    await app.advanceTo(ERASURE_AT);
    expect(await listRows('signups')).toMatchObject([{ guestName: 'Uncle Hasan' }]);
  });
});

test.each([
  ['oneTimeCodes', 10],
  ['codeCounters', DAY],
  ['sessions', 90 * DAY],
  ['notices', 90 * DAY],
])('a row of %s is deleted after %i minutes', async (table, minutes) => {
  await insertNotices(app, [await app.createPerson()]);
  await requestSignInCode(app, 'amina@example.org');
  expect(await countRowsAround(table, addMinutes(INITIAL_NOW, minutes))).toEqual([1, 0]);
});

test('a rate limit is deleted when it expires by the system clock', async () => {
  const activeLimit = { key: 'active', points: 1, expire: Date.now() + 3_600_000 };
  await app.db
    .insertInto('rateLimits')
    .values([activeLimit, { key: 'expired', points: 1, expire: Date.now() }])
    .execute();
  await app.advanceTo(INITIAL_NOW);
  expect(await listRows('rateLimits')).toEqual([activeLimit]);
});

describe('after six years', () => {
  test('a closed concern is deleted and an open one stays', async () => {
    const coordinator = await createCoordinator();
    await closeConcern(coordinator, await raiseConcern(coordinator));
    await raiseConcern(coordinator);
    await app.advanceTo('2033-06-06T08:00:00Z');
    expect(await listRows('concerns')).toHaveLength(2);
    await app.advanceTo('2033-06-08T08:00:00Z');
    expect(await listRows('concerns')).toMatchObject([{ status: 'open' }]);
  });

  test('an open concern holds the audit entries of its task', async () => {
    const coordinator = await createCoordinator();
    const task = await createTask(coordinator, HOME_TASK);
    await raiseConcern(coordinator, task.id);
    await app.advanceTo('2033-06-08T08:00:00Z');
    expect(await listRows('auditEntries')).toMatchObject([{ taskId: task.id }, { taskId: task.id }]);
  });

  test('an audit entry is deleted', async () => {
    const [coordinator, person] = [await createCoordinator(), await app.createPerson()];
    await coordinator.patch(`/api/people/${person.id}`, { role: 'organiser' });
    await app.advanceTo('2033-06-06T08:00:00Z');
    expect(await listRows('auditEntries')).toHaveLength(1);
    await app.advanceTo('2033-06-08T08:00:00Z');
    expect(await listRows('auditEntries')).toEqual([]);
  });
});
