import type { Decision } from '@volunteer/core/errors';
import type { Task } from '@volunteer/core/schemas/tasks';
import type { ViewerContext } from '../context';
import type { SignupRow } from '../db/tables/signups';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { ApiError, assertAllowed } from '../http/api-error';
import { getTask } from '../tasks/get-task';
import { withSignupLock } from './with-signup-lock';

/**
 * Runs a check-in or check-out. Even a rejected one shows whether a volunteer is inside someone's home,
 * so `work` returns its decision and commits before any error is thrown.
 */
export async function applyAttendanceEvent(
  context: ViewerContext,
  signupId: string,
  work: (tx: Transaction, task: TaskRow, signup: SignupRow) => Promise<Decision>,
): Promise<Task> {
  let decision: Decision = { ok: true };
  const taskId = await withSignupLock(context, signupId, async (tx, task, signup) => {
    decision = await work(tx, task, signup);
  });

  if (context.viewer.suspended) throw new ApiError('account_suspended');
  assertAllowed(decision);
  return getTask(context, taskId);
}
