import type { Channel } from '@volunteer/core/schemas/delivery';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import type { Services } from '../context';
import type { Database } from '../db/database';
import type { Delivery } from './delivery';
import type { QueueEntry } from './dispatch-notices';
import { installQueues } from './install-queues';
import type { WorkerTiming } from './worker-timing';

const SEND_RETRY_LIMIT = 3;
// pg-boss counts an expiry as a retry. The margin reruns a job whose worker was killed during its last attempt.
const JOB_RETRY_LIMIT = SEND_RETRY_LIMIT + 3;
const COMPLETED_JOB_RETENTION_SECONDS = 3600;

export interface DeliveryJob {
  id: string;
  delivery: Delivery;
  canRetry: boolean;
}

export type DeliveryQueue = Awaited<ReturnType<typeof startDeliveryQueue>>;

/** Starts pg-boss on the server's own pool. */
export async function startDeliveryQueue({ settings, pool, logger }: Services, timing: WorkerTiming) {
  await installQueues(settings.DATABASE_URL);
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: timing.maintenanceIntervalSeconds,
    archiveCompletedAfterSeconds: COMPLETED_JOB_RETENTION_SECONDS,
    deleteAfterDays: 1,
  });
  boss.on('error', (error) => logger.error({ err: error }, 'Job queue maintenance failed'));
  await boss.start();

  async function enqueue(entries: QueueEntry[], db: Database): Promise<void> {
    const jobs = entries.map(({ delivery, priority }) => ({
      name: delivery.channel,
      data: delivery,
      priority,
      retryLimit: JOB_RETRY_LIMIT,
      retryDelay: timing.retryDelaySeconds,
      retryBackoff: true,
      expireInSeconds: timing.jobExpirySeconds,
      // Two devices that fail concurrently can each request the same fallback e-mail.
      singletonKey: `${delivery.noticeId}/${delivery.deviceId ?? ''}`,
      singletonSeconds: COMPLETED_JOB_RETENTION_SECONDS,
    }));
    await boss.insert(jobs, {
      db: { executeSql: (text, values) => db.executeQuery(CompiledQuery.raw(text, values)) },
    });
  }

  async function fetchJobs(channel: Channel, batchSize: number): Promise<DeliveryJob[]> {
    const jobs = await boss.fetch<Delivery>(channel, { batchSize, includeMetadata: true });
    return jobs.map((job) => ({
      id: job.id,
      delivery: job.data,
      canRetry: job.retryCount < SEND_RETRY_LIMIT,
    }));
  }

  /** Schedules a retry of each of `retryJobs`, and completes the rest of `jobs`. */
  async function settleJobs(channel: Channel, jobs: DeliveryJob[], retryJobs: DeliveryJob[]): Promise<void> {
    const retryIds = retryJobs.map((job) => job.id);
    const completedIds = jobs.map((job) => job.id).filter((id) => !retryIds.includes(id));
    if (completedIds.length > 0) await boss.complete(channel, completedIds, {});
    if (retryIds.length > 0) await boss.fail(channel, retryIds);
  }

  return { enqueue, fetchJobs, settleJobs, stop: () => boss.stop() };
}
