import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Instant } from '@volunteer/core/time/instant';
import pg from 'pg';
import type { DevServer } from '../dev-server';
import { getSampleContact, listSamplePeople } from '../sample/sample-people';

/** Holds one directory per release, with its `dump.sql` and `manifest.json`. */
export const RELEASES_DIRECTORY = join(import.meta.dirname, '../../test/api/upgrade/releases');
const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../../server/src/db/migrations');

interface SampleRequest {
  contact: string;
  url: string;
}

/** What a release's dump contains, as that release's own code read it at `now`. */
interface ReleaseManifest {
  now: Instant;
  migrationHashes: Record<string, string>;
  rowCounts: Record<string, number>;
  replies: (SampleRequest & { body: unknown })[];
}

/** Maps each migration's file name to its SHA-256, whichever line endings the checkout has. */
export function hashMigrations(): Record<string, string> {
  return Object.fromEntries(
    readdirSync(MIGRATIONS_DIRECTORY).map((fileName) => {
      const source = readFileSync(join(MIGRATIONS_DIRECTORY, fileName), 'utf8').replaceAll('\r\n', '\n');
      return [fileName, createHash('sha256').update(source).digest('hex')];
    }),
  );
}

/** Omits empty tables and the migrator's own. */
export async function countRows(pool: pg.Pool): Promise<Record<string, number>> {
  const { rows: tables } = await pool.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public' and tablename not like 'kysely%' order by 1",
  );
  const rowCounts: Record<string, number> = {};
  for (const { name } of tables) {
    const { rowCount } = await pool.query(`select from ${pg.escapeIdentifier(name)}`);
    if (rowCount) rowCounts[name] = rowCount;
  }
  return rowCounts;
}

export async function readReplyBody(
  { server }: DevServer,
  { contact, url }: SampleRequest,
): Promise<unknown> {
  const session = await server.inject({ method: 'POST', url: '/dev/people', payload: { contact } });
  const { accessToken } = session.json<{ accessToken: string }>();
  const response = await server.inject({ url, headers: { authorization: `Bearer ${accessToken}` } });
  if (response.statusCode !== 200) throw new Error(`GET ${url} as ${contact} failed: ${response.body}`);
  return response.json();
}

/** The requests that between them read every person, task and concern of the sample community. */
async function listSampleRequests({ services: { db } }: DevServer): Promise<SampleRequest[]> {
  const tasks = await db.selectFrom('tasks').select('id').orderBy('startsAt').execute();
  const coordinatorUrls = [
    ...tasks.flatMap(({ id }) => [`/api/tasks/${id}/editable`, `/api/tasks/${id}/signups`]),
    '/api/concerns',
    '/api/feedback',
    '/api/safeguarding/contacts',
  ];
  return [
    ...listSamplePeople().flatMap(({ contact }) =>
      ['/api/me', '/api/me/dates'].map((url) => ({ contact, url })),
    ),
    ...coordinatorUrls.map((url) => ({ contact: getSampleContact('maryam'), url })),
  ];
}

/** Call after dumping the database, because the requests add sessions and audit entries. */
export async function createManifest(devServer: DevServer): Promise<ReleaseManifest> {
  const now = devServer.clock.getNow();
  const rowCounts = await countRows(devServer.services.pool);
  const replies = [];
  for (const request of await listSampleRequests(devServer)) {
    replies.push({ ...request, body: await readReplyBody(devServer, request) });
  }
  return { now, migrationHashes: hashMigrations(), rowCounts, replies };
}
