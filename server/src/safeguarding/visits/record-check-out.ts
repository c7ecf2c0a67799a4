import { CLOSE_AFTER_MINUTES } from '@volunteer/core/signups/attendance';
import { addMinutes, isBefore } from '@volunteer/core/time/instant';
import type { SignupRow } from '../../db/tables/signups';
import type { Transaction } from '../../db/transactions';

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
