import { sql } from 'kysely';
import { CommandError } from '../command-error';
import type { Database } from './database';

/**
 * Records `purpose` in a new database, and throws if the database was first used for another. This keeps
 * sample people out of production, and real people away from a server that signs anyone in.
 */
export async function claimDatabase(db: Database, purpose: 'production' | 'development'): Promise<void> {
  await db
    .insertInto('installation')
    .values({ purpose })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await assertDatabasePurpose(db, purpose);
}

/** Also works before the migrations, so that a rejected database is left unchanged. */
export async function assertDatabasePurpose(
  db: Database,
  purpose: 'production' | 'development',
): Promise<void> {
  const { rows } = await sql`select where to_regclass('installation') is not null`.execute(db);
  if (rows.length === 0) return;

  const installation = await db.selectFrom('installation').select('purpose').executeTakeFirst();
  if (installation && installation.purpose !== purpose) {
    throw new CommandError(
      `DATABASE_URL names a database used for ${installation.purpose}. Set it to a separate database for ${purpose}.`,
    );
  }
}
