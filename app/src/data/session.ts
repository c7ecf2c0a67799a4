import type { Me } from '@volunteer/core/schemas/account';
import type { Device } from '../device/device';
import { createPersistedStore, createStore } from '../device/store';
import { ApiError } from './api-error';
import { deduplicateCalls } from './deduplicate-calls';
import type { ApiRequest, SendRequest, Transport } from './transport';

const REFRESH_TOKEN_KEY = 'refresh-token';

interface Credentials {
  accessToken: string;
  refreshToken?: string;
  user: Me;
}

const isUnauthorized = (error: unknown) => error instanceof ApiError && error.status === 401;

function addBearerToken<Result>(request: ApiRequest<Result>, accessToken: string): ApiRequest<Result> {
  return { ...request, headers: { ...request.headers, authorization: `Bearer ${accessToken}` } };
}

/** Holds the signed-in user and their tokens. Only `signOut` or a rejected refresh ends a session. */
export function createSession({ storage, secrets }: Device, transport: Transport) {
  const user = createPersistedStore<Me | null>(storage, 'user', null);
  /** True from a sign-out until the server has been told, which may be after a restart. */
  const needsRevocation = createPersistedStore(storage, 'needs-revocation', false);
  // Only the server can tell whether a browser has a session cookie. A phone without a stored user is
  // signed out even if the keychain has a token, because on iOS the keychain survives a reinstall.
  const isRestoring = createStore(!secrets && !user.get() && !needsRevocation.get());
  let credentials: Credentials | null = null;
  let isSigningIn = false;

  async function requestCredentials(path: string, body: object): Promise<Credentials> {
    const issued = await transport.sendRequest({
      method: 'POST',
      path,
      body: JSON.stringify(body),
      readResponse: (response) => response.json() as Promise<Credentials>,
    });
    if (issued.refreshToken) await secrets?.set(REFRESH_TOKEN_KEY, issued.refreshToken);
    return issued;
  }

  const rotateTokens = deduplicateCalls(async () => {
    const refreshToken = (await secrets?.get(REFRESH_TOKEN_KEY)) ?? undefined;
    return requestCredentials('/api/auth/refresh', { refreshToken });
  });

  function setCredentials(value: Credentials | null): void {
    credentials = value;
    user.set(value?.user ?? null);
  }

  async function refreshCredentials(): Promise<void> {
    try {
      const issued = await rotateTokens();
      if (!needsRevocation.get()) setCredentials(issued);
    } catch (error) {
      if (isUnauthorized(error)) setCredentials(null);
      throw error;
    }
  }

  /** Never uses another user's token, which a sign-in in a second tab can make the current one. */
  function sendAsUser<Result>(userId: string, request: ApiRequest<Result>): Promise<Result> {
    if (credentials?.user.id !== userId) throw new ApiError({ status: 401, code: 'session_changed' });
    return transport.sendRequest(addBearerToken(request, credentials.accessToken));
  }

  const sendRequest: SendRequest = async (request) => {
    const userId = user.get()?.id;
    if (!userId) return transport.sendRequest(request);

    const initialCredentials = credentials;
    try {
      return await sendAsUser(userId, request);
    } catch (error) {
      if (!isUnauthorized(error) || user.get()?.id !== userId) throw error;
    }
    // A concurrent request may have refreshed the credentials already.
    if (credentials === initialCredentials) await refreshCredentials();
    return sendAsUser(userId, request);
  };

  const revokeIfNeeded = deduplicateCalls(async () => {
    // During a sign-in, rotating the previous session's token could overwrite the new one.
    if (!needsRevocation.get() || isSigningIn) return;
    try {
      const { accessToken } = await rotateTokens();
      const request = {
        method: 'POST',
        path: '/api/auth/sign-out',
        body: '{}',
        readResponse: () => Promise.resolve(),
      };
      await transport.sendRequest(addBearerToken(request, accessToken));
    } catch (error) {
      // The next synchronisation retries. A 401 means that the session has already ended.
      if (!isUnauthorized(error)) return;
    }
    await secrets?.remove(REFRESH_TOKEN_KEY);
    needsRevocation.set(false);
  });

  async function signIn(verification: { requestId: string; code: string }): Promise<Me> {
    await revokeIfNeeded();
    isSigningIn = true;
    try {
      const issued = await requestCredentials('/api/auth/verify', verification);
      needsRevocation.set(false);
      setCredentials(issued);
      return issued.user;
    } finally {
      isSigningIn = false;
    }
  }

  async function signOut(): Promise<void> {
    needsRevocation.set(true);
    setCredentials(null);
    await revokeIfNeeded();
  }

  async function restoreFromCookie(): Promise<void> {
    if (!isRestoring.get()) return;
    // Any failure leaves the user signed out, which is the state that the device had recorded.
    await refreshCredentials().catch(() => undefined);
    isRestoring.set(false);
  }

  /** Ignores a response that arrives after its user has signed out. */
  function updateUser(updatedUser: Me): void {
    if (user.get()?.id === updatedUser.id) user.set(updatedUser);
  }

  return { user, isRestoring, sendRequest, signIn, signOut, updateUser, restoreFromCookie, revokeIfNeeded };
}
