import type { CommunityUpdate, NewPostcode } from '@volunteer/core/schemas/community';
import { useApiMutation } from './use-api-mutation';
import { useApiQuery } from './use-api-query';

const REFRESH_INTERVAL_MS = 60_000;

export function useSetup() {
  return useApiQuery('/api/setup', {}, { refreshInterval: REFRESH_INTERVAL_MS });
}

export function useUpdateCommunity() {
  return useApiMutation((api, body: CommunityUpdate) => api.PUT('/api/community', { body }));
}

export function useAddPostcode() {
  return useApiMutation((api, body: NewPostcode) => api.POST('/api/setup/postcodes', { body }));
}

export function useRemovePostcode() {
  return useApiMutation((api, postcode: string) =>
    api.DELETE('/api/setup/postcodes/{postcode}', { params: { path: { postcode } } }),
  );
}
