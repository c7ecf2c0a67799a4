import type { Contact } from '@volunteer/core/contacts';
import type { Locale } from '@volunteer/core/locales';
import { addMinutes, DAY } from '@volunteer/core/time/instant';
import { getMe } from '../account/get-me';
import type { Context } from '../context';

const SESSION_LIFETIME_MINUTES = 90 * DAY;

/** Starts a session for the account of `contact`, creating the account if there is none. */
export async function signIn(context: Context, contact: Contact, locale: Locale) {
  const { db, now } = context;
  const column = contact.channel === 'email' ? 'contactEmail' : 'contactPhone';
  const user = await db
    .insertInto('users')
    .values({ [column]: contact.address, locale, createdAt: now })
    .onConflict((conflict) => conflict.column(column).doUpdateSet({ locale }))
    .returning('id')
    .executeTakeFirstOrThrow();
  const session = await db
    .insertInto('sessions')
    .values({ userId: user.id, createdAt: now, expiresAt: addMinutes(now, SESSION_LIFETIME_MINUTES) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return {
    accessToken: context.accessTokens.sign({ userId: user.id, sessionId: session.id }, now),
    user: await getMe(db, user.id),
  };
}
