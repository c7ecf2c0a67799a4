import fastifyStatic from '@fastify/static';
import type { Api } from '../http/api';

/** Serves the exported web app from `directory`. Any other path is a deep link and gets `index.html`. */
export async function serveWebApp(server: Api, directory: string): Promise<void> {
  await server.register(fastifyStatic, { root: directory, preCompressed: true });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
}
