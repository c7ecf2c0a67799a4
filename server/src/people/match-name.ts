import { toSearchKey } from '@volunteer/core/text/normalize';
import { sql } from 'kysely';

/** Whether the name of the row of `users` in scope contains every word of `search`, in any order. */
export function matchesName(search: string) {
  const words = toSearchKey(search).split(' ');
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return sql<boolean>`search_name is not null and search_name like all(${patterns})`;
}
