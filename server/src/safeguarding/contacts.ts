import type { SafeguardingContact, SafeguardingContacts } from '@volunteer/core/schemas/safeguarding';
import { recordAuditEntry } from '../audit/record-audit-entry';
import type { Database } from '../db/database';
import { withGlobalLock, type TransactionContext } from '../db/transactions';
import { listCoordinators } from '../people/list-coordinators';

export async function getSafeguardingContacts(db: Database): Promise<SafeguardingContacts> {
  return {
    contacts: await db.selectFrom('safeguardingContacts').selectAll().orderBy('position').execute(),
    coordinators: await listCoordinators(db),
  };
}

/** Replaces the whole list. The lock keeps two simultaneous saves from interleaving. */
export function saveSafeguardingContacts(
  context: TransactionContext,
  contacts: SafeguardingContact[],
): Promise<void> {
  return withGlobalLock(context, async (tx) => {
    await tx.db.deleteFrom('safeguardingContacts').execute();
    const rows = contacts.map((contact, position) => ({ ...contact, position }));
    if (rows.length > 0) await tx.db.insertInto('safeguardingContacts').values(rows).execute();
    recordAuditEntry(tx, { kind: 'contacts_changed', subjectId: null });
  });
}
