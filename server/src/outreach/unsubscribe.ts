import { idSchema } from '@volunteer/core/schemas/fields';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';

export function getUnsubscribeLinks(publicUrl: string, token: string) {
  const encodedToken = encodeURIComponent(token);
  return {
    pageUrl: `${publicUrl}/unsubscribe?token=${encodedToken}`,
    oneClickUrl: `${publicUrl}/api/unsubscribe/${encodedToken}`,
  };
}

/** Stops help requests and digests for the owner of `token`. The token permits nothing else. */
export async function unsubscribeUser(db: Database, token: string): Promise<void> {
  const createError = () => new ApiError('unsubscribe_link_invalid', { status: 404 });
  if (!idSchema.safeParse(token).success) throw createError();
  await db
    .updateTable('users')
    .set({ alertPreference: 'none' })
    .where('id', '=', (eb) =>
      eb.selectFrom('outreachRecipients').select('userId').where('unsubscribeToken', '=', token),
    )
    .returning('id')
    .executeTakeFirstOrThrow(createError);
}
