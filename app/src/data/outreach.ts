import type { AudienceInput } from '@volunteer/core/schemas/outreach';
import { useEffect, useState } from 'react';
import { useDevice } from '../device/use-device';
import { useDataClient } from './data-client';
import { useRequestPushPermissionOnce } from './push';
import { useApiMutation } from './use-api-mutation';
import { useQueryCache } from './use-query-cache';

const AUDIENCE_DEBOUNCE_MS = 300;

/**
 * Keeps the previous count while the next one loads, so that the form does not jump.
 * The count is advisory, so a failure gives null instead of an error.
 */
export function useAudienceCount(input: AudienceInput | undefined): number | null {
  const { api } = useDataClient();
  const [audienceCount, setAudienceCount] = useState<number | null>(null);
  const serializedInput = input && JSON.stringify(input);

  useEffect(() => {
    if (!serializedInput) return;
    let isCurrent = true;
    const timer = setTimeout(() => {
      void api
        .POST('/api/audience', { body: JSON.parse(serializedInput) as AudienceInput })
        .then(
          ({ data }) => data?.audienceCount ?? null,
          () => null,
        )
        .then((count) => {
          if (isCurrent) setAudienceCount(count);
        });
    }, AUDIENCE_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, serializedInput]);

  return input ? audienceCount : null;
}

export function useSetWaitlisted(id: string) {
  const { setQueryData } = useQueryCache();
  const requestPushPermissionOnce = useRequestPushPermissionOnce();
  const params = { path: { id } };
  return useApiMutation(
    (api, isWaitlisted: boolean) =>
      isWaitlisted
        ? api.PUT('/api/tasks/{id}/waitlist', { params, body: {} })
        : api.DELETE('/api/tasks/{id}/waitlist', { params }),
    {
      onSuccess(task) {
        setQueryData('/api/tasks/{id}', params, task);
        if (task.onWaitlist) requestPushPermissionOnce();
      },
    },
  );
}

export function useSendHelpRequest(id: string) {
  const { setQueryData } = useQueryCache();
  const params = { path: { id } };
  return useApiMutation((api) => api.POST('/api/tasks/{id}/help-request', { params, body: {} }), {
    onSuccess: (helpRequest) => setQueryData('/api/tasks/{id}/help-request', params, helpRequest),
  });
}

export function useSendAnnouncement(id: string) {
  const { setQueryData } = useQueryCache();
  const params = { path: { id } };
  return useApiMutation(
    (api, body: { text: string }) => api.POST('/api/tasks/{id}/announcements', { params, body }),
    { onSuccess: (announcements) => setQueryData('/api/tasks/{id}/announcements', params, announcements) },
  );
}

/** Opens a link instead of saving a file, because the iOS share sheet does not offer Calendar. */
export function useAddToCalendar(id: string) {
  const { serverUrl, openFileUrl } = useDevice();
  return useApiMutation(
    async (api) => {
      const { data } = await api.POST('/api/tasks/{id}/calendar-link', {
        params: { path: { id } },
        body: {},
      });
      if (data) await openFileUrl(serverUrl + data.path);
    },
    { revalidate: false },
  );
}

export function useCreateFeed() {
  const { setQueryData } = useQueryCache();
  return useApiMutation((api) => api.PUT('/api/me/calendar-feed', { body: {} }), {
    onSuccess: (feed) => setQueryData('/api/me/calendar-feed', {}, feed),
  });
}

export function useRevokeFeed(onSuccess: () => void) {
  return useApiMutation((api) => api.DELETE('/api/me/calendar-feed'), { onSuccess });
}

export function useUnsubscribe(token: string, onSuccess: () => void) {
  return useApiMutation((api) => api.POST('/api/unsubscribe/{token}', { params: { path: { token } } }), {
    onSuccess,
  });
}
