import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '192.0.2.1' } });

describe('signed in', () => {
  test('a request past the limit gets 429 without a database query', async () => {
    const person = await app.createPerson();
    await person.get('/api/me');
    let checkoutCount = 0;
    app.services.pool.on('acquire', () => checkoutCount++);

    expect(await person.request('GET', '/api/me')).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { code: 'rate_limited' },
    });
    expect(checkoutCount).toBe(0);
  });

  test('two people at one address each have their own limit', async () => {
    const [first, second] = [await app.createPerson(), await app.createPerson()];
    await first.get('/api/me');
    expect((await second.request('GET', '/api/me')).status).toBe(200);
  });
});

describe('signed out', () => {
  /** Sends one request more than an address may, each claiming another client. Returns the last status. */
  async function exceedAddressLimit(remoteAddress, getForwardedFor) {
    let response;
    for (let index = 0; index <= 10; index++) {
      const headers = { 'x-forwarded-for': getForwardedFor(`198.51.100.${index}`) };
      response = await app.server.inject({ url: '/api/map', remoteAddress, headers });
    }
    return response.statusCode;
  }

  test('clients behind the trusted proxy are counted separately', async () => {
    expect(await exceedAddressLimit('192.0.2.1', (client) => client)).toBe(200);
  });

  test('X-Forwarded-For from any other peer is ignored', async () => {
    expect(await exceedAddressLimit('192.0.2.2', (client) => client)).toBe(429);
  });

  test('only the address that the trusted proxy appended counts', async () => {
    expect(await exceedAddressLimit('192.0.2.1', (client) => `${client}, 203.0.113.9`)).toBe(429);
  });
});
