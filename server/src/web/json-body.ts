import type { Api } from '../http/api';

/** Treats an empty JSON body as no body, because many clients send the content type with every request. */
export function registerJsonBodyParser(server: Api): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null);
    else void parseJson(request, body, done);
  });
}
