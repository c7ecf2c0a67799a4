import { SESSION_LIFETIME_DAYS } from '@volunteer/core/accounts/retention';
import type { Contact } from '@volunteer/core/contacts';
import type { Locale } from '@volunteer/core/locales';
import type { ClientDevice } from '@volunteer/core/schemas/auth';
import { addMinutes, DAY } from '@volunteer/core/time/instant';
import { findOrCreateUser, findUserId } from '../account/find-or-create-user';
import { reportReturningContact } from '../account/suspended-contacts';
import type { Context } from '../context';
import { withTransaction } from '../db/transactions';
import { issueCredentials, type Credentials } from './credentials';

interface SignInRequest {
  contact: Contact;
  /** If omitted, an existing account keeps its locale. */
  locale?: Locale;
  device?: ClientDevice;
}

/** Starts a session for the account of a verified `contact`, creating the account if there is none. */
export async function signIn(
  context: Context,
  { contact, locale, device }: SignInRequest,
): Promise<Credentials> {
  const session = await withTransaction(context, async (tx) => {
    const isNewAccount = !(await findUserId(tx.db, contact));
    const userId = await findOrCreateUser(tx, contact, locale);
    if (isNewAccount) await reportReturningContact(tx, context.settings.SECRET, { userId, contact });

    const expiresAt = addMinutes(tx.now, SESSION_LIFETIME_DAYS * DAY);
    return tx.db
      .insertInto('sessions')
      .values({ ...device, userId, createdAt: tx.now, expiresAt })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  return issueCredentials(context, session);
}
