import type { Database } from '../db/database';

/** A subquery for the current name of `userId`, to copy into a record that outlives the account. */
export function selectName(db: Database, userId: string | null) {
  return db.selectFrom('users').select('displayName').where('id', '=', userId);
}
