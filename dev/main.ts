import { parseArgs } from 'node:util';
import { CommandError, getErrorMessage } from '@volunteer/server/command-error';
import { prepareDatabase } from '@volunteer/server/db/prepare-database';
import { startWorker } from '@volunteer/server/delivery/worker';
import { runCommand } from '@volunteer/server/run-command';
import { omitBlankValues, parseDatabaseUrl } from '@volunteer/server/settings';
import { startListening } from '@volunteer/server/start-listening';
import { createDevServer } from './dev-server';
import { proxyExpoDevServer } from './expo-dev-server';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './local-database';
import { seedSampleCommunity } from './sample/seed-sample-community';

function createConnectionError(cause: unknown): CommandError {
  return new CommandError(
    `Cannot use PostgreSQL: ${getErrorMessage(cause)}.\n` +
      'Start PostgreSQL, or set DATABASE_URL, for example to postgres://user:password@localhost:5432/volunteer_dev',
  );
}

async function startDevServer(): Promise<void> {
  const { values: options } = parseArgs({
    options: { empty: { type: 'boolean' }, 'server-only': { type: 'boolean' } },
  });
  const {
    PORT = '3000',
    HOST = '127.0.0.1',
    PUBLIC_URL = `http://localhost:${PORT}`,
    DATABASE_URL = getLocalDatabaseUrl(options.empty ? 'volunteer_dev_empty' : 'volunteer_dev'),
  } = omitBlankValues(process.env);
  const databaseUrl = parseDatabaseUrl({ DATABASE_URL });

  await createDatabaseIfMissing(databaseUrl).catch((error: unknown) => {
    throw createConnectionError(error);
  });
  await prepareDatabase(databaseUrl, 'development');
  const devServer = await createDevServer({
    environment: { ...process.env, PORT, HOST, PUBLIC_URL, DATABASE_URL },
    onMessage({ to, code }) {
      if (code) console.log(`Sign-in code for ${to}: ${code}`);
    },
  });
  const { server, services } = devServer;

  if (!options['server-only']) await proxyExpoDevServer(server);
  if (!options.empty) await seedSampleCommunity(devServer);
  await startWorker(services);
  await startListening(server);

  console.log(options['server-only'] ? `API: ${PUBLIC_URL}/api` : `Open ${PUBLIC_URL}`);
  console.log(`Sample people, sign-in codes and the clock: ${PUBLIC_URL}/dev`);
}

// Exiting, unlike the default response to a signal, runs the handler that stops the bundler.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

await runCommand(startDevServer);
