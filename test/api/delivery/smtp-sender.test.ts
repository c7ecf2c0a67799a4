import { createSmtpSender } from '@volunteer/server/adapters/smtp-sender';
import { expect, onTestFinished, test } from 'vitest';
import {
  createSenderSettings,
  LONG_TIMEOUT_MS,
  MESSAGE,
  SHORT_TIMEOUT_MS,
} from '../../support/providers/provider-fixtures';
import { startSmtpProvider } from '../../support/providers/smtp-provider';

const EMAIL = { ...MESSAGE, channel: 'email', to: 'reader@example.org' };
const CODE = { contact: { channel: 'email', address: 'reader@example.org' }, code: '012345', locale: 'en' };

async function setUpSender({ environment = {}, timeoutMs = LONG_TIMEOUT_MS } = {}) {
  const provider = await startSmtpProvider();
  const sender = createSmtpSender(
    createSenderSettings({ ...provider.environment, ...environment }),
    timeoutMs,
  );
  onTestFinished(() => Promise.all([sender.close(), provider.close()]));
  return { sender, ...provider };
}

test('a code arrives as text and HTML in the reader’s language', async () => {
  const { sender, emails } = await setUpSender();

  await sender.sendCode({ ...CODE, locale: 'tr' });

  expect(emails).toMatchObject([
    {
      from: { address: 'hello@example.org' },
      to: [{ address: 'reader@example.org' }],
      subject: 'Giriş kodunuz',
      text: expect.stringContaining('012345'),
      html: expect.stringContaining('012345'),
    },
  ]);
});

test('a notice links to its screen', async () => {
  const { sender, emails } = await setUpSender();

  await sender.send(EMAIL);

  expect(emails[0].text).toContain('https://volunteer.example.org/tasks/1');
  expect(emails[0].html).toContain('href="https://volunteer.example.org/tasks/1"');
});

test('an Arabic e-mail is right to left', async () => {
  const { sender, emails } = await setUpSender();

  await sender.send({ ...EMAIL, locale: 'ar' });

  expect(emails[0].html).toContain('<div lang="ar" dir="rtl"');
});

test('markup stays text', async () => {
  const { sender, emails } = await setUpSender();

  await sender.send({ ...EMAIL, title: '<i>Title</i>', body: '<b>Body</b>' });

  expect(emails[0].html).not.toMatch(/<[ib]>/);
  expect(emails[0].html).toContain('&lt;b&gt;Body&lt;/b&gt;');
});

test('an opt-in e-mail has one-click unsubscribe headers and a link', async () => {
  const { sender, emails } = await setUpSender();
  const unsubscribe = { pageUrl: 'https://example.org/page', oneClickUrl: 'https://example.org/one-click' };

  await sender.send({ ...EMAIL, unsubscribe });

  expect(Object.fromEntries(emails[0].headers.map(({ key, value }) => [key, value]))).toMatchObject({
    'list-unsubscribe': '<https://example.org/one-click>',
    'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
  });
  expect(emails[0].text).toContain(unsubscribe.pageUrl);
});

test('the sender logs in with SMTP_USER and SMTP_PASSWORD', async () => {
  const { sender, logins } = await setUpSender({
    environment: { SMTP_USER: 'user', SMTP_PASSWORD: 'secret' },
  });

  await sender.sendCode(CODE);

  expect(logins).toEqual([{ username: 'user', password: 'secret' }]);
});

test('any host but the standard loopback names must offer TLS', async () => {
  // This is 127.0.0.1 in IPv6 notation, so the connection still reaches the test's own server.
  const environment = { SMTP_HOST: '::ffff:127.0.0.1', SMTP_USER: 'user', SMTP_PASSWORD: 'secret' };
  const { sender, logins } = await setUpSender({ environment });

  await expect(sender.sendCode(CODE)).rejects.toMatchObject({ reason: expect.stringContaining('ETLS') });
  expect(logins).toEqual([]);
});

test.each([
  [421, 'transient'],
  [451, 'transient'],
  [550, 'permanent'],
])('reply %i to a recipient is a %s failure whose reason omits the address', async (replyCode, kind) => {
  const { sender } = await setUpSender();

  const result = sender.send({ ...EMAIL, to: `reply-${replyCode}@example.org` });

  await expect(result).rejects.toMatchObject({ kind, reason: `EENVELOPE ${replyCode}` });
});

test('no reply is a transient failure', async () => {
  const { sender } = await setUpSender({ timeoutMs: SHORT_TIMEOUT_MS });

  const result = sender.send({ ...EMAIL, to: 'silent@example.org' });

  await expect(result).rejects.toMatchObject({ kind: 'transient', reason: 'ETIMEDOUT' });
});

test('a code that gets no reply is a transient failure', async () => {
  const { sender } = await setUpSender({ timeoutMs: SHORT_TIMEOUT_MS });

  const result = sender.sendCode({ ...CODE, contact: { channel: 'email', address: 'silent@example.org' } });

  await expect(result).rejects.toMatchObject({ kind: 'transient', reason: 'ETIMEDOUT' });
});

test('consecutive codes share a connection', async () => {
  const { sender, sockets } = await setUpSender();

  await sender.sendCode(CODE);
  await sender.sendCode(CODE);

  expect(sockets).toHaveLength(1);
});

test('a code is sent once after the mail server dropped the idle connection', async () => {
  const { sender, sockets, emails } = await setUpSender();
  await sender.sendCode(CODE);
  sockets[0].destroy();

  await sender.sendCode(CODE);

  expect(emails).toHaveLength(2);
});

test('a recipient that gets no reply does not delay the next', async () => {
  const { sender } = await setUpSender();

  const unanswered = sender.send({ ...EMAIL, to: 'silent@example.org' }).catch(() => 'timed out');
  const answered = sender.send(EMAIL).then(() => 'sent');

  expect(await Promise.race([unanswered, answered])).toBe('sent');
});

test('a list of addresses is refused', async () => {
  const { sender, emails } = await setUpSender();

  const result = sender.send({ ...EMAIL, to: 'first@example.org, second@example.org' });

  await expect(result).rejects.toMatchObject({ kind: 'permanent' });
  expect(emails).toEqual([]);
});
