import type { TodayTask } from '@volunteer/core/schemas/tasks';
import { predictTodayTasks } from './today-tasks';
import { useApiList } from './use-api-list';
import { useIsOnline } from './use-is-online';
import { useNow } from './use-now';
import { useQueryCache } from './use-query-cache';

/** Returns `serverTasks` while online. Offline they may be days old, so the result is predicted instead. */
export function useTodayTasks(serverTasks: TodayTask[] = []): TodayTask[] {
  const isOnline = useIsOnline();
  const now = useNow();
  const { getQueryData } = useQueryCache();
  const myTasks = useApiList('/api/me/tasks', isOnline ? null : {}, { revalidateIfStale: false }).data;
  if (!myTasks) return serverTasks;
  return predictTodayTasks(myTasks, (id) => getQueryData('/api/tasks/{id}', { path: { id } }), now);
}
