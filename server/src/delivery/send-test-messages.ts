import type { Contact } from '@volunteer/core/contacts';
import { getTranslator } from '@volunteer/core/messages/all-translators';
import { CHANNELS, type Channel } from '@volunteer/core/schemas/delivery';
import { sql } from 'kysely';
import type { Context } from '../context';
import { toDeliveryError } from './delivery-error';
import { recordSuccess } from './delivery-status';
import type { WebPushKeys } from './notifier';

const TTL_SECONDS = 600;

interface Recipient {
  channel: Channel;
  address: string;
  keys?: WebPushKeys | null;
}

interface TestResult {
  channel: Channel;
  status: 'sent' | 'failed' | 'not_configured' | 'no_recipient';
  reason?: string;
}

function listDevices({ db }: Context, contacts: Contact[]): Promise<Recipient[]> {
  const addresses = contacts.map((contact) => contact.address);
  return db
    .selectFrom('users')
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .innerJoin('pushDevices', 'pushDevices.sessionId', 'sessions.id')
    .select(['channel', 'address', 'keys'])
    .where(sql<boolean>`(contact_email = any(${addresses}) or contact_phone = any(${addresses}))`)
    .execute();
}

async function sendTestMessage(context: Context, { channel, address, keys }: Recipient): Promise<TestResult> {
  const t = getTranslator(context.locale);
  try {
    await context.notifier.send({
      channel,
      to: address,
      keys: keys ?? undefined,
      locale: context.locale,
      title: t('notifications.testMessage.title'),
      body: t('notifications.testMessage.body'),
      data: { path: '/inbox' },
      silent: false,
      ttlSeconds: TTL_SECONDS,
    });
  } catch (error) {
    return { channel, status: 'failed', reason: toDeliveryError(error).reason };
  }
  await recordSuccess(context, channel);
  return { channel, status: 'sent' };
}

/** Sends a message to each of `contacts` and to the devices of their accounts. Reports on every channel. */
export async function sendTestMessages(context: Context, contacts: Contact[]): Promise<TestResult[]> {
  const recipients = [...contacts, ...(await listDevices(context, contacts))];

  async function testChannel(channel: Channel): Promise<TestResult[]> {
    if (!context.notifier.channels.includes(channel)) return [{ channel, status: 'not_configured' }];
    const channelRecipients = recipients.filter((recipient) => recipient.channel === channel);
    if (channelRecipients.length === 0) return [{ channel, status: 'no_recipient' }];
    return Promise.all(channelRecipients.map((recipient) => sendTestMessage(context, recipient)));
  }
  return (await Promise.all(CHANNELS.map(testChannel))).flat();
}
