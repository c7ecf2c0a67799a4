import type { Locale } from '@volunteer/core/locales';
import type { Channel } from '@volunteer/core/schemas/delivery';
import type { DeliveryError } from './delivery-error';

export type PushChannel = Extract<Channel, 'expo' | 'web'>;

export interface WebPushKeys {
  p256dh: string;
  auth: string;
}

export interface Message {
  channel: Channel;
  /** An Expo push token, a Web Push endpoint, an e-mail address or a phone number in E.164. */
  to: string;
  /** Set for Web Push only. */
  keys?: WebPushKeys;
  locale: Locale;
  title: string;
  body: string;
  /** `path` is the screen that a tap or a link opens. */
  data: { path: string; noticeId?: number; taskId?: string; signupId?: string };
  /** Whether a push arrives without sound or vibration. */
  silent: boolean;
  /** Set for a safety alert. */
  isAlert?: boolean;
  /** How long the provider may hold the message for an unreachable device. */
  ttlSeconds: number;
  /** Set for e-mails that the reader opted in to. `oneClickUrl` accepts the POST of RFC 8058. */
  unsubscribe?: { pageUrl: string; oneClickUrl: string };
}

export interface SendResult {
  /** Set if the provider reports the final result later, in a receipt. */
  ticketId?: string;
}

export interface Receipt {
  ticketId: string;
  error?: DeliveryError;
}

export interface Notifier {
  /** The channels that are configured. */
  channels: readonly Channel[];
  /** Rejects with a `DeliveryError` if the provider did not accept `message`. */
  send(message: Message): Promise<SendResult>;
  /** Omits the tickets that have no receipt yet. */
  getReceipts(ticketIds: string[]): Promise<Receipt[]>;
}
