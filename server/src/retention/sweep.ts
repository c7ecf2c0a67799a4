import { CODE_LIFETIME_MINUTES } from '@volunteer/core/accounts/codes';
import { RETENTION } from '@volunteer/core/accounts/retention';
import { addMinutes, DAY, type Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Context } from '../context';
import { withTransaction } from '../db/transactions';
import { deleteExpiredFailures } from '../delivery/delivery-status';
import { deleteExpiredSafeguardingRecords } from '../safeguarding/delete-expired-records';

/** Bounds each statement, so that a backlog is cleared over several sweeps and delays no alert. */
const BATCH_SIZE = sql.lit(5000);

const DAYS_PER_YEAR = 365.25;

function getCutoff(now: Instant, retentionDays: number): Instant {
  return addMinutes(now, -retentionDays * DAY);
}

/** A venue keeps its address, which is nobody's personal data and is needed to post the task again. */
async function erasePrivateTaskFields({ db, now }: Context): Promise<void> {
  await sql`
    update task_private set
      erased = true, recipient_name = null, recipient_phone = null, visit_notes = null, organiser_contact = null,
      address = case when not tasks.at_home then address end,
      postcode = case when not tasks.at_home then postcode end
    from tasks
    where tasks.id = task_private.task_id and task_private.task_id = any(array(
      select task_id from task_private as due
      where not erased and task_ends_at <= ${getCutoff(now, RETENTION.recipientDays)}
        and not exists (select from concerns where concerns.task_id = due.task_id and concerns.status <> 'closed')
      limit ${BATCH_SIZE} for update skip locked
    ))
  `.execute(db);
}

async function eraseGuestNames({ db, now }: Context): Promise<void> {
  await sql`
    update signups set guest_name = null where id = any(array(
      select id from signups as due
      where guest_name is not null and slot_end <= ${getCutoff(now, RETENTION.guestNameDays)}
        and not exists (select from concerns where concerns.task_id = due.task_id and concerns.status <> 'closed')
      limit ${BATCH_SIZE} for no key update skip locked
    ))
  `.execute(db);
}

async function deleteOldNotices({ db, now }: Context): Promise<void> {
  await sql`
    delete from notices where id = any(array(
      select id from notices where created_at <= ${getCutoff(now, RETENTION.noticeDays)}
      order by created_at limit ${BATCH_SIZE} for update skip locked
    ))
  `.execute(db);
}

async function deleteExpiredSignInRecords({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('oneTimeCodes')
    .where('sentAt', '<=', addMinutes(now, -CODE_LIFETIME_MINUTES))
    .execute();
  await db.deleteFrom('codeCounters').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  await db
    .deleteFrom('suspendedContacts')
    .where('deletedAt', '<=', getCutoff(now, RETENTION.contactHashDays))
    .execute();
  // The rate limiter runs on the system clock.
  await db.deleteFrom('rateLimits').where('expire', '<=', Date.now()).execute();
}

function deleteOldSafeguardingRecords(context: Context): Promise<void> {
  const cutoff = getCutoff(context.now, RETENTION.safeguardingYears * DAYS_PER_YEAR);
  return withTransaction(context, (tx) => deleteExpiredSafeguardingRecords(tx, cutoff));
}

export const retentionSweepSteps = [
  erasePrivateTaskFields,
  eraseGuestNames,
  deleteOldNotices,
  deleteExpiredFailures,
  deleteExpiredSignInRecords,
  deleteOldSafeguardingRecords,
];
