import { sql } from 'kysely';
import { recordAuditEntry } from '../../audit/record-audit-entry';
import type { ViewerContext } from '../../context';
import { withTaskLock } from '../../db/transactions';
import { isAlertOpen } from './visit-deadlines';

/** Clears `alertIds`, or by default every open alert. Deadlines that have not yet passed stay armed. */
export function clearVisitAlerts(context: ViewerContext, taskId: string, alertIds?: number[]): Promise<void> {
  return withTaskLock(context, taskId, async (tx) => {
    const clearedAlerts = await tx.db
      .updateTable('visitAlerts')
      .set({ clearedAt: tx.now })
      .where('taskId', '=', taskId)
      .where(isAlertOpen)
      .$if(alertIds !== undefined, (query) => query.where(sql<boolean>`id = any(${alertIds})`))
      .returning('id')
      .execute();
    if (clearedAlerts.length > 0)
      recordAuditEntry(tx, { kind: 'visit_alert_cleared', subjectId: null, taskId });
  });
}
