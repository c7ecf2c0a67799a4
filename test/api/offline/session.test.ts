import { addMinutes } from '@volunteer/core/time/instant';
import { afterEach, expect, test, vi } from 'vitest';
import { createDataClient } from '../../../app/src/data/data-client';
import { dumpStorage } from '../../support/fake-device';
import { INITIAL_NOW } from '../../support/test-server';
import { useDataClients } from './use-data-clients';

const { app, signIn, launchAs } = useDataClients();

const REFRESH_REQUEST = 'POST /api/auth/refresh';

afterEach(() => vi.useRealTimers());

test('concurrent requests with an expired access token share one refresh', async () => {
  const { device, client } = await launchAs(await app.createPerson());
  app.clock.setNow(addMinutes(INITIAL_NOW, 20));

  await Promise.all(['/api/me', '/api/tasks', '/api/me/tasks'].map((path) => client.api.GET(path)));

  expect(device.requests.filter((request) => request === REFRESH_REQUEST)).toHaveLength(1);
});

test('a session that the server ended signs out after one refresh', async () => {
  const { device, client } = await launchAs(await app.createPerson());
  await app.db.deleteFrom('sessions').execute();

  await expect(client.api.GET('/api/me')).rejects.toMatchObject({ status: 401 });

  expect(device.requests).toEqual(['GET /api/me', REFRESH_REQUEST]);
  expect(client.session.user.get()).toBeNull();
});

test('a restart without a network keeps the user signed in', async () => {
  const person = await app.createPerson();
  const { device } = await launchAs(person);
  device.hasNetwork.set(false);
  const client = createDataClient(device);

  await expect(client.api.GET('/api/me')).rejects.toMatchObject({ code: 'connection_required' });

  expect(client.session.user.get().id).toBe(person.id);
});

test('a 401 from a captive portal counts as offline and signs nobody out', async () => {
  const { device, client } = await launchAs(await app.createPerson());
  device.fetch = async () => new Response('<h1>Log in to Wi-Fi</h1>', { status: 401 });

  await expect(client.api.GET('/api/me')).rejects.toMatchObject({ code: 'connection_required' });

  expect(client.isOnline.get()).toBe(false);
  expect(client.session.user.get()).not.toBeNull();
});

test('a request that hangs for 10 seconds counts as offline', async () => {
  const { device, client } = await launchAs(await app.createPerson());
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  device.fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      vi.advanceTimersByTime(10_000);
    });

  await expect(client.api.GET('/api/me')).rejects.toMatchObject({ code: 'connection_timeout' });

  expect(client.isOnline.get()).toBe(false);
});

test('only a request sent after a failure counts as being online again', async () => {
  const { device, client } = await launchAs(await app.createPerson());
  const fetchFromNetwork = device.fetch;
  device.fetch = (url, init) =>
    url.endsWith('/tasks') ? Promise.reject(new TypeError('Blocked')) : fetchFromNetwork(url, init);

  await Promise.allSettled([client.api.GET('/api/me'), client.api.GET('/api/tasks')]);
  expect(client.isOnline.get()).toBe(false);

  await client.api.GET('/api/me');
  expect(client.isOnline.get()).toBe(true);
});

test('a sign-out made offline ends the server session after a restart', async () => {
  const { device, client } = await launchAs(await app.createPerson());
  const refreshToken = device.secrets.get('refresh-token');
  device.hasNetwork.set(false);
  await client.session.signOut();

  device.hasNetwork.set(true);
  await createDataClient(device).session.revokeIfNeeded();

  await expect(app.signedOut.post('/api/auth/refresh', { refreshToken })).rejects.toMatchObject({
    status: 401,
  });
  expect(device.secrets.values.size).toBe(0);
});

test('a refresh that completes after a sign-out does not sign the user back in', async () => {
  const { device } = await launchAs(await app.createPerson());
  const client = createDataClient(device);
  const request = client.session.sendRequest({ method: 'GET', path: '/api/me' }).catch((error) => error);

  await client.session.signOut();

  expect(await request).toMatchObject({ code: 'session_changed' });
  expect(client.session.user.get()).toBeNull();
});

test('a reinstall starts signed out although the keychain kept its token', async () => {
  const { device } = await launchAs(await app.createPerson());
  device.storage.values.clear();
  const client = createDataClient(device);
  await client.session.restoreFromCookie();

  await expect(client.api.GET('/api/me')).rejects.toMatchObject({ status: 401 });

  expect(client.session.user.get()).toBeNull();
});

test('tokens are stored nowhere but the keychain', async () => {
  const { device } = await launchAs(await app.createPerson());

  expect(dumpStorage(device)).not.toContain(device.secrets.get('refresh-token'));
  expect(dumpStorage(device)).not.toMatch(/eyJ[\w-]+\./);
});

test('a language selected offline reaches the account after a restart', async () => {
  const person = await app.createPerson();
  const { device, client } = await launchAs(person);
  device.hasNetwork.set(false);
  client.selectLocale('ar');
  await client.synchronizeUser();

  device.hasNetwork.set(true);
  await createDataClient(device).synchronizeUser();

  expect((await person.get('/api/me')).locale).toBe('ar');
});

test('a language selected on another device is adopted', async () => {
  const person = await app.createPerson();
  const { client } = await launchAs(person);
  await person.patch('/api/me', { locale: 'tr' });

  await client.synchronizeUser();

  expect(client.locale.get()).toBe('tr');
});

test('a language selected on the sign-in screen outlasts the sign-in', async () => {
  const person = await app.createPerson();
  const { client } = await launchAs(person);
  await client.session.signOut();
  client.selectLocale('tr');

  await signIn(client, person);

  expect(client.locale.get()).toBe('tr');
});
