import { randomUUID } from 'node:crypto';
import type { JoinRequest } from '@volunteer/core/schemas/signups';
import type { Task } from '@volunteer/core/schemas/tasks';
import { decideJoin } from '@volunteer/core/signups/decide-join';
import { sql } from 'kysely';
import type { ViewerContext } from '../context';
import { precompileQuery } from '../db/precompile';
import { lockTask, withTransaction } from '../db/transactions';
import { ApiError, assertAllowed } from '../http/api-error';
import { notifyOrganiser } from '../notices/create-notices';
import { savePledges } from '../pledges/save-pledges';
import { getTask } from '../tasks/get-task';
import { applyConfirmation } from './apply-confirmation';
import { lockVolunteer } from './volunteer-facts';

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

/** Each `Promise.all` here is one round trip, whose statements run in the order written. */
export function joinTask(context: ViewerContext, taskId: string, request: JoinRequest): Promise<Task> {
  const { viewer, locale, now } = context;

  return withTransaction(context, async (tx) => {
    const readTask = () => getTask({ ...context, db: tx.db }, taskId);

    const [task, { volunteer, latestSignup }] = await Promise.all([
      lockTask(tx, taskId),
      lockVolunteer(tx, taskId, viewer.id, locale),
    ]);
    if (task.status === 'draft') throw new ApiError('not_found');

    const decision = decideJoin({ task, volunteer, latestSignup, requestedSlot: request, now });
    // A double tap or a retry gets the existing signup.
    if (!decision.ok && decision.code === 'already_joined') return readTask();
    assertAllowed(decision);

    await savePledges(tx, task, viewer.id, request.pledges ?? []);
    const { slot, status } = decision;
    const signup = { ...slot, id: randomUUID(), taskId, userId: viewer.id, status, createdAt: now };
    const [, , freshTask] = await Promise.all([
      insertSignup(tx.db, signup),
      status === 'confirmed'
        ? applyConfirmation(tx, task, signup, volunteer)
        : notifyOrganiser(tx, task, 'signup_requested'),
      readTask(),
    ]);
    return freshTask;
  });
}
