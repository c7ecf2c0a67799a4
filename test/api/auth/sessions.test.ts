import { DAY } from '@volunteer/core/time/instant';
import { describe, expect, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer({ environment: { PUBLIC_URL: 'https://volunteer.example.org' } });

const COOKIE_TRANSPORT = { 'x-refresh-token-transport': 'cookie' };
const UNAUTHENTICATED = { status: 401, code: 'unauthenticated' };

const signIn = (fields = {}) =>
  app.signedOut.post('/dev/people', { contact: 'amina@example.org', ...fields });
const refreshSession = ({ refreshToken }) => app.signedOut.post('/api/auth/refresh', { refreshToken });
const createClient = ({ accessToken }) => createApiClient(app.server, () => accessToken);

function refreshAfterMinutes(minutes, credentials) {
  app.addClockMinutes(minutes);
  return refreshSession(credentials);
}

describe('refresh tokens', () => {
  test('a refresh returns a new refresh token and a working access token', async () => {
    const initial = await signIn();
    const refreshed = await refreshAfterMinutes(20, initial);
    expect(refreshed.refreshToken).not.toBe(initial.refreshToken);
    expect(await createClient(refreshed).get('/api/me')).toEqual(initial.user);
  });

  test('reusing a superseded token ends the session', async () => {
    const initial = await signIn();
    const latest = await refreshAfterMinutes(20, await refreshSession(initial));
    await expect(refreshSession(initial)).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(refreshSession(latest)).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(createClient(latest).get('/api/me')).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('reuse leaves the sessions of other devices alone', async () => {
    const [phone, laptop] = [await signIn(), await signIn()];
    await refreshAfterMinutes(20, await refreshSession(phone));
    await expect(refreshSession(phone)).rejects.toMatchObject(UNAUTHENTICATED);
    expect((await refreshSession(laptop)).user.id).toBe(laptop.user.id);
  });

  test('a refresh whose reply was lost can be repeated days later', async () => {
    const initial = await signIn();
    await refreshSession(initial);
    const retried = await refreshAfterMinutes(3 * DAY, initial);
    expect((await refreshAfterMinutes(20, retried)).user.id).toBe(initial.user.id);
  });

  test('two holders of one token cannot keep a session by taking turns', async () => {
    const initial = await signIn();
    const firstHolder = await refreshSession(initial);
    const secondHolder = await refreshAfterMinutes(20, initial);
    await expect(refreshAfterMinutes(20, firstHolder)).rejects.toMatchObject(UNAUTHENTICATED);
    await expect(refreshSession(secondHolder)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('tabs that refresh at once all get the same token', async () => {
    const initial = await signIn();
    const replies = await Promise.all(Array.from({ length: 5 }, () => refreshSession(initial)));
    expect(new Set(replies.map((reply) => reply.refreshToken)).size).toBe(1);
  });

  test('a slow tab does not end the session after faster tabs refreshed twice', async () => {
    const initial = await signIn();
    const latest = await refreshSession(await refreshSession(initial));
    expect((await refreshSession(initial)).refreshToken).toBe(latest.refreshToken);
  });

  test('a token lasts 90 days from its issue', async () => {
    const renewed = await refreshAfterMinutes(90 * DAY - 1, await signIn());
    const renewedAgain = await refreshAfterMinutes(90 * DAY - 1, renewed);
    await expect(refreshAfterMinutes(90 * DAY, renewedAgain)).rejects.toMatchObject(UNAUTHENTICATED);
  });

  test('an altered token is refused and ends no session', async () => {
    const initial = await signIn();
    const refreshToken = initial.refreshToken.replace('.0.', '.7.');
    await expect(refreshSession({ refreshToken })).rejects.toMatchObject(UNAUTHENTICATED);
    expect((await refreshSession(initial)).user.id).toBe(initial.user.id);
  });

  test('a refresh without a token is unauthenticated', async () => {
    await expect(app.signedOut.post('/api/auth/refresh')).rejects.toMatchObject(UNAUTHENTICATED);
  });
});

describe('cookie transport', () => {
  async function signInWithCookie() {
    const payload = { contact: 'amina@example.org' };
    const { headers, body } = await app.signedOut.request('POST', '/dev/people', payload, COOKIE_TRANSPORT);
    return { body, setCookie: headers['set-cookie'], cookie: headers['set-cookie'].split(';')[0] };
  }

  test('a browser gets the refresh token only as an HttpOnly cookie', async () => {
    const { body, setCookie } = await signInWithCookie();
    expect(body).not.toHaveProperty('refreshToken');
    expect(setCookie).toContain('Max-Age=7776000; Path=/api/auth; HttpOnly; Secure; SameSite=Strict');
  });

  test('the cookie refreshes the session only with the transport header', async () => {
    const { cookie } = await signInWithCookie();
    const sendRefresh = (headers) => app.signedOut.request('POST', '/api/auth/refresh', {}, headers);
    expect((await sendRefresh({ cookie })).status).toBe(401);
    expect((await sendRefresh({ cookie, ...COOKIE_TRANSPORT })).status).toBe(200);
  });
});

test('signing out invalidates both tokens at once', async () => {
  const credentials = await signIn();
  await createClient(credentials).post('/api/auth/sign-out');
  await expect(createClient(credentials).get('/api/me')).rejects.toMatchObject(UNAUTHENTICATED);
  await expect(refreshSession(credentials)).rejects.toMatchObject(UNAUTHENTICATED);
});

test('the dev sign-in keeps the locale of an existing person unless one is given', async () => {
  await signIn({ locale: 'ar' });
  expect((await signIn()).user.locale).toBe('ar');
  expect((await signIn({ locale: 'tr' })).user.locale).toBe('tr');
});
