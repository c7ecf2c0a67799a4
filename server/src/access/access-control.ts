import type { FastifyRequest } from 'fastify';
import type { Context, Services, ViewerContext } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { getRequestLocale } from '../http/locale';
import { assertRelation, assertRole, type Permission } from './permissions';
import { createRateLimit } from './rate-limit';
import { createViewerLoader, type Viewer } from './viewer';

declare module 'fastify' {
  interface FastifyContextConfig {
    permission?: Permission;
  }
  interface FastifyRequest {
    /** Set on routes whose permission is `public`. */
    publicContext: Context;
    /** Set on every other route. */
    context: ViewerContext;
    viewer?: Viewer;
  }
}

function getPermission(route: { url?: string; config?: { permission?: Permission } }): Permission {
  if (!route.config?.permission) throw new Error(`Route ${String(route.url)} declares no config.permission`);
  return route.config.permission;
}

function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Builds each request's context and enforces its route's permission. */
export function registerAccessControl(api: Api, services: Services): void {
  const enforceRateLimit = createRateLimit(services.settings.RATE_LIMIT_PER_MINUTE);
  const viewerLoader = createViewerLoader(services.pool);
  api.decorateRequest('publicContext');
  api.decorateRequest('context');
  api.decorateRequest('viewer');

  // A route without a permission stops the server from starting.
  api.addHook('onRoute', (route) => {
    getPermission(route);
  });

  api.addHook('onRequest', async (request, reply) => {
    const now = services.clock.getNow();
    void reply.header('x-server-time', now).header('cache-control', 'no-store');

    const claims = services.accessTokens.verify(getBearerToken(request), now);
    await enforceRateLimit(reply, claims?.userId);

    const permission = getPermission(request.routeOptions);
    if (permission === 'public') {
      request.publicContext = { now, viewer: null, locale: getRequestLocale(request), ...services };
      return;
    }
    const viewer = claims && (await viewerLoader.load({ now, ...claims }));
    if (!viewer) throw new ApiError('unauthenticated');

    request.viewer = viewer;
    request.context = { now, viewer, locale: getRequestLocale(request, viewer.locale), ...services };
    assertRole(viewer, permission);
  });

  // Runs after validation, so `params.id` is known to be a UUID.
  api.addHook<{ Params: { id: string } }>('preHandler', async (request) => {
    const permission = getPermission(request.routeOptions);
    if (permission !== 'public')
      await assertRelation(services.db, request.context.viewer, permission, request.params);
  });
}
