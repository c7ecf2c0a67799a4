import { beforeEach, describe, expect, test } from 'vitest';
import { saveDbs } from '../../support/safeguarding-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  createSignup,
  createTask,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, volunteer, task;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson({ dbs: { covers: 'adults' } });
  task = await createTask(organiser, HOME_TASK);
});

function listPrivateKeys(reply) {
  return Object.keys(reply).filter((key) => key.endsWith('Private'));
}

function readTaskAt(instant) {
  app.clock.setNow(instant);
  return readTask(volunteer, task);
}

describe('no private field is shown', () => {
  test('before joining', async () => {
    expect(listPrivateKeys(await readTask(volunteer, task))).toEqual([]);
  });

  test('while a request is pending', async () => {
    const approvalTask = await createTask(organiser, { ...HOME_TASK, needsApproval: true });

    expect(listPrivateKeys(await joinTask(volunteer, approvalTask))).toEqual([]);
  });

  test('for a signup on another task', async () => {
    await joinTask(volunteer, await createTask(organiser));
    expect(listPrivateKeys(await readTask(volunteer, task))).toEqual([]);
  });

  test('for a pledge', async () => {
    const { id, items } = await createTask(organiser, ITEMS_TASK);

    expect(
      listPrivateKeys(await volunteer.put(`/api/tasks/${id}/pledges/${items[0].id}`, { quantity: 1 })),
    ).toEqual([]);
  });

  test('after cancelling', async () => {
    const signupUrl = await createSignup(volunteer, task);

    expect(listPrivateKeys(await volunteer.post(`${signupUrl}/cancel`))).toEqual([]);
  });

  test('after a no-show', async () => {
    const cleaningTask = await createTask(organiser);
    await joinTask(volunteer, cleaningTask);
    await app.advanceTo(atTime('14:00'));

    expect(listPrivateKeys(await readTask(volunteer, cleaningTask))).toEqual([]);
  });

  test('on a cancelled task, even for finished work', async () => {
    const cleaningTask = await createTask(organiser);
    const signupUrl = await createSignup(volunteer, cleaningTask);
    app.clock.setNow(atTime('10:00'));
    await volunteer.post(`${signupUrl}/start`);
    await volunteer.post(`${signupUrl}/finish`);
    await organiser.post(`/api/tasks/${cleaningTask.id}/cancel`);

    expect(listPrivateKeys(await readTask(volunteer, cleaningTask))).toEqual([]);
  });

  test('once the DBS check has expired', async () => {
    volunteer = await app.createPerson({ dbs: { expiry: '2027-06-12' } });
    await joinTask(volunteer, task);

    expect(await readTaskAt(atTime('23:59'))).toHaveProperty('addressPrivate');
    expect(listPrivateKeys(await readTaskAt(atTime('00:00', '2027-06-13')))).toEqual([]);
  });

  describe('for a finished visit', () => {
    let coordinator;

    beforeEach(async () => {
      coordinator = await app.createPerson({ role: 'coordinator' });
      const signupUrl = await createSignup(volunteer, task);
      app.clock.setNow(task.endsAt);
      await organiser.put(`${signupUrl}/attendance`, { startedAt: task.startsAt, finishedAt: task.endsAt });
    });

    test('once the DBS check no longer covers adults', async () => {
      await saveDbs(coordinator, volunteer, { covers: 'children' });

      expect(listPrivateKeys(await readTask(volunteer, task))).toEqual([]);
    });

    test('to a suspended volunteer, even by a query that skips the permission check', async () => {
      await coordinator.patch(`/api/people/${volunteer.id}`, { suspended: true });

      const values = [task.id, volunteer.id, app.clock.getNow()];
      const { rows } = await app.services.pool.query(
        'select read_task_private($1, $2, $3) as fields',
        values,
      );

      expect(rows).toEqual([{ fields: null }]);
    });
  });

  test('for finished work with children, once the DBS check no longer covers them', async () => {
    volunteer = await app.createPerson({ dbs: { covers: 'children' } });
    task = await createTask(organiser, { ...CHILDREN_TASK, needsDbs: true });
    const signupUrl = await createSignup(volunteer, task);
    await organiser.post(`${signupUrl}/approve`);
    app.clock.setNow(task.endsAt);
    await organiser.put(`${signupUrl}/attendance`, { startedAt: task.startsAt, finishedAt: task.endsAt });

    await saveDbs(await app.createPerson({ role: 'coordinator' }), volunteer, { covers: 'adults' });

    expect(listPrivateKeys(await readTask(volunteer, task))).toEqual([]);
  });

  test('from 24 hours after the slot', async () => {
    await joinTask(volunteer, task);

    expect(await readTaskAt(atTime('11:59', '2027-06-13'))).toHaveProperty('addressPrivate');
    expect(listPrivateKeys(await readTaskAt(atTime('12:00', '2027-06-13')))).toEqual([]);
  });

  test('to the organiser of another task', async () => {
    expect(listPrivateKeys(await readTask(await app.createPerson({ role: 'organiser' }), task))).toEqual([]);
  });

  test('to the organiser of an ended task, once they are demoted', async () => {
    const coordinator = await app.createPerson({ role: 'coordinator' });
    await app.advanceTo(atTime('14:00'));

    await coordinator.patch(`/api/people/${organiser.id}`, { role: 'volunteer' });

    expect(listPrivateKeys(await readTask(organiser, task))).toEqual([]);
  });

  test('in the list, even to a confirmed volunteer', async () => {
    await joinTask(volunteer, task);

    const { items } = await volunteer.get('/api/tasks');

    expect(items.map(listPrivateKeys)).toEqual([[]]);
  });
});

