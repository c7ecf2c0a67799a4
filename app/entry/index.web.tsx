// Fast Refresh requires this to be the first import.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useEffect } from 'react';
import { App } from '../src/app';
import { createBrowserDevice } from '../src/device/browser/browser-device';
import { isServedFromCache, registerServiceWorker } from '../src/device/browser/service-worker-client';
import { deferredPickers } from './deferred-pickers';
import { loadDeferredRoutes, routeContext } from './web-route-context';

// On a first visit, downloading the other screens must not compete with the first screen's own requests.
const FIRST_VISIT_PRELOAD_DELAY_MS = 3000;

function schedulePreload(): void {
  // Neither failure matters here: a route retries its own download, and the app runs without the worker.
  const preload = () => void Promise.allSettled([loadDeferredRoutes(), registerServiceWorker()]);
  setTimeout(preload, isServedFromCache() ? 0 : FIRST_VISIT_PRELOAD_DELAY_MS);
}

const device = createBrowserDevice(deferredPickers);

function Root() {
  // Modules are evaluated on first use. This evaluates the largest while App waits for the catalog.
  useEffect(() => void import('expo-router'), []);
  return <App device={device} context={routeContext} onReady={schedulePreload} />;
}

registerRootComponent(Root);
