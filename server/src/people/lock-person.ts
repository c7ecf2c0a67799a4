import type { UserRow } from '../db/tables/accounts';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';

/** The actor's own row is missing only if another request has just deleted their account. */
export function lockPerson(tx: Transaction, userId: string): Promise<UserRow> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError(userId === tx.actorId ? 'unauthenticated' : 'not_found'));
}
