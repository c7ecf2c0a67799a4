import { createLogger } from '@volunteer/server/logger';
import { beforeEach, describe, expect, test } from 'vitest';
import { useTestServer } from '../../support/use-test-server';

const lines = [];
const logger = createLogger({ write: (line) => lines.push(line) });

beforeEach(() => {
  lines.length = 0;
});

describe('by default', () => {
  const app = useTestServer({ logger });

  test('a request is logged once, with the id that its reply carries', async () => {
    const { headers } = await app.signedOut.request('GET', '/api/health');
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      { level: 'info', reqId: headers['x-request-id'], method: 'GET', route: '/api/health', status: 200 },
    ]);
  });

  test.each([
    '/api/tasks/private-value',
    '/api/health?search=private-value',
    '/private-value',
    '/api/private-value%',
  ])('the URL %s and the client address stay out of the log', async (url) => {
    await app.server.inject({ url, remoteAddress: '192.0.2.7' });
    expect(lines.join()).not.toMatch(/private-value|192\.0\.2\.7/);
  });

  test('a database error is logged by code and constraint, without the row', async () => {
    const insert =
      "insert into users (contact_email, locale, created_at) values ('private@example.org', 'en', now());";
    logger.error({ err: await app.services.pool.query(insert + insert).catch((error) => error) }, 'Failed');
    expect(JSON.parse(lines[0]).err).toMatchObject({ code: '23505', constraint: 'users_contact_email_key' });
    expect(lines[0]).not.toContain('private@');
  });

  test('an error message stays out of the log however the error is passed', () => {
    const error = new Error('14 Example Road\n    at 14 Example Road');
    logger.error(error);
    logger.error({ err: error });
    logger.error({ err: error }, error.message);
    logger.error({ err: new AggregateError([new Error('Outer', { cause: error })]) }, 'Failed');
    expect(lines).toHaveLength(4);
    expect(lines.join()).not.toContain('Example Road');
  });
});

describe('with LOG_REQUESTS=false', () => {
  const app = useTestServer({ logger, environment: { LOG_REQUESTS: 'false' } });

  test('a request is not logged', async () => {
    await app.signedOut.get('/api/health');
    expect(lines).toEqual([]);
  });
});
