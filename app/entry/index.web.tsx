// Fast Refresh requires this to be the first import.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { App } from '../src/app';
import { createBrowserDevice } from '../src/device/browser/browser-device';
import { isServedFromCache, registerServiceWorker } from '../src/device/browser/service-worker-client';
import { loadDeferredRoutes, routeContext } from './web-route-context';

// On a first visit, downloading the other screens must not compete with the first screen's own requests.
const FIRST_VISIT_PRELOAD_DELAY_MS = 3000;

function schedulePreload(): void {
  // Neither failure matters here: a route retries its own download, and the app runs without the worker.
  const preload = () => void Promise.allSettled([loadDeferredRoutes(), registerServiceWorker()]);
  setTimeout(preload, isServedFromCache() ? 0 : FIRST_VISIT_PRELOAD_DELAY_MS);
}

const device = createBrowserDevice();

registerRootComponent(() => <App device={device} context={routeContext} onReady={schedulePreload} />);
