import type { Task } from '@volunteer/core/schemas/tasks';
import { decideFinish } from '@volunteer/core/signups/attendance';
import { getEarlier, type Instant } from '@volunteer/core/time/instant';
import type { ViewerContext } from '../context';
import { assertAllowed } from '../http/api-error';
import { getTask } from '../tasks/get-task';
import { saveAttendance } from './save-attendance';
import { withSignupLock } from './with-signup-lock';

/** `queuedAt` is the device time of a finish that was queued offline. */
export async function finishSignup(
  context: ViewerContext,
  signupId: string,
  queuedAt?: Instant,
): Promise<Task> {
  const { now } = context;

  const taskId = await withSignupLock(context, signupId, async (tx, task, signup) => {
    const decision = decideFinish({ signup, at: getEarlier(queuedAt ?? now, now), now });
    assertAllowed(decision);
    if (decision.isReplay) return;

    const { finishedAt, finishEstimated } = decision;
    await saveAttendance(tx, task, signup, {
      status: 'finished',
      startedAt: signup.startedAt,
      finishedAt,
      finishEstimated,
    });
  });
  return getTask(context, taskId);
}
