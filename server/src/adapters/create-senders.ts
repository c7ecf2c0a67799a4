import { CODE_CHANNELS } from '@volunteer/core/accounts/codes';
import { CHANNELS } from '@volunteer/core/schemas/delivery';
import type { CodeSender } from '../auth/code-sender';
import type { Dependencies } from '../context';
import { DeliveryError, toDeliveryError } from '../delivery/delivery-error';
import { recordSuccess } from '../delivery/delivery-status';
import type { Notifier } from '../delivery/notifier';
import { createExpoSender } from './expo-sender';
import { createSmtpSender } from './smtp-sender';
import { createTwilioSender } from './twilio-sender';
import { createWebPushSender } from './web-push-sender';

// Shorter than the app's 10 s request timeout, so that a failed code gets its own error message.
export const SEND_TIMEOUT_MS = 8000;

function requireSender<Sender>(sender: Sender | undefined): Sender {
  if (!sender) throw new DeliveryError('permanent', 'Channel not configured');
  return sender;
}

/** Builds the production senders. A channel is configured if its settings are present. */
export function createSenders({
  settings,
  db,
  clock,
  logger,
}: Pick<Dependencies, 'settings' | 'db' | 'clock' | 'logger'>) {
  const senders = {
    expo: createExpoSender(settings, SEND_TIMEOUT_MS),
    web: createWebPushSender(settings, SEND_TIMEOUT_MS),
    email: createSmtpSender(settings, SEND_TIMEOUT_MS),
    sms: createTwilioSender(settings, SEND_TIMEOUT_MS),
  };

  const codeSender: CodeSender = {
    channels: CODE_CHANNELS.filter((channel) => senders[channel]),
    async sendCode(message) {
      const { channel } = message.contact;
      const now = clock.getNow();
      try {
        await requireSender(senders[channel]).sendCode(message);
      } catch (error) {
        const { reason } = toDeliveryError(error);
        logger.warn({ channel, reason }, 'Code delivery failed');
        await db.insertInto('deliveryFailures').values({ channel, reason, failedAt: now }).execute();
        throw error;
      }
      await recordSuccess({ db, now }, channel);
    },
  };

  const notifier: Notifier = {
    channels: CHANNELS.filter((channel) => senders[channel]),
    send: async (message) => requireSender(senders[message.channel]).send(message),
    getReceipts: (ticketIds) => senders.expo?.getReceipts(ticketIds) ?? Promise.resolve([]),
  };

  async function close(): Promise<void> {
    for (const sender of Object.values(senders)) await sender?.close?.();
  }

  return { codeSender, notifier, close };
}
