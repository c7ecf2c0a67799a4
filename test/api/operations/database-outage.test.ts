import { isDatabaseUnavailable } from '@volunteer/server/db/errors';
import { createMaintenancePool, createPool } from '@volunteer/server/db/pool';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, test } from 'vitest';
import { createDevServer } from '../../../dev/dev-server';
import { startDatabaseProxy } from '../../support/database-proxy';
import { createTestDatabase } from '../../support/test-database';

let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database.drop());

async function startServerBehindProxy(onTestFinished) {
  const proxy = await startDatabaseProxy(database.url);
  const { server, close } = await createDevServer({
    environment: { DATABASE_URL: proxy.url },
    logger: pino({ enabled: false }),
  });
  onTestFinished(() => proxy.close().then(close));
  return { proxy, getHealthStatus: async () => (await server.inject('/api/health')).statusCode };
}

// These tests wait for real timeouts, so they run side by side.
describe.concurrent('database timeouts', () => {
  test('health is 503 while connections are closed, and recovers unaided', async ({
    expect,
    onTestFinished,
  }) => {
    const { proxy, getHealthStatus } = await startServerBehindProxy(onTestFinished);
    await getHealthStatus();
    proxy.disconnect();
    expect(await getHealthStatus()).toBe(503);
    proxy.restore();
    await expect.poll(getHealthStatus).toBe(200);
  });

  test('every running and queued request gets 503 when the network goes silent', async ({
    expect,
    onTestFinished,
  }) => {
    const { proxy, getHealthStatus } = await startServerBehindProxy(onTestFinished);
    await getHealthStatus();
    proxy.dropTraffic();
    const statuses = await Promise.all(Array.from({ length: 200 }, getHealthStatus));
    expect(new Set(statuses)).toEqual(new Set([503]));
  });

  test('a slow statement is cancelled and counts as unavailable', async ({ expect, onTestFinished }) => {
    const pool = createPool(database.url);
    onTestFinished(() => pool.end());
    await expect(pool.query('select pg_sleep(50)')).rejects.toSatisfy(isDatabaseUnavailable);
  });

  test('a queue that keeps moving may outlast the connection and statement timeouts', async ({
    expect,
    onTestFinished,
  }) => {
    const pool = createPool(database.url, 1);
    onTestFinished(() => pool.end());
    const queries = Array.from({ length: 13 }, () => pool.query('select pg_sleep(0.5)'));
    await expect(Promise.all(queries)).resolves.toHaveLength(13);
  });

  test('a maintenance statement may outlast the request timeouts', async ({ expect, onTestFinished }) => {
    const pool = createMaintenancePool(database.url);
    onTestFinished(() => pool.end());
    await expect(pool.query('select pg_sleep(6.5)')).resolves.toMatchObject({ rowCount: 1 });
  });
});
