import type { Api } from './api';

/** Treats an empty JSON body as no body, because many clients send the content type with every request. */
export function registerJsonBodyParser(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null);
    else void parseJson(request, body, done);
  });
}
