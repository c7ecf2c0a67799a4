// Each release adds its dump with: npm run dump-release -- <version>
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { migrateDatabase } from '@volunteer/server/db/migrate';
import { startWorker } from '@volunteer/server/delivery/worker';
import { getReport } from '@volunteer/server/reports/get-report';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDevServer } from '../../../dev/dev-server';
import {
  countRows,
  hashMigrations,
  readReplyBody,
  RELEASES_DIRECTORY,
} from '../../../dev/release-dump/release-manifest';
import { runStatement } from '../../../dev/local-database';
import { createTestDatabase } from '../../support/test-database';

describe.each(readdirSync(RELEASES_DIRECTORY))('the database of release %s', (version) => {
  const readReleaseFile = (fileName) => readFileSync(join(RELEASES_DIRECTORY, version, fileName), 'utf8');
  const manifest = JSON.parse(readReleaseFile('manifest.json'));

  async function startUpgradedServer() {
    const database = await createTestDatabase('template0');
    onTestFinished(database.drop);
    await runStatement(database.url, readReleaseFile('dump.sql'));
    const devServer = await createDevServer({ environment: { DATABASE_URL: database.url } });
    onTestFinished(devServer.close);
    await migrateDatabase(devServer.services.db);
    devServer.clock.setNow(manifest.now);
    return devServer;
  }

  test('was created by migrations that have not been edited since', () => {
    expect(hashMigrations()).toMatchObject(manifest.migrationHashes);
  });

  test('keeps every row and gives the same replies after the upgrade', async () => {
    const devServer = await startUpgradedServer();

    expect(await countRows(devServer.services.pool)).toMatchObject(manifest.rowCounts);
    for (const { body, ...request } of manifest.replies) {
      expect(await readReplyBody(devServer, request), request.url).toMatchObject(body);
    }
  });

  test('reports all of its finished work under a category after the upgrade', async () => {
    const { services } = await startUpgradedServer();

    const { totals, categories } = await getReport(services, {
      firstDay: '2026-01-01',
      lastDay: manifest.now.slice(0, 10),
    });

    expect(totals.minutesWorked).toBeGreaterThan(0);
    expect(categories.reduce((sum, { minutesWorked }) => sum + minutesWorked, 0)).toBe(totals.minutesWorked);
  });

  test('delivers its stored reminders through the job queue after the upgrade', async () => {
    const { services, clock, messages } = await startUpgradedServer();
    const reminder = await services.db
      .selectFrom('reminders')
      .selectAll()
      .orderBy('sendAt')
      .executeTakeFirstOrThrow();
    clock.setNow(reminder.sendAt);

    const worker = await startWorker(services);
    onTestFinished(worker.stop);

    await expect.poll(() => messages.map(({ data }) => data?.signupId)).toContain(reminder.signupId);
  });
});
