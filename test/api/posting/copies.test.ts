import { addDays } from '@volunteer/core/time/london';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  atTime,
  CHILDREN_TASK,
  createTask,
  getTaskHours,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
  readTask,
  TASK_DAY,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';
import { copyTask, listOwnTasks } from './posting-requests';

const app = useTestServer();
let organiser;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
});

function listFollowingDays(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(TASK_DAY, index + 1));
}

describe('a copy', () => {
  test('has the private details and the sector of a home task', async () => {
    const [copy] = await copyTask(organiser, await createTask(organiser, HOME_TASK), ['2027-06-19']);

    expect(await readTask(organiser, copy)).toMatchObject({
      startsAt: atTime('10:00', '2027-06-19'),
      atHome: true,
      areaPostcode: 'LS6 2',
      addressPrivate: '14 Example Road',
    });
  });

  test('of another organiser’s task omits their contact', async () => {
    const coordinator = await app.createPerson({ role: 'coordinator' });
    const task = await createTask(organiser, { organiserContactPrivate: 'omar@example.org' });

    const [copy] = await copyTask(coordinator, task, ['2027-06-19']);

    expect(await readTask(coordinator, copy)).not.toHaveProperty('organiserContactPrivate');
  });

  test('has no signups or pledges', async () => {
    const task = await createTask(organiser, ITEMS_TASK);
    const volunteer = await app.createPerson();
    await joinTask(volunteer, task);
    await pledgeFirstItem(volunteer, task, 2);

    expect(await copyTask(organiser, task, ['2027-06-19'])).toMatchObject([
      { placesLeft: 2, itemsRemaining: 3 },
    ]);
  });

  test('can have its own hours', async () => {
    const days = [{ day: '2027-06-13', startTime: '18:05', endTime: '20:00' }];

    expect(await copyTask(organiser, await createTask(organiser), days)).toMatchObject([
      getTaskHours('2027-06-13', '18:05', '20:00'),
    ]);
  });

  test('of a draft is a draft', async () => {
    const draft = await createTask(organiser, { status: 'draft' });

    expect(await copyTask(organiser, draft, ['2027-06-19'])).toMatchObject([{ status: 'draft' }]);
  });

  test('of a task that is done is open', async () => {
    const task = await createTask(organiser);
    await app.advanceTo(atTime('14:00'));

    expect(await copyTask(organiser, task, ['2027-06-19'])).toMatchObject([{ status: 'open' }]);
  });

  test('of a home task is rejected once its details are erased', async () => {
    const task = await createTask(organiser, HOME_TASK);
    await app.db.updateTable('taskPrivate').set({ postcode: null, address: null }).execute();

    await expect(copyTask(organiser, task, ['2027-08-01'])).rejects.toMatchObject({
      code: 'home_details_erased',
    });
  });
});

describe('repeating', () => {
  test('saves 100 days', async () => {
    expect(
      await copyTask(organiser, await createTask(organiser, ITEMS_TASK), listFollowingDays(100)),
    ).toHaveLength(100);
  });

  test('rejects 101 days', async () => {
    await expect(
      copyTask(organiser, await createTask(organiser), listFollowingDays(101)),
    ).rejects.toMatchObject({ code: 'too_many_entries' });
  });

  test('saves nothing if one day is invalid', async () => {
    const task = await createTask(organiser);

    await expect(copyTask(organiser, task, ['2027-06-19', '2027-06-01'])).rejects.toMatchObject({
      code: 'time_in_past',
      field: 'days.1',
    });
    expect(await listOwnTasks(organiser)).toMatchObject([{ id: task.id, seriesId: null }]);
  });

  test('gives a retry the same tasks', async () => {
    const task = await createTask(organiser);

    const [first, second] = await Promise.all(
      [1, 2].map(() => copyTask(organiser, task, listFollowingDays(2))),
    );

    expect(second).toEqual(first);
    expect(await listOwnTasks(organiser)).toHaveLength(3);
  });

  test('warns coordinators once if the lead’s DBS check expires during the series', async () => {
    const coordinator = await app.createPerson({ role: 'coordinator' });
    const lead = await app.createPerson({ role: 'organiser', dbs: { expiry: '2027-06-14' } });

    await copyTask(lead, await createTask(lead, CHILDREN_TASK), listFollowingDays(5));

    expect(await app.listNoticeKinds(coordinator)).toEqual(['lead_unchecked']);
  });
});

describe('the wall clock', () => {
  beforeEach(() => {
    app.clock.setNow('2027-03-01T09:00:00Z');
  });

  function createWinterTask(startTime, endTime, endDay = '2027-03-20') {
    return createTask(organiser, {
      startsAt: atTime(startTime, '2027-03-20'),
      endsAt: atTime(endTime, endDay),
    });
  }

  test('is kept across both clock changes', async () => {
    const days = ['2027-03-27', '2027-03-28', '2027-10-30', '2027-10-31'];

    const copies = await copyTask(organiser, await createWinterTask('10:00', '12:00'), days);

    expect(copies.map((copy) => copy.startsAt)).toEqual([
      '2027-03-27T10:00:00.000Z',
      '2027-03-28T09:00:00.000Z',
      '2027-10-30T09:00:00.000Z',
      '2027-10-31T10:00:00.000Z',
    ]);
  });

  test('sets the end of a task over midnight, on the short night and the long night', async () => {
    const task = await createWinterTask('22:00', '03:00', '2027-03-21');

    expect(await copyTask(organiser, task, ['2027-03-27', '2027-10-30'])).toMatchObject([
      { startsAt: '2027-03-27T22:00:00.000Z', endsAt: '2027-03-28T02:00:00.000Z' },
      { startsAt: '2027-10-30T21:00:00.000Z', endsAt: '2027-10-31T03:00:00.000Z' },
    ]);
  });

  test('keeps an end at exactly midnight', async () => {
    const task = await createWinterTask('22:00', '00:00', '2027-03-21');

    expect(await copyTask(organiser, task, [TASK_DAY])).toMatchObject([
      { endsAt: '2027-06-12T23:00:00.000Z' },
    ]);
  });

  test('rejects a time that the spring change skips', async () => {
    await expect(
      copyTask(organiser, await createWinterTask('01:30', '04:00'), ['2027-03-28']),
    ).rejects.toMatchObject({ code: 'time_skipped' });
  });

  test('takes the first occurrence of a time that the autumn change repeats', async () => {
    const task = await createWinterTask('01:30', '04:00');

    expect(await copyTask(organiser, task, ['2027-10-31'])).toMatchObject([
      { startsAt: '2027-10-31T00:30:00.000Z' },
    ]);
  });
});
