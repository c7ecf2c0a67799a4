/// <reference types="expo/types" />
import { lazy, type ComponentType } from 'react';
import { routeFiles } from './route-files';

// With one chunk per route, Metro moves every module that two routes share, such as zod, into the first
// load. So there are two chunks: sign-in and the task list, and everything else.
let loadedRoutes = require.context(
  '../src/app',
  true,
  /^\.\/(_layout|\+not-found|sign-in|\(tabs\)\/(_layout|index))\.tsx$/,
);

export async function loadDeferredRoutes(): Promise<void> {
  loadedRoutes = (await import('./deferred-routes')).allRoutes;
}

interface RouteModule {
  default: ComponentType;
}

/** Only a route that is not yet loaded is wrapped in `lazy`, so that navigation normally does not suspend. */
function loadRoute(file: string): RouteModule {
  const requireRoute = () => loadedRoutes<RouteModule>(file);
  if (loadedRoutes.keys().includes(file)) return requireRoute();
  return { default: lazy(() => loadDeferredRoutes().then(requireRoute)) };
}

export const routeContext = Object.assign(loadRoute, loadedRoutes, { keys: () => routeFiles });
