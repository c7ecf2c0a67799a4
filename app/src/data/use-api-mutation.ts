import { translateError } from '@volunteer/core/errors';
import { useState } from 'react';
import { useI18n } from '../i18n/use-i18n';
import type { Api } from './api';
import { toApiError, type ApiError } from './api-error';
import { useDataClient } from './data-client';
import { useQueryCache } from './use-query-cache';

/** The response body, for the result of an `Api` call. Any other result is left as it is. */
type MutationData<Result> = Result extends { response: Response }
  ? Result extends { data: infer Data }
    ? Data
    : never
  : Result;

export type MutationResult<Data> = { ok: true; data: Data } | { ok: false; error: ApiError };

export interface Mutation<Args extends unknown[], Data> {
  /** Never rejects: a failure is returned, and also set as `error`. */
  run: (...args: Args) => Promise<MutationResult<Data>>;
  isBusy: boolean;
  error: ApiError | undefined;
  /** `error` in the reader's language. */
  errorMessage: string | undefined;
  clearError: () => void;
}

interface MutationOptions<Data> {
  onSuccess?: (data: Data) => void;
  /** Pass false if the request changes nothing that a query shows. */
  revalidate?: boolean;
}

function getMutationData<Result>(result: Result): MutationData<Result> {
  const isApiResult =
    typeof result === 'object' && result !== null && 'response' in result && 'data' in result;
  return (isApiResult ? result.data : result) as MutationData<Result>;
}

/** Tracks a write. Afterwards every mounted query is refetched, so each screen shows the change. */
export function useApiMutation<Args extends unknown[], Result>(
  sendRequest: (api: Api, ...args: Args) => Promise<Result>,
  { onSuccess, revalidate = true }: MutationOptions<MutationData<Result>> = {},
): Mutation<Args, MutationData<Result>> {
  const { api } = useDataClient();
  const { revalidateQueries } = useQueryCache();
  const { t } = useI18n();
  const [pendingCount, setPendingCount] = useState(0);
  const [error, setError] = useState<ApiError>();

  async function run(...args: Args): Promise<MutationResult<MutationData<Result>>> {
    setPendingCount((count) => count + 1);
    setError(undefined);
    try {
      const data = getMutationData<Result>(await sendRequest(api, ...args));
      onSuccess?.(data);
      if (revalidate) void revalidateQueries();
      return { ok: true, data };
    } catch (cause) {
      const apiError = toApiError(cause);
      setError(apiError);
      // A rejection often means that the screen is stale, as when the last place has just been taken.
      if (revalidate && !apiError.isTransient) void revalidateQueries();
      return { ok: false, error: apiError };
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  return {
    run,
    isBusy: pendingCount > 0,
    error,
    errorMessage: error && translateError(t, error),
    clearError: () => setError(undefined),
  };
}
