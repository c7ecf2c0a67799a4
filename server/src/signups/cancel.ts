import type { Task } from '@volunteer/core/schemas/tasks';
import { decideCancel } from '@volunteer/core/signups/attendance';
import { isBefore } from '@volunteer/core/time/instant';
import type { ViewerContext } from '../context';
import { assertAllowed } from '../http/api-error';
import { withdrawPledges } from '../pledges/save-pledges';
import { getTask } from '../tasks/get-task';
import { endSignups } from './end-signups';
import { withSignupLock } from './with-signup-lock';

export async function cancelSignup(
  context: ViewerContext,
  signupId: string,
  keepPledges = true,
): Promise<Task> {
  const taskId = await withSignupLock(context, signupId, async (tx, task, signup) => {
    if (signup.status === 'cancelled') return;
    const decision = decideCancel(signup, tx.now);
    assertAllowed(decision);
    await endSignups(tx, [signup], decision.reason);
    if (!keepPledges && isBefore(tx.now, task.startsAt)) await withdrawPledges(tx, [task], context.viewer.id);
  });
  return getTask(context, taskId);
}
