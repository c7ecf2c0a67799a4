import { useMemo } from 'react';
import { useSWRConfig } from 'swr';
import { useObservable } from '../device/store';
import {
  mapTasks,
  reconcileWithOverview,
  reconcileWithTask,
  type CachedTask,
  type TaskOverview,
  type TaskUpdate,
} from './cached-tasks';
import { useDataClient } from './data-client';
import {
  parseQueryKey,
  serializeQueryKey,
  type QueryData,
  type QueryParams,
  type QueryPath,
} from './query-key';

export function useQueryCache() {
  const { cache, mutate } = useSWRConfig();
  const { clock, persistedCache, session } = useDataClient();
  const userId = useObservable(session.user)?.id ?? null;

  return useMemo(() => {
    /** Refetches the mounted queries and lists, or only those of `paths`. */
    async function revalidateQueries(paths?: QueryPath[]): Promise<void> {
      const keys = [...cache.keys()].filter((key) => !paths || paths.includes(parseQueryKey(key).path));
      await Promise.all(keys.map((key) => mutate(key)));
    }

    /** Applies `update` to every copy of every task, in memory and in storage. */
    function updateTasks(update: TaskUpdate): void {
      persistedCache.updatePersistedTasks(update);
      for (const key of [...cache.keys()]) {
        const state = cache.get(key);
        const data = mapTasks(state?.data, update);
        // Writing to the cache discards a revalidation that is in flight, so that one is restarted.
        if (data !== state?.data) void mutate(key, data, { revalidate: state?.isValidating ?? false });
      }
    }

    /** Carries what a fresh response says about the user's signups over to the other cached responses. */
    function reconcileTasks(key: string, freshData: unknown): void {
      const { path } = parseQueryKey(key);
      if (path === '/api/tasks/{id}') {
        updateTasks((task) => reconcileWithTask(task, freshData as CachedTask));
      } else if (path === '/api/tasks' || path === '/api/me/tasks') {
        const firstPage = (Array.isArray(freshData) ? freshData[0] : freshData) as TaskOverview;
        updateTasks((task) => reconcileWithOverview(task, firstPage, clock.getNow()));
      }
    }

    /** Reads the cached result of `useApiQuery(path, params)`, without fetching or subscribing. */
    function getQueryData<Path extends QueryPath>(path: Path, params: QueryParams<Path>) {
      const key = serializeQueryKey({ userId, path, params, isPaged: false });
      return cache.get(key)?.data as QueryData<Path> | undefined;
    }

    /** Stores `data` as the result of `useApiQuery(path, params)`. */
    function setQueryData<Path extends QueryPath>(
      path: Path,
      params: QueryParams<Path>,
      data: QueryData<Path>,
    ): void {
      const key = serializeQueryKey({ userId, path, params, isPaged: false });
      void mutate(key, data, { revalidate: false });
      reconcileTasks(key, data);
    }

    return { revalidateQueries, getQueryData, setQueryData, updateTasks, reconcileTasks };
  }, [cache, mutate, clock, persistedCache, userId]);
}
