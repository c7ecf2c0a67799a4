import { OCCUPYING_STATUSES } from '@volunteer/core/signups/status';
import { isTaskActive } from '@volunteer/core/tasks/status';
import { DAY, getMinutesBetween, isBefore, type Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import { isOneOf } from '../db/is-one-of';
import type { SqlValue } from '../db/precompile';
import type { SignupRow } from '../db/tables/signups';
import type { TaskFacts, TaskRow } from '../db/tables/tasks';
import { lockTasks, type Transaction } from '../db/transactions';
import {
  createNotices,
  notifyOrganiser,
  notifyVolunteers,
  toOrganiserNotice,
  toVolunteerNotice,
} from '../notices/create-notices';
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

export async function recordPairWarnings(tx: Transaction, tasks: TaskRow[]): Promise<void> {
  if (tasks.length === 0) return;
  const taskIds = tasks.map((task) => task.id);
  await sql`update tasks set pair_warned_at = ${tx.now} where ${isOneOf('id', taskIds)}`.execute(tx.db);
}

/** Call after confirming a signup on a pair task. */
export async function notifyPairStatus(tx: Transaction, task: TaskFacts): Promise<void> {
  const members = await listSignups(tx, [task], OCCUPYING_STATUSES);
  if (members.length === 1 && task.pairWarnedAt) notifyVolunteers(tx, members, 'pair_incomplete');
  if (members.length !== 2) return;
  notifyVolunteers(
    tx,
    members.filter((member) => member.userId !== task.organiserId),
    'pair_made',
  );
  notifyOrganiser(tx, task, 'pair_made');
}

function countSignups(signups: SignupRow[], task: TaskRow): number {
  return signups.filter((signup) => signup.taskId === task.id).length;
}

/** Call after `vacatedSignups` stop occupying capacity. The notices never give the cause. */
export async function notifyVacancies(tx: Transaction, vacatedSignups: SignupRow[]): Promise<void> {
  const taskIds = vacatedSignups.map((signup) => signup.taskId);
  const tasks = (await lockTasks(tx, taskIds)).filter(
    (task) => isTaskActive(task) && isBefore(tx.now, task.endsAt),
  );

  const pairTasks = tasks.filter((task) => task.needsPair);
  // A volunteer who has finished has left, so is no longer anyone's partner.
  const members = pairTasks.length > 0 ? await listSignups(tx, pairTasks, ['confirmed', 'started']) : [];
  const brokenTasks = pairTasks.filter((task) => {
    const memberCount = countSignups(members, task);
    return memberCount < 2 && memberCount + countSignups(vacatedSignups, task) >= 2;
  });
  const loneMembers = members.filter((member) => brokenTasks.some((task) => task.id === member.taskId));

  createNotices(tx, [
    ...loneMembers.map((member) =>
      toVolunteerNotice(member, member.status === 'started' ? 'pair_broken_mid_visit' : 'pair_broken'),
    ),
    ...tasks.map((task) => toOrganiserNotice(task, brokenTasks.includes(task) ? 'pair_needed' : 'vacancy')),
  ]);
  await recordPairWarnings(
    tx,
    brokenTasks.filter((task) => getMinutesBetween(tx.now, task.startsAt) <= PAIR_WARNING_MINUTES),
  );
}
