import assert from 'node:assert';
import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type { JoinRequest } from '@volunteer/core/schemas/signups';
import type { Task } from '@volunteer/core/schemas/tasks';
import pg from 'pg';
import type { ViewerContext } from '../context';
import { withTransaction } from '../db/transactions';
import { ApiError } from '../http/api-error';
import { joinTasks, type JoinAttempt, type JoinResults } from './join';

/** Bounds how many requests wait for one another's locks, and keeps several connections working in parallel. */
const MAX_BATCH_SIZE = 4;

interface Batch {
  attempts: JoinAttempt[];
  results: Promise<JoinResults>;
}

function canAddAttempt({ attempts }: Batch, { taskId, viewer }: JoinAttempt): boolean {
  return (
    attempts.length < MAX_BATCH_SIZE &&
    attempts.every((other) => other.taskId !== taskId && other.viewer.id !== viewer.id)
  );
}

/** If PostgreSQL rejects a shared transaction, `attempt` runs again alone, so that only the one at fault fails. */
async function getResults(context: ViewerContext, batch: Batch, attempt: JoinAttempt): Promise<JoinResults> {
  try {
    return await batch.results;
  } catch (error) {
    if (batch.attempts.length === 1 || !(error instanceof pg.DatabaseError)) throw error;
    return withTransaction(context, (tx) => joinTasks(tx, [attempt]));
  }
}

/**
 * Returns the handler of a join. Unrelated joins that arrive in the same iteration of the event loop share one
 * transaction, because its statements and its commit cost more than the rows that they write.
 */
export function createJoinBatcher() {
  let openBatch: Batch | undefined;

  function startBatch(context: ViewerContext): Batch {
    const attempts: JoinAttempt[] = [];
    const results = waitForImmediate().then(() => {
      openBatch = undefined;
      return withTransaction(context, (tx) => joinTasks(tx, attempts));
    });
    return { attempts, results };
  }

  return async (context: ViewerContext, taskId: string, request: JoinRequest): Promise<Task> => {
    const attempt = { taskId, viewer: context.viewer, locale: context.locale, request };
    if (!openBatch || !canAddAttempt(openBatch, attempt)) openBatch = startBatch(context);
    openBatch.attempts.push(attempt);

    const result = (await getResults(context, openBatch, attempt)).get(attempt);
    assert(result);
    if (result instanceof ApiError) throw result;
    return result;
  };
}