test('a confirmed volunteer gets the address, name and notes, with their expiry', async () => {
  expect(await joinTask(volunteer, task)).toMatchObject({
    addressPrivate: '14 Example Road',
    postcodePrivate: 'LS6 2AB',
    recipientNamePrivate: 'Mrs Sample',
    visitNotesPrivate: 'Knock loudly.',
    privateExpiresAt: atTime('12:00', '2027-06-13'),
  });
});

test('a cached copy expires with the DBS check, if that is sooner', async () => {
  volunteer = await app.createPerson({ dbs: { expiry: '2027-06-12' } });

  expect(await joinTask(volunteer, task)).toMatchObject({ privateExpiresAt: atTime('00:00', '2027-06-13') });
});

test('volunteers on a task without pairs do not get each other’s names', async () => {
  const cleaningTask = await createTask(organiser);
  await joinTask(await app.createPerson({ displayName: 'Zeynep' }), cleaningTask);
  expect(JSON.stringify(await joinTask(volunteer, cleaningTask))).not.toContain('Zeynep');
});

test('a coordinator gets the address without a signup', async () => {
  expect(await readTask(await app.createPerson({ role: 'coordinator' }), task)).toHaveProperty(
    'addressPrivate',
  );
});

describe('the recipient’s phone', () => {
  test.each([
    ['23:59', '2027-06-11', false],
    ['00:00', '2027-06-12', true],
    ['23:59', '2027-06-12', true],
    ['00:00', '2027-06-13', false],
  ])('at %s on %s is shown: %s', async (time, day, isShown) => {
    await joinTask(volunteer, task);

    expect('recipientPhonePrivate' in (await readTaskAt(atTime(time, day)))).toBe(isShown);
  });

  test('ends with a slot that ends at midnight', async () => {
    const midnight = atTime('00:00', '2027-06-13');
    task = await createTask(organiser, { ...HOME_TASK, startsAt: atTime('22:00'), endsAt: midnight });
    await joinTask(volunteer, task);

    expect(await readTaskAt(atTime('23:59'))).toHaveProperty('recipientPhonePrivate');
    expect(await readTaskAt(midnight)).not.toHaveProperty('recipientPhonePrivate');
  });

  test('lasts through both days of a slot over midnight', async () => {
    task = await createTask(organiser, {
      ...HOME_TASK,
      startsAt: atTime('22:00'),
      endsAt: atTime('00:30', '2027-06-13'),
    });
    await joinTask(volunteer, task);

    expect(await readTaskAt(atTime('21:00'))).toMatchObject({
      phoneExpiresAt: atTime('00:00', '2027-06-14'),
    });
    expect(await readTaskAt(atTime('09:00', '2027-06-13'))).toHaveProperty('recipientPhonePrivate');
  });
});

describe('the public location', () => {
  test('of a venue is its full postcode', async () => {
    expect(await readTask(volunteer, await createTask(organiser))).toMatchObject({ areaPostcode: 'LS1 3AD' });
  });

  test('is the same for two homes in one sector', async () => {
    const { areaLat, areaLng, areaName } = await createTask(organiser, {
      ...HOME_TASK,
      areaPostcode: 'LS6 2ZW',
    });

    expect(await readTask(volunteer, task)).toMatchObject({
      areaPostcode: 'LS6 2',
      areaLat,
      areaLng,
      areaName,
    });
  });
});

describe('the today block', () => {
  test('is empty more than 24 hours before the slot', async () => {
    await joinTask(volunteer, task);
    app.clock.setNow(atTime('09:59', '2027-06-11'));

    expect((await volunteer.get('/api/tasks')).today).toEqual([]);
  });

  test('omits another volunteer’s slot', async () => {
    await joinTask(await app.createPerson({ dbs: {} }), task);
    app.clock.setNow(atTime('09:00'));
    expect((await volunteer.get('/api/tasks')).today).toEqual([]);
  });

  test('omits a cancelled signup', async () => {
    await volunteer.post(`${await createSignup(volunteer, task)}/cancel`);
    app.clock.setNow(atTime('09:00'));
    expect((await volunteer.get('/api/tasks')).today).toEqual([]);
  });

  test('has the address but not the phone on the day before', async () => {
    await joinTask(volunteer, task);
    app.clock.setNow(atTime('10:00', '2027-06-11'));

    const { today } = await volunteer.get('/api/tasks');

    expect(today).toMatchObject([{ id: task.id, addressPrivate: '14 Example Road' }]);
    expect(today[0]).not.toHaveProperty('recipientPhonePrivate');
  });
});

test('a draft is hidden from volunteers', async () => {
  const draft = await createTask(organiser, { status: 'draft' });

  await expect(readTask(volunteer, draft)).rejects.toMatchObject({ status: 404 });
});
