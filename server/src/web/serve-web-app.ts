import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { registerWebSecurityHeaders } from '../http/security-headers';

/** Every file name under these paths contains a hash of the content. */
const HASHED_ASSET_PATH = /^\/(_expo|assets)\//;

/** No route of the app ends in a file extension. */
const FILE_PATH = /^[^?]*\.\w+(\?|$)/;

/** A 404 here lets an operator confirm that this is not the dev server. */
const DEV_PATH = /^\/dev\b/;

function isDeepLink({ method, url }: FastifyRequest): boolean {
  const isExcluded = [HASHED_ASSET_PATH, FILE_PATH, DEV_PATH].some((pattern) => pattern.test(url));
  return ['GET', 'HEAD'].includes(method) && !isExcluded;
}

/** Serves the exported web app from `directory`. A deep link gets `index.html`. */
export async function serveWebApp(server: Api, directory: string): Promise<void> {
  await server.register(async (scope: Api) => {
    registerWebSecurityHeaders(scope, server.settings);
    scope.addHook('onSend', async (request, reply) => {
      const isImmutable = HASHED_ASSET_PATH.test(request.url) && reply.statusCode < 400;
      void reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    await scope.register(fastifyStatic, { root: directory, preCompressed: true, cacheControl: false });

    scope.setNotFoundHandler((request, reply) => {
      if (!isDeepLink(request)) throw new ApiError('not_found');
      return reply.sendFile('index.html');
    });
  });
}
