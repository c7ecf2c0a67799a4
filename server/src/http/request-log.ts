import type { Api } from './api';

/** Logs the route's pattern and never the URL, whose path and query can hold a secret or a name. */
export function registerRequestLog(server: Api): void {
  server.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'Request completed',
    );
    done();
  });
}
