import type { Task } from '@volunteer/core/schemas/tasks';
import type { ViewerContext } from '../context';
import { withTaskLock } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { lockVolunteer } from '../signups/lock-volunteers';
import { getTask } from '../tasks/get-task';
import { savePledges, type Pledge } from './save-pledges';

export async function setPledge(context: ViewerContext, taskId: string, pledge: Pledge): Promise<Task> {
  await withTaskLock(context, taskId, async (tx, task) => {
    if (task.status === 'draft') throw new ApiError('not_found');
    // A suspension can commit between the permission check and this lock.
    const { volunteer } = await lockVolunteer(tx, taskId, context.viewer.id);
    if (volunteer.suspended) throw new ApiError('account_suspended');
    await savePledges(tx, task, context.viewer.id, [pledge]);
  });
  return getTask(context, taskId);
}
