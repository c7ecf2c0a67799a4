import pg from 'pg';
import { vi } from 'vitest';

const NEW_CONNECTION_QUERY = 'set jit = off';

/** Resolves to the number of queries that this process sends during `work`. */
export async function countQueries(work) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  try {
    await work();
    // Changes are published on a timer, so the number of those queries depends on timing.
    return querySpy.mock.calls
      .map(([query]) => query.text ?? query)
      .filter((text) => text !== NEW_CONNECTION_QUERY && !text.includes('pg_notify')).length;
  } finally {
    querySpy.mockRestore();
  }
}
