import { beforeEach, describe, expect, test } from 'vitest';
import { completeTask, confirmChildrenDay, listAttentionIds } from '../../support/safeguarding-fixtures';
import {
  createSignup,
  createTask,
  ITEMS_TASK,
  joinTask,
  readTask,
  TASK_DAY,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let coordinator, organiser, volunteer;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator', displayName: 'Zehra' });
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
});

function updatePerson(person, update) {
  return coordinator.patch(`/api/people/${person.id}`, update);
}

test('a new organiser can post at once', async () => {
  await updatePerson(volunteer, { role: 'organiser' });

  expect(await createTask(volunteer)).toMatchObject({ status: 'open' });
});

describe('the last coordinator', () => {
  test.each([{ role: 'organiser' }, { suspended: true }])('cannot be given %j', async (update) => {
    await expect(updatePerson(coordinator, update)).rejects.toMatchObject({ code: 'last_coordinator' });
  });

  test('is not replaced by a suspended coordinator', async () => {
    await updatePerson(organiser, { role: 'coordinator', suspended: true });

    await expect(updatePerson(coordinator, { role: 'volunteer' })).rejects.toMatchObject({
      code: 'last_coordinator',
    });
  });

  test('remains when two coordinators demote each other at once', async () => {
    await updatePerson(organiser, { role: 'coordinator' });

    await Promise.allSettled([
      updatePerson(organiser, { role: 'volunteer' }),
      organiser.patch(`/api/people/${coordinator.id}`, { role: 'volunteer' }),
    ]);

    expect(
      await app.db.selectFrom('users').select('id').where('role', '=', 'coordinator').execute(),
    ).toHaveLength(1);
  });
});

describe.each([
  ['demoting an organiser', { role: 'volunteer' }],
  ['suspending an organiser', { suspended: true }],
])('%s', (_name, update) => {
  test('passes their tasks to the coordinator, without their contact', async () => {
    const task = await createTask(organiser, { organiserContactPrivate: '07700 900456' });
    await joinTask(volunteer, task);

    await updatePerson(organiser, update);

    const freshTask = await readTask(volunteer, task);
    expect(freshTask).toMatchObject({ organiser: { displayName: 'Zehra' }, myStatus: 'confirmed' });
    expect(freshTask.organiserContactPrivate).toBeUndefined();
  });

  test('leaves their children’s task waiting for a lead', async () => {
    const task = await confirmChildrenDay(organiser, volunteer, TASK_DAY);

    await updatePerson(organiser, update);

    expect(await listAttentionIds(coordinator, 'missing_leads')).toEqual([task.id]);
    expect(await app.listNoticeKinds(volunteer)).toContain('lead_awaited');
  });
});

describe('suspension', () => {
  test('frees future places and pledges', async () => {
    const task = await createTask(organiser, ITEMS_TASK);
    await joinTask(volunteer, task, { pledges: [{ itemId: task.items[0].id, quantity: 2 }] });

    await updatePerson(volunteer, { suspended: true });

    expect(await readTask(organiser, task)).toMatchObject({ placesLeft: 2, items: [{ quantityPledged: 0 }] });
  });

  test('tells the organiser only of the vacancy', async () => {
    await joinTask(volunteer, await createTask(organiser));

    await updatePerson(volunteer, { suspended: true });

    expect(await app.listNoticeKinds(organiser)).toEqual(['vacancy']);
  });

  test('keeps finished work and its dates', async () => {
    const signupUrl = await completeTask(app, volunteer, await createTask(organiser));
    await volunteer.post(`${signupUrl}/feedback`, { rating: 4 });

    expect(await updatePerson(volunteer, { suspended: true })).toMatchObject({
      finishedCount: 1,
      datesTotal: 3,
    });
  });

  test('does not cancel a started signup whose slot has ended', async () => {
    const task = await createTask(organiser);
    app.clock.setNow(task.startsAt);
    await volunteer.post(`${await createSignup(volunteer, task)}/start`);
    app.clock.setNow(task.endsAt);

    expect(await updatePerson(volunteer, { suspended: true })).toMatchObject({
      items: [{ status: 'started' }],
    });
  });

  test('shows the person the reason', async () => {
    await updatePerson(volunteer, { suspended: true, suspensionReason: 'Please ring Zehra.' });

    expect(await volunteer.get('/api/me')).toMatchObject({
      suspended: true,
      suspensionReason: 'Please ring Zehra.',
    });
  });

  test('notifies once when the request is repeated', async () => {
    await updatePerson(volunteer, { suspended: true });
    await updatePerson(volunteer, { suspended: true });

    expect(await app.listNoticeKinds(volunteer)).toEqual(['account_paused']);
  });

  test('once lifted, lets the person join again', async () => {
    const task = await createTask(organiser);
    await joinTask(volunteer, task);
    await updatePerson(volunteer, { suspended: true });

    await updatePerson(volunteer, { suspended: false });

    expect(await joinTask(volunteer, task)).toMatchObject({ myStatus: 'confirmed' });
  });
});

test('unlocking sign-in lifts the cap on wrong codes', async () => {
  const requestCode = () =>
    app.signedOut.post('/api/auth/code', { contact: volunteer.contact, locale: 'en' });
  await requestCode();
  await app.db.updateTable('codeCounters').set({ failureCount: 20 }).execute();
  app.clock.setNow('2027-06-07T09:00:00Z');
  await expect(requestCode()).rejects.toMatchObject({ status: 429 });

  await coordinator.post(`/api/people/${volunteer.id}/unlock-sign-in`);

  expect(await requestCode()).toHaveProperty('requestId');
});
