import { Migrator, sql } from 'kysely';
import { CommandError } from '../command-error';
import type { Database } from './database';
import { accountsMigration } from './migrations/001-accounts';
import { tasksMigration } from './migrations/002-tasks';
import { signupsMigration } from './migrations/003-signups';
import { disclosureMigration } from './migrations/004-disclosure';
import { postcodesMigration } from './migrations/005-postcodes';
import { deliveryMigration } from './migrations/006-delivery';
import { safeguardingMigration } from './migrations/007-safeguarding';
import { outreachMigration } from './migrations/008-outreach';
import { communityMigration } from './migrations/009-community';
import { reportsMigration } from './migrations/010-reports';
import { coveringIndexesMigration } from './migrations/011-covering-indexes';
import { dropOffTranslationsMigration } from './migrations/012-drop-off-translations';
import { pageIndexesMigration } from './migrations/013-page-indexes';
import { venueIndexMigration } from './migrations/014-venue-index';
import { workCategoryMigration } from './migrations/015-work-category';
import { subsetMaskMigration } from './migrations/016-subset-mask';

// A released migration never changes: append a new one.
const MIGRATION_SCRIPTS = {
  '001-accounts': accountsMigration,
  '002-tasks': tasksMigration,
  '003-signups': signupsMigration,
  '004-disclosure': disclosureMigration,
  '005-postcodes': postcodesMigration,
  '006-delivery': deliveryMigration,
  '007-safeguarding': safeguardingMigration,
  '008-outreach': outreachMigration,
  '009-community': communityMigration,
  '010-reports': reportsMigration,
  '011-covering-indexes': coveringIndexesMigration,
  '012-drop-off-translations': dropOffTranslationsMigration,
  '013-page-indexes': pageIndexesMigration,
  '014-venue-index': venueIndexMigration,
  '015-work-category': workCategoryMigration,
  '016-subset-mask': subsetMaskMigration,
};

/** Applies pending migrations in one transaction, under a lock that makes concurrent starts safe. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_SCRIPTS).map(([name, script]) => [
      name,
      {
        async up(transaction: Database) {
          await sql.raw(script).execute(transaction);
        },
      },
    ]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new CommandError('Database migration failed', { cause: error });
}
