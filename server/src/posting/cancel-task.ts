import type { Impact } from '@volunteer/core/schemas/posting';
import type { Task } from '@volunteer/core/schemas/tasks';
import { isTaskActive } from '@volunteer/core/tasks/status';
import type { ViewerContext } from '../context';
import { ApiError } from '../http/api-error';
import { endTasks } from '../tasks/end-tasks';
import { getTask } from '../tasks/get-task';
import { listParticipants, summarizeImpact } from './impact';
import { listSelectedTasks, withSelectionLock } from './series';

/** Cancelling a cancelled task changes nothing, so a retry is safe. */
export async function cancelTask(
  context: ViewerContext,
  taskId: string,
  includeLater?: boolean,
): Promise<Task> {
  await withSelectionLock(context, { taskId, includeLater }, async (tx, tasks) => {
    // A cancelled task is readable by everyone, so cancelling a draft would publish it.
    if (tasks.some((task) => task.status === 'draft')) throw new ApiError('task_is_draft');
    if (tasks.every((task) => task.status === 'done')) throw new ApiError('task_ended');
    await endTasks(tx, tasks.filter(isTaskActive), 'task_cancelled');
  });
  return getTask(context, taskId);
}

export async function previewCancellation(
  context: ViewerContext,
  taskId: string,
  includeLater?: boolean,
): Promise<Impact> {
  const tasks = await listSelectedTasks(context.db, context.viewer, { taskId, includeLater });
  const taskIds = tasks.map((task) => task.id);
  const participants = await listParticipants(context.db, taskIds);
  return summarizeImpact(
    taskIds.length,
    participants.map((participant) => ({ participant, outcome: 'cancelled' })),
  );
}
