import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { isOneOf } from '../db/is-one-of';

/** Each payload on this channel is a `TaskChange` as JSON. */
export const TASK_CHANGES_CHANNEL = 'task_changes';

export interface TaskChange {
  taskId: string;
  organiserId: string | null;
}

const BATCH_DELAY_MS = 25;

export interface ChangePublisher {
  publish(taskIds: Iterable<string>): void;
  flush(): Promise<void>;
}

/**
 * Publishes committed changes in batches. NOTIFY holds a database-wide lock while it commits, so
 * sending it inside each transaction would serialize all writes. Clients refetch when they reconnect,
 * which covers a batch lost in a crash.
 */
export function createChangePublisher(db: Database, logger: FastifyBaseLogger): ChangePublisher {
  const pendingTaskIds = new Set<string>();
  let timer: NodeJS.Timeout | undefined;

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const taskIds = [...pendingTaskIds];
    pendingTaskIds.clear();
    if (taskIds.length === 0) return;
    try {
      await sql`
        select pg_notify(${TASK_CHANGES_CHANNEL}, json_build_object('taskId', id, 'organiserId', organiser_id)::text)
        from tasks where ${isOneOf('id', taskIds)}
      `.execute(db);
    } catch (error) {
      logger.warn({ err: error }, 'Publishing task changes failed');
    }
  }

  return {
    flush,
    publish(taskIds) {
      for (const taskId of taskIds) pendingTaskIds.add(taskId);
      if (pendingTaskIds.size > 0) timer ??= setTimeout(() => void flush(), BATCH_DELAY_MS);
    },
  };
}
