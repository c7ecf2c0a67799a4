import { useObservable } from '../device/store';
import { useDataClient } from './data-client';

/** False without a network, and while requests fail or time out. */
export function useIsOnline(): boolean {
  return useObservable(useDataClient().isOnline);
}
