import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { SqlValue } from './precompile';

/**
 * `column > instant`, for an `instant` that few rows follow. Without the upper bound, a generic plan expects a
 * third of the table to match. PostgreSQL then either scans whole tables or plans every execution anew.
 */
export function isAfterRecent(column: string, instant: SqlValue<Instant>) {
  return sql<boolean>`(${sql.ref(column)} > ${instant} and ${sql.ref(column)} < 'infinity')`;
}
