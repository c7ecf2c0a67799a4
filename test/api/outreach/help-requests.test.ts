import { beforeEach, describe, expect, test } from 'vitest';
import { deliverMessages, sendHelpRequest } from '../../support/outreach-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  CLEANING_TASK,
  createSignup,
  createTask,
  editLatestTask,
  FLEXIBLE_TASK,
  getTaskHours,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
const createSubscriber = (fields = {}) => app.createPerson({ alertPreference: 'alerts', ...fields });
const countNotified = async (task) => (await sendHelpRequest(organiser, task)).notifiedCount;

let organiser;
beforeEach(async () => {
  organiser = await createSubscriber({ role: 'organiser' });
});

describe('the audience', () => {
  test.each([
    ['chose the digest', { alertPreference: 'digest' }],
    ['chose no alerts', { alertPreference: 'none' }],
    ['is outside their radius', { postcode: 'LS17 6AA', radiusKm: 1 }],
    ['has other interests', { interests: ['stall'] }],
    ['shares no language', { languages: ['ar'] }],
    ['is not usually free', { availability: { sat: ['afternoon'] } }],
  ])('excludes someone who %s', async (_reason, profile) => {
    const [included, excluded] = [await createSubscriber(), await createSubscriber(profile)];
    await sendHelpRequest(organiser, await createTask(organiser, { languages: ['tr'] }));
    expect(await app.listNoticeKinds(included)).toEqual(['help_needed']);
    expect(await app.listNoticeKinds(excluded)).toEqual([]);
  });

  test('includes someone far away whose radius reaches the task', async () => {
    await createSubscriber({ postcode: 'LS17 6AA', radiusKm: 10 });
    expect(await countNotified(await createTask(organiser))).toBe(1);
  });

  test.each([
    [undefined, 0],
    [{ covers: 'children' }, 0],
    [{ expiry: '2027-06-11' }, 0],
    [{ covers: 'adults', expiry: '2027-06-12' }, 1],
  ])('of a home task, given the DBS record %j, is %i', async (dbs, expectedCount) => {
    await createSubscriber({ dbs });
    expect(await countNotified(await createTask(organiser, HOME_TASK))).toBe(expectedCount);
  });

  test('excludes someone who would exceed the limit on days with children', async () => {
    const volunteer = await createSubscriber();
    for (const day of ['2027-06-08', '2027-06-09', '2027-06-10']) {
      const task = await createTask(organiser, {
        ...CHILDREN_TASK,
        ...getTaskHours(day, '10:00', '11:00'),
      });
      await organiser.post(`${await createSignup(volunteer, task)}/approve`);
    }
    expect(await countNotified(await createTask(organiser, CHILDREN_TASK))).toBe(0);
  });

  test('excludes a suspended person', async () => {
    const { id } = await createSubscriber();
    await app.db.updateTable('users').set({ suspended: true }).where('id', '=', id).execute();
    expect(await countNotified(await createTask(organiser))).toBe(0);
  });

  test('excludes those who have joined, cancelled or pledged', async () => {
    const task = await createTask(organiser, ITEMS_TASK);
    const [joiner, canceller, pledger] = [
      await createSubscriber(),
      await createSubscriber(),
      await createSubscriber(),
    ];
    await joinTask(joiner, task);
    await canceller.post(`${await createSignup(canceller, task)}/cancel`);
    await pledgeFirstItem(pledger, task);
    expect(await countNotified(task)).toBe(0);
  });

  test.each([
    ['a fixed task', CLEANING_TASK, ['morning', 'afternoon'], 0],
    ['a flexible task with a free slot', FLEXIBLE_TASK, ['morning', 'afternoon'], 1],
    ['a flexible task with no free slot', FLEXIBLE_TASK, ['morning'], 0],
  ])('takes an overlapping signup into account for %s', async (_name, fields, dayParts, expectedCount) => {
    await joinTask(await createSubscriber({ availability: { sat: dayParts } }), await createTask(organiser));
    expect(await countNotified(await createTask(organiser, fields))).toBe(expectedCount);
  });

  test('needs no free time when only items remain', async () => {
    const volunteer = await createSubscriber({ availability: { mon: ['evening'] } });
    const task = await createTask(organiser, { ...ITEMS_TASK, capacity: 1 });
    await joinTask(organiser, task);
    await sendHelpRequest(organiser, task);
    expect(await app.listNoticeKinds(volunteer)).toEqual(['items_needed']);
  });
});

