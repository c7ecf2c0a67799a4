import assert from 'node:assert';
import { Socket } from 'node:net';
import { callbackify } from 'node:util';
import { toInstant } from '@volunteer/core/time/instant';
import pg from 'pg';
import { DatabaseConnectionError } from './errors';

export const DEFAULT_POOL_SIZE = 8;

const CONNECT_TIMEOUT_MS = 3000;
const RECONNECT_DELAY_MS = 500;
const STATEMENT_TIMEOUT_MS = 5000;
// PostgreSQL answers within the statement timeout, so a longer silence means that the network has failed.
const SOCKET_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000;
// Releases the locks of a server that disappeared during a transaction.
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 10_000;
// Long, because a burst of joins on one task runs serially. An outage empties the queue much sooner.
const QUEUE_TIMEOUT_MS = 30_000;
// A new connection must plan every statement again, and pg would close one after 10 idle seconds.
const IDLE_CONNECTION_TIMEOUT_MS = 120_000;

const { builtins } = pg.types;

// Rows arrive as the API spells them: timestamps as `Instant`, dates as `Day` and counts as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, toInstant);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

/**
 * Returns a client class with a circuit breaker. After one connection attempt fails, the requests queued
 * behind it fail at once, instead of each waiting for a timeout of its own.
 */
function createClientClass() {
  let lastFailure: { error: Error; retryTime: number } | undefined;

  return class CircuitBreakerClient extends pg.Client {
    constructor(config?: pg.ClientConfig) {
      super({ ...config, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    }

    private async openConnection(): Promise<pg.Client> {
      if (lastFailure && performance.now() < lastFailure.retryTime) throw lastFailure.error;
      try {
        return await super.connect();
      } catch (cause) {
        const error = new DatabaseConnectionError('Cannot connect to PostgreSQL at DATABASE_URL', { cause });
        lastFailure = { error, retryTime: performance.now() + RECONNECT_DELAY_MS };
        throw error;
      }
    }

    override connect(callback?: (error: never, client: pg.Client) => void): Promise<pg.Client> {
      const connection = this.openConnection();
      // The pool passes a Node-style callback, which @types/pg splits into two incompatible signatures.
      if (callback)
        callbackify(() => connection)(callback as (error: Error | null, client: pg.Client) => void);
      return connection;
    }
  };
}

function createBasePool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ ...config, types, Client: createClientClass() });
  // An unhandled `error` event ends the process. The affected query rejects, and the pool reconnects.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

export function getSocket(client: pg.PoolClient): Socket {
  const { stream } = client.connection;
  assert(stream instanceof Socket);
  return stream;
}

/** For requests and jobs. Every wait is bounded, so a checked-out client must not sit idle, as LISTEN does. */
export function createPool(databaseUrl: string, size = DEFAULT_POOL_SIZE): pg.Pool {
  const pool = createBasePool({
    connectionString: databaseUrl,
    max: size,
    pipeline: true,
    connectionTimeoutMillis: QUEUE_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
  });
  // pg's `query_timeout` would return the dead connection to the pool. Destroying the socket removes it.
  pool.on('connect', (client) => {
    const socket = getSocket(client);
    socket.on('timeout', () =>
      socket.destroy(new DatabaseConnectionError(`PostgreSQL sent nothing for ${SOCKET_TIMEOUT_MS} ms`)),
    );
  });
  // JIT compilation takes longer than these statements run. PgBouncer would reject it as a startup option.
  pool.on('connect', (client) => void client.query('set jit = off').catch(() => undefined));
  pool.on('acquire', (client) => getSocket(client).setTimeout(SOCKET_TIMEOUT_MS));
  pool.on('release', (_error, client) => getSocket(client).setTimeout(0));
  return pool;
}

/** For migrations and bulk loads: one connection, on which a statement may take any time. */
export function createMaintenancePool(databaseUrl: string): pg.Pool {
  return createBasePool({ connectionString: databaseUrl, max: 1 });
}
