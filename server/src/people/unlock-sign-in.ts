import { recordAuditEntry } from '../audit/record-audit-entry';
import { resetCodeLimits } from '../auth/code-counters';
import type { Context } from '../context';
import { withTransaction } from '../db/transactions';

/** Audited, because each reset allows another day's worth of guesses at the person's codes. */
export function unlockSignIn(context: Context, userId: string): Promise<void> {
  return withTransaction(context, async (tx) => {
    await resetCodeLimits({ ...context, db: tx.db }, userId);
    recordAuditEntry(tx, { kind: 'code_limit_reset', subjectId: userId });
  });
}
