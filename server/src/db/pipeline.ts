import type pg from 'pg';
import { createQueryBuilder, type Database } from './database';
import { getSocket } from './pool';
import { createPreparingClient } from './prepared-statements';

/**
 * Runs `work` in the transaction that the statement `begin` opens. Statements that `work` starts together,
 * as with `Promise.all`, share one round trip and run in the order they were started. Kysely's own
 * transactions would wait for each reply before sending the next statement.
 */
export async function runPipelinedTransaction<Result>(
  pool: pg.Pool,
  begin: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const socket = getSocket(client);
  let isOpen = true;

  function sendQuery(config: pg.QueryConfig) {
    // When one branch of a `Promise.all` fails, the others must not write after the rollback.
    if (!isOpen) return Promise.reject(new Error('The transaction has already ended'));
    socket.cork();
    process.nextTick(() => socket.uncork());
    return client.query(config);
  }
  const pinnedClient = createPreparingClient(sendQuery, () => undefined);
  const db = createQueryBuilder(() => Promise.resolve(pinnedClient));

  try {
    const [, result] = await Promise.all([sendQuery({ text: begin }), work(db)]).finally(() => {
      isOpen = false;
    });
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