describe('a volunteer', () => {
  let volunteer;
  let task;
  beforeEach(async () => {
    volunteer = await createSubscriber();
    task = await createTask(organiser);
  });

  test('gets one notice from concurrent requests for different tasks', async () => {
    const tasks = [task, await createTask(organiser), await createTask(organiser)];
    await Promise.all(tasks.map((requestedTask) => sendHelpRequest(organiser, requestedTask)));
    expect(await app.listNoticeKinds(volunteer)).toEqual(['help_needed']);
  });

  test.each([
    ['08:59', 0],
    ['09:00', 1],
  ])('notified at 09:00 gets, at %s the next day, %i more', async (time, expectedCount) => {
    await sendHelpRequest(organiser, task);
    app.clock.setNow(atTime(time, '2027-06-08'));
    expect(await countNotified(await createTask(organiser))).toBe(expectedCount);
  });

  test('is not notified twice of one task', async () => {
    await sendHelpRequest(organiser, task);
    app.clock.setNow(atTime('09:00', '2027-06-10'));
    await sendHelpRequest(organiser, task);
    expect(await app.listNoticeKinds(volunteer)).toEqual(['help_needed']);
  });

  test('is notified again after the task moves', async () => {
    await sendHelpRequest(organiser, task);
    app.clock.setNow(atTime('09:00', '2027-06-10'));
    await sendHelpRequest(organiser, await editLatestTask(organiser, task, { startsAt: atTime('09:00') }));
    expect(await app.listNoticeKinds(volunteer)).toEqual(['help_needed', 'help_needed']);
  });

  test('gets no message if the task is cancelled before delivery', async () => {
    await sendHelpRequest(organiser, task);
    await organiser.post(`/api/tasks/${task.id}/cancel`);
    expect(await deliverMessages(app, volunteer)).toEqual([]);
  });
});

describe('an organiser', () => {
  test('gets counts and no identities', async () => {
    await createSubscriber();
    const { id, title, category, startsAt, endsAt } = await createTask(organiser);
    expect(await organiser.get(`/api/tasks/${id}/help-request`)).toEqual({
      task: { title, category, startsAt, endsAt },
      needsHelp: true,
      audienceCount: 1,
      notifiedCount: 0,
    });
  });

  test('cannot request help for another organiser’s task', async () => {
    const task = await createTask(await app.createPerson({ role: 'organiser' }));
    await expect(sendHelpRequest(organiser, task)).rejects.toMatchObject({ status: 403 });
  });

  test('cannot request help for a full task', async () => {
    const task = await createTask(organiser, { capacity: 1 });
    await joinTask(organiser, task);
    await expect(sendHelpRequest(organiser, task)).rejects.toMatchObject({ code: 'help_not_needed' });
  });

  test.each([
    ['a time that fits', CLEANING_TASK, 1],
    ['a time that does not fit', { ...CLEANING_TASK, endsAt: atTime('13:00') }, 0],
    ['a category that forces a DBS check', HOME_TASK, 0],
  ])('gets the count for an unsaved task with %s', async (_name, fields, audienceCount) => {
    await createSubscriber({ availability: { sat: ['morning'] } });
    expect(await organiser.post('/api/audience', fields)).toEqual({ audienceCount });
  });

  test('gets no count for a window longer than a task can be', async () => {
    const fields = { ...FLEXIBLE_TASK, endsAt: atTime('12:00', '2099-01-01') };
    await expect(organiser.post('/api/audience', fields)).rejects.toMatchObject({
      status: 400,
      field: 'endsAt',
    });
  });
});
