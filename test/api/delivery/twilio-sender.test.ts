import { createTwilioSender } from '@volunteer/server/adapters/twilio-sender';
import { expect, onTestFinished, test } from 'vitest';
import { startHttpProvider } from '../../support/providers/http-provider';
import {
  createSenderSettings,
  LONG_TIMEOUT_MS,
  MESSAGE,
  SHORT_TIMEOUT_MS,
} from '../../support/providers/provider-fixtures';

const ACCOUNT_SID = `AC${'0'.repeat(32)}`;
const SMS = { ...MESSAGE, channel: 'sms', to: '+447700900123' };
const CODE = { contact: { channel: 'sms', address: SMS.to }, code: '012345', locale: 'en' };

async function setUpSender({ environment = {}, timeoutMs = LONG_TIMEOUT_MS } = {}) {
  const provider = await startHttpProvider(() => ({ status: 201, body: { sid: 'SM1', status: 'queued' } }));
  onTestFinished(provider.close);
  const settings = createSenderSettings({
    TWILIO_BASE_URL: provider.origin,
    TWILIO_ACCOUNT_SID: ACCOUNT_SID,
    TWILIO_AUTH_TOKEN: 'test-token',
    TWILIO_FROM: 'Volunteers',
    ...environment,
  });
  const getForm = () => Object.fromEntries(new URLSearchParams(provider.requests[0].body.toString()));
  return { provider, getForm, sender: createTwilioSender(settings, timeoutMs) };
}

test('a message is posted to the account with its credentials', async () => {
  const { sender, provider } = await setUpSender();

  await sender.send(SMS);

  expect(provider.requests).toMatchObject([
    {
      path: `/2010-04-01/Accounts/${ACCOUNT_SID}/Messages.json`,
      headers: { authorization: `Basic ${btoa(`${ACCOUNT_SID}:test-token`)}` },
    },
  ]);
});

test('a code is in autofill format and expires with the code', async () => {
  const { sender, getForm } = await setUpSender();

  await sender.sendCode(CODE);

  expect(getForm()).toEqual({
    To: '+447700900123',
    From: 'Volunteers',
    Body: 'Your sign-in code is 012345\n\n@volunteer.example.org #012345',
    ValidityPeriod: '600',
  });
});

test.each([
  ['tr', 'volunteer.example.org'],
  ['ar', 'volunteer.example.org'],
  ['tr', 'volunteering.a-very-long-community-name.example.org'],
])('a code in locale %s for host %s fits one UCS-2 segment', async (locale, host) => {
  const { sender, getForm } = await setUpSender({ environment: { PUBLIC_URL: `https://${host}` } });

  await sender.sendCode({ ...CODE, locale });

  expect(getForm().Body).toContain('012345');
  expect(getForm().Body.length).toBeLessThanOrEqual(70);
});

test('an English notice uses only GSM-7 punctuation', async () => {
  const { sender, getForm } = await setUpSender();

  await sender.send({ ...SMS, title: 'Task cancelled', body: 'Don’t go at \u206610:00–12:00\u2069.' });

  expect(getForm().Body).toBe(
    "Task cancelled\nDon't go at 10:00-12:00.\nhttps://volunteer.example.org/tasks/1",
  );
});

test('TWILIO_FROM can name a messaging service', async () => {
  const serviceSid = `MG${'0'.repeat(32)}`;
  const { sender, getForm } = await setUpSender({ environment: { TWILIO_FROM: serviceSid } });

  await sender.send(SMS);

  expect(getForm().MessagingServiceSid).toBe(serviceSid);
  expect(getForm()).not.toHaveProperty('From');
});

test.each([
  [429, 20429, 'transient'],
  [503, 20503, 'transient'],
  [400, 21211, 'permanent'],
  [400, 21610, 'permanent'],
  [401, 20003, 'permanent'],
])('status %i with code %i is a %s failure whose reason omits the number', async (status, code, kind) => {
  const { sender, provider } = await setUpSender();
  provider.createResponse = () => ({ status, body: { code, message: `Cannot send to ${SMS.to}` } });

  await expect(sender.send(SMS)).rejects.toMatchObject({ kind, reason: `Twilio ${code}` });
});

test('no response is a transient failure', async () => {
  const { sender, provider } = await setUpSender({ timeoutMs: SHORT_TIMEOUT_MS });
  provider.createResponse = () => null;

  await expect(sender.sendCode(CODE)).rejects.toMatchObject({ kind: 'transient' });
});
