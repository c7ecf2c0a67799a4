import { toInstant, type Instant } from '@volunteer/core/time/instant';
import type { KeyValueStorage } from '../device/device';
import { createPersistedStore, createStore } from '../device/store';

export type Clock = ReturnType<typeof createClock>;

/** The server's time, estimated as the device's time plus the last known offset. */
export function createClock(storage: KeyValueStorage) {
  const offsetMs = createPersistedStore(storage, 'clock-offset', 0);
  const getNow = (): Instant => toInstant(Date.now() + offsetMs.get());
  const lastTick = createStore(getNow());
  const tick = () => lastTick.set(getNow());
  offsetMs.subscribe(tick);

  /**
   * The server read `serverTime` between `sentAtMs` and now, which bounds the offset. An offset within the
   * bounds is kept, so that a slow response does not replace a more accurate estimate.
   */
  function synchronize(serverTime: Instant, sentAtMs: number): void {
    const minOffsetMs = Date.parse(serverTime) - Date.now();
    const maxOffsetMs = Date.parse(serverTime) - sentAtMs;
    if (offsetMs.get() < minOffsetMs || offsetMs.get() > maxOffsetMs) offsetMs.set(minOffsetMs);
  }

  return { getNow, lastTick, tick, synchronize };
}
