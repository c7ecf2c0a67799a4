import { recordDbs } from '@volunteer/server/people/record-dbs';
import { beforeEach, describe, expect, test } from 'vitest';
import { confirmChildrenDay, createVisit, DBS_RECORD, saveDbs } from '../../support/safeguarding-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  createTask,
  getTaskHours,
  HOME_TASK,
  joinTask,
  readSignup,
} from '../../support/task-fixtures';
import { INITIAL_NOW } from '../../support/test-server';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let coordinator, organiser, volunteer;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator', displayName: 'Zehra' });
  organiser = await app.createPerson({ role: 'organiser', dbs: {} });
  volunteer = await app.createPerson();
});

function listStatuses(tasks) {
  return Promise.all(tasks.map(async (task) => (await readSignup(volunteer, task)).status));
}

describe('recording a check', () => {
  test('stores who verified it and when', async () => {
    expect(await saveDbs(coordinator, volunteer)).toMatchObject({
      dbsVerified: true,
      dbsExpiry: '2030-01-31',
      dbsCovers: 'both',
      dbsVerifiedByName: 'Zehra',
      dbsVerifiedAt: INITIAL_NOW,
    });
  });

  test('keeps the verifier’s name after their account is deleted', async () => {
    const successor = await app.createPerson({ role: 'coordinator' });
    await saveDbs(coordinator, volunteer);

    await coordinator.delete('/api/me');

    expect(await successor.get(`/api/people/${volunteer.id}`)).toMatchObject({ dbsVerifiedByName: 'Zehra' });
  });

  test('accepts the day as people type it', async () => {
    expect(await saveDbs(coordinator, volunteer, { expiry: '1/2/2030' })).toMatchObject({
      dbsExpiry: '2030-02-01',
    });
  });

  test('names the cause of an ambiguous day', async () => {
    await expect(saveDbs(coordinator, volunteer, { expiry: '1/2/30' })).rejects.toMatchObject({
      code: 'day_needs_full_year',
      field: 'expiry',
    });
  });

  test('is rejected for oneself, however the id is spelled', async () => {
    await expect(saveDbs(coordinator, { id: coordinator.id.toUpperCase() })).rejects.toMatchObject({
      status: 403,
      code: 'self_verification',
    });
  });

  test('works without a viewer, for a sole coordinator', async () => {
    await recordDbs({ ...app.services, now: INITIAL_NOW, viewer: null }, coordinator.id, DBS_RECORD);

    expect(await coordinator.get(`/api/people/${coordinator.id}`)).toMatchObject({
      dbsVerified: true,
      dbsVerifiedByName: null,
    });
  });
});

describe('losing eligibility', () => {
  async function joinOnDay(fields, day) {
    const task = await createTask(organiser, {
      ...fields,
      ...getTaskHours(day, '22:00', '23:59'),
    });
    return joinTask(volunteer, task);
  }

  test.each([
    [{ verified: false }, ['cancelled', 'cancelled', 'confirmed']],
    [{ covers: 'children' }, ['cancelled', 'cancelled', 'confirmed']],
    [{ expiry: '2027-06-12' }, ['confirmed', 'cancelled', 'confirmed']],
    [{ covers: 'adults' }, ['confirmed', 'confirmed', 'confirmed']],
  ])('through %j cancels exactly the signups that it affects', async (change, expectedStatuses) => {
    await saveDbs(coordinator, volunteer);
    const tasks = [
      await joinOnDay(HOME_TASK, '2027-06-12'),
      await joinOnDay(HOME_TASK, '2027-06-13'),
      await joinOnDay({}, '2027-06-14'),
    ];

    await saveDbs(coordinator, volunteer, change);

    expect(await listStatuses(tasks)).toEqual(expectedStatuses);
  });

  test('keeps the first 3 days in 30 with children', async () => {
    await saveDbs(coordinator, volunteer);
    const tasks = [];
    for (const day of ['2027-06-10', '2027-06-11', '2027-06-12', '2027-06-13', '2027-07-10']) {
      tasks.push(await confirmChildrenDay(organiser, volunteer, day));
    }

    await saveDbs(coordinator, volunteer, { verified: false });

    expect(await listStatuses(tasks)).toEqual([
      'confirmed',
      'confirmed',
      'confirmed',
      'cancelled',
      'confirmed',
    ]);
  });

  test('counts past days with children', async () => {
    await saveDbs(coordinator, volunteer);
    const tasks = [];
    for (const day of ['2027-06-10', '2027-06-11', '2027-06-12', '2027-07-09']) {
      tasks.push(await confirmChildrenDay(organiser, volunteer, day));
    }
    app.clock.setNow(atTime('09:00', '2027-07-09'));
    await saveDbs(coordinator, volunteer, { verified: false });

    expect(await listStatuses(tasks)).toEqual(['confirmed', 'confirmed', 'confirmed', 'cancelled']);
  });

  test('tells the volunteer that their signup is cancelled', async () => {
    const { first } = await createVisit(app, organiser);
    await saveDbs(coordinator, first, { verified: false });

    expect(await app.listNoticeKinds(first)).toContain('signup_ineligible');
  });

  test('cancels an earlier request that would be a fourth day with children', async () => {
    await saveDbs(coordinator, volunteer);
    const tasks = [await joinOnDay(CHILDREN_TASK, '2027-06-10')];
    for (const day of ['2027-06-11', '2027-06-12', '2027-06-13']) {
      tasks.push(await confirmChildrenDay(organiser, volunteer, day));
    }

    await saveDbs(coordinator, volunteer, { verified: false });

    expect(await listStatuses(tasks)).toEqual(['cancelled', 'confirmed', 'confirmed', 'confirmed']);
  });

  test('tells the partner not to go alone, without the reason', async () => {
    const { first, second } = await createVisit(app, organiser);

    await saveDbs(coordinator, first, { verified: false });

    expect(await app.listNoticeKinds(second)).toEqual(['pair_broken']);
  });
});
