import { setTimeout as delay } from 'node:timers/promises';
import { CHANNELS } from '@volunteer/core/schemas/delivery';
import type { Context, Services } from '../context';
import { createJobContext } from '../services';
import { runSweep } from '../sweep';
import { checkReceipts } from './check-receipts';
import { startDeliveryQueue } from './delivery-queue';
import { dispatchNotices } from './dispatch-notices';
import { createChannelConsumer } from './channel-consumer';
import { WORKER_TIMING, type WorkerTiming } from './worker-timing';

/** Resolves to true if more work is ready, so that the next run must not wait for the interval. */
type Step = (context: Context) => Promise<unknown>;

/** Delivers notices, and runs the sweep at once and then every minute. Any number can share a database. */
export async function startWorker(
  services: Services,
  timing: WorkerTiming = WORKER_TIMING,
): Promise<{ stop(): Promise<void> }> {
  const queue = await startDeliveryQueue(services, timing);
  const abortController = new AbortController();
  const { signal } = abortController;
  const logError = (error: unknown) => services.logger.error({ err: error }, 'Background job failed');

  // A failed run, such as one that lost its connection, is logged and repeated after the interval.
  async function repeatStep(runStep: Step, intervalMs: number): Promise<void> {
    while (!signal.aborted) {
      const hasMoreWork = await runStep(createJobContext(services)).catch(logError);
      if (hasMoreWork !== true) await delay(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loops = [
    repeatStep(runSweep, timing.sweepIntervalMs),
    repeatStep(checkReceipts, timing.sweepIntervalMs),
    repeatStep((context) => dispatchNotices(context, queue.enqueue), timing.pollIntervalMs),
    ...CHANNELS.map(async (channel) => {
      const consumer = createChannelConsumer(services, queue, channel, timing);
      await repeatStep(consumer.startBatch, timing.pollIntervalMs);
      await consumer.drain();
    }),
  ];

  return {
    async stop() {
      abortController.abort();
      await Promise.race([Promise.all(loops), delay(timing.stopTimeoutMs, undefined, { ref: false })]);
      await queue.stop();
    },
  };
}
