import type { Task } from '@volunteer/core/schemas/tasks';
import { UNFINISHED_STATUSES } from '@volunteer/core/signups/status';
import type { ViewerContext } from '../context';
import { ApiError } from '../http/api-error';
import { getTask } from '../tasks/get-task';
import { endSignups } from './end-signups';
import { withSignupLock } from './with-signup-lock';

export async function removeSignup(context: ViewerContext, signupId: string): Promise<Task> {
  const taskId = await withSignupLock(context, signupId, async (tx, _task, signup) => {
    if (signup.status === 'cancelled') return;
    if (!UNFINISHED_STATUSES.includes(signup.status)) throw new ApiError('signup_not_cancellable');
    await endSignups(tx, [signup], 'removed');
  });
  return getTask(context, taskId);
}
