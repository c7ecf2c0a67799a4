import { OCCUPYING_STATUSES } from '@volunteer/core/signups/status';
import { isTaskActive } from '@volunteer/core/tasks/status';
import { isBefore, type Instant } from '@volunteer/core/time/instant';
import { sql, type RawBuilder } from 'kysely';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { notifyOrganiser, notifyVolunteers } from '../notices/create-notices';
import { listSignups } from './list-signups';

/** Whether the row of `tasks` in scope had two confirmed signups at `instant`. */
export function wasPairComplete(instant: Instant | RawBuilder<unknown>) {
  return sql<boolean>`(
    select count(*) >= 2 from signups as member
    where member.task_id = tasks.id and member.confirmed_at <= ${instant}
      and (member.cancelled_at is null or member.cancelled_at > ${instant})
  )`;
}

/** Call after confirming a signup on a pair task. */
export async function notifyIfPairMade(tx: Transaction, task: TaskRow): Promise<void> {
  const members = await listSignups(tx, task.id, OCCUPYING_STATUSES);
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

  const members = task.needsPair ? await listSignups(tx, task.id, OCCUPYING_STATUSES) : [];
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
}
