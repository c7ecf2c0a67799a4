import { getLondonDay } from '@volunteer/core/time/london';
import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { useObservable } from '../device/store';
import { useDevice } from '../device/use-device';
import { ApiError } from './api-error';
import { DataClientContext, useDataClient, type DataClient } from './data-client';
import { useQueryCache } from './use-query-cache';

const TICK_INTERVAL_MS = 15_000;

function Synchronizer() {
  const { isForeground } = useDevice();
  const { clock, session, isOnline, synchronizeUser } = useDataClient();
  const { revalidateQueries } = useQueryCache();
  const userId = useObservable(session.user)?.id;

  const synchronize = useEffectEvent(() => {
    if (!isForeground.get()) return;
    void session.revokeIfNeeded();
    void synchronizeUser();
    void revalidateQueries();
  });

  useEffect(() => {
    void synchronizeUser();
  }, [synchronizeUser, userId]);

  useEffect(() => {
    void session.restoreFromCookie();
    void session.revokeIfNeeded();
    let day = getLondonDay(clock.getNow());
    const timer = setInterval(() => {
      clock.tick();
      if (!isOnline.get() || day !== getLondonDay(clock.getNow())) synchronize();
      day = getLondonDay(clock.getNow());
    }, TICK_INTERVAL_MS);
    const subscriptions = [
      isForeground.subscribe(clock.tick),
      isForeground.subscribe(() => synchronize()),
      isOnline.subscribe(() => {
        if (isOnline.get()) synchronize();
      }),
    ];
    return () => {
      clearInterval(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [clock, session, isOnline, isForeground]);

  return null;
}

export function DataProvider({ client, children }: { client: DataClient; children: ReactNode }) {
  const device = useDevice();
  const config = useMemo<SWRConfiguration>(
    () => ({
      provider: () => new Map(),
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
    [device],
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
