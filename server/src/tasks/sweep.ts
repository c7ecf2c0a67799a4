import { CLOSE_AFTER_MINUTES } from '@volunteer/core/signups/attendance';
import { addMinutes, type Instant } from '@volunteer/core/time/instant';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { TaskRow } from '../db/tables/tasks';
import { withTaskLock, type Transaction } from '../db/transactions';
import { notifyOrganiser, notifyVolunteers } from '../notices/create-notices';
import { runEach } from '../run-each';
import { listSignups } from '../signups/list-signups';
import { PAIR_WARNING_MINUTES, recordPairWarning } from '../signups/pairs';
import { endTask } from './end-task';
import { isActiveTask } from './task-columns';
import { wasUnderstaffed } from './understaffed';

/** Runs `work` on each active task that starts by `startsBy` and still meets `condition` under its lock. */
async function forEachDueTask(
  context: Context,
  { startsBy, condition }: { startsBy: Instant; condition: RawBuilder<boolean> },
  work: (tx: Transaction, task: TaskRow) => Promise<unknown>,
): Promise<void> {
  const selectDue = (db: Database) =>
    db
      .selectFrom('tasks')
      .select('id')
      .where(isActiveTask)
      .where('startsAt', '<=', startsBy)
      .where(condition);

  await runEach(await selectDue(context.db).execute(), ({ id }) =>
    withTaskLock(context, id, async (tx, task) => {
      if (await selectDue(tx.db).where('id', '=', id).executeTakeFirst()) await work(tx, task);
    }),
  );
}

/** Calls off a task that reached its start without its pair or its lead, unless someone has checked in. */
export function callOffUnsafeTasks(context: Context): Promise<void> {
  const condition = sql<boolean>`(
    ${wasUnderstaffed(sql`tasks.starts_at`)}
    and not exists (select from signups where signups.task_id = tasks.id and signups.status in ('started', 'finished'))
  )`;
  return forEachDueTask(context, { startsBy: context.now, condition }, (tx, task) =>
    endTask(tx, task, 'called_off'),
  );
}

export function warnIncompletePairs(context: Context): Promise<void> {
  const condition = sql<boolean>`(
    tasks.needs_pair and not tasks.going_ahead and tasks.pair_warned_at is null and tasks.starts_at > ${context.now}
  )`;
  return forEachDueTask(
    context,
    { startsBy: addMinutes(context.now, PAIR_WARNING_MINUTES), condition },
    async (tx, task) => {
      await recordPairWarning(tx, task);
      await notifyVolunteers(tx, await listSignups(tx, task.id, ['confirmed']), 'pair_incomplete');
      await notifyOrganiser(tx, task, 'pair_needed');
    },
  );
}

export function completeTasks(context: Context): Promise<void> {
  const endedBy = addMinutes(context.now, -CLOSE_AFTER_MINUTES);
  const condition = sql<boolean>`tasks.ends_at <= ${endedBy}`;
  return forEachDueTask(context, { startsBy: endedBy, condition }, (tx, task) =>
    tx.db.updateTable('tasks').set({ status: 'done' }).where('id', '=', task.id).execute(),
  );
}
