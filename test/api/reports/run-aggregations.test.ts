import { runAggregations } from '@volunteer/server/reports/run-aggregations';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

describe('runAggregations', () => {
  test('lets a statement outlast the statement and socket timeouts of the pool', async () => {
    const rows = await runAggregations(app.services.pool, [sql`select 1 as total from pg_sleep(6.2)`]);

    expect(rows).toEqual([{ total: 1 }]);
  });

  test('starts a call only after the previous one has ended', async () => {
    const query = sql`select now() as started_at, clock_timestamp() as ended_at from pg_sleep(0.1)`;

    const [[first], [second]] = await Promise.all([
      runAggregations(app.services.pool, [query]),
      runAggregations(app.services.pool, [query]),
    ]);

    expect(Date.parse(second.startedAt)).toBeGreaterThanOrEqual(Date.parse(first.endedAt));
  });

  test('runs a call after the previous one has failed', async () => {
    await expect(runAggregations(app.services.pool, [sql`select 1 / 0`])).rejects.toThrow('division by zero');

    expect(await runAggregations(app.services.pool, [sql`select 1 as total`])).toEqual([{ total: 1 }]);
  });
});
