import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// Bounds the memory that each connection spends on cached plans.
const MAX_STATEMENT_COUNT = 500;

// A statement with more parameters is a bulk insert, whose text varies with its row count.
const MAX_PARAMETER_COUNT = 60;

/** Names each parameterized statement, so that PostgreSQL parses and plans it once per connection. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT) return undefined;
    if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
      namesByText.set(text, `statement_${namesByText.size}`);
    }
    return namesByText.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ text, values, name: getStatementName(text, values.length) });
      // The cast omits Kysely's cursor overload, which needs a `cursor` option that is not set.
      return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release() };
    },
    end: () => pool.end(),
  };
}
