import { randomUUID } from 'node:crypto';
import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerAccessControl } from './access/access-control';
import { registerAppLinkRoutes } from './app-links/routes';
import type { Services } from './context';
import type { Api } from './http/api';
import { ApiError } from './http/api-error';
import { handleError } from './http/error-handler';
import { registerJsonBodyParser } from './http/json-body';
import { registerOpenApi } from './http/openapi';
import { registerRequestLog } from './http/request-log';
import { registerApiSecurityHeaders } from './http/security-headers';
import { compileSerializer } from './http/serialization';
import { compileValidator } from './http/validation';
import { registerRoutes } from './routes';
import type { Settings } from './settings';

declare module 'fastify' {
  interface FastifyInstance {
    settings: Settings;
  }
}

const MAX_BODY_BYTES = 128 * 1024;
/** The time allowed to receive a request. It does not limit a response, such as an event stream. */
const REQUEST_TIMEOUT_MS = 30_000;
/** A smaller reply fits in about one packet as it is. */
const COMPRESSION_THRESHOLD_BYTES = 2048;
/** One call costs less than a compression stream, and up to this size blocks for a few milliseconds at most. */
const SYNC_COMPRESSION_LIMIT_BYTES = 1024 * 1024;

async function registerApi(api: Api, services: Services): Promise<void> {
  await api.register(compress, {
    threshold: COMPRESSION_THRESHOLD_BYTES,
    syncThreshold: SYNC_COMPRESSION_LIMIT_BYTES,
    zlibOptions: { level: constants.Z_BEST_SPEED },
    encodings: ['gzip'],
    globalDecompression: false,
  });
  registerJsonBodyParser(api);
  registerApiSecurityHeaders(api, services.settings);
  registerAccessControl(api, services);
  await registerRoutes(api, services);
  api.all('/*', { config: { permission: 'public' }, schema: { hide: true } }, () => {
    throw new ApiError('not_found');
  });
}

/** Builds the API. The entry point adds the web app and starts listening. */
export async function createServer(services: Services): Promise<Api> {
  const { settings, logger } = services;
  const server = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  server.decorate('settings', settings);
  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.addHook('onRequest', (request, reply, done) => {
    void reply.header('x-request-id', request.id);
    done();
  });
  server.addHook('onClose', () => services.changePublisher.flush());
  if (settings.LOG_REQUESTS) registerRequestLog(server);

  await server.register(cookie);
  await registerOpenApi(server);
  await server.register((api: Api) => registerApi(api, services), { prefix: '/api' });
  registerAppLinkRoutes(server, settings);
  return server;
}
