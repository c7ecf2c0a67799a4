import type { CodeChannel } from '@volunteer/core/accounts/codes';
import type { Contact } from '@volunteer/core/contacts';
import type { Me } from '@volunteer/core/schemas/account';
import pg from 'pg';
import type { ViewerContext } from '../context';
import { CONTACT_COLUMNS } from '../db/tables/accounts';
import { withTransaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { lockPerson } from '../people/lock-person';
import { getMe } from './get-me';
import { reportReturningContact } from './suspended-contacts';

const UNIQUE_VIOLATION = '23505';

/** `contact` must be verified first, so that only its owner can learn that another account uses it. */
export async function saveContact(context: ViewerContext, contact: Contact): Promise<Me> {
  const userId = context.viewer.id;
  const column = CONTACT_COLUMNS[contact.channel];
  try {
    await withTransaction(context, async (tx) => {
      const changedUser = await tx.db
        .updateTable('users')
        .set(column, contact.address)
        .where('id', '=', userId)
        .where(column, 'is distinct from', contact.address)
        .returning('id')
        .executeTakeFirst();
      if (changedUser) await reportReturningContact(tx, context.settings.SECRET, { userId, contact });
    });
  } catch (error) {
    const isInUse = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
    throw isInUse ? new ApiError('contact_in_use') : error;
  }
  return getMe(context.db, userId);
}

export async function removeContact(context: ViewerContext, channel: CodeChannel): Promise<Me> {
  const userId = context.viewer.id;
  await withTransaction(context, async (tx) => {
    const user = await lockPerson(tx, userId);
    const otherContact = channel === 'email' ? user.contactPhone : user.contactEmail;
    if (otherContact === null) throw new ApiError('last_contact');
    await tx.db.updateTable('users').set(CONTACT_COLUMNS[channel], null).where('id', '=', userId).execute();
  });
  return getMe(context.db, userId);
}
