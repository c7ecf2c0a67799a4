import { listRepeatDays } from '@volunteer/core/tasks/repeat';
import { beforeEach, describe, expect, test } from 'vitest';
import { createVisit } from '../../support/safeguarding-fixtures';
import { atTime, CHILDREN_TASK, createTask, HOME_TASK, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';
import { copyTask, listOwnTasks } from './posting-requests';

const app = useTestServer();
let organiser;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
});

describe('the organiser’s list', () => {
  test('separates upcoming tasks, drafts and past tasks', async () => {
    const upcoming = await createTask(organiser);
    const draft = await createTask(organiser, { status: 'draft' });
    const cancelled = await organiser.post(`/api/tasks/${(await createTask(organiser)).id}/cancel`);

    expect(await listOwnTasks(organiser, 'upcoming')).toMatchObject([{ id: upcoming.id }]);
    expect(await listOwnTasks(organiser, 'drafts')).toMatchObject([{ id: draft.id }]);
    expect(await listOwnTasks(organiser, 'past')).toMatchObject([{ id: cancelled.id }]);
  });

  test('flags only the home visit that has an open alert', async () => {
    await createVisit(app, organiser);
    await createTask(organiser, { startsAt: atTime('11:00') });

    await app.advanceTo(atTime('10:30'));

    expect(await listOwnTasks(organiser)).toMatchObject([{ hasVisitAlert: true }, { hasVisitAlert: false }]);
  });

  test('counts pending signups per task and in total', async () => {
    await joinTask(await app.createPerson(), await createTask(organiser, CHILDREN_TASK));
    await joinTask(await app.createPerson(), await createTask(organiser, CHILDREN_TASK));

    expect(await organiser.get('/api/organise/tasks')).toMatchObject({
      pendingCount: 2,
      items: [{ pendingCount: 1 }, { pendingCount: 1 }],
    });
  });

  test.each([
    ['upcoming', '2027-06-08', '2027-07-02'],
    ['past', '2027-07-03', '2027-06-12'],
  ])('pages the %s view away from today', async (view, today, expectedLastDay) => {
    await copyTask(organiser, await createTask(organiser), listRepeatDays('2027-06-13', '2027-07-02', 1));
    await app.advanceTo(atTime('09:00', today));

    const firstPage = await organiser.get(`/api/organise/tasks?view=${view}`);
    const secondPage = await organiser.get(`/api/organise/tasks?view=${view}&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toHaveLength(20);
    expect(secondPage).toMatchObject({
      items: [{ startsAt: atTime('10:00', expectedLastDay) }],
      nextCursor: null,
    });
  });

  test('shows a coordinator everyone’s tasks only on request', async () => {
    const task = await createTask(organiser);
    const coordinator = await app.createPerson({ role: 'coordinator' });

    expect(await listOwnTasks(coordinator)).toEqual([]);
    expect((await coordinator.get('/api/organise/tasks?everyone=true')).items).toMatchObject([
      { id: task.id },
    ]);
  });

  test('never shows an organiser everyone’s tasks', async () => {
    await expect(organiser.get('/api/organise/tasks?everyone=true')).rejects.toMatchObject({ status: 403 });
  });
});

describe('recent venues', () => {
  test('are distinct, with the most recently used first', async () => {
    await createTask(organiser);
    await createTask(organiser);
    app.clock.setNow(atTime('09:00', '2027-06-08'));
    await createTask(organiser, { areaPostcode: 'LS8 5AJ', addressPrivate: '9 New Lane' });

    expect((await organiser.get('/api/organise/venues')).items).toMatchObject([
      { areaPostcode: 'LS8 5AJ', addressPrivate: '9 New Lane' },
      { areaPostcode: 'LS1 3AD', addressPrivate: '1 Example Street' },
    ]);
  });

  test('never include a home or another organiser’s venue', async () => {
    await createTask(organiser, HOME_TASK);
    await createTask(await app.createPerson({ role: 'organiser' }));

    expect(await organiser.get('/api/organise/venues')).toEqual({ items: [] });
  });
});
