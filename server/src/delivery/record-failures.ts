import { sql } from 'kysely';
import type { Context } from '../context';
import type { Delivery } from './delivery';
import type { DeliveryError } from './delivery-error';
import { selectWorkingDevices } from './working-devices';

interface FailedDelivery extends Delivery {
  error: DeliveryError;
}

async function deleteUnregisteredDevices({ db }: Context, failures: FailedDelivery[]): Promise<void> {
  const deviceIds = failures
    .filter(({ error }) => error.kind === 'unregistered')
    .map(({ deviceId }) => deviceId);
  await sql`delete from push_devices where id = any(${deviceIds})`.execute(db);
}

/** An uninstalled app is not a fault, so `unregistered` is left out. */
async function insertFailures({ db, now, logger }: Context, failures: FailedDelivery[]): Promise<void> {
  const rows = failures
    .filter(({ error }) => error.kind !== 'unregistered')
    .map(({ error, ...delivery }) => ({ ...delivery, reason: error.reason, failedAt: now }));
  for (const { channel, reason } of rows) logger.warn({ channel, reason }, 'Delivery failed');
  if (rows.length > 0) await db.insertInto('deliveryFailures').values(rows).execute();
}

/** Returns a notice that no device could receive to the outbox, from where it goes by e-mail or SMS. */
async function redispatchFailedPushes(context: Context, failures: FailedDelivery[]): Promise<void> {
  const noticeIds = failures.filter(({ deviceId }) => deviceId).map(({ noticeId }) => noticeId);
  await sql`
    update notices set dispatched = false
    where id = any(${noticeIds}) and not exists (${selectWorkingDevices(context)})
  `.execute(context.db);
}

/**
 * Handles deliveries that will not be retried. Each statement commits separately, so that of two devices
 * that fail concurrently, at least one sees the other's failure.
 */
export async function recordFailures(context: Context, failures: FailedDelivery[]): Promise<void> {
  if (failures.length === 0) return;
  await deleteUnregisteredDevices(context, failures);
  await insertFailures(context, failures);
  await redispatchFailedPushes(context, failures);
}
