import { createTransport, type NodemailerError, type SendMailOptions, type Transporter } from 'nodemailer';
import { z } from 'zod';
import { DeliveryError } from '../delivery/delivery-error';
import type { Settings } from '../settings';
import { renderCodeEmail, renderNoticeEmail } from './render-email';
import type { ContactSender } from './sender';

export const MAX_SMTP_CONNECTIONS = 5;

// Enough for a full hall to sign in at once.
const MAX_CODE_CONNECTIONS = 20;
// Shorter than the time after which a NAT gateway silently drops an idle connection.
const CODE_IDLE_TIMEOUT_MS = 60_000;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];

// nodemailer would deliver to every address in a list.
const singleAddressSchema = z.email();

async function sendEmail(transport: Transporter, to: string, email: SendMailOptions): Promise<void> {
  if (!singleAddressSchema.safeParse(to).success) throw new DeliveryError('permanent', 'Invalid address');
  try {
    await transport.sendMail({ ...email, to });
  } catch (error) {
    if (email.signal?.aborted) throw new DeliveryError('transient', 'ETIMEDOUT');
    const { code = 'SMTP', responseCode, permanent } = error as NodemailerError;
    const reason = responseCode ? `${code} ${responseCode}` : code;
    throw new DeliveryError(permanent ? 'permanent' : 'transient', reason);
  }
}

export function createSmtpSender(settings: Settings, timeoutMs: number): ContactSender | undefined {
  const { SMTP_HOST: host, SMTP_USER: user } = settings;
  if (!host) return undefined;

  const options = {
    host,
    port: settings.SMTP_PORT,
    auth: user ? { user, pass: settings.SMTP_PASSWORD } : undefined,
    requireTLS: !LOOPBACK_HOSTS.includes(host),
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
  };
  const defaults = { from: settings.MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } };
  // Codes have their own pool, so that they never wait behind a batch of reminders.
  const codeTransport = createTransport(
    { ...options, pool: true, maxConnections: MAX_CODE_CONNECTIONS, idleTimeout: CODE_IDLE_TIMEOUT_MS },
    defaults,
  );
  const noticeTransport = createTransport(
    {
      ...options,
      pool: true,
      maxConnections: MAX_SMTP_CONNECTIONS,
      maxRequeues: 0,
      socketTimeout: timeoutMs,
    },
    defaults,
  );

  return {
    // The signal also removes a queued code, which would otherwise be sent after its failure was reported.
    sendCode: ({ contact, code, locale }) =>
      sendEmail(codeTransport, contact.address, {
        ...renderCodeEmail(code, locale),
        signal: AbortSignal.timeout(timeoutMs),
      }),
    async send(message) {
      const headers = message.unsubscribe && {
        'List-Unsubscribe': `<${message.unsubscribe.oneClickUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      };
      await sendEmail(noticeTransport, message.to, {
        ...renderNoticeEmail(message, settings.PUBLIC_URL),
        headers,
      });
      return {};
    },
    close() {
      codeTransport.close();
      noticeTransport.close();
    },
  };
}
