import type { ViewerContext } from '../context';

export function countUnreadNotices({ db, viewer }: ViewerContext): Promise<{ unreadCount: number }> {
  return db
    .selectFrom('notices')
    .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', viewer.id)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

export async function markNoticesRead(context: ViewerContext, throughId = Number.MAX_SAFE_INTEGER) {
  await context.db
    .updateTable('notices')
    .set({ readAt: context.now })
    .where('userId', '=', context.viewer.id)
    .where('readAt', 'is', null)
    .where('id', '<=', throughId)
    .execute();
  return countUnreadNotices(context);
}
