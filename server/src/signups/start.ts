import { createRejection, type Decision } from '@volunteer/core/errors';
import type { Task } from '@volunteer/core/schemas/tasks';
import { decideStart } from '@volunteer/core/signups/attendance';
import { decideNoShowReversal } from '@volunteer/core/signups/decide-join';
import { decideEligibility } from '@volunteer/core/signups/eligibility';
import { getEarlier, isBefore, type Instant } from '@volunteer/core/time/instant';
import type { ViewerContext } from '../context';
import type { SignupRow } from '../db/tables/signups';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { alertRejectedStart } from '../safeguarding/visits/alert-rejected-start';
import { wasLeadMissing } from '../tasks/lead';
import { applyAttendanceEvent } from './attendance-event';
import { wasPairComplete } from './pairs';
import { saveAttendance } from './save-attendance';
import { lockVolunteer } from './lock-volunteers';

/** Evaluates the start against the task's pair and lead at `at`, and the volunteer's eligibility now. */
async function evaluateStart(
  tx: Transaction,
  task: TaskRow,
  signup: SignupRow,
  { viewer, locale }: ViewerContext,
  at: Instant,
): Promise<Decision<{ isReplay: boolean }>> {
  const staffing = await tx.db
    .selectFrom('tasks')
    .select([wasPairComplete(at).as('goingAhead'), wasLeadMissing(at).as('needsLead')])
    .where('id', '=', task.id)
    .executeTakeFirstOrThrow();
  const decision = decideStart({ ...task, ...staffing }, { signup, at, now: tx.now });
  if (!decision.ok || decision.isReplay) return decision;
  // A no-show survives the cancellation of its task, which is the task's last update.
  if (task.status === 'cancelled' && !isBefore(at, task.updatedAt)) return createRejection('task_cancelled');

  const { volunteer } = await lockVolunteer(tx, task.id, viewer.id, locale);
  const eligibility = decideEligibility(task, volunteer, signup);
  if (!eligibility.ok) return eligibility;
  if (signup.status !== 'no_show') return decision;

  const reversal = decideNoShowReversal(volunteer, signup, tx.now);
  return reversal.ok ? decision : reversal;
}

/** `queuedAt` is the device time of a start that was queued offline. */
export function startSignup(context: ViewerContext, signupId: string, queuedAt?: Instant): Promise<Task> {
  const at = getEarlier(queuedAt ?? context.now, context.now);

  return applyAttendanceEvent(context, signupId, async (tx, task, signup) => {
    const decision = await evaluateStart(tx, task, signup, context, at);
    if (decision.ok && !decision.isReplay) {
      await saveAttendance(tx, task, signup, { status: 'started', startedAt: at, finishedAt: null });
    }
    if (!decision.ok && queuedAt && task.atHome) await alertRejectedStart(tx, task, signup, at);
    return decision;
  });
}
