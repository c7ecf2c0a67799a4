import type { Contact } from '@volunteer/core/contacts';
import { addMinutes, DAY } from '@volunteer/core/time/instant';
import type { Context } from '../context';
import type { Transaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { computeKeyedHash } from './keyed-hash';

type ResetContext = Pick<Context, 'db' | 'settings'>;

export function hashContact(secret: string, address: string): string {
  return computeKeyedHash(secret, 'contact', address);
}

export function hashUserContacts(
  secret: string,
  user: { contactEmail: string | null; contactPhone: string | null },
): string[] {
  return [user.contactEmail, user.contactPhone]
    .filter((address) => address !== null)
    .map((address) => hashContact(secret, address));
}

/** Returns the counters of the contact's current 24-hour window. The row lock serialises its requests. */
export async function lockCodeCounters({ db, now }: Transaction, contactHash: string) {
  await db
    .deleteFrom('codeCounters')
    .where('contactHash', '=', contactHash)
    .where('expiresAt', '<=', now)
    .execute();
  return db
    .insertInto('codeCounters')
    .values({ contactHash, expiresAt: addMinutes(now, DAY) })
    .onConflict((conflict) => conflict.column('contactHash').doUpdateSet({ contactHash }))
    .returning(['sentCount', 'failureCount'])
    .executeTakeFirstOrThrow();
}

/** Lifts the daily caps on wrong codes and on sent codes for every contact of `userId`. */
export async function resetCodeLimits({ db, settings }: ResetContext, userId: string) {
  const user = await db
    .selectFrom('users')
    .select(['contactEmail', 'contactPhone'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
  await db
    .deleteFrom('codeCounters')
    .where('contactHash', 'in', hashUserContacts(settings.SECRET, user))
    .execute();
}

/** As `resetCodeLimits`, for a contact that need not have an account. */
export async function resetContactCodeLimits({ db, settings }: ResetContext, contact: Contact) {
  const contactHash = hashContact(settings.SECRET, contact.address);
  await db.deleteFrom('codeCounters').where('contactHash', '=', contactHash).execute();
}
