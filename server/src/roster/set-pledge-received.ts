import type { Roster } from '@volunteer/core/schemas/roster';
import type { ViewerContext } from '../context';
import { withTaskLock } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { getRoster } from './get-roster';

export async function setPledgeReceived(
  context: ViewerContext,
  taskId: string,
  pledgeId: string,
  received: boolean,
): Promise<Roster> {
  await withTaskLock(context, taskId, (tx) =>
    tx.db
      .updateTable('pledges')
      .set({ received })
      .where('id', '=', pledgeId)
      .where('taskId', '=', taskId)
      .returning('id')
      .executeTakeFirstOrThrow(() => new ApiError('not_found')),
  );
  return getRoster(context, taskId);
}
