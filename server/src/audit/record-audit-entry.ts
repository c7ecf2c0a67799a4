import type { AuditKind } from '@volunteer/core/safeguarding/audit';
import type { AuditDetails } from '../db/tables/safeguarding';
import type { Transaction } from '../db/transactions';

interface NewAuditEntry {
  kind: AuditKind;
  subjectId: string | null;
  taskId?: string;
  details?: AuditDetails;
}

export async function recordAuditEntry(tx: Transaction, entry: NewAuditEntry): Promise<void> {
  const selectName = (userId: string | null) =>
    tx.db.selectFrom('users').select('displayName').where('id', '=', userId);
  await tx.db
    .insertInto('auditEntries')
    .values({
      ...entry,
      actorId: tx.actorId,
      actorName: selectName(tx.actorId),
      subjectName: selectName(entry.subjectId),
      createdAt: tx.now,
    })
    .execute();
}
