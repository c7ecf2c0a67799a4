import { useNavigationContainerRef } from 'expo-router';
import { createContext, createElement, memo, use, useDeferredValue, useEffect, useState } from 'react';
import { LoadingState } from '../ui/states';
import { useIsWideLayout } from '../ui/theme';
import type * as screenModule from './screens';

const SPINNER_DELAY_MS = 300;

type Screens = typeof screenModule;

/** While a browser is downloading the screens, every call returns the same promise. */
export type GetScreens = () => Screens | Promise<Screens>;

export const GetScreensContext = createContext<GetScreens | null>(null);

/** Empty at first, so that a screen that opens promptly shows no flash of a spinner. */
function PendingScreen() {
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSpinnerVisible && <LoadingState />;
}

function useRendersImmediately(): boolean {
  // No tap is waiting for the screen that the app starts on.
  const isStarting = !useNavigationContainerRef().isReady();
  // On a wide layout consecutive routes show the same list pane, which an empty frame would make flicker.
  const isWide = useIsWideLayout();
  return isStarting || isWide;
}

/**
 * Returns a route's component. The navigation is painted first, and the screen `name` then renders in the
 * background. It is memoized, because the router renders every mounted route again on each navigation.
 */
export function createLazyScreen(name: keyof Screens) {
  return memo(function LazyScreen() {
    const getScreens = use(GetScreensContext);
    if (!getScreens) throw new Error('LazyScreen requires a GetScreensContext ancestor');
    const screens = getScreens();
    const isDownloading = screens instanceof Promise;
    const isReady = useDeferredValue(true, useRendersImmediately() && !isDownloading);

    if (!isReady) return <PendingScreen />;
    // Suspending a deferred render keeps PendingScreen visible. A failed download reaches the error boundary.
    return createElement((isDownloading ? use(screens) : screens)[name]);
  });
}
