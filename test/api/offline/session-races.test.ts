import { expect, test } from 'vitest';
import { createDataClient } from '../../../app/src/data/data-client';
import { useDataClients } from './use-data-clients';

const { app, signIn, launchAs } = useDataClients();

function expireAccessTokens() {
  app.addClockMinutes(20);
}

test('an app that is suspended between a refresh and its retry stays signed in', async () => {
  const { device, client } = await launchAs(await app.createPerson());
  const fetchFromNetwork = device.fetch;
  expireAccessTokens();
  device.fetch = async (url, init) => {
    const response = await fetchFromNetwork(url, init);
    if (url.endsWith('/refresh')) expireAccessTokens();
    return response;
  };

  await client.synchronizeUser();

  expect(client.session.user.get()).not.toBeNull();
});

test("a sign-out that is retried during the next person's sign-in leaves them their own session", async () => {
  const { device, client } = await launchAs(await app.createPerson());
  const nextPerson = await app.createPerson();
  const fetchFromNetwork = device.fetch;
  let retryingSignOut;
  device.fetch = async (url, init) => {
    if (url.endsWith('/sign-out')) throw new TypeError('Network request failed');
    if (url.endsWith('/verify')) retryingSignOut = client.session.revokeIfNeeded();
    if (url.endsWith('/refresh') && retryingSignOut) await signingIn;
    return fetchFromNetwork(url, init);
  };
  await client.session.signOut();

  const signingIn = signIn(client, nextPerson);
  await signingIn;
  await retryingSignOut;

  const restartedClient = createDataClient(device);
  await restartedClient.synchronizeUser();
  expect(restartedClient.session.user.get().id).toBe(nextPerson.id);
});
