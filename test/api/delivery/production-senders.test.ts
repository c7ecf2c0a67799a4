import { addMinutes } from '@volunteer/core/time/instant';
import { createSenders } from '@volunteer/server/adapters/create-senders';
import { checkReceipts } from '@volunteer/server/delivery/check-receipts';
import { getDeliveryStatus } from '@volunteer/server/delivery/delivery-status';
import { sendTestMessages } from '@volunteer/server/delivery/send-test-messages';
import { listDeliveryProblems } from '@volunteer/server/delivery/settings';
import { createJobContext } from '@volunteer/server/services';
import { describe, expect, onTestFinished, test } from 'vitest';
import { runDueWork } from '../../../dev/run-due-work';
import { insertNotices, registerPhone } from '../../support/notice-fixtures';
import { startExpoProvider } from '../../support/providers/expo-provider';
import { createSenderSettings } from '../../support/providers/provider-fixtures';
import { startSmtpProvider } from '../../support/providers/smtp-provider';
import { INITIAL_NOW } from '../../support/test-server';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

/** Configures e-mail and Expo push, and neither SMS nor Web Push. */
async function setUpServices() {
  const [smtp, expo] = [await startSmtpProvider(), await startExpoProvider()];
  const settings = createSenderSettings({ ...smtp.environment, ...expo.environment });
  const { close, ...senders } = createSenders({ ...app.services, settings });
  onTestFinished(() => Promise.all([close(), smtp.close(), expo.close()]));
  return { smtp, expo, services: { ...app.services, ...senders } };
}

/** Creates a notice for a person who has one phone for each of `tokenTexts`. */
async function notifyPhones(...tokenTexts) {
  const person = await app.createPerson();
  for (const tokenText of tokenTexts) {
    await registerPhone(await app.createPerson({ contact: person.contact }), tokenText);
  }
  await insertNotices(app, [person]);
}

async function listDeviceAddresses() {
  const devices = await app.db.selectFrom('pushDevices').select('address').execute();
  return devices.map(({ address }) => address);
}

describe('failed pushes', () => {
  test('a token that is unregistered in a ticket is deleted, and the notice goes by e-mail', async () => {
    const { services, smtp } = await setUpServices();
    await notifyPhones('ticket:DeviceNotRegistered');

    await runDueWork(services);

    expect(await listDeviceAddresses()).toEqual([]);
    expect(smtp.emails).toMatchObject([{ subject: 'You are confirmed' }]);
  });

  test('a token that is unregistered in a receipt is deleted, and the notice goes by e-mail', async () => {
    const { services, smtp } = await setUpServices();
    await notifyPhones('receipt:DeviceNotRegistered');
    await runDueWork(services);

    app.clock.setNow(addMinutes(INITIAL_NOW, 15));
    await checkReceipts(createJobContext(services));
    await runDueWork(services);

    expect(await listDeviceAddresses()).toEqual([]);
    expect(smtp.emails).toMatchObject([{ subject: 'You are confirmed' }]);
  });

  test('a working second device is kept and makes the e-mail unnecessary', async () => {
    const { services, smtp } = await setUpServices();
    await notifyPhones('ticket:DeviceNotRegistered', 'working');

    await runDueWork(services);

    expect(await listDeviceAddresses()).toEqual(['ExponentPushToken[working]']);
    expect(smtp.emails).toEqual([]);
  });

  test('a credentials fault keeps both tokens and sends one e-mail', async () => {
    const { services, smtp } = await setUpServices();
    await notifyPhones('ticket:InvalidCredentials-1', 'ticket:InvalidCredentials-2');

    await runDueWork(services);

    expect(await listDeviceAddresses()).toHaveLength(2);
    expect(smtp.emails).toHaveLength(1);
  });

  test('a receipt is requested once, 15 minutes after the push', async () => {
    const { services, expo } = await setUpServices();
    await notifyPhones('working');
    await runDueWork(services);

    const requestCounts = [];
    for (const minutes of [14, 15, 16]) {
      app.clock.setNow(addMinutes(INITIAL_NOW, minutes));
      await checkReceipts(createJobContext(services));
      requestCounts.push(expo.requests.filter(({ path }) => path.endsWith('getReceipts')).length);
    }

    expect(requestCounts).toEqual([0, 1, 1]);
  });
});

describe('operating', () => {
  test('without Twilio’s settings, codes are offered by e-mail only', async () => {
    const { services } = await setUpServices();

    expect(services.codeSender.channels).toEqual(['email']);
  });

  test('the status counts a failed code without naming its contact', async () => {
    const { services } = await setUpServices();
    const contact = { channel: 'email', address: 'reply-550@example.org' };
    await expect(services.codeSender.sendCode({ contact, code: '012345', locale: 'en' })).rejects.toThrow();

    const { failures } = await getDeliveryStatus(createJobContext(services));

    expect(failures).toEqual([
      { channel: 'email', reason: 'EENVELOPE 550', count: 1, lastFailedAt: INITIAL_NOW },
    ]);
  });

  test('the status shows which channels are configured and when each last worked', async () => {
    const { services } = await setUpServices();
    await notifyPhones('ticket:InvalidCredentials');
    await runDueWork(services);

    const { channels } = await getDeliveryStatus(createJobContext(services));

    expect(channels).toEqual([
      { channel: 'expo', configured: true, lastSentAt: null, failureCount: 1 },
      { channel: 'web', configured: false, lastSentAt: null, failureCount: 0 },
      { channel: 'email', configured: true, lastSentAt: INITIAL_NOW, failureCount: 0 },
      { channel: 'sms', configured: false, lastSentAt: null, failureCount: 0 },
    ]);
  });

  test('a test message goes through each configured channel', async () => {
    const { services, smtp, expo } = await setUpServices();
    const person = await app.createPerson();
    await registerPhone(person);

    const results = await sendTestMessages(createJobContext(services), [
      { channel: 'email', address: person.contact },
    ]);

    expect(results.map(({ status }) => status)).toEqual(['sent', 'not_configured', 'sent', 'not_configured']);
    expect(smtp.emails).toMatchObject([{ subject: 'Test message' }]);
    expect(expo.listMessages()).toMatchObject([{ title: 'Test message' }]);
  });

  test('every missing setting is named at once', () => {
    expect(listDeliveryProblems({ MAIL_FROM: 'hello@example.org', VAPID_PUBLIC_KEY: 'key' })).toEqual([
      'SMTP_HOST is required with MAIL_FROM',
      'VAPID_PRIVATE_KEY is required with VAPID_PUBLIC_KEY',
      'SMTP_HOST or TWILIO_ACCOUNT_SID is required, or no sign-in code can be sent',
    ]);
  });
});
