import { beforeEach, describe, expect, test } from 'vitest';
import {
  atTime,
  createSignup,
  createTask,
  HOME_TASK,
  joinTask,
  readSignup,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, first, second, task, firstUrl;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  first = await app.createPerson({ dbs: {} });
  second = await app.createPerson({ dbs: {}, displayName: 'Zeynep' });
  task = await createTask(organiser, HOME_TASK);
  firstUrl = await createSignup(first, task);
});

async function listPairNotices(person) {
  return (await app.listNoticeKinds(person)).filter((kind) => kind.startsWith('pair_'));
}

test('a volunteer without a DBS check cannot join a home task', async () => {
  await expect(joinTask(await app.createPerson(), task)).rejects.toMatchObject({ code: 'dbs_required' });
});

test('a volunteer approved alone after the 24-hour warning is warned too', async () => {
  const visit = await createTask(organiser, { ...HOME_TASK, needsApproval: true });
  const signupUrl = await createSignup(second, visit);
  await app.advanceTo(atTime('12:00', '2027-06-11'));

  await organiser.post(`${signupUrl}/approve`);

  expect(await listPairNotices(second)).toEqual(['pair_incomplete']);
});

test('a pending request does not complete a pair', async () => {
  const pairTask = await createTask(organiser, { needsPair: true, needsApproval: true });
  const signupUrl = await createSignup(second, pairTask);
  await organiser.post(`${signupUrl}/approve`);
  await joinTask(await app.createPerson(), pairTask);
  app.clock.setNow(atTime('09:45'));

  await expect(second.post(`${signupUrl}/start`)).rejects.toMatchObject({ code: 'pair_incomplete' });
});

test('a start queued before the partner joined is rejected', async () => {
  app.clock.setNow(atTime('09:50'));
  await joinTask(second, task);

  await expect(first.post(`${firstUrl}/start`, { at: atTime('09:45') })).rejects.toMatchObject({
    code: 'pair_incomplete',
  });
});

describe('with one volunteer', () => {
  test('the task is not going ahead', async () => {
    expect(await readTask(first, task)).toMatchObject({ goingAhead: false, myStatus: 'confirmed' });
  });

  test('they cannot start', async () => {
    app.clock.setNow(atTime('09:45'));

    await expect(first.post(`${firstUrl}/start`)).rejects.toMatchObject({ code: 'pair_incomplete' });
  });

  test('they and the organiser are warned once, 24 hours before', async () => {
    await app.advanceTo(atTime('09:59', '2027-06-11'));
    expect(await listPairNotices(first)).toEqual([]);

    await app.advanceTo(atTime('10:00', '2027-06-11'));
    await app.advanceTo(atTime('10:01', '2027-06-11'));
    expect(await listPairNotices(first)).toEqual(['pair_incomplete']);
    expect(await listPairNotices(organiser)).toEqual(['pair_needed']);
  });

  test.each([
    ['at the start', '10:00'],
    ['after an outage', '18:00'],
  ])('the task is called off %s, with no no-show', async (_name, time) => {
    await app.advanceTo(atTime(time));

    expect(await readTask(first, task)).toMatchObject({
      status: 'cancelled',
      mySignup: { status: 'cancelled', cancelReason: 'called_off' },
    });
  });

  test('calling off reminds the organiser to phone the neighbour', async () => {
    await app.advanceTo(atTime('10:00'));

    const { items } = await organiser.get('/api/me/notices');

    expect(items).toMatchObject([
      { kind: 'task_called_off', body: expect.stringContaining('phone the neighbour') },
    ]);
  });
});

