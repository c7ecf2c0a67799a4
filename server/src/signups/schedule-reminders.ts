import { listReminders } from '@volunteer/core/signups/reminders';
import { sql } from 'kysely';
import type { SignupRow } from '../db/tables/signups';
import type { Transaction } from '../db/transactions';

export async function scheduleReminders(tx: Transaction, signups: SignupRow[]): Promise<void> {
  const reminders = signups
    .filter((signup) => signup.status === 'confirmed' && signup.userId !== null)
    .flatMap((signup) =>
      listReminders(signup.slotStart, tx.now).map((reminder) => ({ ...reminder, signupId: signup.id })),
    );
  if (reminders.length > 0) await tx.db.insertInto('reminders').values(reminders).execute();
}

export async function deleteReminders(tx: Transaction, signups: SignupRow[]): Promise<void> {
  const signupIds = signups.map((signup) => signup.id);
  await sql`delete from reminders where signup_id = any(${signupIds})`.execute(tx.db);
}
