import { randomBytes } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { createDatabase } from '@volunteer/server/db/database';
import { migrateDatabase } from '@volunteer/server/db/migrate';
import { createPool } from '@volunteer/server/db/pool';
import { getLocalDatabaseUrl, replaceDatabaseName, runStatement } from '../../dev/local-database';

const IDLE_POLL_INTERVAL_MS = 5;

/** Tests use only the server that DATABASE_URL names, never its database. */
const adminUrl = replaceDatabaseName(process.env.DATABASE_URL ?? getLocalDatabaseUrl('postgres'), 'postgres');

/** Creates a database with a random name: a copy of the run's migrated template, unless told otherwise. */
export async function createTestDatabase(template = process.env.TEST_TEMPLATE_DATABASE) {
  const name = `volunteer_test_${randomBytes(6).toString('hex')}`;
  await runStatement(adminUrl, `create database ${name} template ${template}`);
  // No test crashes PostgreSQL itself, so commits need not wait for the disk.
  await runStatement(adminUrl, `alter database ${name} set synchronous_commit = off`);
  return {
    name,
    url: replaceDatabaseName(adminUrl, name),
    drop: () => runStatement(adminUrl, `drop database ${name} with (force)`),
  };
}

export async function createMigratedDatabase() {
  const database = await createTestDatabase('template0');
  const pool = createPool(database.url);
  try {
    await migrateDatabase(createDatabase(pool));
  } finally {
    await pool.end();
  }
  return database;
}

/** Deletes every row, which is much quicker than truncating or cloning for tables this small. */
export async function clearDatabase(pool) {
  // A request that outlived the previous test could deadlock with the deletion, or write after it.
  while (pool.idleCount < pool.totalCount) await delay(IDLE_POLL_INTERVAL_MS);
  const { rows } = await pool.query(`
    select format('delete from %I.%I;', schemaname, tablename) as statement from pg_tables
    where (schemaname = 'public' and tablename not like 'kysely%')
      or (schemaname = 'pgboss' and tablename in ('job', 'archive'))
    order by tablename <> 'tasks'`);
  // The setting permits deleting from the append-only tables.
  await pool.query(`set local app.retention = 'on'; ${rows.map((row) => row.statement).join('')}`);
}
