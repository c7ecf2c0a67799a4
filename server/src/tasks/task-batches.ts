import type { Context } from '../context';
import type { TaskRow } from '../db/tables/tasks';
import { lockTasks, withTransaction, type Transaction } from '../db/transactions';
import { runEach } from '../run-each';

/** Bounds how long a request can wait for a task that the sweep has locked. */
const BATCH_SIZE = 200;

/**
 * Runs `work` on the locked rows of `taskIds`, in one transaction per batch. A batch that fails is retried
 * one task at a time, so that one faulty task cannot block the others.
 */
export function forEachTaskBatch(
  context: Context,
  taskIds: string[],
  work: (tx: Transaction, tasks: TaskRow[]) => Promise<void>,
): Promise<void> {
  const runBatch = (batch: string[]) =>
    withTransaction(context, async (tx) => work(tx, await lockTasks(tx, batch)));
  const batches = Array.from({ length: Math.ceil(taskIds.length / BATCH_SIZE) }, (_, index) =>
    taskIds.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
  return runEach(batches, async (batch) => {
    try {
      await runBatch(batch);
    } catch (error) {
      if (batch.length === 1) throw error;
      context.logger.warn({ err: error, taskCount: batch.length }, 'Task batch failed, retrying each task');
      await runEach(batch, (taskId) => runBatch([taskId]));
    }
  });
}
