import { expect, test } from 'vitest';
import { atTime, createTask, editTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

test.each([
  ['moved', { startsAt: atTime('15:00'), endsAt: atTime('17:00') }],
  ['extended', { endsAt: atTime('17:00') }],
])('a task that has ended cannot be %s into the future', async (_description, times) => {
  const organiser = await app.createPerson({ role: 'organiser' });
  const task = await createTask(organiser);
  app.clock.setNow(task.endsAt);

  await expect(editTask(organiser, task, times)).rejects.toMatchObject({ code: 'ended_task_moved' });
});
