import type { PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** A pool, a connection or a transaction. */
export interface QueryClient {
  query<Row extends pg.QueryResultRow>(
    config: pg.QueryConfig | pg.QueryArrayConfig,
  ): Promise<pg.QueryResult<Row>>;
}

// Bounds the memory that each connection spends on cached plans.
const MAX_STATEMENT_COUNT = 500;

// A statement with more parameters is a bulk insert, whose text varies with its row count.
const MAX_PARAMETER_COUNT = 60;

const namesByText = new Map<string, string>();

export function getStatementName(text: string, parameterCount: number): string | undefined {
  if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return undefined;
  if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
    namesByText.set(text, `statement_${namesByText.size}`);
  }
  return namesByText.get(text);
}

/** A client for Kysely that names each statement, so that PostgreSQL parses it once per connection. */
export function createPreparingClient(client: QueryClient, release: () => void): PostgresPoolClient {
  const query = (text: string, values: unknown[]) =>
    client.query({ text, values, name: getStatementName(text, values.length) });
  // The cast omits Kysely's cursor overload, which needs a `cursor` option that is not set.
  return { query: query as unknown as PostgresPoolClient['query'], release };
}
