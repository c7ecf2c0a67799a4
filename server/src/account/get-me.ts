import type { Me } from '@volunteer/core/schemas/account';
import type { Database } from '../db/database';
import type { UserRow } from '../db/tables/accounts';
import { ApiError } from '../http/api-error';
import { interruptedSignupId } from '../safeguarding/visits/visit-deadlines';

export async function getMe(db: Database, userId: string): Promise<Me & UserRow> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .select(interruptedSignupId.as('interruptedSignupId'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
  return { ...user, privacyAgreed: user.privacyAgreedAt !== null };
}
