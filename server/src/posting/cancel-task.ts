import type { Task } from '@volunteer/core/schemas/tasks';
import { isTaskActive } from '@volunteer/core/tasks/status';
import type { ViewerContext } from '../context';
import { withTaskLock } from '../db/transactions';
import { endTask } from '../tasks/end-task';
import { getTask } from '../tasks/get-task';

export async function cancelTask(context: ViewerContext, taskId: string): Promise<Task> {
  await withTaskLock(context, taskId, async (tx, task) => {
    if (isTaskActive(task)) await endTask(tx, task, 'task_cancelled');
  });
  return getTask(context, taskId);
}