describe('with two volunteers', () => {
  let secondUrl;

  beforeEach(async () => {
    secondUrl = await createSignup(second, task);
  });

  test('the task is going ahead and each sees the other’s name', async () => {
    expect(await readTask(first, task)).toMatchObject({ goingAhead: true, partnerNamesPrivate: ['Zeynep'] });
  });

  test('a partner who has cancelled is no longer named', async () => {
    await second.post(`${secondUrl}/cancel`);

    expect(await readTask(first, task)).not.toHaveProperty('partnerNamesPrivate');
  });

  test('the volunteer who completed the pair is not notified of their own action', async () => {
    expect(await listPairNotices(second)).toEqual([]);
  });

  test('recording one as absent tells the other not to go alone', async () => {
    app.clock.setNow(atTime('10:05'));

    await organiser.put(`${secondUrl}/attendance`, { startedAt: null, finishedAt: null });

    expect(await listPairNotices(first)).toEqual(['pair_made', 'pair_broken']);
  });

  test('a queued start is rejected once the volunteer’s DBS check has been removed', async () => {
    const coordinator = await app.createPerson({ role: 'coordinator' });
    app.clock.setNow(atTime('12:30'));
    await coordinator.put(`/api/people/${first.id}/dbs`, { verified: false });

    await expect(first.post(`${firstUrl}/start`, { at: atTime('10:00') })).rejects.toMatchObject({
      code: 'dbs_required',
    });
  });

  test('a cancellation tells the other volunteer and the organiser at once', async () => {
    await second.post(`${secondUrl}/cancel`);

    expect(await listPairNotices(first)).toEqual(['pair_made', 'pair_broken']);
    expect(await listPairNotices(organiser)).toEqual(['pair_made', 'pair_needed']);
  });

  test('a break in the last 24 hours is not repeated as the 24-hour warning', async () => {
    await app.advanceTo(atTime('08:00'));
    await second.post(`${secondUrl}/cancel`);

    await app.advanceTo(atTime('08:01'));

    expect(await listPairNotices(first)).toEqual(['pair_made', 'pair_broken']);
    expect(await listPairNotices(organiser)).toEqual(['pair_made', 'pair_needed']);
  });

  test('an earlier break is followed by the 24-hour warning', async () => {
    await second.post(`${secondUrl}/cancel`);

    await app.advanceTo(atTime('10:00', '2027-06-11'));

    expect(await listPairNotices(first)).toEqual(['pair_made', 'pair_broken', 'pair_incomplete']);
  });

  test('a third volunteer’s cancellation does not break the pair', async () => {
    const third = await app.createPerson({ dbs: {} });
    await organiser.patch(`/api/tasks/${task.id}`, { version: task.version, capacity: 3 });
    await third.post(`${await createSignup(third, task)}/cancel`);

    expect(await listPairNotices(first)).toEqual(['pair_made']);
  });

  test('a third volunteer who has already left does not keep the pair complete', async () => {
    const third = await app.createPerson({ dbs: {} });
    await organiser.patch(`/api/tasks/${task.id}`, { version: task.version, capacity: 3 });
    const thirdUrl = await createSignup(third, task);
    app.clock.setNow(atTime('10:05'));
    await first.post(`${firstUrl}/start`);
    await third.post(`${thirdUrl}/start`);
    await third.post(`${thirdUrl}/finish`);

    await second.post(`${secondUrl}/cancel`);

    expect(await listPairNotices(first)).toEqual(['pair_made', 'pair_broken_mid_visit']);
  });

  test('a break mid-visit tells the other volunteer to leave', async () => {
    app.clock.setNow(atTime('10:00'));
    await first.post(`${firstUrl}/start`);
    app.clock.setNow(atTime('10:05'));

    await second.post(`${secondUrl}/cancel`);

    expect(await listPairNotices(first)).toEqual(['pair_made', 'pair_broken_mid_visit']);
  });

  describe('when one cannot come after the start', () => {
    beforeEach(async () => {
      app.clock.setNow(atTime('10:10'));
      await second.post(`${secondUrl}/cancel`);
      await app.advanceTo(atTime('10:20'));
    });

    test('a start queued before the break is accepted', async () => {
      expect(await first.post(`${firstUrl}/start`, { at: atTime('10:05') })).toMatchObject({
        myStatus: 'started',
      });
    });

    test('a start queued after the break is rejected', async () => {
      await expect(first.post(`${firstUrl}/start`, { at: atTime('10:15') })).rejects.toMatchObject({
        code: 'pair_incomplete',
      });
    });

    test('the other is not recorded as a no-show', async () => {
      await app.advanceTo(atTime('14:00'));

      expect(await readSignup(first, task)).toMatchObject({
        status: 'cancelled',
        cancelReason: 'called_off',
      });
    });
  });
});
