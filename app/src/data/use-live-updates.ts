import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useObservable } from '../device/store';
import { useDevice } from '../device/use-device';
import { subscribeToTaskEvents } from './event-stream';
import { useOpenStream } from './use-open-stream';

const MIN_REFRESH_GAP_MS = 300;

/**
 * Calls `refresh` when a task that the user manages changes, or only the task `taskId` if it is given.
 * It is active while the screen is focused and the app is in the foreground.
 */
export function useLiveUpdates(refresh: () => Promise<void>, taskId?: string): void {
  const openStream = useOpenStream();
  const isForeground = useObservable(useDevice().isForeground);
  const isActive = useIsFocused() && isForeground;
  const refreshQuery = useEffectEvent(refresh);

  useEffect(() => {
    if (!isActive) return;
    let isStale = false;
    let isRefreshing = false;

    // A new refresh discards the one in flight, so a steady flow of events must not overlap them.
    async function refreshWhileStale(): Promise<void> {
      isRefreshing = true;
      while (isStale) {
        isStale = false;
        await refreshQuery();
        await new Promise((resolve) => setTimeout(resolve, MIN_REFRESH_GAP_MS));
      }
      isRefreshing = false;
    }

    const unsubscribe = subscribeToTaskEvents(openStream, (event) => {
      if (taskId && event.taskId && event.taskId !== taskId) return;
      isStale = true;
      if (!isRefreshing) void refreshWhileStale();
    });
    return () => {
      isStale = false;
      unsubscribe();
    };
  }, [isActive, openStream, taskId]);
}

/** `useLiveUpdates` renders its caller again on each change of focus. This keeps that render out of a screen. */
export function LiveUpdates({ refresh }: { refresh: () => Promise<void> }): null {
  useLiveUpdates(refresh);
  return null;
}
