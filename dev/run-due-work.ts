import { setTimeout as delay } from 'node:timers/promises';
import type { Context, Services } from '@volunteer/server/context';
import { dispatchNotices, type QueueEntry } from '@volunteer/server/delivery/dispatch-notices';
import { sendDeliveries } from '@volunteer/server/delivery/send-deliveries';
import { createJobContext } from '@volunteer/server/services';
import { runSweep } from '@volunteer/server/sweep';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 60_000;

/** Sends one batch from the outbox directly, without the job queue and so without retries. */
async function deliverOutboxBatch(context: Context): Promise<void> {
  const entries: QueueEntry[] = [];
  await dispatchNotices(context, (batch) => {
    entries.push(...batch);
  });
  const attempts = entries.map(({ delivery }) => ({ delivery, canRetry: false }));
  if (attempts.length > 0) await sendDeliveries(context, attempts);
}

/** Includes the jobs of a worker that reached the outbox first. Only a worker creates the `pgboss` schema. */
async function hasPendingDeliveries({ pool }: Context): Promise<boolean> {
  const hasRows = async (query: string) => (await pool.query(`${query} limit 1`)).rowCount === 1;
  if (await hasRows('select from notices where not dispatched')) return true;
  if (await hasRows("select where to_regclass('pgboss.job') is null")) return false;
  return hasRows("select from pgboss.job where state in ('created', 'active')");
}

/** Runs the sweep, and resolves once every pending notice has been delivered. */
export async function runDueWork(services: Services): Promise<void> {
  const context = createJobContext(services);
  await runSweep(context);

  const deadline = Date.now() + TIMEOUT_MS;
  await deliverOutboxBatch(context);
  while (await hasPendingDeliveries(context)) {
    if (Date.now() > deadline) throw new Error(`Deliveries are still pending after ${TIMEOUT_MS} ms`);
    await delay(POLL_INTERVAL_MS);
    await deliverOutboxBatch(context);
  }
}
