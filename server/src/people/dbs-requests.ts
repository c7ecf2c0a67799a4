import type { ViewerContext } from '../context';
import type { Database } from '../db/database';
import { withTransaction } from '../db/transactions';
import { notifyCoordinators } from '../notices/create-notices';
import { getPublishedTask } from '../tasks/get-published-task';

export async function getDbsRequest({ db, viewer }: ViewerContext) {
  const request = await db
    .selectFrom('dbsRequests')
    .select('createdAt')
    .where('userId', '=', viewer.id)
    .executeTakeFirst();
  return { requestedAt: request?.createdAt ?? null };
}

/** A person has one request at a time, so asking again notifies nobody. */
export async function requestDbsCheck(context: ViewerContext, taskId?: string) {
  await withTransaction(context, async (tx) => {
    const task = taskId ? await getPublishedTask(tx.db, taskId) : undefined;
    const newRequest = await tx.db
      .insertInto('dbsRequests')
      .values({ userId: context.viewer.id, taskId: task?.id, createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('userId')
      .executeTakeFirst();
    if (newRequest) await notifyCoordinators(tx, [{ kind: 'dbs_requested' }]);
  });
  return getDbsRequest(context);
}

export async function dismissDbsRequest(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('dbsRequests').where('userId', '=', userId).execute();
}
