/**
 * `get`, `post`, `put`, `patch` and `delete` resolve to the body of a 2xx reply, and otherwise reject with
 * an error that has the problem's fields. `request` resolves to `{status, headers, body}` for any status.
 */
export function createApiClient(server, getAccessToken = () => undefined) {
  async function request(method, url, payload?, headers = {}) {
    const accessToken = getAccessToken();
    const authorization = accessToken && { authorization: `Bearer ${accessToken}` };
    const response = await server.inject({ method, url, payload, headers: { ...authorization, ...headers } });
    const isJson = response.headers['content-type']?.includes('json') && response.body !== '';
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
    };
  }

  async function requestBody(method, url, payload?) {
    const { status, body } = await request(method, url, payload);
    if (status >= 300) throw Object.assign(new Error(`${method} ${url}: ${JSON.stringify(body)}`), body);
    return body;
  }

  return {
    request,
    get: (url) => requestBody('GET', url),
    post: (url, payload = {}) => requestBody('POST', url, payload),
    put: (url, payload = {}) => requestBody('PUT', url, payload),
    patch: (url, payload) => requestBody('PATCH', url, payload),
    delete: (url, payload?) => requestBody('DELETE', url, payload),
  };
}
