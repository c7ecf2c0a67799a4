import { useApiQuery } from './use-api-query';

/** Empty until the server has answered. */
export function useCommunityName(): string {
  return useApiQuery('/api/community', {}).data?.name ?? '';
}
