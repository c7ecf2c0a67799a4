// Locks are always taken in one order, which rules out deadlocks:
//   1. the global advisory lock: shared, or exclusive if the affected tasks are not known in advance;
//   2. task rows, in id order;
//   3. user rows, in id order.
import type { Instant } from '@volunteer/core/time/instant';
import { sql } from 'kysely';
import type { Context } from '../context';
import { isOneOf } from './is-one-of';
import { getFirstRow } from './json';
import { runPipelinedTransaction, type PipelinedTransaction } from './pipeline';
import type { TaskRow } from './tables/tasks';

const GLOBAL_LOCK_KEY = 1;
const BEGIN_SHARED = `begin; select from pg_advisory_xact_lock_shared(${GLOBAL_LOCK_KEY})`;
const BEGIN_EXCLUSIVE = `begin; select from pg_advisory_xact_lock(${GLOBAL_LOCK_KEY})`;

export interface Transaction extends PipelinedTransaction {
  now: Instant;
  /** Null for the sweep and server commands. */
  actorId: string | null;
  /** Published to the event streams after the commit. */
  changedTaskIds: Set<string>;
}

export type TransactionContext = Pick<Context, 'pool' | 'now' | 'viewer' | 'changePublisher'>;

type Work<Result> = (tx: Transaction) => Promise<Result>;

async function runTransaction<Result>(context: TransactionContext, begin: string, work: Work<Result>) {
  const changedTaskIds = new Set<string>();
  const actorId = context.viewer?.id ?? null;
  const result = await runPipelinedTransaction(context.pool, begin, (transaction) =>
    work({ now: context.now, actorId, changedTaskIds, ...transaction }),
  );
  context.changePublisher.publish(changedTaskIds);
  return result;
}

/** `work` must lock an existing task before it changes that task, its signups or its pledges. */
export function withTransaction<Result>(context: TransactionContext, work: Work<Result>) {
  return runTransaction(context, BEGIN_SHARED, work);
}

/** For writes to one task and its signups and pledges. */
export function withTaskLock<Result>(
  context: TransactionContext,
  taskId: string,
  work: (tx: Transaction, task: TaskRow) => Promise<Result>,
) {
  return withTransaction(context, async (tx) => work(tx, await lockTask(tx, taskId)));
}

/** For rare writes that span tasks, such as a suspension. Every other write waits, so keep `work` short. */
export function withGlobalLock<Result>(context: TransactionContext, work: Work<Result>) {
  return runTransaction(context, BEGIN_EXCLUSIVE, work);
}

/** Returns the current rows, earliest first. Outside `withGlobalLock`, a transaction locks all its tasks at once. */
export async function lockTasks(tx: Transaction, taskIds: string[]): Promise<TaskRow[]> {
  for (const taskId of taskIds) tx.changedTaskIds.add(taskId);
  const { rows } = await sql<TaskRow>`
    select * from (select * from tasks where ${isOneOf('id', taskIds)} order by id for no key update) as tasks
    order by starts_at
  `.execute(tx.db);
  return rows;
}

/** `lockTasks` for one task, which must exist. */
export async function lockTask(tx: Transaction, taskId: string): Promise<TaskRow> {
  return getFirstRow(await lockTasks(tx, [taskId]));
}
