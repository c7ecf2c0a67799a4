import { randomUUID } from 'node:crypto';
import type { JoinRequest } from '@volunteer/core/schemas/signups';
import type { Task } from '@volunteer/core/schemas/tasks';
import { decideJoin } from '@volunteer/core/signups/decide-join';
import { sql } from 'kysely';
import { precompileQuery } from '../db/precompile';
import type { Transaction } from '../db/transactions';
import { ApiError, assertAllowed } from '../http/api-error';
import { notifyOrganiser } from '../notices/create-notices';
import { savePledges } from '../pledges/save-pledges';
import { scheduleReminders } from '../reminders/schedule-reminders';
import { getTasks, type TaskLookup } from '../tasks/get-task';
import { lockVolunteers, type JoinFacts } from './lock-volunteers';
import { notifyConfirmation } from './notify-confirmation';

export interface JoinAttempt extends TaskLookup {
  request: JoinRequest;
}

export type JoinResults = Map<JoinAttempt, Task | ApiError>;

const insertSignups = precompileQuery(
  { signups: 'jsonb', now: 'timestamptz' },
  ({ signups, now }) => sql`
    insert into signups (id, task_id, user_id, status, slot_start, slot_end, created_at, confirmed_at)
    select signup.*, ${now}, case when status = 'confirmed' then ${now} end
    from jsonb_to_recordset(${signups}) as signup (
      id uuid, "taskId" uuid, "userId" uuid, status text, "slotStart" timestamptz, "slotEnd" timestamptz
    )`,
);

/**
 * Saves the pledges of an allowed attempt and returns its new signup, or null if it already has one.
 * A rejection is thrown before anything is written, so that the other attempts in `tx` can proceed.
 */
async function prepareJoin(tx: Transaction, { viewer, request }: JoinAttempt, facts?: JoinFacts | null) {
  if (!facts || facts.task.status === 'draft') throw new ApiError('not_found');
  const { task, volunteer, latestSignup } = facts;

  const decision = decideJoin({ task, volunteer, latestSignup, requestedSlot: request, now: tx.now });
  // A double tap or a retry gets the existing signup.
  if (!decision.ok && decision.code === 'already_joined') return null;
  assertAllowed(decision);

  const actorTx = { ...tx, actorId: viewer.id };
  await savePledges(actorTx, task, viewer.id, request.pledges ?? []);
  const { status, slot } = decision;
  const signup = { id: randomUUID(), taskId: task.id, userId: viewer.id, status, ...slot };
  return { actorTx, task, volunteer, signup };
}

/**
 * No two of `attempts` may share a task or a viewer, because the facts are read once. Ordinary joins take two
 * round trips in all: the locks with the facts, then the writes with the replies and the commit.
 */
export async function joinTasks(tx: Transaction, attempts: JoinAttempt[]): Promise<JoinResults> {
  const facts = await lockVolunteers(
    tx,
    attempts.map(({ taskId, viewer, locale }) => ({ taskId, userId: viewer.id, locale })),
  );

  const joins = [];
  const rejections: JoinResults = new Map();
  for (const [index, attempt] of attempts.entries()) {
    try {
      const join = await prepareJoin(tx, attempt, facts[index]);
      if (join) joins.push(join);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      rejections.set(attempt, error);
    }
  }
  const allowedAttempts = attempts.filter((attempt) => !rejections.has(attempt));
  if (allowedAttempts.length === 0) return rejections;

  const signups = joins.map(({ signup }) => signup);
  if (signups.length > 0)
    tx.defer(insertSignups(tx.client, { signups: JSON.stringify(signups), now: tx.now }));
  scheduleReminders(tx, signups);
  for (const { actorTx, task, signup, volunteer } of joins) {
    tx.changedTaskIds.add(task.id);
    if (signup.status === 'confirmed') await notifyConfirmation(actorTx, task, signup, volunteer);
    else notifyOrganiser(actorTx, task, 'signup_requested');
  }

  const freshTasks = await tx.commitWith(getTasks(tx.client, allowedAttempts, tx.now));
  return new Map([...rejections, ...freshTasks]);
}
