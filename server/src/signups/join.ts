import type { JoinRequest } from '@volunteer/core/schemas/signups';
import type { Task } from '@volunteer/core/schemas/tasks';
import { decideJoin } from '@volunteer/core/signups/decide-join';
import type { ViewerContext } from '../context';
import { withTaskLock } from '../db/transactions';
import { ApiError, assertAllowed } from '../http/api-error';
import { notifyOrganiser } from '../notices/create-notices';
import { savePledges } from '../pledges/save-pledges';
import { getTask } from '../tasks/get-task';
import { applyConfirmation } from './apply-confirmation';
import { lockVolunteer } from './volunteer-facts';

export async function joinTask(context: ViewerContext, taskId: string, request: JoinRequest): Promise<Task> {
  const { viewer, locale, now } = context;

  await withTaskLock(context, taskId, async (tx, task) => {
    if (task.status === 'draft') throw new ApiError('not_found');
    const { volunteer, latestSignup } = await lockVolunteer(tx, taskId, viewer.id, locale);
    const decision = decideJoin({ task, volunteer, latestSignup, requestedSlot: request, now });
    // A double tap or a retry gets the existing signup.
    if (!decision.ok && decision.code === 'already_joined') return;
    assertAllowed(decision);

    const { slot, status } = decision;
    const signup = await tx.db
      .insertInto('signups')
      .values({
        ...slot,
        taskId,
        userId: viewer.id,
        status,
        confirmedAt: status === 'confirmed' ? now : null,
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();

    if (status === 'confirmed') await applyConfirmation(tx, task, signup, volunteer);
    else await notifyOrganiser(tx, task, 'signup_requested');
    await savePledges(tx, task, viewer.id, request.pledges ?? []);
  });
  return getTask(context, taskId);
}
