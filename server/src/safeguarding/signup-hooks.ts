import { CLOSE_AFTER_MINUTES } from '@volunteer/core/signups/attendance';
import {
  countChildrenDays,
  hasValidDbs,
  MAX_UNCHECKED_CHILDREN_DAYS,
  type VolunteerFacts,
} from '@volunteer/core/signups/eligibility';
import { addMinutes, isBefore, type Instant } from '@volunteer/core/time/instant';
import type { SignupRow, SignupSlot } from '../db/tables/signups';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { notifyCoordinators, notifyOrganiser } from '../notices/create-notices';

/** Called, and committed, when a queued start with device time `at` is rejected on a home task. */
export async function alertRejectedStart(
  tx: Transaction,
  task: TaskRow,
  signup: SignupRow,
  at: Instant,
): Promise<void> {
  const { id: taskId, organiserId, startsAt, endsAt } = task;
  const newAlert = await tx.db
    .insertInto('visitAlerts')
    .values({ taskId, signupId: signup.id, kind: 'start_rejected', dueAt: at, escalatedAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!newAlert) return;

  await notifyOrganiser(tx, task, 'visit_start_rejected');
  await notifyCoordinators(tx, { kind: 'visit_start_rejected', taskId, params: { startsAt, endsAt } }, [
    organiserId,
  ]);
}

/**
 * Called, and committed, on every check-out from a home task. It clears the volunteer's alerts even when
 * `signup` is cancelled or closed and so cannot record the finish.
 */
export async function recordCheckOut(tx: Transaction, signup: SignupRow): Promise<void> {
  await tx.db
    .updateTable('visitAlerts')
    .set({ clearedAt: tx.now })
    .where('signupId', '=', signup.id)
    .where('clearedAt', 'is', null)
    .execute();

  const canRecordFinish =
    signup.status !== 'cancelled' && isBefore(tx.now, addMinutes(signup.slotEnd, CLOSE_AFTER_MINUTES));
  if (signup.startedAt === null || canRecordFinish) return;
  await tx.db
    .insertInto('visitCheckOuts')
    .values({ signupId: signup.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Called when a signup on a children's task is confirmed. Warns when one more day would need a check. */
export async function warnNearChildrenLimit(
  tx: Transaction,
  signup: SignupSlot,
  volunteer: VolunteerFacts,
): Promise<void> {
  if (hasValidDbs(volunteer, 'children', signup.slotEnd)) return;
  if (countChildrenDays(signup, volunteer.commitments) < MAX_UNCHECKED_CHILDREN_DAYS) return;

  await tx.db
    .insertInto('childrenLimitWarnings')
    .values({ signupId: signup.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // The coordinator who approved the signup is told too: the approval does not show the count.
  await notifyCoordinators({ ...tx, actorId: null }, { kind: 'children_limit_near' });
}
