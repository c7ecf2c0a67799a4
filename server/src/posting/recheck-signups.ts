import { DEFAULT_LOCALE } from '@volunteer/core/locales';
import type { VolunteerFacts } from '@volunteer/core/signups/eligibility';
import { CANCEL_REASONS, occupiesCapacity, UNFINISHED_STATUSES } from '@volunteer/core/signups/status';
import { recheckSignup } from '@volunteer/core/tasks/recheck-signup';
import { sql } from 'kysely';
import type { SignupRow } from '../db/tables/signups';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { deleteReminders, scheduleReminders } from '../reminders/schedule-reminders';
import { warnNearChildrenLimit } from '../safeguarding/warn-children-limit';
import { endSignups } from '../signups/end-signups';
import { listSignups } from '../signups/list-signups';
import { selectVolunteerFacts } from '../signups/volunteer-facts';

/** The batch form of `lockVolunteer`. Returns the facts by user id. */
async function lockVolunteers(tx: Transaction, taskId: string, signups: SignupRow[]) {
  const userIds = signups.flatMap((signup) => signup.userId ?? []);
  await sql`select from users where id = any(${userIds}) order by id for no key update`.execute(tx.db);
  const { rows } = await sql<{ id: string; facts: VolunteerFacts }>`
    select member.id, ${selectVolunteerFacts(sql.ref<string>('member.id'), DEFAULT_LOCALE)} as facts
    from tasks, unnest(${userIds}::uuid[]) as member (id) where tasks.id = ${taskId}
  `.execute(tx.db);
  return new Map<string | null, VolunteerFacts>(rows.map(({ id, facts }) => [id, facts]));
}

/** Only a fixed task's slots move, so each of `signups` takes the task's own times. */
async function moveSlots(tx: Transaction, task: TaskRow, signups: SignupRow[]): Promise<void> {
  if (signups.length === 0) return;
  const slot = { slotStart: task.startsAt, slotEnd: task.endsAt };
  await tx.db
    .updateTable('signups')
    .set(slot)
    .where(sql<boolean>`id = any(${signups.map((signup) => signup.id)})`)
    .execute();

  const signupsWithNewStart = signups
    .filter((signup) => signup.slotStart !== slot.slotStart)
    .map((signup) => ({ ...signup, ...slot }));
  await deleteReminders(tx, signupsWithNewStart);
  await scheduleReminders(tx, signupsWithNewStart);
}

/** Moves or cancels the unfinished signups of an edited `task`. Returns the ids of the cancelled ones. */
export async function recheckSignups(tx: Transaction, previous: TaskRow, task: TaskRow): Promise<string[]> {
  const signups = await listSignups(tx, task.id, UNFINISHED_STATUSES);
  if (signups.length === 0) return [];

  const factsByUserId = await lockVolunteers(tx, task.id, signups);
  const results = signups.map((signup) => ({
    signup,
    ...recheckSignup({ previous, next: task, signup, volunteer: factsByUserId.get(signup.userId) ?? null }),
  }));

  // Slots move first, so that a notice about a broken pair names the new time.
  const movedSignups = results
    .filter(
      ({ signup, slot }) => slot && (slot.slotStart !== signup.slotStart || slot.slotEnd !== signup.slotEnd),
    )
    .map(({ signup }) => signup);
  await moveSlots(tx, task, movedSignups);

  for (const { signup, slot } of task.children ? results : []) {
    const volunteer = factsByUserId.get(signup.userId);
    if (slot && volunteer && occupiesCapacity(signup)) {
      await warnNearChildrenLimit(tx, { ...signup, ...slot }, volunteer);
    }
  }

  for (const reason of CANCEL_REASONS) {
    const cancelledSignups = results
      .filter(({ cancelReason }) => cancelReason === reason)
      .map(({ signup }) => signup);
    await endSignups(tx, task, cancelledSignups, reason);
  }
  return results.filter(({ cancelReason }) => cancelReason).map(({ signup }) => signup.id);
}
