import { CODE_LIFETIME_MINUTES } from '@volunteer/core/accounts/codes';
import twilio from 'twilio';
import { classifyHttpStatus, DeliveryError } from '../delivery/delivery-error';
import type { Settings } from '../settings';
import { renderCodeSms, renderNoticeSms } from './render-sms';
import type { ContactSender } from './sender';

const MAX_VALIDITY_SECONDS = 36_000;

/** `code` is Twilio's error number if there was a response, and otherwise the network error's code. */
interface TwilioError {
  status?: number;
  code?: number | string;
}

export function createTwilioSender(settings: Settings, timeoutMs: number): ContactSender | undefined {
  const { TWILIO_ACCOUNT_SID, TWILIO_AUTH_TOKEN, TWILIO_FROM: from, PUBLIC_URL } = settings;
  if (!TWILIO_ACCOUNT_SID || !from) return undefined;

  const client = twilio(TWILIO_ACCOUNT_SID, TWILIO_AUTH_TOKEN, { timeout: timeoutMs });
  client.api.baseUrl = settings.TWILIO_BASE_URL;
  const senderFields = /^MG[\da-f]{32}$/.test(from) ? { messagingServiceSid: from } : { from };

  async function sendSms(to: string, body: string, ttlSeconds: number): Promise<void> {
    const validityPeriod = Math.min(ttlSeconds, MAX_VALIDITY_SECONDS);
    try {
      await client.messages.create({ ...senderFields, to, body, validityPeriod });
    } catch (error) {
      const { status, code } = error as TwilioError;
      throw new DeliveryError(classifyHttpStatus(status), `Twilio ${code ?? status ?? 'error'}`);
    }
  }

  return {
    sendCode: ({ contact, code, locale }) =>
      sendSms(contact.address, renderCodeSms(code, locale, PUBLIC_URL), CODE_LIFETIME_MINUTES * 60),
    async send(message) {
      await sendSms(message.to, renderNoticeSms(message, PUBLIC_URL), message.ttlSeconds);
      return {};
    },
  };
}
