import { beforeEach, describe, expect, test } from 'vitest';
import {
  atTime,
  createSignup,
  createTask,
  ITEMS_TASK,
  pledgeFirstItem,
  readSignup,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, volunteer, pledger, task, signupUrl;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson({ displayName: 'Ayşe' });
  pledger = await app.createPerson({ displayName: 'Bilal' });
  task = await createTask(organiser, ITEMS_TASK);
  signupUrl = await createSignup(volunteer, task);
  await pledgeFirstItem(volunteer, task, 1);
  await pledgeFirstItem(pledger, task, 1);
});

function cancelTask() {
  return organiser.post(`/api/tasks/${task.id}/cancel`);
}

describe('cancelling a task', () => {
  test('is previewed with everyone who would be told', async () => {
    expect(await organiser.get(`/api/tasks/${task.id}/cancel-preview`)).toMatchObject({
      people: [
        { name: 'Ayşe', taskCount: 1 },
        { name: 'Bilal', taskCount: 1 },
      ],
    });
  });

  test('cancels its signups and pledges', async () => {
    await cancelTask();

    expect(await readTask(volunteer, task)).toMatchObject({
      status: 'cancelled',
      mySignup: { status: 'cancelled', cancelReason: 'task_cancelled' },
      items: [{ quantityPledged: 0 }],
    });
  });

  test('sends each person one notice, and no reminder or no-show, even when retried', async () => {
    await Promise.all([cancelTask(), cancelTask()]);
    await app.advanceTo(atTime('09:00'));
    await app.advanceTo(atTime('15:00'));

    expect(await app.listNoticeKinds(volunteer)).toEqual(['task_cancelled']);
    expect(await app.listNoticeKinds(pledger)).toEqual(['task_cancelled']);
  });

  test('leaves finished work as it is', async () => {
    app.clock.setNow(atTime('10:00'));
    await volunteer.post(`${signupUrl}/start`);
    app.clock.setNow(atTime('11:00'));
    await volunteer.post(`${signupUrl}/finish`);

    await cancelTask();

    expect((await readSignup(volunteer, task)).status).toBe('finished');
  });

  test('is rejected once the task is done', async () => {
    await app.advanceTo(atTime('14:00'));

    await expect(cancelTask()).rejects.toMatchObject({ code: 'task_ended' });
  });
});
