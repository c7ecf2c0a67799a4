import { toInstant, type Instant } from '@volunteer/core/time/instant';
import type { Clock } from '@volunteer/server/context';

export interface FakeClock extends Clock {
  setNow(instant: Instant): void;
}

/** Starts at the system time, and keeps running from whatever instant it is set to. */
export function createFakeClock(): FakeClock {
  let offsetMs = 0;
  return {
    getNow: () => toInstant(Date.now() + offsetMs),
    setNow(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}
