import { sql, type RawBuilder } from 'kysely';
import type pg from 'pg';
import { createQueryBuilder } from '../db/database';
import { getSocket } from '../db/pool';

// A report on decades of a city's history reads millions of signups, which can exceed the pool's timeouts.
const STATEMENT_TIMEOUT_MS = 30_000;
const SOCKET_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000;

let previousBatch: Promise<unknown> = Promise.resolve();

function runAggregation<Row>(pool: pg.Pool, query: RawBuilder<Row>): Promise<Row[]> {
  // This client does not prepare its statements, so PostgreSQL plans each for its own period.
  const db = createQueryBuilder(async () => {
    const client = await pool.connect();
    getSocket(client).setTimeout(SOCKET_TIMEOUT_MS);
    return client;
  });
  return db.transaction().execute(async (transaction) => {
    // With the default `work_mem`, a long period spills its hash tables to disk.
    await sql`set local work_mem = '32MB'`.execute(transaction);
    await sql`set local statement_timeout = ${sql.lit(STATEMENT_TIMEOUT_MS)}`.execute(transaction);
    return (await query.execute(transaction)).rows;
  });
}

/**
 * Runs `queries` in parallel and returns all of their rows, in order. Each call waits for the previous one,
 * so that concurrent reports cannot hold every connection of `pool`.
 */
export async function runAggregations<Row>(pool: pg.Pool, queries: RawBuilder<Row>[]): Promise<Row[]> {
  const results = queries.map((query) => previousBatch.then(() => runAggregation(pool, query)));
  previousBatch = Promise.allSettled(results);
  return (await Promise.all(results)).flat();
}
