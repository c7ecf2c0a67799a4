import { randomUUID } from 'node:crypto';
import type { JoinRequest } from '@volunteer/core/schemas/signups';
import type { Task } from '@volunteer/core/schemas/tasks';
import { decideJoin } from '@volunteer/core/signups/decide-join';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { precompileQuery } from '../db/precompile';
import { withTransaction } from '../db/transactions';
import { ApiError, assertAllowed } from '../http/api-error';
import { notifyOrganiser } from '../notices/create-notices';
import { savePledges } from '../pledges/save-pledges';
import { getTask } from '../tasks/get-task';
import { applyConfirmation } from './apply-confirmation';
import { lockVolunteer } from './lock-volunteer';

const insertSignup = precompileQuery(
  {
    id: 'uuid',
    taskId: 'uuid',
    userId: 'uuid',
    status: 'text',
    slotStart: 'timestamptz',
    slotEnd: 'timestamptz',
    createdAt: 'timestamptz',
  },
  ({ id, taskId, userId, status, slotStart, slotEnd, createdAt }) => sql`
    insert into signups (id, task_id, user_id, status, slot_start, slot_end, created_at, confirmed_at)
    values (
      ${id}, ${taskId}, ${userId}, ${status}, ${slotStart}, ${slotEnd}, ${createdAt},
      case when ${status} = 'confirmed' then ${createdAt} end
    )`,
);

/** An ordinary join takes two round trips: the locks with the facts, then the writes with the reply. */
export function joinTask(context: ViewerContext, taskId: string, request: JoinRequest): Promise<Task> {
  const { viewer, locale, now } = context;

  return withTransaction(context, async (tx) => {
    const { task, volunteer, latestSignup } = await lockVolunteer(tx, taskId, viewer.id, locale);
    if (task.status === 'draft') throw new ApiError('not_found');

    const decision = decideJoin({ task, volunteer, latestSignup, requestedSlot: request, now });
    // A double tap or a retry gets the existing signup.
    if (!decision.ok && decision.code === 'already_joined') return getTask(context, taskId, tx.client);
    assertAllowed(decision);

    await savePledges(tx, task, viewer.id, request.pledges ?? []);
    const { slot, status } = decision;
    const signup = { id: randomUUID(), taskId, userId: viewer.id, status, createdAt: now, ...slot };
    tx.defer(insertSignup(tx.client, signup));
    if (status === 'confirmed') await applyConfirmation(tx, task, signup, volunteer);
    else await notifyOrganiser(tx, task, 'signup_requested');
    return tx.commitWith(getTask(context, taskId, tx.client));
  });
}
