import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { buffer, json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

async function waitForPort(server: Server): Promise<number> {
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

/** Starts an SMTP server and an Expo push server on loopback, which count messages and forward none. */
export async function startMessageSinks() {
  const messageCounts = { email: 0, push: 0 };
  const latestEmailByAddress = new Map<string, Buffer>();

  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    authOptional: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      void buffer(stream).then((email) => {
        for (const { address } of session.envelope.rcptTo) latestEmailByAddress.set(address, email);
        messageCounts.email += 1;
        callback();
      });
    },
  });
  // A client that exits resets its connection.
  smtpServer.on('error', () => undefined);

  async function createTickets(request: IncomingMessage) {
    const isCompressed = request.headers['content-encoding'] === 'gzip';
    const messages = await json(isCompressed ? request.pipe(createGunzip()) : request);
    // Anything else is a request for receipts.
    if (!Array.isArray(messages)) return {};
    messageCounts.push += messages.length;
    return messages.map(() => ({ status: 'ok', id: randomUUID() }));
  }
  const pushServer = createServer((request, response) => {
    void createTickets(request).then((data) => response.end(JSON.stringify({ data })));
  });

  return {
    messageCounts,
    environment: {
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(await waitForPort(smtpServer.listen(0, '127.0.0.1'))),
      MAIL_FROM: 'benchmark@example.invalid',
      EXPO_BASE_URL: `http://127.0.0.1:${await waitForPort(pushServer.listen(0, '127.0.0.1'))}`,
      EXPO_ACCESS_TOKEN: 'benchmark',
    },
    getLatestCode: async (emailAddress: string): Promise<string> => {
      const { text = '' } = await PostalMime.parse(latestEmailByAddress.get(emailAddress) ?? '');
      return /\b\d{6}\b/.exec(text)?.[0] ?? '';
    },
    close() {
      smtpServer.close();
      pushServer.close().closeAllConnections();
    },
  };
}
