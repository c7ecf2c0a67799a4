/// <reference lib="webworker" />
import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { registerPushEvents } from './push-events';

declare const self: ServiceWorkerGlobalScope;

/** Substituted by scripts/build-service-worker.ts. `routeSegments` lists the first path segment of each screen. */
declare const RELEASE: { id: string; files: PrecacheEntry[]; routeSegments: string[] };

const CACHE_PREFIX = 'release-';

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

precache.precache(RELEASE.files);
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([self.clients.claim(), deleteOldReleases()])),
);

registerRoute(new PrecacheRoute(precache));
registerRoute(
  new NavigationRoute(precache.createHandlerBoundToURL('/index.html'), {
    allowlist: [new RegExp(`^/(${RELEASE.routeSegments.join('|')})?([/?]|$)`)],
  }),
);
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

registerPushEvents(self);
