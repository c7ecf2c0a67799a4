import { createDevServer } from '../../../dev/dev-server';
import { getLocalDatabaseUrl } from '../../../dev/local-database';

/** Lists the operations of the OpenAPI document. Each has a `route` such as "GET /api/tasks/{id}". */
export async function listOperations() {
  // Building the document opens no database connection.
  const { server, close } = await createDevServer({
    environment: { DATABASE_URL: getLocalDatabaseUrl('unused') },
  });
  const { paths } = (await server.inject('/api/openapi.json')).json();
  await close();

  return Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([lowerCaseMethod, operation]) => {
      const method = lowerCaseMethod.toUpperCase();
      return {
        route: `${method} ${path}`,
        method,
        path,
        parameters: operation.parameters ?? [],
        bodySchema: operation.requestBody?.content['application/json'].schema,
      };
    }),
  );
}

/** `encodeURIComponent` throws on a lone surrogate, so U+D800 is spelled as its three invalid UTF-8 bytes. */
function encodeUrlValue(value) {
  return String(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');
}

function formatUrl(path, { params = {}, query = {} }) {
  const pairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${encodeUrlValue(value)}`),
  );
  return `${path.replace(/\{(\w+)\}/g, (_match, name) => encodeUrlValue(params[name]))}?${pairs.join('&')}`;
}

/** An event stream never ends, so only its first chunk is read. */
async function readResponseText(response) {
  const chunks = [];
  for await (const chunk of response.stream()) {
    chunks.push(chunk);
    if (response.headers['content-type'].startsWith('text/event-stream')) break;
  }
  return Buffer.concat(chunks).toString();
}

/**
 * `request` has optional `params`, `query`, `headers`, and either `body` or the serialized `rawBody`.
 * A successful write is undone, so that every request meets the same fixture.
 */
export async function sendRequest({ app, snapshot }, caller, { method, path, bodySchema }, request) {
  const payload = request.rawBody ?? (bodySchema && JSON.stringify(request.body ?? {}));
  const response = await app.server.inject({
    method,
    url: formatUrl(path, request),
    payload,
    payloadAsStream: true,
    headers: {
      ...(payload && { 'content-type': 'application/json' }),
      ...(caller.getAccessToken && { authorization: `Bearer ${caller.getAccessToken()}` }),
      ...request.headers,
    },
  });
  const text = await readResponseText(response);
  if (method !== 'GET' && response.statusCode === 200) await snapshot.restore();
  return { status: response.statusCode, headers: response.headers, text };
}
