import type { PersonUpdate } from '@volunteer/core/schemas/people';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { withGlobalLock, type Transaction, type TransactionContext } from '../db/transactions';
import { createNotices } from '../notices/create-notices';
import { applyRoleChange, assertNotLastCoordinator } from './change-role';
import { lockPerson } from './lock-person';
import { releaseCommitments } from './release-commitments';

async function suspendPerson(tx: Transaction, userId: string, reason: string | null): Promise<void> {
  await assertNotLastCoordinator(tx, userId);
  await tx.db
    .updateTable('users')
    .set({ suspended: true, suspensionReason: reason })
    .where('id', '=', userId)
    .execute();
  await releaseCommitments(tx, userId, 'suspended');
  recordAuditEntry(tx, { kind: 'suspended', subjectId: userId, details: { reason } });
  createNotices(tx, [{ userId, kind: 'account_paused' }]);
}

async function restorePerson(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ suspended: false, suspensionReason: null })
    .where('id', '=', userId)
    .execute();
  recordAuditEntry(tx, { kind: 'restored', subjectId: userId });
  createNotices(tx, [{ userId, kind: 'account_restored' }]);
}

/** `context.viewer` is null for a server command. Repeating an update changes nothing. */
export function updatePerson(
  context: TransactionContext,
  userId: string,
  update: PersonUpdate,
): Promise<void> {
  return withGlobalLock(context, async (tx) => {
    const { id, suspended } = await lockPerson(tx, userId);
    if (update.role) await applyRoleChange(tx, id, update.role);
    if (update.suspended === true && !suspended) await suspendPerson(tx, id, update.suspensionReason || null);
    if (update.suspended === false && suspended) await restorePerson(tx, id);
  });
}
