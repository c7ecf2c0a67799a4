import type { AuditKind } from '@volunteer/core/safeguarding/audit';
import type { AuditDetails } from '../db/tables/safeguarding';
import type { Transaction } from '../db/transactions';
import { selectName } from '../people/select-name';

interface NewAuditEntry {
  kind: AuditKind;
  subjectId: string | null;
  taskId?: string;
  /** Must hold no user id or contact, because account deletion does not rewrite it. */
  details?: AuditDetails;
}

export function recordAuditEntry(tx: Transaction, entry: NewAuditEntry): void {
  tx.deferQuery(
    tx.db.insertInto('auditEntries').values({
      ...entry,
      actorId: tx.actorId,
      actorName: selectName(tx.db, tx.actorId),
      subjectName: selectName(tx.db, entry.subjectId),
      createdAt: tx.now,
    }),
  );
}
