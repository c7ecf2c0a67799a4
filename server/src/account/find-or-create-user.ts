import type { Contact } from '@volunteer/core/contacts';
import { DEFAULT_LOCALE, type Locale } from '@volunteer/core/locales';
import type { Database } from '../db/database';
import { CONTACT_COLUMNS } from '../db/tables/accounts';
import type { Transaction } from '../db/transactions';

export async function findUserId(db: Database, contact: Contact): Promise<string | undefined> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where(CONTACT_COLUMNS[contact.channel], '=', contact.address)
    .executeTakeFirst();
  return user?.id;
}

/** Returns the id of the account of `contact`. Without `locale`, an existing account keeps its own. */
export async function findOrCreateUser(tx: Transaction, contact: Contact, locale?: Locale): Promise<string> {
  const column = CONTACT_COLUMNS[contact.channel];
  const user = await tx.db
    .insertInto('users')
    .values({ [column]: contact.address, locale: locale ?? DEFAULT_LOCALE, createdAt: tx.now })
    .onConflict((conflict) =>
      conflict.column(column).doUpdateSet((eb) => ({ locale: locale ?? eb.ref('users.locale') })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}
