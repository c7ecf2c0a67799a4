import { sql, type RawBuilder } from 'kysely';
import { ApiError } from '../http/api-error';
import type { Database } from './database';

/** Returns the first row of `query`, and throws `not_found` if there is none. */
export async function selectRow<Row>(db: Database, query: RawBuilder<Row>): Promise<Row> {
  const [row] = (await query.execute(db)).rows;
  if (row === undefined) throw new ApiError('not_found');
  return row;
}

/** Aggregates the rows of `query` into a JSON array, so that one statement can return a whole screen. */
export function toJsonArray(query: RawBuilder<unknown>) {
  return sql`(select coalesce(json_agg(entry), '[]') from (${query}) as entry)`;
}
