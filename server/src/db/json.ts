import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { ApiError } from '../http/api-error';
import type { Database } from './database';

/** Throws `not_found` if `rows` is empty. */
export function getFirstRow<Row>(rows: Row[]): Row {
  if (rows[0] === undefined) throw new ApiError('not_found');
  return rows[0];
}

export async function selectRow<Row>(db: Database, query: RawBuilder<Row>): Promise<Row> {
  return getFirstRow((await query.execute(db)).rows);
}

/** Aggregates the rows of `query` into a JSON array, so that one statement can return a whole screen. */
export function toJsonArray(query: RawBuilder<unknown>) {
  return jsonArrayFrom(sql`(${query})`);
}
