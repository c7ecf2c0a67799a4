import { createECDH, randomBytes } from 'node:crypto';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { parseEnv } from 'node:util';
import { createWebPushSender, generateVapidSettings } from '@volunteer/server/adapters/web-push-sender';
import { decrypt } from 'http_ece';
import { expect, onTestFinished, test } from 'vitest';
import { startHttpProvider } from '../../support/providers/http-provider';
import {
  createSenderSettings,
  LONG_TIMEOUT_MS,
  MESSAGE,
  SHORT_TIMEOUT_MS,
} from '../../support/providers/provider-fixtures';

const browserKeyPair = createECDH('prime256v1');
const keys = {
  p256dh: browserKeyPair.generateKeys('base64url'),
  auth: randomBytes(16).toString('base64url'),
};
const PUSH = { ...MESSAGE, channel: 'web', to: 'https://push.test/subscription-1', keys };
const settings = createSenderSettings({ ...parseEnv(generateVapidSettings()), WEB_PUSH_HOSTS: 'push.test' });

async function setUpSender(timeoutMs = LONG_TIMEOUT_MS) {
  const provider = await startHttpProvider(() => ({ status: 201 }));
  onTestFinished(provider.close);
  // Every connection goes to `provider`, without TLS, whatever host the endpoint names.
  const agent = Object.assign(new Agent(), { createConnection: () => connect(provider.port, '127.0.0.1') });
  return { provider, sender: createWebPushSender(settings, timeoutMs, agent) };
}

test('the browser’s key decrypts the notification', async () => {
  const { sender, provider } = await setUpSender();

  await sender.send({ ...PUSH, locale: 'ar' });

  const payload = decrypt(provider.requests[0].body, {
    version: 'aes128gcm',
    privateKey: browserKeyPair,
    authSecret: keys.auth,
  });
  const { title, body, data } = PUSH;
  expect(JSON.parse(payload)).toEqual({ title, body, data, lang: 'ar', dir: 'rtl', silent: false, tag: '7' });
});

test('a request carries the VAPID key, the lifetime and the urgency', async () => {
  const { sender, provider } = await setUpSender();

  await sender.send(PUSH);

  expect(provider.requests).toMatchObject([
    {
      path: '/subscription-1',
      headers: {
        authorization: expect.stringContaining(`k=${settings.VAPID_PUBLIC_KEY}`),
        ttl: '7200',
        urgency: 'high',
      },
    },
  ]);
});

test.each([
  [404, 'unregistered'],
  [410, 'unregistered'],
  [429, 'transient'],
  [503, 'transient'],
  [403, 'permanent'],
])('status %i is classified as %s', async (status, kind) => {
  const { sender, provider } = await setUpSender();
  provider.createResponse = () => ({ status });

  await expect(sender.send(PUSH)).rejects.toMatchObject({ kind, reason: `HTTP ${status}` });
});

test('no response is a transient failure', async () => {
  const { sender, provider } = await setUpSender(SHORT_TIMEOUT_MS);
  provider.createResponse = () => null;

  await expect(sender.send(PUSH)).rejects.toMatchObject({ kind: 'transient', reason: 'ETIMEDOUT' });
});

test('a subscription whose key is not on the curve counts as unregistered', async () => {
  const { sender } = await setUpSender();

  const result = sender.send({ ...PUSH, keys: { ...keys, p256dh: 'B'.padEnd(87, 'A') } });

  await expect(result).rejects.toMatchObject({ kind: 'unregistered' });
});

test.each([
  'https://other.test/1',
  'https://notpush.test/1',
  'https://push.test.other.test/1',
  'https://push.test:8443/1',
  'https://user@push.test/1',
  'http://push.test/1',
])('endpoint %s is outside the allow-list and gets no request', async (to) => {
  const { sender, provider } = await setUpSender();

  await expect(sender.send({ ...PUSH, to })).rejects.toMatchObject({ kind: 'permanent' });
  expect(provider.requests).toEqual([]);
});
