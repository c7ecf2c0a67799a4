import { createHmac } from 'node:crypto';
import { addMinutes } from '@volunteer/core/time/instant';
import { expect, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { INITIAL_NOW } from '../../support/test-server';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

const encodeSegment = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

async function getStatus(accessToken) {
  return (await createApiClient(app.server, () => accessToken).request('GET', '/api/me')).status;
}

async function getValidClaims() {
  const [, payload] = (await app.createPerson()).getAccessToken().split('.');
  return JSON.parse(Buffer.from(payload, 'base64url').toString());
}

function signToken(claims, { secret = app.services.settings.SECRET, bits = 256 } = {}) {
  const content = `${encodeSegment({ alg: `HS${bits}`, typ: 'JWT' })}.${encodeSegment(claims)}`;
  return `${content}.${createHmac(`sha${bits}`, secret).update(content).digest('base64url')}`;
}

test('an access token lasts 15 minutes', async () => {
  const accessToken = (await app.createPerson()).getAccessToken();
  app.clock.setNow(addMinutes(INITIAL_NOW, 14.9));
  expect(await getStatus(accessToken)).toBe(200);
  app.clock.setNow(addMinutes(INITIAL_NOW, 15));
  expect(await getStatus(accessToken)).toBe(401);
});

test('a re-signed token is accepted only with the server’s secret', async () => {
  const claims = await getValidClaims();
  expect(await getStatus(signToken(claims))).toBe(200);
  expect(await getStatus(signToken(claims, { secret: 'another-secret' }))).toBe(401);
});

test('a token with alg: none is refused', async () => {
  const token = `${encodeSegment({ alg: 'none', typ: 'JWT' })}.${encodeSegment(await getValidClaims())}.`;
  expect(await getStatus(token)).toBe(401);
});

test('a token signed with another algorithm is refused', async () => {
  expect(await getStatus(signToken(await getValidClaims(), { bits: 512 }))).toBe(401);
});

test('a token for another audience is refused', async () => {
  expect(await getStatus(signToken({ ...(await getValidClaims()), aud: 'calendar' }))).toBe(401);
});

test('a refresh token is not an access token', async () => {
  const { refreshToken } = await app.signedOut.post('/dev/people', { contact: 'amina@example.org' });
  expect(await getStatus(refreshToken)).toBe(401);
});

test('simultaneous requests each act as their own sender, around one whose session has ended', async () => {
  const people = [await app.createPerson(), await app.createPerson(), await app.createPerson()];
  await app.db.deleteFrom('sessions').where('userId', '=', people[1].id).execute();

  const results = await Promise.allSettled(people.map((person) => person.get('/api/me')));

  expect(results).toMatchObject([
    { value: { id: people[0].id } },
    { reason: { code: 'unauthenticated' } },
    { value: { id: people[2].id } },
  ]);
});
