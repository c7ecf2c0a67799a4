import { sql } from 'kysely';
import type { SqlValue } from './precompile';

/**
 * Whether `column` holds one of the UUIDs `ids`. The subquery hides their number from the planner, which
 * would otherwise plan every execution anew whenever there are few.
 */
export function isOneOf(column: string, ids: SqlValue<string[]>) {
  return sql<boolean>`${sql.ref(column)} = any((select ${ids}::uuid[])::uuid[])`;
}

export function getIds(rows: { id: string }[]): string[] {
  return rows.map((row) => row.id);
}
