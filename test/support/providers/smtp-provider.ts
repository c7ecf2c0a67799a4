import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A recipient such as reply-550@example.org gets that reply code, and silent@example.org gets no reply. */
function handleRecipient({ address }, _session, callback) {
  if (address.startsWith('silent@')) return;
  const responseCode = Number(/^reply-(\d{3})@/.exec(address)?.[1]);
  callback(responseCode ? Object.assign(new Error(`Rejected ${address}`), { responseCode }) : null);
}

/** Starts an SMTP server without TLS on loopback. `emails` holds what it accepted, parsed. */
export async function startSmtpProvider() {
  const emails = [];
  const logins = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, callback) {
      logins.push({ username, password });
      callback(null, { user: username });
    },
    onRcptTo: handleRecipient,
    async onData(stream, _session, callback) {
      try {
        emails.push(await PostalMime.parse(await buffer(stream)));
        callback();
      } catch (error) {
        // The stream fails if the client is killed while it sends.
        callback(error);
      }
    },
  });
  // A client that times out resets its connection.
  smtpServer.on('error', () => undefined);
  const server = smtpServer.listen(0, '127.0.0.1');
  const sockets = [];
  server.on('connection', (socket) => sockets.push(socket));
  await once(server, 'listening');

  return {
    environment: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(server.address().port),
      MAIL_FROM: 'Volunteers <hello@example.org>',
    },
    emails,
    logins,
    sockets,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
