import type { Locale } from '@volunteer/core/locales';
import { sql } from 'kysely';

/** Expects the table `tasks` in scope. */
export function selectTaskTitle(locale: Locale) {
  return sql<string>`localize(tasks.title, tasks.title_translations, ${locale})`;
}
