import type { Task } from '@volunteer/core/schemas/tasks';
import type { ViewerContext } from '../context';
import { ApiError } from '../http/api-error';
import { getTask } from '../tasks/get-task';
import { endSignups } from './end-signups';
import { withSignupLock } from './with-signup-lock';

export async function declineSignup(context: ViewerContext, signupId: string): Promise<Task> {
  const taskId = await withSignupLock(context, signupId, async (tx, _task, signup) => {
    if (signup.status === 'declined') return;
    if (signup.status !== 'pending') throw new ApiError('signup_not_pending');
    await endSignups(tx, [signup], 'declined');
  });
  return getTask(context, taskId);
}
