import { UNFINISHED_STATUSES } from '@volunteer/core/signups/status';
import type { SignupRow } from '../db/tables/signups';
import type { Transaction } from '../db/transactions';
import { withdrawPledges } from '../pledges/save-pledges';
import { endSignups } from '../signups/end-signups';
import { transferTasks } from './transfer-tasks';

/** Lists the future and under-way signups of `userId`, latest first. */
function listUpcomingSignups(tx: Transaction, userId: string): Promise<SignupRow[]> {
  return tx.db
    .selectFrom('signups')
    .selectAll()
    .where('userId', '=', userId)
    .where('slotEnd', '>', tx.now)
    .where('status', 'in', UNFINISHED_STATUSES)
    .orderBy('slotEnd', 'desc')
    .execute();
}

/** Frees everything that others rely on `userId` for, and notifies them. Call inside `withGlobalLock`. */
export async function releaseCommitments(
  tx: Transaction,
  userId: string,
  reason: 'suspended' | 'deleted',
): Promise<void> {
  // First, so that the notices of vacancies go to the new organiser.
  await transferTasks(tx, userId);

  const signups = await listUpcomingSignups(tx, userId);
  await endSignups(tx, signups, reason === 'suspended' ? 'ineligible' : 'withdrawn');

  const pledgedTasks = await tx.db
    .selectFrom('tasks')
    .selectAll()
    .where('id', 'in', tx.db.selectFrom('pledges').select('taskId').where('userId', '=', userId))
    .where('endsAt', '>', tx.now)
    .execute();
  await withdrawPledges(tx, pledgedTasks, userId);

  await tx.db.deleteFrom('waitlistEntries').where('userId', '=', userId).execute();
}
