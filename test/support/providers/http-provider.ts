import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

/**
 * Starts an HTTP server on loopback that records its requests. `createResponse(request)` returns
 * `{status, body}`, or null to never answer. Assign `provider.createResponse` to change the behaviour.
 */
export async function startHttpProvider(createResponse) {
  const server = createServer(async (incoming, outgoing) => {
    const rawBody = await buffer(incoming);
    const body = incoming.headers['content-encoding'] === 'gzip' ? gunzipSync(rawBody) : rawBody;
    const request = { path: incoming.url, headers: incoming.headers, body };
    provider.requests.push(request);

    const response = provider.createResponse(request);
    if (!response) return;
    outgoing.writeHead(response.status, { 'content-type': 'application/json' });
    outgoing.end(JSON.stringify(response.body ?? {}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address();
  const provider = {
    port,
    origin: `http://127.0.0.1:${port}`,
    requests: [],
    createResponse,
    close() {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
  return provider;
}
