import { decidePledge } from '@volunteer/core/pledges/decide-pledge';
import { sql } from 'kysely';
import { getIds, isOneOf } from '../db/is-one-of';
import type { TaskFacts, TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { ApiError, assertAllowed } from '../http/api-error';
import { notifyOrganiser, notifyOrganisers } from '../notices/create-notices';

export interface Pledge {
  itemId: string;
  /** The user's own total. Zero withdraws the pledge. */
  quantity: number;
}

function listItems(tx: Transaction, taskId: string, userId: string) {
  return tx.db
    .selectFrom('itemNeeds')
    .leftJoin('pledges', (join) =>
      join.onRef('pledges.itemNeedId', '=', 'itemNeeds.id').on('pledges.userId', '=', userId),
    )
    .select((eb) => [
      'itemNeeds.id',
      'quantityNeeded',
      'quantityPledged',
      eb.fn.coalesce('quantity', eb.lit(0)).as('myQuantity'),
    ])
    .where('itemNeeds.taskId', '=', taskId)
    .execute();
}

/** If `pledges` name an item twice, the last one applies. A rejection is thrown before any write. */
export async function savePledges(
  tx: Transaction,
  task: TaskFacts,
  userId: string,
  pledges: Pledge[],
): Promise<void> {
  if (pledges.length === 0) return;

  const items = await listItems(tx, task.id, userId);
  const quantitiesById = new Map(pledges.map(({ itemId, quantity }) => [itemId, quantity]));
  const changes = [...quantitiesById].flatMap(([itemId, quantity]) => {
    const item = items.find(({ id }) => id === itemId);
    if (!item) throw new ApiError('not_found');
    assertAllowed(decidePledge({ task, item, quantity, now: tx.now }));
    return quantity === item.myQuantity ? [] : { itemId, quantity, isReduction: quantity < item.myQuantity };
  });

  await sql`
    with change as (
      select * from jsonb_to_recordset(${JSON.stringify(changes)}) as change ("itemId" uuid, quantity int)
    ), withdrawn as (
      delete from pledges
      where task_id = ${task.id} and user_id = ${userId}
        and item_need_id in (select "itemId" from change where quantity = 0)
    )
    insert into pledges (task_id, item_need_id, user_id, quantity, created_at)
    select ${task.id}, "itemId", ${userId}, quantity, ${tx.now} from change where quantity > 0
    on conflict (item_need_id, user_id) do update set quantity = excluded.quantity, received = false
  `.execute(tx.db);
  if (changes.some((change) => change.isReduction)) notifyOrganiser(tx, task, 'pledge_reduced');
}

/** Withdraws the pledges of `userId` on locked `tasks`, except those that have already been received. */
export async function withdrawPledges(tx: Transaction, tasks: TaskRow[], userId: string): Promise<void> {
  const withdrawnPledges = await tx.db
    .deleteFrom('pledges')
    .where(isOneOf('task_id', getIds(tasks)))
    .where('userId', '=', userId)
    .where('received', '=', false)
    .returning('taskId')
    .execute();
  const changedTasks = tasks.filter((task) => withdrawnPledges.some((pledge) => pledge.taskId === task.id));
  for (const task of changedTasks) tx.changedTaskIds.add(task.id);
  notifyOrganisers(tx, changedTasks, 'pledge_reduced');
}
