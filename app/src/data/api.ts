import createClient, { type Client } from 'openapi-fetch';
import type { paths } from './api-types';
import type { SendRequest } from './transport';

/** The typed HTTP client. A failed call rejects with an `ApiError`, so `error` is never set in a result. */
export type Api = Client<paths>;

export function createApi(serverUrl: string, sendRequest: SendRequest): Api {
  return createClient<paths>({
    baseUrl: serverUrl,
    fetch: async (request) =>
      sendRequest({
        method: request.method,
        path: request.url.slice(serverUrl.length),
        headers: Object.fromEntries(request.headers),
        body: (await request.text()) || undefined,
        signal: request.signal,
        // Buffering the body puts its transfer under the request timeout.
        readResponse: async (response) =>
          new Response((await response.text()) || null, { status: response.status }),
      }),
  });
}
