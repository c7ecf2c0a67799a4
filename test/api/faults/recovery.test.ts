import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../../support/database-proxy';
import { createProductionCommunity, joinWithPledge, postJson } from './production-community';

const CLIENT_COUNT = 30;
const ACKNOWLEDGEMENTS_BEFORE_FAULT = 40;

let community;

beforeEach(async () => {
  community = await createProductionCommunity();
});

/**
 * Sends concurrent joins and calls `injectFault` while they are in flight. Each client stops at its first
 * failure. The joins go to several tasks, so that several transactions are open at the moment of the fault.
 */
async function joinUntilFault(server, injectFault) {
  const tasks = await Promise.all(Array.from({ length: 8 }, () => community.createTask(server, 1000)));
  const remainingJoins = community.volunteers.map((volunteer, index) => ({
    volunteer,
    task: tasks[index % 8],
  }));
  const acknowledgedJoins = [];

  async function runClient() {
    for (;;) {
      const join = remainingJoins.pop();
      const response = await joinWithPledge(server, join.volunteer, join.task).catch(() => null);
      if (response?.status !== 200) return { ...join, response };
      acknowledgedJoins.push(join);
      if (acknowledgedJoins.length === ACKNOWLEDGEMENTS_BEFORE_FAULT) injectFault();
    }
  }
  const failedJoins = await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  return { acknowledgedJoins, failedJoins };
}

function listVolunteerIds(joins) {
  return joins.map(({ volunteer }) => volunteer.id).sort();
}

/** Asserts that no acknowledged join is lost, none is partial, and retrying the others duplicates nothing. */
async function expectDurableJoins(server, { acknowledgedJoins, failedJoins }) {
  const storedIds = await community.listUserIds('signups');
  expect(storedIds).toEqual(expect.arrayContaining(listVolunteerIds(acknowledgedJoins)));
  expect(await community.listUserIds('pledges')).toEqual(storedIds);
  expect(await community.listViolations()).toEqual([]);

  await Promise.all(failedJoins.map(({ volunteer, task }) => joinWithPledge(server, volunteer, task)));
  const expectedIds = listVolunteerIds([...acknowledgedJoins, ...failedJoins]);
  expect(await community.listUserIds('signups')).toEqual(expectedIds);
  expect(await community.listUserIds('pledges')).toEqual(expectedIds);
}

function expectEmailTo({ contact }) {
  const listRecipients = () => community.installation.emails.map(({ to }) => to[0].address);
  return expect.poll(listRecipients).toContain(contact);
}

test('SIGKILL under load loses no acknowledged write and leaves none partial', async () => {
  const server = await community.installation.startServer();

  const joins = await joinUntilFault(server, () => server.stop('SIGKILL'));

  await expectDurableJoins(await community.installation.startServer(), joins);
});

test('a notice that was in the outbox at SIGKILL is delivered after the restart', async () => {
  const { installation, pool, organiser, volunteers } = community;
  const server = await installation.startServer();
  const task = await community.createTask(server, 1);
  await joinWithPledge(server, volunteers[0], task);
  // The lock keeps the first server from moving the notice to the job queue.
  await pool.query('begin; lock table pgboss.job');
  await postJson(server, organiser, `/api/tasks/${task.id}/cancel`);

  await server.stop('SIGKILL');
  await pool.query('rollback');
  expect(installation.emails).toEqual([]);
  await installation.startServer();

  await expectEmailTo(volunteers[0]);
});

describe('database connections cut under load', () => {
  let proxy, server;

  beforeEach(async () => {
    proxy = await startDatabaseProxy(community.installation.databaseUrl);
    onTestFinished(proxy.close);
    server = await community.installation.startServer({ DATABASE_URL: proxy.url });
  });

  async function restoreConnections() {
    proxy.restore();
    await expect.poll(async () => (await fetch(`${server.origin}/api/health`)).status).toBe(200);
  }

  test('every request that fails meanwhile gets 503', async () => {
    const { failedJoins } = await joinUntilFault(server, proxy.disconnect);

    const expectedJoin = { response: { status: 503, body: { code: 'service_unavailable' } } };
    expect(failedJoins).toMatchObject(Array(CLIENT_COUNT).fill(expectedJoin));
  });

  test('no acknowledged write is lost and none is partial', async () => {
    const joins = await joinUntilFault(server, proxy.disconnect);

    await restoreConnections();

    await expectDurableJoins(server, joins);
  });

  test('an open stream and the delivery jobs recover unaided', async () => {
    const events = await community.collectEvents(server);
    const { acknowledgedJoins } = await joinUntilFault(server, proxy.disconnect);
    const [{ volunteer, task }] = acknowledgedJoins;
    events.length = 0;
    await restoreConnections();
    await expect.poll(() => events).toContainEqual({ event: 'resync', taskId: null });
    events.length = 0;

    await postJson(server, community.organiser, `/api/tasks/${task.id}/cancel`);

    await expect.poll(() => events).toContainEqual({ event: 'change', taskId: task.id });
    await expectEmailTo(volunteer);
  });
});
