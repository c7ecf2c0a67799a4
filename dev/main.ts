import { parseArgs } from 'node:util';
import { assertDatabasePurpose, claimDatabase } from '@volunteer/server/db/claim-database';
import { migrateDatabase } from '@volunteer/server/db/migrate';
import { startWorker } from '@volunteer/server/delivery/worker';
import { createDevServer } from './dev-server';
import { proxyExpoDevServer } from './expo-dev-server';
import { createDatabaseIfMissing, getLocalDatabaseUrl } from './local-database';
import { seedSampleCommunity } from './sample/seed-sample-community';

async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL: ${message || String(code)}.\n` +
        'Start PostgreSQL, or set DATABASE_URL, for example to postgres://user:password@localhost:5432/volunteer_dev',
    );
  }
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
  } = process.env;

  await prepareDatabase(DATABASE_URL);
  const devServer = await createDevServer({
    environment: { ...process.env, PORT, HOST, PUBLIC_URL, DATABASE_URL },
    onMessage({ to, code }) {
      if (code) console.log(`Sign-in code for ${to}: ${code}`);
    },
  });
  const { server, services } = devServer;
  await assertDatabasePurpose(services.db, 'development');
  await migrateDatabase(services.db);
  await claimDatabase(services.db, 'development');

  if (!options['server-only']) await proxyExpoDevServer(server);
  if (!options.empty) await seedSampleCommunity(devServer);
  await startWorker(services);
  await server.listen({ host: HOST, port: services.settings.PORT });

  console.log(options['server-only'] ? `API: ${PUBLIC_URL}/api` : `Open ${PUBLIC_URL}`);
  console.log(`Sample people, sign-in codes and the clock: ${PUBLIC_URL}/dev`);
}

// Exiting, unlike the default response to a signal, runs the handler that stops the bundler.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

try {
  await startDevServer();
} catch (error) {
  console.error(error instanceof Error && !error.cause ? error.message : error);
  process.exit(1);
}
