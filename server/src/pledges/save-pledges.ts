import { decidePledge } from '@volunteer/core/pledges/decide-pledge';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { ApiError, assertAllowed } from '../http/api-error';
import { notifyOrganiser } from '../notices/create-notices';

export interface Pledge {
  itemId: string;
  /** The user's own total. Zero withdraws the pledge. */
  quantity: number;
}

/** Returns the change in the user's quantity. */
async function savePledge(
  tx: Transaction,
  task: TaskRow,
  userId: string,
  { itemId, quantity }: Pledge,
): Promise<number> {
  const item = await tx.db
    .selectFrom('itemNeeds')
    .leftJoin('pledges', (join) =>
      join.onRef('pledges.itemNeedId', '=', 'itemNeeds.id').on('pledges.userId', '=', userId),
    )
    .select((eb) => [
      'quantityNeeded',
      'quantityPledged',
      eb.fn.coalesce('quantity', eb.lit(0)).as('myQuantity'),
    ])
    .where('itemNeeds.id', '=', itemId)
    .where('itemNeeds.taskId', '=', task.id)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  assertAllowed(decidePledge({ task, item, quantity, now: tx.now }));

  if (quantity === 0) {
    await tx.db.deleteFrom('pledges').where('itemNeedId', '=', itemId).where('userId', '=', userId).execute();
  } else if (quantity !== item.myQuantity) {
    await tx.db
      .insertInto('pledges')
      .values({ taskId: task.id, itemNeedId: itemId, userId, quantity, createdAt: tx.now })
      .onConflict((conflict) =>
        conflict.columns(['itemNeedId', 'userId']).doUpdateSet({ quantity, received: false }),
      )
      .execute();
  }
  return quantity - item.myQuantity;
}

export async function savePledges(
  tx: Transaction,
  task: TaskRow,
  userId: string,
  pledges: Pledge[],
): Promise<void> {
  const changes: number[] = [];
  for (const pledge of pledges) changes.push(await savePledge(tx, task, userId, pledge));
  if (changes.some((change) => change < 0)) await notifyOrganiser(tx, task, 'pledge_reduced');
}

/** Withdraws the pledges of `userId` on a locked task, except those that have already been received. */
export async function withdrawPledges(tx: Transaction, task: TaskRow, userId: string): Promise<void> {
  const withdrawn = await tx.db
    .deleteFrom('pledges')
    .where('taskId', '=', task.id)
    .where('userId', '=', userId)
    .where('received', '=', false)
    .returning('id')
    .execute();
  if (withdrawn.length > 0) await notifyOrganiser(tx, task, 'pledge_reduced');
}
