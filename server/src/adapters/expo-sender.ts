import { ANDROID_CHANNEL_IDS } from '@volunteer/core/push';
import DataLoader from 'dataloader';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage, type ExpoPushTicket } from 'expo-server-sdk';
import { Pool } from 'undici';
import { classifyHttpStatus, DeliveryError, type FailureKind } from '../delivery/delivery-error';
import type { Message, Notifier, Receipt } from '../delivery/notifier';
import type { Settings } from '../settings';
import type { Sender } from './sender';

// The SDK repeats a request twice after a 429, doubling this delay. Expo's limit is per second.
const RATE_LIMIT_DELAY_MS = 400;

const FAILURE_KINDS: Partial<Record<string, FailureKind>> = {
  DeviceNotRegistered: 'unregistered',
  MessageRateExceeded: 'transient',
  ExpoError: 'transient',
  ProviderError: 'transient',
};

interface RequestError {
  statusCode?: number;
  code?: string;
  cause?: { code?: string };
}

function convertRequestError(error: unknown): DeliveryError {
  const { statusCode, code, cause } = error as RequestError;
  return new DeliveryError(
    classifyHttpStatus(statusCode),
    code ?? cause?.code ?? `HTTP ${statusCode ?? 'error'}`,
  );
}

function convertMessageError({ details }: ExpoPushErrorReceipt): DeliveryError {
  const reason = details?.error ?? 'UnknownError';
  return new DeliveryError(FAILURE_KINDS[reason] ?? 'permanent', reason);
}

function toExpoMessage({ to, title, body, data, silent, ttlSeconds }: Message): ExpoPushMessage {
  const presentation: Partial<ExpoPushMessage> = silent
    ? { channelId: ANDROID_CHANNEL_IDS.silent, interruptionLevel: 'passive' }
    : { channelId: ANDROID_CHANNEL_IDS.audible, priority: 'high', sound: 'default' };
  return { to, title, body, data, ttl: ttlSeconds, ...presentation };
}

export function createExpoSender(
  settings: Settings,
  timeoutMs: number,
): (Sender & Pick<Notifier, 'getReceipts'>) | undefined {
  if (!settings.EXPO_ACCESS_TOKEN) return undefined;

  const pool = new Pool(new URL(settings.EXPO_BASE_URL).origin, {
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({
    accessToken: settings.EXPO_ACCESS_TOKEN,
    httpAgent: pool,
    retryMinTimeout: RATE_LIMIT_DELAY_MS,
  });

  async function sendBatch(messages: readonly Message[]): Promise<(ExpoPushTicket | DeliveryError)[]> {
    try {
      return await expo.sendPushNotificationsAsync(messages.map(toExpoMessage));
    } catch (cause) {
      const error = convertRequestError(cause);
      // One token from another Expo project fails the whole request.
      if (error.reason === 'PUSH_TOO_MANY_EXPERIENCE_IDS' && messages.length > 1) {
        return (await Promise.all(messages.map((message) => sendBatch([message])))).flat();
      }
      return messages.map(() => error);
    }
  }

  // Combines the messages of one event loop tick into as few requests as Expo allows.
  const ticketLoader = new DataLoader<Message, ExpoPushTicket>(sendBatch, {
    cache: false,
    maxBatchSize: Expo.pushNotificationChunkSizeLimit,
  });

  async function getReceiptChunk(ticketIds: string[]): Promise<Receipt[]> {
    const receipts = await expo.getPushNotificationReceiptsAsync(ticketIds).catch((error: unknown) => {
      throw convertRequestError(error);
    });
    return Object.entries(receipts).map(([ticketId, receipt]) =>
      receipt.status === 'ok' ? { ticketId } : { ticketId, error: convertMessageError(receipt) },
    );
  }

  return {
    async send(message) {
      const ticket = await ticketLoader.load(message);
      if (ticket.status === 'error') throw convertMessageError(ticket);
      return { ticketId: ticket.id };
    },
    async getReceipts(ticketIds) {
      return (await Promise.all(expo.chunkPushNotificationReceiptIds(ticketIds).map(getReceiptChunk))).flat();
    },
    close: () => pool.destroy(),
  };
}
