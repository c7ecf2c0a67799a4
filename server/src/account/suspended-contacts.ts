import type { Contact } from '@volunteer/core/contacts';
import { recordAuditEntry } from '../audit/record-audit-entry';
import { hashContact } from '../auth/code-counters';
import type { Transaction } from '../db/transactions';
import { notifyCoordinators } from '../notices/create-notices';

export async function saveSuspendedContacts(tx: Transaction, contactHashes: string[]): Promise<void> {
  await tx.db
    .insertInto('suspendedContacts')
    .values(contactHashes.map((contactHash) => ({ contactHash, deletedAt: tx.now })))
    .onConflict((conflict) => conflict.column('contactHash').doUpdateSet({ deletedAt: tx.now }))
    .execute();
}

/** Notifies the coordinators if `contact`, new to `userId`, belonged to an account deleted while suspended. */
export async function reportReturningContact(
  tx: Transaction,
  secret: string,
  { userId, contact }: { userId: string; contact: Contact },
): Promise<void> {
  const record = await tx.db
    .selectFrom('suspendedContacts')
    .select('deletedAt')
    .where('contactHash', '=', hashContact(secret, contact.address))
    .executeTakeFirst();
  if (!record) return;
  recordAuditEntry(tx, { kind: 'suspended_contact_returned', subjectId: userId, details: record });
  await notifyCoordinators(tx, [{ kind: 'suspended_contact_returned' }]);
}
