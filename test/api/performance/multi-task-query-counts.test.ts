import { addMinutes } from '@volunteer/core/time/instant';
import { addDays } from '@volunteer/core/time/london';
import { createJobContext } from '@volunteer/server/services';
import { runSweep } from '@volunteer/server/sweep';
import { expect, test } from 'vitest';
import { createVisit } from '../../support/safeguarding-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  createSignup,
  createTask,
  editTask,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
  readTask,
  TASK_DAY,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';
import { copyTask } from '../posting/posting-requests';
import { countQueries } from './query-counter';

const app = useTestServer();

/** A series of children's tasks with items. A pair has joined each of them, and one of the two has pledged. */
async function createSeries(taskCount) {
  const coordinator = await app.createPerson({ role: 'coordinator' });
  const organiser = await app.createPerson({ role: 'organiser', dbs: {} });
  const volunteer = await app.createPerson({ dbs: {} });
  const partner = await app.createPerson({ dbs: {} });
  const task = await createTask(organiser, {
    ...ITEMS_TASK,
    ...CHILDREN_TASK,
    needsPair: true,
    needsDbs: true,
  });
  const days = Array.from({ length: taskCount - 1 }, (_, index) => addDays(TASK_DAY, index + 1));

  for (const member of [task, ...(await copyTask(organiser, task, days))]) {
    await organiser.post(`${await createSignup(volunteer, member)}/approve`);
    await organiser.post(`${await createSignup(partner, member)}/approve`);
    await pledgeFirstItem(volunteer, await readTask(volunteer, member));
  }
  return { coordinator, organiser, volunteer, task };
}

const CHANGES = {
  'editing a series': ({ organiser, task }) =>
    editTask(organiser, task, {
      includeLater: true,
      startsAt: addMinutes(task.startsAt, 30),
      addressPrivate: '2 Example Street',
      items: [...ITEMS_TASK.items, { name: 'Cups', quantityNeeded: 10 }],
    }),
  'cancelling a series': ({ organiser, task }) =>
    organiser.post(`/api/tasks/${task.id}/cancel`, { includeLater: true }),
  'suspending a volunteer': ({ coordinator, volunteer }) =>
    coordinator.patch(`/api/people/${volunteer.id}`, { suspended: true }),
  'suspending an organiser': ({ coordinator, organiser }) =>
    coordinator.patch(`/api/people/${organiser.id}`, { suspended: true }),
  'deleting an account': ({ volunteer }) => volunteer.delete('/api/me', {}),
  'removing a volunteer’s DBS record': ({ coordinator, volunteer }) =>
    coordinator.put(`/api/people/${volunteer.id}/dbs`, { verified: false }),
  'removing a lead’s DBS record': ({ coordinator, organiser }) =>
    coordinator.put(`/api/people/${organiser.id}/dbs`, { verified: false }),
};

test.each(Object.entries(CHANGES))(
  '%s runs as many queries for 4 tasks as for 2',
  async (_name, applyChange) => {
    async function countChangeQueries(taskCount) {
      await app.reset();
      const series = await createSeries(taskCount);
      return countQueries(() => applyChange(series));
    }

    expect(await countChangeQueries(4)).toBe(await countChangeQueries(2));
  },
);

/** Creates a request that will lapse, a pair that will be warned and called off, and a visit nobody attends. */
async function createNeglectedTasks(organiser) {
  await joinTask(await app.createPerson(), await createTask(organiser, { needsApproval: true }));
  await joinTask(await app.createPerson(), await createTask(organiser, { needsPair: true }));
  await createVisit(app, organiser);
}

test('the sweep runs as many queries for 6 due tasks as for 3', async () => {
  async function countSweepQueries(setCount) {
    await app.reset();
    const coordinator = await app.createPerson({ role: 'coordinator' });
    for (let index = 0; index < setCount; index += 1) await createNeglectedTasks(coordinator);
    return countQueries(async () => {
      for (const time of ['09:00', '23:00'])
        await runSweep({ ...createJobContext(app.services), now: atTime(time) });
    });
  }

  expect(await countSweepQueries(2)).toBe(await countSweepQueries(1));
});
