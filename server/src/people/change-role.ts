import type { Role } from '@volunteer/core/roles';
import { recordAuditEntry } from '../audit/record-audit-entry';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { createNotices } from '../notices/create-notices';
import { isLastCoordinator } from './list-coordinators';
import { lockPerson } from './lock-person';
import { releaseLeads, transferTasks } from './transfer-tasks';

/** A suspended coordinator cannot act, so does not count. */
export async function assertNotLastCoordinator(tx: Transaction, userId: string): Promise<void> {
  if (await isLastCoordinator(tx.db, userId)) throw new ApiError('last_coordinator');
}

/** Call inside `withGlobalLock`. */
export async function applyRoleChange(tx: Transaction, userId: string, role: Role): Promise<void> {
  const { id, role: previousRole } = await lockPerson(tx, userId);
  if (role === previousRole) return;
  await assertNotLastCoordinator(tx, id);

  await tx.db.updateTable('users').set({ role }).where('id', '=', id).execute();
  if (role === 'volunteer') await transferTasks(tx, id);
  if (role === 'organiser') await releaseLeads(tx, id);
  recordAuditEntry(tx, { kind: 'role_changed', subjectId: id, details: { role, previousRole } });
  createNotices(tx, [{ userId: id, kind: `role_set_${role}` }]);
}
