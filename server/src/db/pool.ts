import { toInstant } from '@volunteer/core/time/instant';
import pg from 'pg';

const { builtins } = pg.types;

const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, toInstant);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

/** Rows arrive as the API spells them: timestamps as `Instant`, dates as `Day` and counts as numbers. */
export function createPool(databaseUrl: string, size = 8): pg.Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: size, types });
  // An unhandled `error` event ends the process. The affected query rejects, and the pool reconnects.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}
