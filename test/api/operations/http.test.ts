import { gunzipSync } from 'node:zlib';
import { resolve } from 'node:path';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../support/use-test-server';

const webDirectory = resolve('app/dist');

describe('with default settings', () => {
  const app = useTestServer({ webDirectory });

  test.each(['/', '/tasks/123'])('the page at %s may run and contact only our own origin', async (path) => {
    const directives = (await app.server.inject(path)).headers['content-security-policy'].split(';');
    expect(directives).toEqual(
      expect.arrayContaining([
        "default-src 'none'",
        "script-src 'self'",
        "connect-src 'self'",
        "frame-ancestors 'none'",
      ]),
    );
  });

  test('an API error carries the security headers', async () => {
    expect((await app.server.inject('/api/me')).headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
  });

  test('a hashed script is precompressed and immutable', async () => {
    const [url] = /\/_expo\/[^"]+\.js/.exec((await app.server.inject('/')).body);
    expect(
      (await app.server.inject({ url, headers: { 'accept-encoding': 'gzip, br' } })).headers,
    ).toMatchObject({
      'content-encoding': 'br',
      'cache-control': 'public, max-age=31536000, immutable',
      vary: expect.stringMatching(/accept-encoding/i),
    });
  });

  test.each(['/', '/my-tasks', '/service-worker.js'])('%s is revalidated on every use', async (path) => {
    expect(await app.server.inject(path)).toMatchObject({
      statusCode: 200,
      headers: { 'cache-control': 'no-cache' },
    });
  });

  test('a missing script is a 404 that is not cached', async () => {
    expect(await app.server.inject('/_expo/static/js/web/missing.js')).toMatchObject({
      statusCode: 404,
      headers: { 'cache-control': 'no-cache' },
    });
  });

  test('an empty JSON body counts as no body', async () => {
    const person = await app.createPerson();
    const headers = { 'content-type': 'application/json' };
    expect((await person.request('DELETE', '/api/me/push-device', undefined, headers)).status).toBe(200);
  });

  test('a large API reply is compressed', async () => {
    const response = await app.server.inject({
      url: '/api/openapi.json',
      headers: { 'accept-encoding': 'gzip' },
    });
    expect(JSON.parse(gunzipSync(response.rawPayload))).toHaveProperty('openapi');
  });
});

describe('with HTTPS and a hosted map style', () => {
  const app = useTestServer({
    webDirectory,
    environment: {
      PUBLIC_URL: 'https://volunteer.example.org',
      MAP_TILES: 'https://maps.example.org/style.json?key=1',
      MAP_EXTRA_ORIGINS: 'https://tiles.example.org/, https://fonts.example.org',
    },
  });

  test('browsers are told to keep using HTTPS', async () => {
    expect((await app.server.inject('/')).headers['strict-transport-security']).toBe('max-age=31536000');
  });

  test('the page may contact the origins of the map', async () => {
    expect((await app.server.inject('/')).headers['content-security-policy'].split(';')).toContain(
      "connect-src 'self' https://maps.example.org https://tiles.example.org https://fonts.example.org",
    );
  });
});
