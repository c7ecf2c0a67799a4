import { useMemo } from 'react';
import { useSWRConfig } from 'swr';
import { useObservable } from '../device/store';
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
  const userId = useObservable(useDataClient().session.user)?.id ?? null;

  return useMemo(
    () => ({
      /** Refetches the mounted queries and lists, or only those of `paths`. */
      revalidateQueries: async (paths?: QueryPath[]): Promise<void> => {
        const keys = [...cache.keys()].filter((key) => !paths || paths.includes(parseQueryKey(key).path));
        await Promise.all(keys.map((key) => mutate(key)));
      },
      /** Stores `data` as the result of `useApiQuery(path, params)`. */
      setQueryData: <Path extends QueryPath>(
        path: Path,
        params: QueryParams<Path>,
        data: QueryData<Path>,
      ) => {
        void mutate(serializeQueryKey({ userId, path, params, isPaged: false }), data, { revalidate: false });
      },
    }),
    [cache, mutate, userId],
  );
}
