import type { Instant } from '@volunteer/core/time/instant';
import { useObservable } from '../device/store';
import { useDataClient } from './data-client';

/** The server's time, whatever the device's clock says. The component renders again as it advances. */
export function useNow(): Instant {
  return useObservable(useDataClient().clock.lastTick);
}
