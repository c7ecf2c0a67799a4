import { getLondonDay } from '@volunteer/core/time/london';
import { useEffect, useEffectEvent } from 'react';
import { useSWRConfig } from 'swr';
import type { Observable } from '../device/device';
import { useObservable } from '../device/store';
import { useDevice } from '../device/use-device';
import { removeExpiredFields, removePrivateFields } from './cached-tasks';
import { useDataClient } from './data-client';
import { useApiList } from './use-api-list';
import { useApiQuery } from './use-api-query';
import { useQueryCache } from './use-query-cache';

const TICK_INTERVAL_MS = 15_000;

function useChangeListener<Value>(
  observable: Observable<Value>,
  listener: (value: Value, previousValue: Value) => void,
): void {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    let value = observable.get();
    return observable.subscribe(() => {
      const previousValue = value;
      value = observable.get();
      handleChange(value, previousValue);
    });
  }, [observable]);
}

/** Keeps the cache in step with the server, the clock and the session. Renders nothing. */
export function Synchronizer(): null {
  const { isForeground, hasNetwork } = useDevice();
  const client = useDataClient();
  const { checkInQueue, clock, session, isOnline } = client;
  const { revalidateQueries, setQueryData, updateTasks } = useQueryCache();
  const { unload } = useSWRConfig();
  const currentUser = useObservable(session.user);

  // These must be available offline even if their screens have never been opened.
  useApiQuery('/api/safeguarding/contacts', currentUser && {});
  useApiList('/api/me/tasks', currentUser?.profileComplete && !currentUser.suspended ? {} : null);

  function synchronizeAll(): void {
    if (!isForeground.get()) return;
    client.synchronize();
    void revalidateQueries();
  }

  useChangeListener(isOnline, (value) => {
    if (!value) return;
    void checkInQueue.flush();
    synchronizeAll();
  });

  useChangeListener(isForeground, () => {
    clock.tick();
    synchronizeAll();
  });

  useChangeListener(clock.lastTick, (now, previousTick) => {
    updateTasks((task) => removeExpiredFields(task, now));
    if (getLondonDay(now) !== getLondonDay(previousTick)) synchronizeAll();
  });

  useChangeListener(session.user, (user, previousUser) => {
    if (user?.id !== previousUser?.id) {
      if (previousUser) unload({ revalidate: false });
      client.sendPendingWrites();
    } else if (user?.locale !== previousUser?.locale) {
      // The server translates titles and notices.
      void revalidateQueries();
    }
    if (user?.suspended) updateTasks(removePrivateFields);
  });

  useChangeListener(checkInQueue.acceptedTask, (task) => {
    if (task) setQueryData('/api/tasks/{id}', { path: { id: task.id } }, task);
    void revalidateQueries();
  });

  useEffect(() => {
    void session.restoreFromCookie();
    client.synchronize();
    const timer = setInterval(() => {
      clock.tick();
      if (!hasNetwork.get()) return;
      // While the server is unreachable, fetching the user doubles as the connectivity probe.
      if (isOnline.get()) client.sendPendingWrites();
      else client.synchronize();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [client, clock, session, isOnline, hasNetwork]);

  return null;
}
