// Installs the chunk loader that import() needs.
import 'expo';

import { createLocalePreference } from '../src/data/locale-preference';
import { isServedFromCache, registerServiceWorker } from '../src/device/browser/service-worker-client';
import type { Device } from '../src/device/device';
import { loadCatalog } from '../src/i18n/load-translator';
import { loadDeferredChunk } from './load-deferred-chunk';

// On a first visit, downloading the other screens must not compete with the first screen's own requests.
const FIRST_VISIT_PRELOAD_DELAY_MS = 3000;

/** Lets the chunks arrive while React is being evaluated. The app requests them again, and handles a failure. */
export function preloadFirstScreen(device: Device): void {
  const locale = createLocalePreference(device).locale.get();
  void Promise.allSettled([loadCatalog(locale), isServedFromCache() && loadDeferredChunk()]);
}

export function preloadOtherScreens(): void {
  // Neither failure matters here: a screen retries its own download, and the app runs without the worker.
  const preload = () => void Promise.allSettled([loadDeferredChunk(), registerServiceWorker()]);
  setTimeout(preload, isServedFromCache() ? 0 : FIRST_VISIT_PRELOAD_DELAY_MS);
}
