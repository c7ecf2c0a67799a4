import type { FastifyBaseLogger } from 'fastify';
import type { Api } from '../http/api';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves once every request in flight has been answered. */
export async function drainServer(server: Api): Promise<void> {
  // Node closes only the keep-alive connections that are idle at the moment `close` is called.
  const timer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await server.close();
  clearInterval(timer);
}

/** Runs `shutDown` on the first SIGTERM or SIGINT, and then exits. */
export function registerShutdown(logger: FastifyBaseLogger, shutDown: () => Promise<void>): void {
  let isShuttingDown = false;

  // A terminal and npm each deliver Ctrl-C, so a repeated signal must not interrupt the drain.
  function handleSignal(signal: string) {
    if (isShuttingDown) return;
    isShuttingDown = true;
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    void shutDown().then(() => process.exit(0));
  }
  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);

  // Node's default handler prints the whole error, which can quote a database row.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
}
