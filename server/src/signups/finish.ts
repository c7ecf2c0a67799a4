import type { Task } from '@volunteer/core/schemas/tasks';
import { decideFinish } from '@volunteer/core/signups/attendance';
import { getEarlier, type Instant } from '@volunteer/core/time/instant';
import type { ViewerContext } from '../context';
import { recordCheckOut } from '../safeguarding/visits/record-check-out';
import { applyAttendanceEvent } from './attendance-event';
import { saveAttendance } from './save-attendance';

/** `queuedAt` is the device time of a finish that was queued offline. */
export function finishSignup(context: ViewerContext, signupId: string, queuedAt?: Instant): Promise<Task> {
  const { now } = context;

  return applyAttendanceEvent(context, signupId, async (tx, task, signup) => {
    if (task.atHome) await recordCheckOut(tx, signup);

    const decision = decideFinish({ signup, at: getEarlier(queuedAt ?? now, now), now });
    if (decision.ok && !decision.isReplay) {
      const { finishedAt, finishEstimated } = decision;
      await saveAttendance(tx, task, signup, {
        status: 'finished',
        startedAt: signup.startedAt,
        finishedAt,
        finishEstimated,
      });
    }
    return decision;
  });
}
