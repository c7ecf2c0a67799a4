import type { CompiledQuery } from 'kysely';
import type pg from 'pg';
import { createQueryBuilder, type Database } from './database';
import { getSocket } from './pool';
import { createPreparingClient, type QueryClient } from './prepared-statements';

/** Query only through `db` or `client`: waiting for a second connection can exhaust the pool. */
export interface PipelinedTransaction {
  db: Database;
  /** The same connection as `db`, for precompiled queries. */
  client: QueryClient;
  /** Accepts a statement that has been sent, so that its caller need not wait. A failure fails the transaction. */
  defer: (statement: Promise<unknown>) => void;
  /** Sends a Kysely query at once, ahead of every later statement, and defers it. */
  deferQuery: (query: { compile: (db: Database) => CompiledQuery }) => void;
  /** Sends COMMIT directly behind a statement that has been sent, and resolves to that statement's result. */
  commitWith: <Result>(statement: Promise<Result>) => Promise<Result>;
}

/**
 * Runs `work` in the transaction that the statement `begin` opens. Statements that are sent in the same tick
 * share one round trip and run in the order they were sent. Kysely's own transactions would wait for each
 * reply before sending the next statement.
 */
export async function runPipelinedTransaction<Result>(
  pool: pg.Pool,
  begin: string,
  work: (transaction: PipelinedTransaction) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.connect();
  const socket = getSocket(connection);
  const deferredStatements: Promise<unknown>[] = [];
  let isOpen = true;

  function query(config: string | pg.QueryConfig) {
    // When one branch of a `Promise.all` fails, the others must not write after the rollback.
    if (!isOpen) return Promise.reject(new Error('The transaction has already ended'));
    if (socket.writableCorked === 0) {
      socket.cork();
      process.nextTick(() => socket.uncork());
    }
    return connection.query(config);
  }

  function defer(statement: Promise<unknown>): void {
    // A rejection is rethrown below. Until then it must not count as unhandled.
    statement.catch(() => undefined);
    deferredStatements.push(statement);
  }

  function endTransaction(command: 'commit' | 'rollback'): void {
    if (isOpen) defer(query(command));
    isOpen = false;
  }

  function commitWith<Value>(statement: Promise<Value>): Promise<Value> {
    endTransaction('commit');
    return statement;
  }

  const client = { query };
  const preparingClient = createPreparingClient(client, () => undefined);
  const db = createQueryBuilder(() => Promise.resolve(preparingClient));
  const deferQuery: PipelinedTransaction['deferQuery'] = (builder) => {
    const { sql: text, parameters } = builder.compile(db);
    defer(preparingClient.query(text, parameters));
  };

  try {
    defer(query(begin));
    const result = await work({ db, client, defer, deferQuery, commitWith });
    endTransaction('commit');
    return result;
  } finally {
    endTransaction('rollback');
    await Promise.allSettled(deferredStatements);
    connection.release();
    // This error takes precedence, because the statements behind it fail only with "transaction is aborted".
    await Promise.all(deferredStatements);
  }
}
