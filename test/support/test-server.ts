import { addMinutes, toInstant } from '@volunteer/core/time/instant';
import { serveWebApp } from '@volunteer/server/web/serve-web-app';
import { createDevServer } from '../../dev/dev-server';
import { runDueWork } from '../../dev/run-due-work';
import { createApiClient } from './api-client';
import { clearDatabase, createMigratedDatabase, createTestDatabase } from './test-database';

/** Monday 7 June 2027, 09:00 in London. Summer time makes any confusion with UTC visible. */
export const INITIAL_NOW = '2027-06-07T08:00:00.000Z';

function createFrozenClock() {
  let now = INITIAL_NOW;
  return {
    getNow: () => now,
    setNow(instant) {
      now = toInstant(instant);
    },
  };
}

/**
 * Starts the dev server on a database of its own. Options: `webDirectory` serves a web build,
 * `environment` adds settings, and `clock`, `codeSender`, `notifier` and `logger` replace the defaults.
 * The default clock is frozen at `INITIAL_NOW`.
 */
export async function createTestServer({ webDirectory = undefined, environment = {}, ...options } = {}) {
  const database = await (process.env.TEST_TEMPLATE_DATABASE
    ? createTestDatabase()
    : createMigratedDatabase());
  const { server, services, clock, messages, close } = await createDevServer({
    clock: createFrozenClock(),
    environment: { ...environment, DATABASE_URL: database.url },
    ...options,
  });
  if (webDirectory) await serveWebApp(server, webDirectory);
  clock.setNow(INITIAL_NOW);

  const signedOut = createApiClient(server);
  let personCount = 0;

  /** Takes `role`, `contact`, any profile field, and `dbs: {covers, expiry}`. The client's token never expires. */
  async function createPerson({ dbs = undefined, ...fields } = {}) {
    personCount += 1;
    const person = {
      contact: `person${personCount}@example.org`,
      displayName: `Person ${personCount}`,
      ...fields,
    };
    const { accessToken, user } = await signedOut.post('/dev/people', person);
    if (dbs) {
      const record = {
        dbsVerified: true,
        dbsCovers: dbs.covers ?? 'both',
        dbsExpiry: dbs.expiry ?? '2030-01-01',
      };
      await services.db.updateTable('users').set(record).where('id', '=', user.id).execute();
    }
    const claims = services.accessTokens.verify(accessToken, clock.getNow());
    const getAccessToken = () => services.accessTokens.sign(claims, clock.getNow());
    return { ...createApiClient(server, getAccessToken), ...person, id: user.id, getAccessToken };
  }

  return {
    server,
    services,
    db: services.db,
    databaseUrl: database.url,
    clock,
    messages,
    signedOut,
    createPerson,
    /** Moves the clock, runs the sweep and delivers notices. `clock.setNow` only moves the clock. */
    async advanceTo(instant) {
      clock.setNow(instant);
      await runDueWork(services);
    },
    runDueWork: () => runDueWork(services),
    addClockMinutes: (minutes) => clock.setNow(addMinutes(clock.getNow(), minutes)),
    /** The kinds of the notices that `person` has received, oldest first. */
    async listNoticeKinds(person) {
      const notices = await services.db
        .selectFrom('notices')
        .select('kind')
        .where('userId', '=', person.id)
        .orderBy('id')
        .execute();
      return notices.map((notice) => notice.kind);
    },
    /** Resolves to the server's origin. */
    listen: () => server.listen({ host: '127.0.0.1', port: 0 }),
    async reset() {
      await clearDatabase(services.pool);
      clock.setNow(INITIAL_NOW);
      messages.length = 0;
      personCount = 0;
    },
    async close() {
      server.server.closeAllConnections();
      await close();
      await database.drop();
    },
  };
}
