/// <reference types="expo/types" />
import { routeFiles } from './route-files';

// With one chunk per route, Metro moves every module that two routes share, such as zod, into the first
// load. So there are two chunks: the screens that the app can open on, and everything else.
let loadedRoutes = require.context(
  '../src/app',
  true,
  /^\.\/(_layout|\+not-found|sign-in|\(tabs\)\/(_layout|index|my-tasks|dates))\.tsx$/,
);

export async function loadDeferredRoutes(): Promise<void> {
  loadedRoutes = (await import('./deferred-routes')).allRoutes;
}

/** Returns a loaded route synchronously, so that navigating to it does not suspend. */
function loadRoute(file: string): unknown {
  if (loadedRoutes.keys().includes(file)) return loadedRoutes(file);
  return loadDeferredRoutes().then(() => loadedRoutes<unknown>(file));
}

export const routeContext = Object.assign(loadRoute, loadedRoutes, { keys: () => routeFiles });
