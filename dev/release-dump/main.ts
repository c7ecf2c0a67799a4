// Stores the sample community at the current schema, for test/api/upgrade. Needs pg_dump on PATH.
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CommandError } from '@volunteer/server/command-error';
import { migrateDatabase } from '@volunteer/server/db/migrate';
import { startDeliveryQueue } from '@volunteer/server/delivery/delivery-queue';
import { WORKER_TIMING } from '@volunteer/server/delivery/worker-timing';
import { runCommand } from '@volunteer/server/run-command';
import { createDevServer, type DevServer } from '../dev-server';
import { getLocalDatabaseUrl, replaceDatabaseName, runStatement } from '../local-database';
import { seedSampleCommunity } from '../sample/seed-sample-community';
import { createManifest, RELEASES_DIRECTORY } from './release-manifest';

/** psql's meta-commands, and a setting that PostgreSQL 16 and earlier lack. */
const NON_PORTABLE_LINES = /^(\\(un)?restrict |SET transaction_timeout ).*\n/gm;

function dumpDatabase(databaseUrl: string): string {
  const options = ['--no-owner', '--no-privileges', '--rows-per-insert=1000', `--dbname=${databaseUrl}`];
  return execFileSync('pg_dump', options, { encoding: 'utf8' }).replace(NON_PORTABLE_LINES, '');
}

async function writeRelease(devServer: DevServer, outputDirectory: string): Promise<void> {
  const { services } = devServer;
  await migrateDatabase(services.db);
  // pg-boss has a schema of its own, which its later versions must also be able to upgrade.
  const queue = await startDeliveryQueue(services, WORKER_TIMING);
  await queue.stop();
  await seedSampleCommunity(devServer);

  const dump = dumpDatabase(services.settings.DATABASE_URL);
  const manifest = await createManifest(devServer);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(join(outputDirectory, 'dump.sql'), dump);
  writeFileSync(join(outputDirectory, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
  console.log(`Wrote ${outputDirectory}`);
}

await runCommand(async () => {
  const version = process.argv[2] ?? '';
  if (!/^\d+\.\d+\.\d+$/.test(version)) throw new CommandError('Usage: npm run dump-release -- 1.2.0');

  const adminUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? getLocalDatabaseUrl('postgres'),
    'postgres',
  );
  const databaseName = `volunteer_dump_${randomBytes(6).toString('hex')}`;
  const devServer = await createDevServer({
    environment: { DATABASE_URL: replaceDatabaseName(adminUrl, databaseName) },
  });
  await runStatement(adminUrl, `create database ${databaseName} template template0`);
  try {
    await writeRelease(devServer, join(RELEASES_DIRECTORY, version));
  } finally {
    await devServer.close();
    await runStatement(adminUrl, `drop database ${databaseName} with (force)`);
  }
});
