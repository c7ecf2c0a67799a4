import { createSenders } from '../adapters/create-senders';
import { createPostcodeGeocoder } from '../adapters/postcode-geocoder';
import { systemClock as clock } from '../adapters/system-clock';
import { createDatabase } from '../db/database';
import { createPool } from '../db/pool';
import { prepareDatabase } from '../db/prepare-database';
import { createLogger } from '../logger';
import { createServices } from '../services';
import type { Settings } from '../settings';

/** Migrates the database and connects the real adapters, for the server and the admin commands. */
export async function openServices(settings: Settings) {
  await prepareDatabase(settings.DATABASE_URL, 'production');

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
    createGeocoder: createPostcodeGeocoder,
    ...senders,
  });

  async function closeServices(): Promise<void> {
    await services.changePublisher.flush();
    await closeSenders();
    await pool.end();
  }
  return { services, closeServices };
}
