import { sql } from 'kysely';
import type { Database } from '../db/database';

/** Lists the coordinators who are not suspended, oldest account first. */
export function listCoordinators(db: Database) {
  return db
    .selectFrom('users')
    .select(['id', 'displayName', 'searchName'])
    .where('role', '=', sql.lit('coordinator'))
    .where('suspended', '=', false)
    .orderBy('createdAt')
    .orderBy('searchName')
    .execute();
}
