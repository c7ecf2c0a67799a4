import { assertRole, canManageTask } from '../access/permissions';
import type { Viewer } from '../access/viewer';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';

/**
 * Repeats the route's permission check inside the transaction. A suspension, demotion or hand-over may
 * have committed while the request waited for its lock.
 */
export async function assertCanManage(tx: Transaction, viewer: Viewer, tasks: TaskRow[] = []): Promise<void> {
  const user = await tx.db
    .selectFrom('users')
    .select(['role', 'suspended'])
    .where('id', '=', viewer.id)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
  const currentViewer = { ...viewer, ...user };
  assertRole(currentViewer, 'manageTask');
  if (!tasks.every((task) => canManageTask(currentViewer, task))) throw new ApiError('forbidden');
}
