import type { Task } from '@volunteer/core/schemas/tasks';
import { decideApproval } from '@volunteer/core/signups/decide-join';
import { decideEligibility } from '@volunteer/core/signups/eligibility';
import { occupiesCapacity } from '@volunteer/core/signups/status';
import type { ViewerContext } from '../context';
import { ApiError, assertAllowed } from '../http/api-error';
import { notifyVolunteers } from '../notices/create-notices';
import { scheduleReminders } from '../reminders/schedule-reminders';
import { getTask } from '../tasks/get-task';
import { lockVolunteer } from './lock-volunteers';
import { notifyConfirmation } from './notify-confirmation';
import { withSignupLock } from './with-signup-lock';

export async function approveSignup(context: ViewerContext, signupId: string): Promise<Task> {
  const { viewer, now } = context;

  const taskId = await withSignupLock(context, signupId, async (tx, task, signup) => {
    if (occupiesCapacity(signup)) return;
    if (signup.userId === null) throw new ApiError('signup_not_pending');
    if (signup.userId === viewer.id) throw new ApiError('self_approval');
    assertAllowed(decideApproval(task, signup, now));

    const { volunteer } = await lockVolunteer(tx, task.id, signup.userId);
    const eligibility = decideEligibility(task, volunteer, signup);
    // The specific reason is DBS information, which only coordinators may see.
    if (!eligibility.ok && viewer.role !== 'coordinator') throw new ApiError('not_eligible');
    assertAllowed(eligibility);

    const confirmedSignup = await tx.db
      .updateTable('signups')
      .set({ status: 'confirmed', confirmedAt: now })
      .where('id', '=', signupId)
      .returningAll()
      .executeTakeFirstOrThrow();
    scheduleReminders(tx, [confirmedSignup]);
    notifyVolunteers(tx, [confirmedSignup], 'signup_approved');
    await notifyConfirmation(tx, task, confirmedSignup, volunteer);
  });
  return getTask(context, taskId);
}
