import { createExpoSender } from '@volunteer/server/adapters/expo-sender';
import { expect, onTestFinished, test } from 'vitest';
import { startExpoProvider } from '../../support/providers/expo-provider';
import {
  createSenderSettings,
  LONG_TIMEOUT_MS,
  MESSAGE,
  SHORT_TIMEOUT_MS,
} from '../../support/providers/provider-fixtures';

const createPush = (tokenText = 'phone') => ({
  ...MESSAGE,
  channel: 'expo',
  to: `ExponentPushToken[${tokenText}]`,
});

async function setUpSender(timeoutMs = LONG_TIMEOUT_MS) {
  const provider = await startExpoProvider();
  const sender = createExpoSender(createSenderSettings(provider.environment), timeoutMs);
  onTestFinished(() => Promise.all([sender.close(), provider.close()]));
  return { provider, sender };
}

test('a push has high priority, a sound, an Android channel and a lifetime', async () => {
  const { sender, provider } = await setUpSender();
  const { to, title, body, data } = createPush();

  await sender.send(createPush());

  expect(provider.listMessages()).toEqual([
    { to, title, body, data, ttl: 7200, priority: 'high', sound: 'default', channelId: 'default' },
  ]);
});

test('a request carries the access token', async () => {
  const { sender, provider } = await setUpSender();

  await sender.send(createPush());

  expect(provider.requests[0].headers.authorization).toBe('Bearer test-access-token');
});

test('a silent push has no sound and uses the silent Android channel', async () => {
  const { sender, provider } = await setUpSender();

  await sender.send({ ...createPush(), silent: true });

  expect(provider.listMessages()[0].channelId).toBe('silent');
  expect(provider.listMessages()[0]).not.toHaveProperty('sound');
});

test('concurrent pushes are sent in batches of at most 100', async () => {
  const { sender, provider } = await setUpSender();

  await Promise.all(Array.from({ length: 250 }, (_, index) => sender.send(createPush(`phone-${index}`))));

  expect(provider.requests).toHaveLength(3);
  expect(provider.listMessages()).toHaveLength(250);
});

test.each([
  ['DeviceNotRegistered', 'unregistered'],
  ['MessageRateExceeded', 'transient'],
  ['InvalidCredentials', 'permanent'],
])('%s in a ticket fails only that push, as %s', async (reason, kind) => {
  const { sender } = await setUpSender();

  const results = await Promise.allSettled([
    sender.send(createPush(`ticket:${reason}`)),
    sender.send(createPush()),
  ]);

  expect(results).toMatchObject([{ status: 'rejected', reason: { kind, reason } }, { status: 'fulfilled' }]);
});

test('a token from another project does not fail the rest of its batch', async () => {
  const { sender } = await setUpSender();

  const [, result] = await Promise.allSettled([
    sender.send(createPush('other-project')),
    sender.send(createPush()),
  ]);

  expect(result.status).toBe('fulfilled');
});

test('receipts report an unregistered token and omit an unknown ticket', async () => {
  const { sender } = await setUpSender();
  const { ticketId } = await sender.send(createPush('receipt:DeviceNotRegistered'));

  const receipts = await sender.getReceipts([ticketId, 'unknown']);

  expect(receipts).toMatchObject([{ ticketId, error: { kind: 'unregistered' } }]);
});

test.each([
  [429, 'TOO_MANY_REQUESTS', 'transient'],
  [503, 'INTERNAL_SERVER_ERROR', 'transient'],
  [401, 'UNAUTHORIZED', 'permanent'],
])('status %i with code %s is a %s failure', async (status, code, kind) => {
  const { sender, provider } = await setUpSender();
  provider.createResponse = () => ({ status, body: { errors: [{ code, message: code }] } });

  await expect(sender.send(createPush())).rejects.toMatchObject({ kind, reason: code });
});

test('no response is a transient failure', async () => {
  const { sender, provider } = await setUpSender(SHORT_TIMEOUT_MS);
  provider.createResponse = () => null;

  await expect(sender.send(createPush())).rejects.toMatchObject({ kind: 'transient' });
});
