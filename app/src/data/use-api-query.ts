import { useCallback } from 'react';
import useSWR, { type SWRConfiguration } from 'swr';
import { useObservable } from '../device/store';
import type { ApiError } from './api-error';
import { useDataClient } from './data-client';
import { fetchQuery, serializeQueryKey, type QueryData, type QueryParams, type QueryPath } from './query-key';
import { useQueryCache } from './use-query-cache';

export type QueryOptions = Pick<SWRConfiguration, 'keepPreviousData' | 'revalidateIfStale'> & {
  refreshInterval?: number;
};

export interface Query<Data> {
  data: Data | undefined;
  /** Set only when there is no `data` to show. */
  error: ApiError | undefined;
  isLoading: boolean;
  /** Fetches again, for a retry button or pull to refresh. Never rejects. */
  refresh: () => Promise<void>;
}

/** Stale data outlasts a connection failure, but not a response such as 403 or 404. */
export function useCachedQuery<Data>(
  key: string | null,
  fetchData: (key: string) => Promise<Data>,
  options?: QueryOptions,
): Query<Data> {
  const { reconcileTasks } = useQueryCache();
  const result = useSWR<Data, ApiError, string | null>(key, fetchData, {
    ...options,
    onSuccess: (freshData, freshKey) => reconcileTasks(freshKey, freshData),
  });
  const { data, error, mutate } = result;
  const refresh = useCallback(async () => {
    await mutate();
  }, [mutate]);

  if (data !== undefined && (!error || error.isTransient)) {
    return { data, error: undefined, isLoading: false, refresh };
  }
  // Reading `isValidating` subscribes to it, which renders the screen twice on every refetch.
  const isLoading = key !== null && (!error || result.isValidating);
  return { data: undefined, error: isLoading ? undefined : error, isLoading, refresh };
}

/** Reads `path` through the cache. Pass null as `params` to skip the request. */
export function useApiQuery<Path extends QueryPath>(
  path: Path,
  params: QueryParams<Path> | null,
  options?: QueryOptions,
): Query<QueryData<Path>> {
  const { api, session } = useDataClient();
  const userId = useObservable(session.user)?.id ?? null;
  const key = params && serializeQueryKey({ userId, path, params, isPaged: false });
  return useCachedQuery(key, () => fetchQuery<QueryData<Path>>(api, path, params ?? {}), options);
}
