import { useCallback } from 'react';
import { useDataClient } from './data-client';
import { useApiList } from './use-api-list';
import { useApiQuery } from './use-api-query';
import { useQueryCache } from './use-query-cache';

const UNREAD_REFRESH_INTERVAL_MS = 60_000;

export function useNotices() {
  return useApiList('/api/me/notices', {});
}

export function useUnreadCount(): number {
  const { data } = useApiQuery('/api/me/notices/unread', {}, { refreshInterval: UNREAD_REFRESH_INTERVAL_MS });
  return data?.unreadCount ?? 0;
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
