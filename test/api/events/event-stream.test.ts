import {
  createEventHub,
  MAX_STREAMS_PER_SERVER,
  MAX_STREAMS_PER_USER,
} from '@volunteer/server/events/event-hub';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { openEventStream } from '../../support/event-stream';
import { createTask, HOME_TASK, joinTask } from '../../support/task-fixtures';
import { createTestServer } from '../../support/test-server';
import { useTestServer } from '../../support/use-test-server';

const RESYNC_EVENT = { event: 'resync', taskId: null };

const app = useTestServer();
let origin, organiser;

beforeAll(async () => {
  origin = await app.listen();
});

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
});

async function openStream(person) {
  const stream = await openEventStream(origin, person);
  onTestFinished(stream.close);
  return stream;
}

function expectChangeEvent(stream, task) {
  return expect.poll(() => stream.events).toContainEqual({ event: 'change', taskId: task.id });
}

describe('events', () => {
  test('start with a resync, on a response that proxies must not buffer', async () => {
    const { response, events } = await openStream(organiser);

    expect(response.headers.get('content-type')).toBe('text/event-stream; charset=utf-8');
    expect(response.headers.get('x-accel-buffering')).toBe('no');
    await expect.poll(() => events).toEqual([RESYNC_EVENT]);
  });

  test('tell an organiser of a signup to their task', async () => {
    const task = await createTask(organiser);
    await app.services.changePublisher.flush();
    const stream = await openStream(organiser);

    await joinTask(await app.createPerson(), task);

    await expectChangeEvent(stream, task);
  });

  test('tell a coordinator of any task, by its id alone', async () => {
    const task = await createTask(organiser, HOME_TASK);
    const stream = await openStream(await app.createPerson({ role: 'coordinator' }));

    await joinTask(await app.createPerson({ dbs: {} }), task);

    await expectChangeEvent(stream, task);
  });

  test('leave out the tasks of other organisers', async () => {
    const otherTask = await createTask(await app.createPerson({ role: 'organiser' }));
    const ownTask = await createTask(organiser);
    await app.services.changePublisher.flush();
    const stream = await openStream(organiser);

    await joinTask(await app.createPerson(), otherTask);
    await app.services.changePublisher.flush();
    await joinTask(await app.createPerson(), ownTask);

    await expectChangeEvent(stream, ownTask);
    expect(stream.events.map((event) => event.taskId)).not.toContain(otherTask.id);
  });

  test('leave out a rejected join', async () => {
    const homeTask = await createTask(organiser, HOME_TASK);
    const task = await createTask(organiser);
    const volunteer = await app.createPerson();
    await app.services.changePublisher.flush();
    const stream = await openStream(organiser);

    await expect(joinTask(volunteer, homeTask)).rejects.toMatchObject({ code: 'dbs_required' });
    await app.services.changePublisher.flush();
    await joinTask(volunteer, task);

    await expectChangeEvent(stream, task);
    expect(stream.events.map((event) => event.taskId)).not.toContain(homeTask.id);
  });

  test('resync and resume after the LISTEN connection is cut', async () => {
    const task = await createTask(organiser);
    await app.services.changePublisher.flush();
    const stream = await openStream(organiser);

    await app.services.pool.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = 'change-listener' and datname = current_database()`);
    await expect.poll(() => stream.events.filter(({ event }) => event === 'resync')).toHaveLength(2);
    await joinTask(await app.createPerson(), task);

    await expectChangeEvent(stream, task);
  });
});

describe('a stream', () => {
  const updateOrganiser = (fields) =>
    app.db.updateTable('users').set(fields).where('id', '=', organiser.id).execute();

  test.each([
    ['its user signs out', () => organiser.post('/api/auth/sign-out')],
    ['its session expires', () => app.clock.setNow('2028-01-01T00:00:00Z')],
    ['its user is suspended', () => updateOrganiser({ suspended: true })],
    ['its user is demoted', () => updateOrganiser({ role: 'volunteer' })],
  ])('ends when %s', async (_cause, revokeAccess) => {
    const stream = await openStream(organiser);

    await revokeAccess();

    expect(stream.response.status).toBe(200);
    await expect(stream.ended).resolves.toBeUndefined();
  });

  test('ends when the server closes', async () => {
    const otherApp = await createTestServer();
    onTestFinished(otherApp.close);
    const stream = await openEventStream(
      await otherApp.listen(),
      await otherApp.createPerson({ role: 'organiser' }),
    );

    await otherApp.server.close();

    await expect(stream.ended).resolves.toBeUndefined();
  });
});

describe('the limit on open streams', () => {
  function openMaxStreams(person) {
    return Promise.all(Array.from({ length: MAX_STREAMS_PER_USER }, () => openStream(person)));
  }

  test('rejects one more for the same user', async () => {
    await openMaxStreams(organiser);

    await expect(organiser.get('/api/events')).rejects.toMatchObject({
      status: 429,
      code: 'too_many_streams',
    });
  });

  test('stops counting a stream once its client disconnects', async () => {
    const [stream] = await openMaxStreams(organiser);

    stream.close();

    await expect.poll(async () => (await openStream(organiser)).response.status).toBe(200);
  });

  test('rejects one more for the same server', async () => {
    const hub = createEventHub(app.services);
    onTestFinished(() => hub.close());
    const createViewer = () => ({
      id: crypto.randomUUID(),
      sessionId: crypto.randomUUID(),
      role: 'organiser',
    });
    for (let index = 0; index < MAX_STREAMS_PER_SERVER; index += 1) await hub.openStream(createViewer());

    await expect(hub.openStream(createViewer())).rejects.toMatchObject({ code: 'too_many_streams' });
  });
});
