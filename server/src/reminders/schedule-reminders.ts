import { listReminders } from '@volunteer/core/signups/reminders';
import { sql } from 'kysely';
import { getIds, isOneOf } from '../db/is-one-of';
import { precompileQuery } from '../db/precompile';
import type { SignupSlot } from '../db/tables/signups';
import type { Transaction } from '../db/transactions';

const insertReminders = precompileQuery(
  { reminders: 'jsonb' },
  ({ reminders }) => sql`
    insert into reminders (signup_id, kind, send_at)
    select * from jsonb_to_recordset(${reminders}) as reminder ("signupId" uuid, kind text, "sendAt" timestamptz)`,
);

const deleteReminderRows = precompileQuery(
  { signupIds: 'uuid[]' },
  ({ signupIds }) => sql`delete from reminders where ${isOneOf('signup_id', signupIds)}`,
);

export function scheduleReminders(tx: Transaction, signups: SignupSlot[]): void {
  const reminders = signups
    .filter((signup) => signup.status === 'confirmed' && signup.userId !== null)
    .flatMap((signup) =>
      listReminders(signup.slotStart, tx.now).map((reminder) => ({ ...reminder, signupId: signup.id })),
    );
  if (reminders.length > 0) tx.defer(insertReminders(tx.client, { reminders: JSON.stringify(reminders) }));
}

export function deleteReminders(tx: Transaction, signups: SignupSlot[]): void {
  tx.defer(deleteReminderRows(tx.client, { signupIds: getIds(signups) }));
}
