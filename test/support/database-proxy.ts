import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A TCP proxy on loopback in front of the PostgreSQL at `databaseUrl`. Clients connect to its `url`. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let state = 'forwarding';

  function forwardData(source, destination) {
    sockets.add(source.setNoDelay());
    source.on('data', (data) => state === 'forwarding' && destination.write(data));
    source.on('error', () => undefined);
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer((downstream) => {
    if (state === 'disconnected') return downstream.destroy();
    const upstream = connect(target);
    forwardData(downstream, upstream);
    forwardData(upstream, downstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');

  function disconnect() {
    state = 'disconnected';
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.toString(),
    /** Closes every connection, and each new one. */
    disconnect,
    /** Keeps connections open and discards their data, as a failed network does. */
    dropTraffic: () => (state = 'dropping'),
    restore: () => (state = 'forwarding'),
    close() {
      disconnect();
      return once(server.close(), 'close');
    },
  };
}
