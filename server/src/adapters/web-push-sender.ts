import type { Agent } from 'node:https';
import { getDirection } from '@volunteer/core/locales';
import type { WebPushPayload } from '@volunteer/core/push';
import { generateVAPIDKeys, sendNotification, WebPushError } from 'web-push';
import { classifyHttpStatus, DeliveryError } from '../delivery/delivery-error';
import type { Message } from '../delivery/notifier';
import { isAllowedPushEndpoint } from '../delivery/push-endpoint';
import type { Settings } from '../settings';
import { withTimeout, type Sender } from './sender';

const EXPIRED_SUBSCRIPTION_STATUSES = [404, 410];

function convertError(error: unknown): DeliveryError {
  if (error instanceof WebPushError) {
    const { statusCode } = error;
    const isExpired = EXPIRED_SUBSCRIPTION_STATUSES.includes(statusCode);
    return new DeliveryError(
      isExpired ? 'unregistered' : classifyHttpStatus(statusCode),
      `HTTP ${statusCode}`,
    );
  }
  // The library's socket timeout is the only error without a code.
  const { code = 'ETIMEDOUT' } = error as NodeJS.ErrnoException;
  return new DeliveryError(
    code === 'ERR_CRYPTO_ECDH_INVALID_PUBLIC_KEY' ? 'unregistered' : 'transient',
    code,
  );
}

function toPayload({ title, body, locale, silent, data }: Message): WebPushPayload {
  return {
    title,
    body,
    lang: locale,
    dir: getDirection(locale),
    silent,
    tag: data.noticeId?.toString(),
    data,
  };
}

export function createWebPushSender(
  settings: Settings,
  timeoutMs: number,
  agent?: Agent,
): Sender | undefined {
  const { VAPID_PUBLIC_KEY: publicKey, VAPID_PRIVATE_KEY: privateKey } = settings;
  if (!publicKey || !privateKey) return undefined;
  const vapidDetails = { subject: `https://${new URL(settings.PUBLIC_URL).host}`, publicKey, privateKey };

  return {
    async send(message) {
      const { to: endpoint, keys } = message;
      if (!keys || !isAllowedPushEndpoint(endpoint, settings.WEB_PUSH_HOSTS)) {
        throw new DeliveryError('permanent', 'Endpoint not in WEB_PUSH_HOSTS');
      }
      const response = sendNotification({ endpoint, keys }, JSON.stringify(toPayload(message)), {
        vapidDetails,
        agent,
        timeout: timeoutMs,
        TTL: message.ttlSeconds,
        urgency: message.silent ? 'normal' : 'high',
      }).catch((error: unknown) => {
        throw convertError(error);
      });
      await withTimeout(response, timeoutMs);
      return {};
    },
  };
}

/** Returns a new key pair as two lines for `.env`. */
export function generateVapidSettings(): string {
  const { publicKey, privateKey } = generateVAPIDKeys();
  return `VAPID_PUBLIC_KEY=${publicKey}\nVAPID_PRIVATE_KEY=${privateKey}`;
}
