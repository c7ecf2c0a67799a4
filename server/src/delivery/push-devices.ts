import type { PushConfig, PushRegistration } from '@volunteer/core/schemas/delivery';
import { sql } from 'kysely';
import type { Context, ViewerContext } from '../context';
import { ApiError } from '../http/api-error';
import { isAllowedPushEndpoint } from './push-endpoint';

export function getPushConfig({ notifier, settings }: Context): PushConfig {
  const vapidPublicKey = settings.VAPID_PUBLIC_KEY ?? null;
  return {
    channels: { expo: notifier.channels.includes('expo'), web: vapidPublicKey !== null },
    vapidPublicKey,
  };
}

/** Ties a push address to the viewer's session, so that it is deleted when the session ends. */
export async function registerDevice(
  { db, viewer, settings }: ViewerContext,
  registration: PushRegistration,
) {
  const { channel, address } = registration;
  if (channel === 'web' && !isAllowedPushEndpoint(address, settings.WEB_PUSH_HOSTS)) {
    throw new ApiError('push_service_unknown', { field: 'address' });
  }
  // A row is replaced rather than updated, so that a push queued for its previous owner finds no device.
  await sql`
    delete from push_devices
    where (session_id = ${viewer.sessionId} and address <> ${address})
      or (address = ${address} and session_id <> ${viewer.sessionId})
  `.execute(db);
  await db
    .insertInto('pushDevices')
    .values({ ...registration, sessionId: viewer.sessionId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { registered: true };
}

export async function unregisterDevice({ db, viewer }: ViewerContext) {
  await db.deleteFrom('pushDevices').where('sessionId', '=', viewer.sessionId).execute();
  return { registered: false };
}
