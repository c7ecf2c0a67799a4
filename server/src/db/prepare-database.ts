import { sql } from 'kysely';
import { CommandError } from '../command-error';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';
import { createMaintenancePool } from './pool';

type Purpose = 'production' | 'development';

async function assertPurpose(db: Database, purpose: Purpose): Promise<void> {
  const { rows } = await sql`select where to_regclass('installation') is not null`.execute(db);
  if (rows.length === 0) return;

  const installation = await db.selectFrom('installation').select('purpose').executeTakeFirst();
  if (installation && installation.purpose !== purpose) {
    throw new CommandError(
      `DATABASE_URL names a database used for ${installation.purpose}. Set it to a separate database for ${purpose}.`,
    );
  }
}

async function recordPurpose(db: Database, purpose: Purpose): Promise<void> {
  await db
    .insertInto('installation')
    .values({ purpose })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // A server that started concurrently may have recorded the other purpose.
  await assertPurpose(db, purpose);
}

/**
 * Migrates the database, unless it was first used for another `purpose`. That keeps sample people out of
 * production, and real people away from a server that signs anyone in.
 */
export async function prepareDatabase(databaseUrl: string, purpose: Purpose): Promise<void> {
  const pool = createMaintenancePool(databaseUrl);
  const db = createDatabase(pool);
  try {
    await assertPurpose(db, purpose);
    await migrateDatabase(db);
    await recordPurpose(db, purpose);
  } finally {
    await pool.end();
  }
}
