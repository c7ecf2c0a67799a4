import type { UserRow } from '../db/tables/accounts';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';

export function lockPerson(tx: Transaction, userId: string): Promise<UserRow> {
  return tx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
}
