import { addDays } from '@volunteer/core/time/london';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  confirmChildrenDay,
  countNotices,
  listAttentionIds,
  saveDbs,
} from '../../support/safeguarding-fixtures';
import { atTime, CHILDREN_TASK, createTask, getTaskHours, HOME_TASK } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let coordinator, organiser, volunteer;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator' });
  organiser = await app.createPerson({ role: 'organiser', dbs: {} });
  volunteer = await app.createPerson();
});

describe('an expiring check', () => {
  const expiry = '2027-08-20';
  const advanceToDaysLeft = (dayCount) => app.advanceTo(atTime('00:30', addDays(expiry, -dayCount)));

  beforeEach(() => saveDbs(coordinator, volunteer, { expiry }));

  test('warns the volunteer and coordinators 60, 30 and 7 London days before', async () => {
    const noticeCounts = [];
    for (const dayCount of [61, 60, 31, 30, 8, 7, 0]) {
      await advanceToDaysLeft(dayCount);
      noticeCounts.push(await countNotices(app, volunteer, 'dbs_expiring'));
    }

    expect(noticeCounts).toEqual([0, 1, 1, 2, 2, 3, 3]);
    expect(await countNotices(app, coordinator, 'dbs_renewal_due')).toBe(3);
  });

  test('warns only once after an outage', async () => {
    await advanceToDaysLeft(5);

    expect(await countNotices(app, volunteer, 'dbs_expiring')).toBe(1);
  });

  test('needs attention until it is renewed', async () => {
    await advanceToDaysLeft(60);
    expect(await listAttentionIds(coordinator, 'dbs_expiries')).toEqual([volunteer.id]);

    await saveDbs(coordinator, volunteer);

    expect(await listAttentionIds(coordinator, 'dbs_expiries')).toEqual([]);
  });
});

describe('asking about a check', () => {
  test('notifies coordinators once, however often it is asked', async () => {
    await volunteer.put('/api/me/dbs-request');
    await volunteer.put('/api/me/dbs-request');

    expect(await app.listNoticeKinds(coordinator)).toEqual(['dbs_requested']);
  });

  test('shows the coordinator which task prompted it', async () => {
    const task = await createTask(organiser, HOME_TASK);

    await volunteer.put('/api/me/dbs-request', { taskId: task.id });

    expect(await coordinator.get(`/api/people/${volunteer.id}`)).toMatchObject({
      dbsRequestTaskTitle: task.title,
    });
  });

  test.each([
    ['a check is recorded', () => saveDbs(coordinator, volunteer)],
    ['it is marked as answered', () => coordinator.delete(`/api/people/${volunteer.id}/dbs-request`)],
  ])('needs attention until %s', async (_name, resolveRequest) => {
    await volunteer.put('/api/me/dbs-request');
    expect(await listAttentionIds(coordinator, 'dbs_requests')).toEqual([volunteer.id]);

    await resolveRequest();

    expect(await listAttentionIds(coordinator, 'dbs_requests')).toEqual([]);
  });
});

describe('days with children', () => {
  async function confirmDays(days) {
    for (const day of days) await confirmChildrenDay(organiser, volunteer, day);
  }

  test('are reported to coordinators on the third in 30', async () => {
    await confirmDays(['2027-06-10', '2027-06-20', '2027-07-09']);

    expect(await app.listNoticeKinds(coordinator)).toEqual(['children_limit_near']);
    expect(await listAttentionIds(coordinator, 'children_limit')).toEqual([volunteer.id]);
  });

  test('are reported when an edit moves a third day into the 30', async () => {
    const helper = await app.createPerson();
    for (const day of ['2027-06-12', '2027-06-13']) await confirmChildrenDay(coordinator, helper, day);
    const { id, version } = await confirmChildrenDay(coordinator, helper, '2027-09-01');

    await coordinator.patch(`/api/tasks/${id}`, {
      version,
      ...getTaskHours('2027-06-14'),
    });

    expect(await countNotices(app, coordinator, 'children_limit_near')).toBe(1);
  });

  test('are not reported when the third falls on the 31st day', async () => {
    await confirmDays(['2027-06-10', '2027-06-20', '2027-07-10']);

    expect(await app.listNoticeKinds(coordinator)).toEqual([]);
  });

  test('are not reported for a volunteer whose check covers children', async () => {
    await saveDbs(coordinator, volunteer, { covers: 'children' });

    await confirmDays(['2027-06-10', '2027-06-11', '2027-06-12']);

    expect(await app.listNoticeKinds(coordinator)).toEqual([]);
  });
});

describe('the lead of a children’s task', () => {
  test('is reported when their check covers only adults', async () => {
    await saveDbs(coordinator, organiser, { covers: 'adults' });

    await createTask(organiser, CHILDREN_TASK);

    expect(await app.listNoticeKinds(coordinator)).toEqual(['lead_unchecked']);
    expect(await listAttentionIds(coordinator, 'unchecked_leads')).toEqual([organiser.id]);
  });

  test('is not reported when their check covers children', async () => {
    await createTask(organiser, CHILDREN_TASK);

    expect(await app.listNoticeKinds(coordinator)).toEqual([]);
    expect(await listAttentionIds(coordinator, 'unchecked_leads')).toEqual([]);
  });

  test('is reported to the other coordinators when their check is removed', async () => {
    const otherCoordinator = await app.createPerson({ role: 'coordinator' });
    await createTask(organiser, CHILDREN_TASK);

    await saveDbs(coordinator, organiser, { verified: false });

    expect(await app.listNoticeKinds(otherCoordinator)).toEqual(['lead_unchecked']);
  });
});
