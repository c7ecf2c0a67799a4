import cookie from '@fastify/cookie';
import fastify from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerAccessControl } from './access/access-control';
import type { Services } from './context';
import type { Api } from './http/api';
import { ApiError } from './http/api-error';
import { handleError } from './http/error-handler';
import { registerOpenApi } from './http/openapi';
import { compileValidator } from './http/validation';
import { registerRoutes } from './routes';

const MAX_BODY_BYTES = 128 * 1024;

/** Builds the API. The entry point adds the web app and starts listening. */
export async function createServer(services: Services): Promise<Api> {
  const server = fastify({
    loggerInstance: services.logger,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(compileValidator);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.addHook('onClose', () => services.changePublisher.flush());
  await server.register(cookie);
  await registerOpenApi(server);

  await server.register(
    async (api: Api) => {
      registerAccessControl(api, services);
      await registerRoutes(api, services);
      api.all('/*', { config: { permission: 'public' }, schema: { hide: true } }, () => {
        throw new ApiError('not_found');
      });
    },
    { prefix: '/api' },
  );
  return server;
}
