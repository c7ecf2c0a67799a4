import { createTransport, type NodemailerError, type SendMailOptions, type Transporter } from 'nodemailer';
import { z } from 'zod';
import { DeliveryError } from '../delivery/delivery-error';
import type { Settings } from '../settings';
import { renderCodeEmail, renderNoticeEmail } from './render-email';
import { withTimeout, type ContactSender } from './sender';

export const MAX_SMTP_CONNECTIONS = 5;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];

// nodemailer would deliver to every address in a list.
const singleAddressSchema = z.email();

async function sendEmail(transport: Transporter, to: string, email: SendMailOptions): Promise<void> {
  if (!singleAddressSchema.safeParse(to).success) throw new DeliveryError('permanent', 'Invalid address');
  try {
    await transport.sendMail({ ...email, to });
  } catch (error) {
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
    socketTimeout: timeoutMs,
  };
  const defaults = { from: settings.MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } };
  // A code has its own connection, so that it never waits behind a batch of reminders.
  const codeTransport = createTransport(options, defaults);
  const noticeTransport = createTransport(
    { ...options, pool: true, maxConnections: MAX_SMTP_CONNECTIONS, maxRequeues: 0 },
    defaults,
  );

  return {
    sendCode: ({ contact, code, locale }) =>
      withTimeout(sendEmail(codeTransport, contact.address, renderCodeEmail(code, locale)), timeoutMs),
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
    close: () => noticeTransport.close(),
  };
}
