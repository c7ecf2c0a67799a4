/// <reference lib="webworker" />
import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { registerPushEvents } from './push-events';

declare const self: ServiceWorkerGlobalScope;

/** Substituted by scripts/build-service-worker.ts. `routeSegments` lists the first path segment of each screen. */
declare const RELEASE: { id: string; files: PrecacheEntry[]; routeSegments: string[] };

const CACHE_PREFIX = 'release-';
const PAGE_URL = '/index.html';

// A page opened before an update still loads its own release's chunks, which the server no longer has.
const RETAINED_RELEASE_COUNT = 2;

const cacheName = CACHE_PREFIX + RELEASE.id;
const precache = new PrecacheController({ cacheName });

async function deleteOldReleases(): Promise<void> {
  const olderNames = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== cacheName,
  );
  await Promise.all(olderNames.slice(0, -RETAINED_RELEASE_COUNT).map((name) => caches.delete(name)));
}

/** The page's Content Security Policy follows the server's settings, which can change without a release. */
async function refreshPageHeaders(): Promise<void> {
  const cacheKey = precache.getCacheKeyForURL(PAGE_URL);
  const freshPage = await fetch(PAGE_URL, { cache: 'no-store' }).catch(() => null);
  if (!cacheKey || !freshPage) return;
  const cache = await caches.open(cacheName);
  const cachedHtml = await (await cache.match(cacheKey))?.text();
  // Any other HTML belongs to another release or to a captive portal.
  if (cachedHtml === (await freshPage.clone().text())) await cache.put(cacheKey, freshPage);
}

precache.precache(RELEASE.files);
const loadCachedPage = precache.createHandlerBoundToURL(PAGE_URL);

const handleNavigation: typeof loadCachedPage = (options) => {
  options.event.waitUntil(refreshPageHeaders());
  return loadCachedPage(options);
};

self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([self.clients.claim(), deleteOldReleases()])),
);

registerRoute(new PrecacheRoute(precache));
registerRoute(
  new NavigationRoute(handleNavigation, {
    allowlist: [new RegExp(`^/(${RELEASE.routeSegments.join('|')})?([/?]|$)`)],
  }),
);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

registerPushEvents(self);
