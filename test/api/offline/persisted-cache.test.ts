import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { reconcileWithOverview, reconcileWithTask } from '../../../app/src/data/cached-tasks';
import { createDataClient } from '../../../app/src/data/data-client';
import { fetchQuery, serializeQueryKey } from '../../../app/src/data/query-key';
import { dumpStorage } from '../../support/fake-device';
import { atTime, createTask, getTaskHours, HOME_TASK, joinTask, readTask } from '../../support/task-fixtures';
import { useDataClients } from './use-data-clients';

const { app, launchAs } = useDataClients();

const ADDRESS = HOME_TASK.addressPrivate;
const PHONE_DIGITS = '900123';

let organiser, volunteer, task, device, client;

function createKey(path, params = {}) {
  return serializeQueryKey({ userId: client.session.user.get().id, path, params, isPaged: false });
}

async function cacheQuery(path, params = {}) {
  client.persistedCache.cache.set(createKey(path, params), {
    data: await fetchQuery(client.api, path, params),
  });
}

const cacheTask = ({ id }) => cacheQuery('/api/tasks/{id}', { path: { id } });

async function reconcileWithPath(path) {
  const overview = await volunteer.get(path);
  client.persistedCache.updatePersistedTasks((copy) =>
    reconcileWithOverview(copy, overview, app.clock.getNow()),
  );
}

function restartAt(instant) {
  vi.setSystemTime(instant);
  client = createDataClient(device);
}

async function joinLaterTask() {
  const times = getTaskHours('2027-06-19');
  return joinTask(volunteer, await createTask(organiser, times));
}

beforeEach(async () => {
  app.clock.setNow(atTime('08:00'));
  vi.setSystemTime(atTime('08:00'));
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson({ dbs: {} });
  task = await joinTask(volunteer, await createTask(organiser, HOME_TASK));
  ({ device, client } = await launchAs(volunteer));
  await cacheTask(task);
  await cacheQuery('/api/me/tasks');
});

afterEach(() => vi.useRealTimers());

test("a restart on the day restores the address and the recipient's phone", () => {
  restartAt(atTime('23:59'));

  const [todayTask] = client.persistedCache.cache.get(createKey('/api/me/tasks')).data.today;
  expect(todayTask.addressPrivate).toBe(ADDRESS);
  expect(todayTask.recipientPhonePrivate).toContain(PHONE_DIGITS);
});

test("the recipient's phone is erased at London midnight", () => {
  restartAt(atTime('00:00', '2027-06-13'));

  expect(dumpStorage(device)).not.toContain(PHONE_DIGITS);
  expect(dumpStorage(device)).toContain(ADDRESS);
});

test('every private field is erased 24 hours after the slot', () => {
  restartAt(atTime('12:00', '2027-06-13'));

  expect(dumpStorage(device)).not.toContain('Private');
  expect(dumpStorage(device)).toContain(HOME_TASK.title);
});

test('signing out erases the cache and the profile', async () => {
  await client.session.signOut();

  expect(dumpStorage(device)).not.toContain(HOME_TASK.title);
  expect(dumpStorage(device)).not.toContain(volunteer.id);
});

test("an organiser's view of their task is not stored", async () => {
  ({ device, client } = await launchAs(organiser));

  await cacheTask(task);
  await cacheQuery('/api/tasks/{id}/signups', { path: { id: task.id } });

  expect(dumpStorage(device)).not.toContain(task.id);
});

test('browsing many tasks bounds the cache and never evicts a joined task', () => {
  for (let index = 0; index < 100; index++) {
    const id = `browsed-${index}`;
    client.persistedCache.cache.set(createKey('/api/tasks/{id}', { path: { id } }), {
      data: { id, mySignup: null },
    });
  }

  restartAt(atTime('09:00'));

  const keys = [...client.persistedCache.cache.keys()];
  expect(keys).toContain(createKey('/api/tasks/{id}', { path: { id: task.id } }));
  expect(keys.filter((key) => key.includes('browsed'))).toHaveLength(40);
});

test.each(['/api/tasks', '/api/me/tasks'])(
  'a cancellation seen in %s erases every copy of the address',
  async (path) => {
    await organiser.post(`/api/tasks/${task.id}/cancel`);

    await reconcileWithPath(path);

    expect(dumpStorage(device)).not.toContain(ADDRESS);
  },
);

test('a cancellation seen in the task erases every copy of the address', async () => {
  await organiser.post(`/api/tasks/${task.id}/cancel`);
  const freshTask = await readTask(volunteer, task);

  client.persistedCache.updatePersistedTasks((copy) => reconcileWithTask(copy, freshTask));

  expect(dumpStorage(device)).not.toContain(ADDRESS);
});

test("the cancellation of next week's task erases only its own address", async () => {
  const laterTask = await joinLaterTask();
  await cacheTask(laterTask);
  await organiser.post(`/api/tasks/${laterTask.id}/cancel`);

  await reconcileWithPath('/api/me/tasks');

  expect(dumpStorage(device)).not.toContain(laterTask.addressPrivate);
  expect(dumpStorage(device)).toContain(ADDRESS);
});

test.each(['/api/tasks', '/api/me/tasks'])(
  "fetching %s keeps the address of next week's task",
  async (path) => {
    const laterTask = await joinLaterTask();
    await cacheTask(laterTask);

    await reconcileWithPath(path);

    expect(dumpStorage(device)).toContain(laterTask.addressPrivate);
  },
);
