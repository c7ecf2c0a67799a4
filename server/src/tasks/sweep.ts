import { CLOSE_AFTER_MINUTES } from '@volunteer/core/signups/attendance';
import { addMinutes, type Instant } from '@volunteer/core/time/instant';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { getIds, isOneOf } from '../db/is-one-of';
import type { TaskRow } from '../db/tables/tasks';
import type { Transaction } from '../db/transactions';
import { notifyOrganisers, notifyVolunteers } from '../notices/create-notices';
import { listSignups } from '../signups/list-signups';
import { PAIR_WARNING_MINUTES, recordPairWarnings } from '../signups/pairs';
import { endTasks } from './end-tasks';
import { forEachTaskBatch } from './task-batches';
import { isActiveTask } from './task-columns';
import { wasUnderstaffed } from './understaffed';

/** Runs `work` on the active tasks that start by `startsBy` and still meet `condition` once locked. */
async function sweepTasks(
  context: Context,
  { startsBy, condition }: { startsBy: Instant; condition: RawBuilder<boolean> },
  work: (tx: Transaction, tasks: TaskRow[]) => Promise<unknown>,
): Promise<void> {
  async function listDueIds(db: Database, scope: RawBuilder<boolean> = sql.lit(true)): Promise<string[]> {
    const { rows } = await sql<{ id: string }>`
      select id from tasks where ${isActiveTask} and starts_at <= ${startsBy} and ${condition} and ${scope}
    `.execute(db);
    return rows.map((row) => row.id);
  }

  await forEachTaskBatch(context, await listDueIds(context.db), async (tx, tasks) => {
    const dueIds = await listDueIds(tx.db, isOneOf('id', getIds(tasks)));
    const dueTasks = tasks.filter((task) => dueIds.includes(task.id));
    await work(tx, dueTasks);
  });
}

/** Calls off a task that reached its start without its pair or its lead, unless someone has checked in. */
export function callOffUnsafeTasks(context: Context): Promise<void> {
  const condition = sql<boolean>`(
    ${wasUnderstaffed(sql`tasks.starts_at`)}
    and not exists (select from signups where signups.task_id = tasks.id and signups.status in ('started', 'finished'))
  )`;
  return sweepTasks(context, { startsBy: context.now, condition }, (tx, tasks) =>
    endTasks(tx, tasks, 'called_off'),
  );
}

export function warnIncompletePairs(context: Context): Promise<void> {
  const condition = sql<boolean>`(
    tasks.needs_pair and not tasks.going_ahead and tasks.pair_warned_at is null and tasks.starts_at > ${context.now}
  )`;
  return sweepTasks(
    context,
    { startsBy: addMinutes(context.now, PAIR_WARNING_MINUTES), condition },
    async (tx, tasks) => {
      await recordPairWarnings(tx, tasks);
      notifyVolunteers(tx, await listSignups(tx, tasks, ['confirmed']), 'pair_incomplete');
      notifyOrganisers(tx, tasks, 'pair_needed');
    },
  );
}

export function completeTasks(context: Context): Promise<void> {
  const endedBy = addMinutes(context.now, -CLOSE_AFTER_MINUTES);
  const condition = sql<boolean>`tasks.ends_at <= ${endedBy}`;
  return sweepTasks(context, { startsBy: endedBy, condition }, (tx, tasks) =>
    tx.db
      .updateTable('tasks')
      .set({ status: 'done' })
      .where(isOneOf('id', getIds(tasks)))
      .execute(),
  );
}
