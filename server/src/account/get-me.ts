import type { Me } from '@volunteer/core/schemas/account';
import type { Database } from '../db/database';
import type { UserRow } from '../db/tables/accounts';
import { ApiError } from '../http/api-error';

export async function getMe(db: Database, userId: string): Promise<Me & UserRow> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
  return { ...user, privacyAgreed: user.privacyAgreedAt !== null };
}
