import { useCallback, useEffect, useRef } from 'react';
import { useDataClient } from './data-client';
import { useApiList } from './use-api-list';
import { useApiQuery } from './use-api-query';
import { useQueryCache } from './use-query-cache';
import { useSession } from './use-session';

const POLL_INTERVAL_MS = 60_000;

/** Also refetches the user: a notice may announce a new role, without which its link would be rejected. */
export function useNotices() {
  const { refreshUser } = useSession();
  const list = useApiList('/api/me/notices', {});
  useEffect(() => void refreshUser(), [refreshUser]);
  return { ...list, refresh: () => Promise.all([list.refresh(), refreshUser()]) };
}

/** Reads the count that `useNoticePolling` keeps current. */
export function useUnreadCount(): number {
  return useApiQuery('/api/me/notices/unread', {}, { revalidateIfStale: false }).data?.unreadCount ?? 0;
}

/** Polls the unread count. A new notice implies a change, so the user and every query are refetched. */
export function useNoticePolling(): void {
  const { user, refreshUser } = useSession();
  const { revalidateQueries } = useQueryCache();
  const query = useApiQuery('/api/me/notices/unread', user && {}, { refreshInterval: POLL_INTERVAL_MS });
  const count = query.data?.unreadCount;
  const previousCount = useRef(Infinity);

  useEffect(() => {
    if (count === undefined) return;
    if (count > previousCount.current) void Promise.all([refreshUser(), revalidateQueries()]);
    previousCount.current = count;
  }, [count, refreshUser, revalidateQueries]);
}

/** Returns a function that marks the notices up to and including `throughId` as read. */
export function useMarkNoticesRead() {
  const { api } = useDataClient();
  const { setQueryData } = useQueryCache();
  return useCallback(
    async (throughId: number) => {
      // After a failure the notices stay unread, and the next visit to the inbox marks them.
      const result = await api.POST('/api/me/notices/read', { body: { throughId } }).catch(() => undefined);
      if (result?.data) setQueryData('/api/me/notices/unread', {}, result.data);
    },
    [api, setQueryData],
  );
}
