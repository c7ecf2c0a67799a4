import { beforeEach, expect, test } from 'vitest';
import { ApiError } from '../../../app/src/data/api-error';
import { serializeQueryKey } from '../../../app/src/data/query-key';
import { dumpStorage } from '../../support/fake-device';
import { CLEANING_TASK, createTask, joinTask } from '../../support/task-fixtures';
import { useDataClients } from './use-data-clients';

const { app, launchAs } = useDataClients();

let device, cache, key;

/** SWR records a failure by merging `error` into the existing state. */
function recordFailure(problem) {
  cache.set(key, { ...cache.get(key), error: new ApiError(problem) });
}

beforeEach(async () => {
  const volunteer = await app.createPerson();
  const task = await joinTask(volunteer, await createTask(await app.createPerson({ role: 'organiser' })));
  const launch = await launchAs(volunteer);
  device = launch.device;
  cache = launch.client.persistedCache.cache;
  const params = { path: { id: task.id } };
  key = serializeQueryKey({ userId: volunteer.id, path: '/api/tasks/{id}', params, isPaged: false });
  cache.set(key, { data: task });
});

test('a connection failure keeps the cached address', () => {
  recordFailure({ status: 0, code: 'connection_required' });

  expect(dumpStorage(device)).toContain(CLEANING_TASK.addressPrivate);
});

test('a connection failure after a 403 does not restore the cached address', () => {
  recordFailure({ status: 403, code: 'forbidden' });
  recordFailure({ status: 0, code: 'connection_required' });

  expect(cache.get(key).data).toBeUndefined();
  expect(dumpStorage(device)).not.toContain(CLEANING_TASK.addressPrivate);
});
