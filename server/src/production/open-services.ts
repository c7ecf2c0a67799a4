import { createSenders } from '../adapters/create-senders';
import { createPostcodeGeocoder } from '../adapters/postcode-geocoder';
import { systemClock as clock } from '../adapters/system-clock';
import { assertDatabasePurpose, claimDatabase } from '../db/claim-database';
import { createDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { createMaintenancePool, createPool } from '../db/pool';
import { createLogger } from '../logger';
import { createServices } from '../services';
import type { Settings } from '../settings';

async function prepareDatabase(databaseUrl: string): Promise<void> {
  const pool = createMaintenancePool(databaseUrl);
  const db = createDatabase(pool);
  try {
    await assertDatabasePurpose(db, 'production');
    await migrateDatabase(db);
    await claimDatabase(db, 'production');
  } finally {
    await pool.end();
  }
}

/** Migrates the database and connects the real adapters, for the server and the admin commands. */
export async function openServices(settings: Settings) {
  await prepareDatabase(settings.DATABASE_URL);

  const logger = createLogger();
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const db = createDatabase(pool);
  const { close: closeSenders, ...senders } = createSenders({ settings, db, clock, logger });
  const services = createServices({
    settings,
    logger,
    pool,
    db,
    clock,
    geocoder: createPostcodeGeocoder(db),
    ...senders,
  });

  async function closeServices(): Promise<void> {
    await services.changePublisher.flush();
    await closeSenders();
    await pool.end();
  }
  return { services, closeServices };
}
