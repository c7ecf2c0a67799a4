import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import { isOneOf } from '../db/is-one-of';
import type { Transaction } from '../db/transactions';
import { createNotices } from '../notices/create-notices';

/** Notifies everyone waiting for those of `taskIds` that can be joined again. By default, covers every task. */
export async function notifyWaitlists(tx: Transaction, taskIds?: string[]): Promise<void> {
  const { rows } = await sql<{ userId: string; taskId: string; startsAt: Instant; endsAt: Instant }>`
    with due as materialized (
      select entry.user_id, entry.task_id, tasks.starts_at, tasks.ends_at
      from waitlist_entries as entry join tasks on tasks.id = entry.task_id
      where ${taskIds ? isOneOf('entry.task_id', taskIds) : sql.lit(true)} and not entry.notified
        and tasks.status = 'open' and tasks.places_left > 0 and not tasks.needs_lead
        and tasks.join_deadline_at > ${tx.now}
      for no key update of entry skip locked
    )
    update waitlist_entries as entry set notified = true
    from due where entry.task_id = due.task_id and entry.user_id = due.user_id
    returning due.*
  `.execute(tx.db);
  createNotices(
    tx,
    rows.map(({ startsAt, endsAt, ...entry }) => ({
      ...entry,
      kind: 'place_opened',
      params: { startsAt, endsAt },
    })),
  );
}
