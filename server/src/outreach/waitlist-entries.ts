import { decideAnySlot } from '@volunteer/core/outreach/needs';
import type { Task } from '@volunteer/core/schemas/tasks';
import { decideJoin } from '@volunteer/core/signups/decide-join';
import type { ViewerContext } from '../context';
import { withTaskLock } from '../db/transactions';
import { ApiError, assertAllowed } from '../http/api-error';
import { lockVolunteer } from '../signups/lock-volunteers';
import { getTask } from '../tasks/get-task';

/** Accepts only a volunteer whom nothing but the task's capacity prevents from joining. */
export async function joinWaitlist(context: ViewerContext, taskId: string): Promise<Task> {
  const { viewer, locale, now } = context;
  await withTaskLock(context, taskId, async (tx, task) => {
    if (task.status === 'draft') throw new ApiError('not_found');
    if (task.status === 'open' && task.placesLeft > 0) throw new ApiError('task_not_full');

    const { volunteer, latestSignup } = await lockVolunteer(tx, taskId, viewer.id, locale);
    const decision = decideJoin({ task, volunteer, latestSignup, requestedSlot: {}, now });
    if (!decision.ok && decision.code !== 'task_full') assertAllowed(decision);
    assertAllowed(decideAnySlot(task, volunteer, now));

    await tx.db
      .insertInto('waitlistEntries')
      .values({ taskId, userId: viewer.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  return getTask(context, taskId);
}

export async function leaveWaitlist(context: ViewerContext, taskId: string): Promise<Task> {
  await context.db
    .deleteFrom('waitlistEntries')
    .where('taskId', '=', taskId)
    .where('userId', '=', context.viewer.id)
    .execute();
  return getTask(context, taskId);
}
