import { useCallback } from 'react';
import { useDataClient } from './data-client';

/**
 * Returns a function that opens `path` as the signed-in user and resolves with the response body.
 * The request timeout covers only the headers. Aborting `signal` closes the stream.
 */
export function useOpenStream() {
  const { session } = useDataClient();
  return useCallback(
    (path: string, signal: AbortSignal) =>
      session.sendRequest({
        method: 'GET',
        path,
        headers: { accept: 'text/event-stream' },
        signal,
        readResponse: ({ body }) =>
          body ? Promise.resolve(body) : Promise.reject(new Error(`Response from ${path} has no body`)),
      }),
    [session],
  );
}
