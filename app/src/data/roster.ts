import type { GuestRequest, HandOverRequest } from '@volunteer/core/schemas/roster';
import type { AttendanceRecord } from '@volunteer/core/schemas/signups';
import { useEffect, useEffectEvent } from 'react';
import { useApiList } from './use-api-list';
import { useApiMutation } from './use-api-mutation';
import { useLiveUpdates } from './use-live-updates';
import { useQueryCache } from './use-query-cache';

function useRefreshRoster(): () => Promise<void> {
  const { revalidateQueries } = useQueryCache();
  return () =>
    revalidateQueries(['/api/tasks/{id}/signups', '/api/tasks/{id}/visit-alerts', '/api/tasks/{id}']);
}

/** Loads every page, because the screens count, sort and search the whole roster, and keeps it live. */
export function useRoster(taskId: string) {
  const list = useApiList('/api/tasks/{id}/signups', { path: { id: taskId } });
  useLiveUpdates(useRefreshRoster(), taskId);

  const loadNextPage = useEffectEvent(list.loadMore);
  const needsNextPage = list.hasMore && !list.isLoadingMore && !list.loadMoreError;
  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage]);
  return list;
}

export function useSignupAction(
  signupId: string,
  action: 'approve' | 'decline' | 'remove',
  onSuccess?: () => void,
) {
  return useApiMutation(
    (api) => api.POST(`/api/signups/{id}/${action}`, { params: { path: { id: signupId } }, body: {} }),
    { onSuccess },
  );
}

// The next two are tapped many times in a row at the door, so they refetch only the roster, and stay busy
// until it shows the change.

export function useRecordAttendance(signupId: string) {
  const refreshRoster = useRefreshRoster();
  return useApiMutation(
    async (api, body: AttendanceRecord) => {
      await api.PUT('/api/signups/{id}/attendance', { params: { path: { id: signupId } }, body });
      await refreshRoster();
    },
    { revalidate: false },
  );
}

export function useSetPledgeReceived(taskId: string, pledgeId: string) {
  const refreshRoster = useRefreshRoster();
  return useApiMutation(
    async (api, received: boolean) => {
      const params = { path: { id: taskId, pledgeId } };
      await api.PUT('/api/tasks/{id}/receipts/{pledgeId}', { params, body: { received } });
      await refreshRoster();
    },
    { revalidate: false },
  );
}

export function useAddGuest(taskId: string) {
  return useApiMutation((api, body: GuestRequest) =>
    api.POST('/api/tasks/{id}/guests', { params: { path: { id: taskId } }, body }),
  );
}

export function useAcceptLead(taskId: string, onSuccess: () => void) {
  return useApiMutation(
    (api, includeLater: boolean) =>
      api.POST('/api/tasks/{id}/lead', { params: { path: { id: taskId } }, body: { includeLater } }),
    { onSuccess },
  );
}

export function useHandOverTask(taskId: string, onSuccess: () => void) {
  return useApiMutation(
    (api, body: HandOverRequest) =>
      api.PUT('/api/tasks/{id}/organiser', { params: { path: { id: taskId } }, body }),
    { onSuccess },
  );
}
