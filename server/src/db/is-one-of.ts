import { sql } from 'kysely';
import type { SqlValue } from './precompile';

/**
 * Whether `column` holds one of the UUIDs `ids`. The subquery hides their number from the planner, which
 * would otherwise plan every execution anew whenever there are few.
 */
export function isOneOf(column: string, ids: SqlValue<string[]>) {
  return sql<boolean>`${sql.ref(column)} = any((select ${ids}::uuid[])::uuid[])`;
}

/**
 * Whether `column` holds one of `values`, as a filter on rows that another condition finds. The subquery stops
 * the planner from also scanning the whole of a partial index on `column`.
 */
export function isOneOfUnindexed(column: string, values: readonly string[]) {
  return sql<boolean>`${sql.ref(column)} = any((select ${values}::text[])::text[])`;
}

export function getIds(rows: { id: string }[]): string[] {
  return rows.map((row) => row.id);
}
