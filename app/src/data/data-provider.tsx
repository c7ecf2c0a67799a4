import { useMemo, type ReactNode } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { useDevice } from '../device/use-device';
import { ApiError } from './api-error';
import { DataClientContext, type DataClient } from './data-client';
import { Synchronizer } from './synchronizer';

export function DataProvider({ client, children }: { client: DataClient; children: ReactNode }) {
  const device = useDevice();
  const config = useMemo<SWRConfiguration>(
    () => ({
      provider: () => client.persistedCache.cache,
      isVisible: device.isForeground.get,
      isOnline: device.hasNetwork.get,
      // SWR's own triggers are browser events. Synchronizer replaces them on every platform.
      revalidateOnFocus: false,
      revalidateOnReconnect: false,
      dedupingInterval: 0,
      loadingTimeout: 0,
      shouldRetryOnError: (error) => error instanceof ApiError && error.status >= 500,
      errorRetryCount: 3,
    }),
    [client, device],
  );

  return (
    <DataClientContext value={client}>
      <SWRConfig value={config}>
        <Synchronizer />
        {children}
      </SWRConfig>
    </DataClientContext>
  );
}
