import type { Locale } from '@volunteer/core/locales';
import type { Device, Observable } from '../device/device';
import { createStore } from '../device/store';
import { ApiError, type Problem } from './api-error';
import type { Clock } from './clock';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest<Result> {
  method: string;
  /** The path and query string. */
  path: string;
  headers?: Record<string, string>;
  /** Serialised JSON. */
  body?: string;
  signal?: AbortSignal;
  /** Consumes a successful response, within the timeout. */
  readResponse: (response: Response) => Promise<Result>;
}

export type SendRequest = <Result>(request: ApiRequest<Result>) => Promise<Result>;

export interface Transport {
  /** Rejects only with an `ApiError`. */
  sendRequest: SendRequest;
  /** False without a network, and from a failed or timed-out request until the next response. */
  isOnline: Observable<boolean>;
}

export function createTransport(device: Device, clock: Clock, locale: Observable<Locale>): Transport {
  const isOnline = createStore(device.hasNetwork.get());
  device.hasNetwork.subscribe(() => isOnline.set(device.hasNetwork.get()));
  let failureCount = 0;

  async function fetchResponse(request: ApiRequest<unknown>, signal: AbortSignal): Promise<Response> {
    const { method, path, headers, body } = request;
    const sentAtMs = Date.now();
    const response = await device.fetch(device.serverUrl + path, {
      method,
      body,
      headers: {
        'accept-language': locale.get(),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(!device.secrets && { 'x-refresh-token-transport': 'cookie' }),
        ...headers,
      },
      signal,
    });
    const serverTime = response.headers.get('x-server-time');
    // A proxy or a captive portal answered, so the status says nothing about the session or the request.
    if (!serverTime) throw new Error(`Response with status ${response.status} has no x-server-time header`);
    clock.synchronize(serverTime, sentAtMs);
    return response;
  }

  const sendRequest: SendRequest = async (request) => {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    // Safari before 17.4 has no AbortSignal.any.
    if (request.signal?.aborted) abortRequest();
    request.signal?.addEventListener('abort', abortRequest);
    const initialFailureCount = failureCount;
    try {
      const response = await fetchResponse(request, controller.signal);
      const result = response.ok
        ? await request.readResponse(response)
        : new ApiError((await response.json()) as Problem);
      // Going online refetches every query, so a concurrent request that always fails would cause a loop.
      if (failureCount === initialFailureCount) isOnline.set(true);
      if (result instanceof ApiError) throw result;
      return result;
    } catch (error) {
      if (error instanceof ApiError) throw error;
      if (!request.signal?.aborted) {
        failureCount += 1;
        isOnline.set(false);
      }
      const code = controller.signal.aborted ? 'connection_timeout' : 'connection_required';
      throw new ApiError({ status: 0, code }, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  };

  return { sendRequest, isOnline };
}
