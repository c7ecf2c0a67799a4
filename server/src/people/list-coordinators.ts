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

export async function isLastCoordinator(db: Database, userId: string): Promise<boolean> {
  const coordinators = await listCoordinators(db);
  return coordinators.length === 1 && coordinators[0]?.id === userId;
}
