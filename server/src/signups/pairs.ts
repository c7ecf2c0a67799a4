import { OCCUPYING_STATUSES } from '@volunteer/core/signups/status';
import { isTaskActive } from '@volunteer/core/tasks/status';
import { DAY, getMinutesBetween, isBefore, type Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { SqlValue } from '../db/precompile';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { notifyOrganiser, notifyVolunteers } from '../notices/create-notices';
import { listSignups } from './list-signups';

/** An incomplete pair is warned once, this long before the start. */
export const PAIR_WARNING_MINUTES = DAY;

/** Whether the row of `tasks` in scope had two confirmed signups at `instant`. */
export function wasPairComplete(instant: SqlValue<Instant>) {
  return sql<boolean>`(
    select count(*) >= 2 from signups as member
    where member.task_id = tasks.id and member.confirmed_at <= ${instant}
      and (member.cancelled_at is null or member.cancelled_at > ${instant})
  )`;
}

export async function recordPairWarning(tx: Transaction, task: TaskRow): Promise<void> {
  await tx.db.updateTable('tasks').set({ pairWarnedAt: tx.now }).where('id', '=', task.id).execute();
}

/** Call after confirming a signup on a pair task. */
export async function notifyPairStatus(tx: Transaction, task: TaskRow): Promise<void> {
  const members = await listSignups(tx, task.id, OCCUPYING_STATUSES);
  if (members.length === 1 && task.pairWarnedAt) await notifyVolunteers(tx, members, 'pair_incomplete');
  if (members.length !== 2) return;
  await notifyVolunteers(
    tx,
    members.filter((member) => member.userId !== task.organiserId),
    'pair_made',
  );
  await notifyOrganiser(tx, task, 'pair_made');
}

/** Call after `vacatedCount` signups stop occupying capacity. The notices never give the cause. */
export async function notifyVacancy(tx: Transaction, task: TaskRow, vacatedCount: number): Promise<void> {
  if (!isTaskActive(task) || !isBefore(tx.now, task.endsAt)) return;

  // A volunteer who has finished has left, so is no longer anyone's partner.
  const members = task.needsPair ? await listSignups(tx, task.id, ['confirmed', 'started']) : [];
  const isPairBroken = task.needsPair && members.length < 2 && members.length + vacatedCount >= 2;
  if (!isPairBroken) return notifyOrganiser(tx, task, 'vacancy');

  await notifyVolunteers(
    tx,
    members.filter((member) => member.status === 'confirmed'),
    'pair_broken',
  );
  await notifyVolunteers(
    tx,
    members.filter((member) => member.status === 'started'),
    'pair_broken_mid_visit',
  );
  await notifyOrganiser(tx, task, 'pair_needed');
  if (getMinutesBetween(tx.now, task.startsAt) <= PAIR_WARNING_MINUTES) await recordPairWarning(tx, task);
}
