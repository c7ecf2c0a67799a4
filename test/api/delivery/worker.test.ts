import { fork } from 'node:child_process';
import { once } from 'node:events';
import { SEND_TIMEOUT_MS } from '@volunteer/server/adapters/create-senders';
import { MAX_SMTP_CONNECTIONS } from '@volunteer/server/adapters/smtp-sender';
import { MAX_CONCURRENT_SENDS } from '@volunteer/server/delivery/channel-consumer';
import { DeliveryError } from '@volunteer/server/delivery/delivery-error';
import { startWorker } from '@volunteer/server/delivery/worker';
import { WORKER_TIMING } from '@volunteer/server/delivery/worker-timing';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { runStatement } from '../../../dev/local-database';
import { createDueReminders, insertNotices, registerPhone } from '../../support/notice-fixtures';
import { atTime, createSignup, createTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer({ logger: pino({ level: 'silent' }) });

const TIMING = { ...WORKER_TIMING, pollIntervalMs: 20 };

const waitUntil = (isDone) => vi.waitUntil(isDone, { timeout: 50_000, interval: 20 });
const listRecipients = () => app.messages.map(({ to }) => to);

async function startTestWorker({ send = app.services.notifier.send, timing = TIMING } = {}) {
  const worker = await startWorker({ ...app.services, notifier: { ...app.services.notifier, send } }, timing);
  onTestFinished(() => worker.stop());
  return worker;
}

function waitForJob(state) {
  const query =
    'select data, extract(epoch from start_after - started_on) as delay from pgboss.job where state = $1';
  return waitUntil(async () => (await app.services.pool.query(query, [state])).rows[0]);
}

/** Makes the pending retry due now, and resolves once a worker has fetched it. */
async function skipRetryDelay() {
  const { pool } = app.services;
  await pool.query("update pgboss.job set start_after = now() where state = 'retry'");
  await waitUntil(
    async () =>
      !(await pool.query("select from pgboss.job where state = 'retry' and start_after <= now()")).rowCount,
  );
}

describe('retries', () => {
  test('a transient failure is retried 3 times with growing delays, and then recorded', async () => {
    const send = vi.fn().mockRejectedValue(new DeliveryError('transient', 'HTTP 503'));
    await insertNotices(app, [await app.createPerson()]);
    await startTestWorker({ send });

    for (const minDelaySeconds of [30, 60, 120]) {
      expect((await waitForJob('retry')).delay).toBeGreaterThanOrEqual(minDelaySeconds);
      await skipRetryDelay();
    }
    await waitForJob('completed');

    expect(send).toHaveBeenCalledTimes(4);
    expect(await app.db.selectFrom('deliveryFailures').select('reason').execute()).toEqual([
      { reason: 'HTTP 503' },
    ]);
  });

  test('a permanent failure is not retried', async () => {
    const send = vi.fn().mockRejectedValue(new DeliveryError('permanent', 'EENVELOPE 550'));
    await insertNotices(app, [await app.createPerson()]);
    await startTestWorker({ send });

    await waitForJob('completed');

    expect(send).toHaveBeenCalledTimes(1);
  });

  test('only the failed recipient of a batch is retried', async () => {
    const people = [await app.createPerson(), await app.createPerson()];
    const send = vi
      .fn(app.services.notifier.send)
      .mockRejectedValueOnce(new DeliveryError('transient', 'HTTP 429'));
    await insertNotices(app, people);
    await startTestWorker({ send });

    await waitForJob('retry');
    await skipRetryDelay();
    await app.runDueWork();

    expect(listRecipients()).toEqual([people[1].contact, people[0].contact]);
  });

  test('a reminder is dropped if its signup is cancelled before the retry', async () => {
    const volunteer = await app.createPerson();
    const signupUrl = await createSignup(
      volunteer,
      await createTask(await app.createPerson({ role: 'organiser' })),
    );
    const send = vi
      .fn(app.services.notifier.send)
      .mockRejectedValueOnce(new DeliveryError('transient', 'HTTP 503'));
    app.clock.setNow(atTime('08:00'));
    await startTestWorker({ send });
    await waitForJob('retry');

    await volunteer.post(`${signupUrl}/cancel`);
    await skipRetryDelay();
    await app.runDueWork();

    expect(listRecipients()).not.toContain(volunteer.contact);
  });

  test('a reminder is dropped if its task moves before the retry', async () => {
    const organiser = await app.createPerson({ role: 'organiser' });
    const task = await createTask(organiser);
    await createSignup(await app.createPerson(), task);
    const send = vi
      .fn(app.services.notifier.send)
      .mockRejectedValueOnce(new DeliveryError('transient', 'HTTP 503'));
    app.clock.setNow(atTime('08:00'));
    await startTestWorker({ send });
    await waitForJob('retry');

    await organiser.patch(`/api/tasks/${task.id}`, { version: task.version, startsAt: atTime('11:00') });
    await skipRetryDelay();
    await app.runDueWork();

    expect(app.messages.map(({ title }) => title)).toEqual(['Your task has a new time']);
  });

  test('a recipient that does not answer delays no later one', async () => {
    const [silentPerson, laterPerson] = [await app.createPerson(), await app.createPerson()];
    let finishSend;
    const send = vi
      .fn(app.services.notifier.send)
      .mockReturnValueOnce(new Promise((resolve) => (finishSend = resolve)));
    await insertNotices(app, [silentPerson]);
    await startTestWorker({ send });
    await waitUntil(() => send.mock.calls.length === 1);

    await insertNotices(app, [laterPerson]);
    await waitUntil(() => app.messages.length > 0);
    finishSend({});

    expect(listRecipients()).toEqual([laterPerson.contact]);
  });
});

describe('durability', () => {
  test('two workers given 1,000 due reminders send each once', async () => {
    await createDueReminders(app, 1000);

    const workers = await Promise.all([startTestWorker(), startTestWorker()]);
    await waitUntil(() => app.messages.length >= 1000);
    await Promise.all(workers.map((worker) => worker.stop()));

    expect(app.messages).toHaveLength(1000);
    expect(new Set(listRecipients()).size).toBe(1000);
  });

  test('a worker killed mid-run loses nothing', async () => {
    const timing = { ...TIMING, jobExpirySeconds: 1, retryDelaySeconds: 1, maintenanceIntervalSeconds: 1 };
    await createDueReminders(app, 150);
    const options = JSON.stringify({ databaseUrl: app.databaseUrl, now: app.clock.getNow(), timing });
    const child = fork('test/support/stalled-worker.ts', [options], { execArgv: ['--import', 'tsx'] });
    onTestFinished(() => child.kill('SIGKILL'));
    await once(child, 'message');

    child.kill('SIGKILL');
    await startTestWorker({ timing });

    await expect.poll(() => new Set(listRecipients()).size).toBe(150);
  });

  test('with the production timing, a killed worker’s jobs run again within 5 minutes', () => {
    const { jobExpirySeconds, maintenanceIntervalSeconds, retryDelaySeconds, pollIntervalMs } = WORKER_TIMING;

    const maxSeconds =
      jobExpirySeconds + 2 * maintenanceIntervalSeconds + 2 * retryDelaySeconds + pollIntervalMs / 1000;

    expect(maxSeconds).toBeLessThan(300);
  });

  test('with the production timing, a full SMTP queue times out before its jobs expire', () => {
    const maxQueueMs = (MAX_CONCURRENT_SENDS / MAX_SMTP_CONNECTIONS) * SEND_TIMEOUT_MS;

    expect(maxQueueMs).toBeLessThan(WORKER_TIMING.jobExpirySeconds * 1000);
  });

  test('a worker recovers from losing its database connections', async () => {
    const person = await app.createPerson();
    await startTestWorker();

    await runStatement(
      app.databaseUrl,
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`,
    );
    await insertNotices(app, [person]);
    await waitUntil(() => app.messages.length > 0);

    expect(listRecipients()).toEqual([person.contact]);
  });

  test('stopping waits for a send in flight and completes its job', async () => {
    let finishSend;
    await insertNotices(app, [await app.createPerson()]);
    const worker = await startTestWorker({ send: () => new Promise((resolve) => (finishSend = resolve)) });
    await waitUntil(() => finishSend);

    const stopped = worker.stop();
    finishSend({});
    await stopped;

    expect((await app.services.pool.query('select state from pgboss.job')).rows).toEqual([
      { state: 'completed' },
    ]);
  });

  test('a job holds no user id, name, contact or token', async () => {
    const person = await app.createPerson();
    await registerPhone(person);
    const [noticeId] = await insertNotices(app, [person]);
    await startTestWorker();

    const { data } = await waitForJob('completed');

    const device = await app.db.selectFrom('pushDevices').select('id').executeTakeFirst();
    expect(data).toEqual({ noticeId, channel: 'expo', deviceId: device.id });
  });
});
