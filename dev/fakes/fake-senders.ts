import { CHANNELS } from '@volunteer/core/schemas/delivery';
import type { CodeSender } from '@volunteer/server/auth/code-sender';
import type { Message, Notifier } from '@volunteer/server/delivery/notifier';

export interface SentMessage extends Partial<Message> {
  to: string;
  code?: string;
}

export function createFakeCodeSender(recordMessage: (message: SentMessage) => void): CodeSender {
  return {
    channels: ['email', 'sms'],
    sendCode({ contact, code }) {
      recordMessage({ to: contact.address, code });
      return Promise.resolve();
    },
  };
}

export function createFakeNotifier(recordMessage: (message: SentMessage) => void): Notifier {
  return {
    channels: CHANNELS,
    send(message) {
      recordMessage(message);
      return Promise.resolve({});
    },
    getReceipts: () => Promise.resolve([]),
  };
}
