import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';

/** Connection exception, insufficient resources and operator intervention. */
const UNAVAILABLE_CLASSES = ['08', '53', '57'];

/** pg reports a lost connection or a timeout as a plain `Error`, identifiable only by its message. */
const CONNECTION_FAILURE =
  /Connection terminated|not queryable|timeout exceeded when trying to connect|Query read timeout/;

/** A row that the request refers to was deleted while the request ran. */
export function isConcurrentChange(error: Error): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

export function isDatabaseUnavailable(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_CLASSES.includes(error.code?.slice(0, 2) ?? '');
  const isSocketError = 'syscall' in error || error instanceof AggregateError;
  return isSocketError || CONNECTION_FAILURE.test(error.message);
}
