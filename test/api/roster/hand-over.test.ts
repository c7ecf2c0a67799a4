import { PAGE_SIZE } from '@volunteer/server/http/pagination';
import { beforeEach, describe, expect, test } from 'vitest';
import { handOverTask, readRoster } from '../../support/roster-fixtures';
import { CHILDREN_TASK, createTask, editLatestTask, joinTask, readTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';
import { copyTask } from '../posting/posting-requests';

const app = useTestServer();
let coordinator, organiser, successor;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator', displayName: 'Zeynep' });
  organiser = await app.createPerson({ role: 'organiser', displayName: 'Omar' });
  successor = await app.createPerson({ role: 'organiser', displayName: 'İsmail' });
});

describe('handing a task over', () => {
  test('moves the right to manage it', async () => {
    const task = await createTask(organiser);

    await handOverTask(coordinator, task, successor);

    expect((await readTask(successor, task)).canManage).toBe(true);
    expect((await readTask(organiser, task)).canManage).toBe(false);
  });

  test('notifies each organiser once, even when retried', async () => {
    const task = await createTask(organiser);

    await handOverTask(coordinator, task, successor);
    await handOverTask(coordinator, task, successor);

    expect(await app.listNoticeKinds(successor)).toEqual(['task_assigned']);
    expect(await app.listNoticeKinds(organiser)).toEqual(['task_unassigned']);
  });

  test('removes the previous organiser’s contact', async () => {
    const task = await createTask(organiser, { organiserContactPrivate: 'omar@example.org' });

    await handOverTask(coordinator, task, successor);

    expect(task.organiserContactPrivate).toBe('omar@example.org');
    expect(await readTask(successor, task)).not.toHaveProperty('organiserContactPrivate');
  });

  test.each([
    ['a volunteer', { role: 'volunteer' }],
    ['a suspended organiser', { suspended: true }],
  ])('to %s is rejected', async (_recipient, change) => {
    await coordinator.patch(`/api/people/${successor.id}`, change);

    await expect(handOverTask(coordinator, await createTask(organiser), successor)).rejects.toMatchObject({
      code: 'organiser_not_active',
    });
  });
});

describe('the lead of a children’s task', () => {
  let task;

  beforeEach(async () => {
    task = await createTask(organiser, CHILDREN_TASK);
  });

  test('is vacant after a hand-over, which blocks joining', async () => {
    await handOverTask(coordinator, task, successor);

    expect(await app.listNoticeKinds(successor)).toEqual(['task_assigned_without_lead']);
    await expect(joinTask(await app.createPerson(), task)).rejects.toMatchObject({ code: 'lead_missing' });
  });

  test('reopens the task when accepted', async () => {
    await handOverTask(coordinator, task, successor);

    await successor.post(`/api/tasks/${task.id}/lead`);

    expect(await joinTask(await app.createPerson(), task)).toMatchObject({
      leadName: 'İsmail',
      myStatus: 'pending',
    });
  });

  test('is reported to coordinators when accepted without a DBS check', async () => {
    await handOverTask(coordinator, task, successor);
    const newCoordinator = await app.createPerson({ role: 'coordinator' });

    await successor.post(`/api/tasks/${task.id}/lead`);

    expect(await app.listNoticeKinds(newCoordinator)).toEqual(['lead_unchecked']);
  });

  test('cannot be taken from the current lead', async () => {
    await expect(coordinator.post(`/api/tasks/${task.id}/lead`)).rejects.toMatchObject({
      code: 'lead_not_needed',
    });
  });
});

describe('handing over a task and the later ones of its series', () => {
  let tasks;

  const readTasks = () => Promise.all(tasks.map((task) => readTask(successor, task)));

  beforeEach(async () => {
    const firstTask = await createTask(organiser, CHILDREN_TASK);
    tasks = [firstTask, ...(await copyTask(organiser, firstTask, ['2027-06-19', '2027-06-26']))];
    await coordinator.put(`/api/tasks/${tasks[1].id}/organiser`, {
      organiserId: successor.id,
      includeLater: true,
    });
  });

  test('leaves the earlier tasks with their organiser', async () => {
    expect((await readTasks()).map((task) => task.canManage)).toEqual([false, true, true]);
  });

  test('sends each organiser one notice, which counts the later tasks', async () => {
    for (const person of [organiser, successor]) {
      expect((await person.get('/api/me/notices')).items).toMatchObject([
        { taskId: tasks[1].id, body: expect.stringMatching(/19 June.*later tasks.*: 1\.$/i) },
      ]);
    }
  });

  test('counts the later tasks that need a lead', async () => {
    await coordinator.post(`/api/tasks/${tasks[2].id}/lead`);

    expect(await readRoster(coordinator, tasks[0])).toMatchObject({
      laterCount: 2,
      laterWithoutLeadCount: 1,
    });
  });

  test('lets the new organiser accept every lead at once', async () => {
    await successor.post(`/api/tasks/${tasks[1].id}/lead`, { includeLater: true });

    expect((await readTasks()).map((task) => task.leadName)).toEqual(['Omar', 'İsmail', 'İsmail']);
  });

  test('reports a lead without a DBS check on the earliest task that they accept', async () => {
    // An update moves the row, so that PostgreSQL no longer returns it first by chance.
    await editLatestTask(successor, tasks[1], { capacity: 5 });
    const newCoordinator = await app.createPerson({ role: 'coordinator' });

    await successor.post(`/api/tasks/${tasks[1].id}/lead`, { includeLater: true });

    expect((await newCoordinator.get('/api/me/notices')).items).toMatchObject([{ taskId: tasks[1].id }]);
  });

  test('does not let the new organiser take a later lead that someone has accepted', async () => {
    await coordinator.post(`/api/tasks/${tasks[2].id}/lead`);

    await successor.post(`/api/tasks/${tasks[1].id}/lead`, { includeLater: true });

    expect((await readTasks()).map((task) => task.leadName)).toEqual(['Omar', 'İsmail', 'Zeynep']);
  });
});

describe('the list of organisers', () => {
  const listNames = ({ items }) => items.map((person) => person.displayName);

  test('leaves out volunteers and suspended organisers', async () => {
    await app.createPerson();
    await coordinator.patch(`/api/people/${organiser.id}`, { suspended: true });

    expect(listNames(await coordinator.get('/api/organisers'))).toEqual(['İsmail', 'Zeynep']);
  });

  test('finds İsmail by "ismail"', async () => {
    expect(listNames(await coordinator.get('/api/organisers?search=ismail'))).toEqual(['İsmail']);
  });

  test('finds a name by its words in any order', async () => {
    await app.createPerson({ role: 'organiser', displayName: 'Yusuf Can Demir' });

    expect(listNames(await coordinator.get('/api/organisers?search=demir+yusuf'))).toEqual([
      'Yusuf Can Demir',
    ]);
  });

  test('continues by name on the next page', async () => {
    await Promise.all(
      Array.from({ length: PAGE_SIZE }, () => app.createPerson({ role: 'organiser', displayName: 'Ali' })),
    );

    const { nextCursor } = await coordinator.get('/api/organisers');

    expect(listNames(await coordinator.get(`/api/organisers?cursor=${nextCursor}`))).toEqual([
      'İsmail',
      'Omar',
      'Zeynep',
    ]);
  });
});
