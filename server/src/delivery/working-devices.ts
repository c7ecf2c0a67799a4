import { sql } from 'kysely';
import type { Context } from '../context';

/** A subquery of the devices that can still receive the row of `notices` in the enclosing query. */
export function selectWorkingDevices({ now, notifier }: Context) {
  return sql`
    select push_devices.id as "deviceId", push_devices.channel
    from sessions join push_devices on push_devices.session_id = sessions.id
    where sessions.user_id = notices.user_id and sessions.expires_at > ${now}
      and push_devices.channel = any(${notifier.channels})
      and not exists (
        select from delivery_failures where device_id = push_devices.id and notice_id = notices.id
      )`;
}
