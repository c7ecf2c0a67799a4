import { setTimeout as delay } from 'node:timers/promises';
import type { Channel } from '@volunteer/core/schemas/delivery';
import type { Services } from '../context';
import { createJobContext } from '../services';
import type { DeliveryJob, DeliveryQueue } from './delivery-queue';
import type { Notifier } from './notifier';
import { sendDeliveries } from './send-deliveries';
import type { WorkerTiming } from './worker-timing';

export const MAX_CONCURRENT_SENDS = 100;

/** Sends the jobs of one channel. A recipient that does not answer occupies one send, not a whole batch. */
export function createChannelConsumer(
  services: Services,
  queue: DeliveryQueue,
  channel: Channel,
  { pollIntervalMs }: WorkerTiming,
) {
  const activeBatches = new Set<Promise<void>>();
  let activeSendCount = 0;

  const countingNotifier: Notifier = {
    ...services.notifier,
    async send(message) {
      activeSendCount += 1;
      try {
        return await services.notifier.send(message);
      } finally {
        activeSendCount -= 1;
      }
    },
  };

  async function processBatch(jobs: DeliveryJob[]): Promise<void> {
    try {
      const context = createJobContext({ ...services, notifier: countingNotifier });
      await queue.settleJobs(channel, jobs, await sendDeliveries(context, jobs));
    } catch (error) {
      services.logger.error(
        { err: error, channel },
        'Delivery batch failed; its jobs run again when they expire',
      );
    }
  }

  /** Starts a batch and waits for it for at most `pollIntervalMs`. Returns whether there was one to start. */
  async function startBatch(): Promise<boolean> {
    const batchSize = MAX_CONCURRENT_SENDS - activeSendCount;
    const jobs = batchSize > 0 ? await queue.fetchJobs(channel, batchSize) : [];
    if (jobs.length === 0) return false;

    const batch: Promise<void> = processBatch(jobs).finally(() => activeBatches.delete(batch));
    activeBatches.add(batch);
    await Promise.race([batch, delay(pollIntervalMs, undefined, { ref: false })]);
    return true;
  }

  return { startBatch, drain: () => Promise.all(activeBatches) };
}
