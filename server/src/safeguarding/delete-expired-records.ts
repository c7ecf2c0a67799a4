import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Transaction } from '../db/transactions';

/**
 * Deletes the concerns closed, the alerts cleared and the audit entries made before `cutoff`. An open
 * concern holds the audit entries of its task.
 */
export async function deleteExpiredSafeguardingRecords(tx: Transaction, cutoff: Instant): Promise<void> {
  // Without this setting, the trigger enforce_append_only rejects the deletion.
  await sql`set local app.retention = 'on'`.execute(tx.db);
  await sql`
    delete from audit_entries where created_at < ${cutoff} and not exists (
      select from concerns where concerns.task_id = audit_entries.task_id and concerns.status <> 'closed'
    )
  `.execute(tx.db);
  await tx.db.deleteFrom('concerns').where('closedAt', '<', cutoff).execute();
  await tx.db.deleteFrom('visitAlerts').where('clearedAt', '<', cutoff).execute();
}
