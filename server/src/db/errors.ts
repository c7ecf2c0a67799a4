import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/**
 * SQLSTATE prefixes: connection exception, insufficient resources, operator intervention (which includes
 * the statement timeout) and the idle-in-transaction timeout.
 */
const UNAVAILABLE_STATES = /^(08|53|57|25P03)/;

/** pg reports a lost connection or a full queue as a plain `Error`, identifiable only by its message. */
const CONNECTION_FAILURE = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

export class DatabaseConnectionError extends Error {}

/** A row that the request refers to was deleted while the request ran. */
export function isConcurrentChange(error: Error): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

export function isDatabaseUnavailable(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_STATES.test(error.code ?? '');
  return (
    error instanceof DatabaseConnectionError || 'syscall' in error || CONNECTION_FAILURE.test(error.message)
  );
}
