import { beforeAll } from 'vitest';
import { createDataClient } from '../../../app/src/data/data-client';
import { createFakeDevice } from '../../support/fake-device';
import { useTestServer } from '../../support/use-test-server';

/** Runs the app's data layer, without screens, against a listening test server. */
export function useDataClients() {
  const app = useTestServer();
  let origin;
  beforeAll(async () => {
    origin = await app.listen();
  });

  async function signIn(client, { contact }) {
    const { requestId } = await app.signedOut.post('/api/auth/code', {
      contact,
      locale: client.locale.get(),
    });
    const { code } = app.messages.findLast((message) => message.code);
    await client.session.signIn({ requestId, code });
  }

  async function launchAs(person) {
    const device = createFakeDevice(origin);
    const client = createDataClient(device);
    await signIn(client, person);
    device.requests.length = 0;
    return { device, client };
  }

  return { app, signIn, launchAs };
}
