import { userInfo } from 'node:os';
import pg from 'pg';

/** The URL of database `name` on the local PostgreSQL, honouring PGHOST, PGPORT and PGUSER. */
export function getLocalDatabaseUrl(name: string): string {
  const { PGHOST = 'localhost', PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  return `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(PGHOST)}:${PGPORT}/${name}`;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.toString();
}

/** Runs `statement` on a connection of its own. */
export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

const INVALID_CATALOG_NAME = '3D000';

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), `create database ${name}`);
  }
}
