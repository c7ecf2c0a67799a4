import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createDataClient } from '../../../app/src/data/data-client';
import { atTime, createTask, joinTask, readSignup } from '../../support/task-fixtures';
import { useDataClients } from './use-data-clients';

const { app, signIn, launchAs } = useDataClients();

// The device's clock is wrong in every test, so each expected time also proves the correction.
const DEVICE_CLOCK_ERROR_MS = -3 * 60 * 60 * 1000;

let organiser, volunteer, task, device, client;

function setTime(instant) {
  app.clock.setNow(instant);
  vi.setSystemTime(Date.parse(instant) + DEVICE_CLOCK_ERROR_MS);
}

function enqueueAt(time, action) {
  setTime(atTime(time));
  return client.checkInQueue.enqueue({ action, signupId: task.mySignup.id, taskId: task.id });
}

async function enqueueOfflineAt(time, action) {
  device.hasNetwork.set(false);
  await enqueueAt(time, action);
  await client.checkInQueue.flush();
}

async function reconnectAt(instant) {
  setTime(instant);
  await app.advanceTo(instant);
  device.hasNetwork.set(true);
  await client.checkInQueue.flush();
}

/** Taps "I've started" while online. The phone then suspends the app, and its request, until `resumeTime`. */
async function enqueueAndSuspend(tapTime, resumeTime) {
  const fetchFromNetwork = device.fetch;
  let resumeApp;
  const resumption = new Promise((resolve) => (resumeApp = resolve));
  device.fetch = vi.fn((url, init) => resumption.then(() => fetchFromNetwork(url, init)));

  const enqueuing = enqueueAt(tapTime, 'start');
  await expect.poll(() => device.fetch).toHaveBeenCalled();
  device.isForeground.set(false);
  setTime(atTime(resumeTime));
  device.isForeground.set(true);
  resumeApp();
  await enqueuing;
}

beforeEach(async () => {
  setTime(atTime('08:00'));
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
  task = await joinTask(volunteer, await createTask(organiser));
  ({ device, client } = await launchAs(volunteer));
});

afterEach(() => vi.useRealTimers());

test('queued entries survive a restart and replay in order with corrected times', async () => {
  await enqueueOfflineAt('10:05', 'start');
  await enqueueOfflineAt('11:35', 'finish');

  client = createDataClient(device);
  await reconnectAt(atTime('18:00'));

  expect(await readSignup(volunteer, task)).toMatchObject({
    status: 'finished',
    startedAt: atTime('10:05'),
    finishedAt: atTime('11:35'),
  });
  expect(client.checkInQueue.entries.get()).toEqual([]);
});

test('an online check-in is timed by the server', async () => {
  app.clock.setNow(atTime('10:10'));

  await client.checkInQueue.enqueue({ action: 'start', signupId: task.mySignup.id, taskId: task.id });

  expect((await readSignup(volunteer, task)).startedAt).toBe(atTime('10:10'));
});

test('an online rejection is returned and not queued', async () => {
  expect(await enqueueAt('08:05', 'start')).toMatchObject({ code: 'check_in_too_early' });

  expect(client.checkInQueue.entries.get()).toEqual([]);
});

test.each(['10:45', '18:00'])(
  'an online check-in suspended until %s keeps its own time',
  async (resumeTime) => {
    await enqueueAndSuspend('10:05', resumeTime);

    expect((await readSignup(volunteer, task)).startedAt).toBe(atTime('10:05'));
  },
);

test('the rejection of a suspended check-in is kept', async () => {
  await enqueueAndSuspend('08:05', '08:10');

  expect(client.checkInQueue.entries.get()).toMatchObject([{ rejection: { code: 'check_in_too_early' } }]);
});

test('a repeated tap keeps the time of the first', async () => {
  await enqueueOfflineAt('10:05', 'start');
  await enqueueOfflineAt('10:20', 'start');

  await reconnectAt(atTime('11:00'));

  expect((await readSignup(volunteer, task)).startedAt).toBe(atTime('10:05'));
});

test('an entry whose response was lost is replayed without effect', async () => {
  const fetchFromNetwork = device.fetch;
  device.fetch = async (url, init) => {
    const response = await fetchFromNetwork(url, init);
    if (response.ok && url.endsWith('/start')) throw new TypeError('Network request failed');
    return response;
  };
  await enqueueAt('10:05', 'start');
  expect(client.checkInQueue.entries.get()).toHaveLength(1);

  device.fetch = fetchFromNetwork;
  await reconnectAt(atTime('11:00'));

  expect((await readSignup(volunteer, task)).startedAt).toBe(atTime('10:05'));
  expect(client.checkInQueue.entries.get()).toEqual([]);
});

test('a server error leaves the entry queued', async () => {
  const headers = { 'x-server-time': atTime('10:05') };
  device.fetch = async () => Response.json({ status: 503, code: 'unavailable' }, { status: 503, headers });

  expect(await enqueueAt('10:05', 'start')).toBeUndefined();

  expect(client.checkInQueue.entries.get()).toHaveLength(1);
});

test('an entry for a cancelled signup is kept as rejected', async () => {
  await organiser.post(`/api/tasks/${task.id}/cancel`);
  await enqueueOfflineAt('10:05', 'start');

  await reconnectAt(atTime('11:00'));

  expect((await readSignup(volunteer, task)).status).toBe('cancelled');
  expect(client.checkInQueue.entries.get()).toMatchObject([{ rejection: { code: 'signup_not_confirmed' } }]);
});

test('an entry older than 7 days is kept as rejected', async () => {
  await enqueueOfflineAt('10:05', 'start');

  await reconnectAt(atTime('10:05', '2027-06-20'));

  expect(client.checkInQueue.entries.get()).toMatchObject([{ rejection: { code: 'attendance_too_old' } }]);
});

test('the queue survives a forced sign-out', async () => {
  await enqueueOfflineAt('10:05', 'start');
  device.secrets.values.clear();
  await reconnectAt(atTime('11:00'));
  expect(client.session.user.get()).toBeNull();

  await signIn(client, volunteer);
  await client.checkInQueue.flush();

  expect((await readSignup(volunteer, task)).startedAt).toBe(atTime('10:05'));
});

test('the queue is not replayed for another user', async () => {
  await enqueueOfflineAt('10:05', 'start');
  await client.session.signOut();
  device.hasNetwork.set(true);

  await signIn(client, organiser);
  await client.checkInQueue.flush();

  expect(device.requests.filter((request) => request.endsWith('/start'))).toEqual([]);
  expect(client.checkInQueue.entries.get()).toHaveLength(1);
});

test('the queue stores only ids, the action and its time', async () => {
  await enqueueOfflineAt('10:05', 'start');

  expect(JSON.parse(device.storage.get('check-in-queue'))).toEqual([
    {
      action: 'start',
      at: atTime('10:05'),
      signupId: task.mySignup.id,
      taskId: task.id,
      userId: volunteer.id,
    },
  ]);
});
