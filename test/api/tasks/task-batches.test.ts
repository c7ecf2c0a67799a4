import { createJobContext } from '@volunteer/server/services';
import { endTasks } from '@volunteer/server/tasks/end-tasks';
import { forEachTaskBatch } from '@volunteer/server/tasks/task-batches';
import { expect, test } from 'vitest';
import { createTask, readTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

test('a task on which the work fails does not block the rest of its batch', async () => {
  const organiser = await app.createPerson({ role: 'organiser' });
  const faultyTask = await createTask(organiser);
  const otherTask = await createTask(organiser);

  const result = forEachTaskBatch(
    createJobContext(app.services),
    [faultyTask.id, otherTask.id],
    async (tx, tasks) => {
      await endTasks(tx, tasks, 'called_off');
      if (tasks.some((task) => task.id === faultyTask.id)) throw new Error('Simulated failure');
    },
  );

  await expect(result).rejects.toThrow(AggregateError);
  expect(await readTask(organiser, faultyTask)).toMatchObject({ status: 'open' });
  expect(await readTask(organiser, otherTask)).toMatchObject({ status: 'cancelled' });
});
