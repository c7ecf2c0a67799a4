import type { Instant } from '@volunteer/core/time/instant';
import { useI18n } from '../i18n/use-i18n';
import { ApiError } from './api-error';
import { useDataClient } from './data-client';
import { useApiMutation } from './use-api-mutation';
import { useApiQuery } from './use-api-query';

export interface SentCode {
  requestId: string;
  /** As the user typed it. */
  contact: string;
  sentAt: Instant;
}

/** Undefined until the server has answered. */
export function useCodeChannels() {
  return useApiQuery('/api/auth/options', {}).data?.channels;
}

export function useSendCode(
  path: '/api/auth/code' | '/api/me/contacts/code',
  onSent: (code: SentCode) => void,
) {
  const { clock } = useDataClient();
  const { locale } = useI18n();
  return useApiMutation(
    async (api, contact: string) => {
      const { data } = await api.POST(path, { body: { contact, locale } }).catch((error: unknown) => {
        const isServerUnreachable = error instanceof ApiError && (error.status === 0 || error.status >= 500);
        throw isServerUnreachable ? new ApiError({ status: error.status, code: 'code_send_failed' }) : error;
      });
      if (data) onSent({ requestId: data.requestId, contact, sentAt: clock.getNow() });
    },
    { revalidate: false },
  );
}
