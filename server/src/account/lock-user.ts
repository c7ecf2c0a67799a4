import type { UserRow } from '../db/tables/accounts';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';

/** Locks the signed-in person's own row, which is missing only if another request has just deleted it. */
export function lockUser(tx: Transaction, userId: string): Promise<UserRow> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
}
