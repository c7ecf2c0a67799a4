import { useMemo, useState } from 'react';
import { useSWRConfig } from 'swr';
import { useObservable } from '../device/store';
import { toApiError, type ApiError } from './api-error';
import { useDataClient } from './data-client';
import {
  fetchQuery,
  serializeQueryKey,
  type QueryData,
  type QueryParams,
  type QueryPath,
  type RequestParams,
} from './query-key';
import { useCachedQuery, type Query, type QueryOptions } from './use-api-query';

interface Page {
  items: unknown[];
  nextCursor: string | null;
}

type ItemOf<Data> = Data extends { items: (infer Item)[] } ? Item : never;

/** `data` is the first page, which carries any fields besides `items`. */
interface PagedQuery<Data> extends Query<Data> {
  /** The items of every loaded page. */
  items: ItemOf<Data>[];
  lastPage: Data | undefined;
  hasMore: boolean;
  loadMore: () => void;
  isLoadingMore: boolean;
  loadMoreError: ApiError | undefined;
}

/**
 * Reads a `{items, nextCursor}` list through the cache. All pages share one cache entry, so that
 * revalidation refreshes every loaded page while `loadMore` fetches only the next one.
 */
export function useApiList<Path extends QueryPath>(
  path: Path,
  params: QueryParams<Path> | null,
  options?: QueryOptions,
): PagedQuery<QueryData<Path>> {
  const { api, session } = useDataClient();
  const { cache, mutate } = useSWRConfig();
  const userId = useObservable(session.user)?.id ?? null;
  const key = params && serializeQueryKey({ userId, path, params, isPaged: true });
  const [nextPageRequest, setNextPageRequest] = useState<{ key: string; error?: ApiError } | null>(null);

  const getCachedPages = (listKey: string) => (cache.get(listKey)?.data ?? []) as Page[];

  function fetchPage(cursor?: string): Promise<Page> {
    const requestParams: RequestParams = params ?? {};
    return fetchQuery<Page>(api, path, { ...requestParams, query: { ...requestParams.query, cursor } });
  }

  async function fetchLoadedPages(listKey: string): Promise<Page[]> {
    let page = await fetchPage();
    const pages = [page];
    while (page.nextCursor && pages.length < getCachedPages(listKey).length) {
      page = await fetchPage(page.nextCursor);
      pages.push(page);
    }
    return pages;
  }

  async function appendPage(listKey: string, cursor: string): Promise<void> {
    setNextPageRequest({ key: listKey });
    try {
      const page = await fetchPage(cursor);
      const pages = getCachedPages(listKey);
      // Writing to the cache discards a revalidation that is in flight, so that one is restarted.
      const revalidate = cache.get(listKey)?.isValidating ?? false;
      if (pages.at(-1)?.nextCursor === cursor) await mutate(listKey, [...pages, page], { revalidate });
      setNextPageRequest(null);
    } catch (error) {
      setNextPageRequest({ key: listKey, error: toApiError(error) });
    }
  }

  const { data: pages, ...query } = useCachedQuery(key, fetchLoadedPages, options);
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const nextCursor = pages?.at(-1)?.nextCursor;
  const currentRequest = nextPageRequest?.key === key ? nextPageRequest : null;
  const isLoadingMore = currentRequest !== null && !currentRequest.error;

  return {
    ...query,
    data: pages?.[0] as QueryData<Path> | undefined,
    items: items as ItemOf<QueryData<Path>>[],
    lastPage: pages?.at(-1) as QueryData<Path> | undefined,
    hasMore: Boolean(nextCursor),
    loadMore() {
      if (key && nextCursor && !isLoadingMore) void appendPage(key, nextCursor);
    },
    isLoadingMore,
    loadMoreError: currentRequest?.error,
  };
}
