import fastifyStatic from '@fastify/static';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { registerWebSecurityHeaders } from './security-headers';

/** Every file name under these paths contains a hash of the content. */
const HASHED_ASSET_PATH = /^\/(_expo|assets)\//;

/** No route of the app ends in a file extension. */
const FILE_PATH = /^[^?]*\.\w+(\?|$)/;

/** Serves the exported web app from `directory`. A path that names no file is a deep link. */
export async function serveWebApp(server: Api, directory: string): Promise<void> {
  await server.register(async (scope: Api) => {
    registerWebSecurityHeaders(scope, server.settings);
    scope.addHook('onSend', async (request, reply) => {
      const isImmutable = HASHED_ASSET_PATH.test(request.url) && reply.statusCode < 400;
      void reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    await scope.register(fastifyStatic, { root: directory, preCompressed: true, cacheControl: false });

    scope.setNotFoundHandler((request, reply) => {
      const isFile = FILE_PATH.test(request.url) || HASHED_ASSET_PATH.test(request.url);
      if (isFile || !['GET', 'HEAD'].includes(request.method)) throw new ApiError('not_found');
      return reply.sendFile('index.html');
    });
  });
}
