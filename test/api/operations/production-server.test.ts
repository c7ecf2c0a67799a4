import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { runStatement } from '../../../dev/local-database';
import { createInstallation } from '../../support/production-server';
import { createTestDatabase } from '../../support/test-database';

let installation;
let server;

beforeAll(async () => {
  installation = await createInstallation();
  server = await installation.startServer();
});
afterAll(() => installation.close());

test('an appointed coordinator signs in with a code sent over SMTP', async () => {
  await installation.runAdmin(['appoint-coordinator', ' First@Example.org']);
  expect((await server.signIn('first@example.org')).user.role).toBe('coordinator');
});

test('serves the web app and the API on one port', async () => {
  expect(await (await fetch(`${server.origin}/my-tasks`)).text()).toContain('<div id="root">');
  expect(await (await fetch(`${server.origin}/api/health`)).json()).toEqual({ status: 'ok' });
});

test.each([
  ['GET', '/dev'],
  ['GET', '/dev/messages'],
  ['POST', '/dev/people'],
  ['PUT', '/dev/clock'],
])('%s %s does not exist', async (method, path) => {
  expect((await fetch(server.origin + path, { method })).status).toBe(404);
});

test('the log of a sign-in holds no contact, code or token', async () => {
  const { accessToken } = await server.signIn('private@example.org');
  const [code] = /\b\d{6}\b/.exec(installation.emails.at(-1).text);
  const lastRequestId = (await fetch(`${server.origin}/api/health`)).headers.get('x-request-id');
  await expect.poll(server.getOutput).toContain(lastRequestId);
  expect(server.getOutput()).not.toMatch(new RegExp(`private@|\\b${code}\\b|${accessToken}`));
});

test('two servers migrate a new database together, then stop at its empty postcode table', async () => {
  const database = await createTestDatabase('template0');
  onTestFinished(database.drop);
  const startServer = () =>
    installation.startServer({ DATABASE_URL: database.url }).catch((error) => error.message);
  const expected = 'Server exited with code 1:\nThe postcode table is empty. Run: npm run postcodes\n';
  expect(await Promise.all([startServer(), startServer()])).toEqual([expected, expected]);
});

test('rejects a database that the dev server has used', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await runStatement(database.url, "insert into installation (purpose) values ('development')");
  await expect(installation.startServer({ DATABASE_URL: database.url })).rejects.toThrow(
    'used for development',
  );
});

test('SIGTERM lets a request in flight finish, then exits cleanly', async () => {
  const drainingServer = await installation.startServer();
  const lockHolder = new pg.Client(installation.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('begin; lock table community');
  const response = fetch(`${drainingServer.origin}/api/community`);
  const countWaiters = async () =>
    (await lockHolder.query("select from pg_locks where relation = 'community'::regclass and not granted"))
      .rowCount;
  await expect.poll(countWaiters).toBe(1);

  const exit = drainingServer.stop('SIGTERM');
  await expect.poll(drainingServer.getOutput).toContain('Shutting down');
  await lockHolder.end();

  expect((await response).status).toBe(200);
  expect((await exit).exitCode).toBe(0);
});
