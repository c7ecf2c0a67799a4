import type { CodeSender } from '@volunteer/server/auth/code-sender';
import type { Notifier } from '@volunteer/server/delivery/notifier';

export interface SentMessage {
  to: string;
  code?: string;
  title?: string;
  body?: string;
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
    send(message) {
      recordMessage(message);
      return Promise.resolve();
    },
  };
}
