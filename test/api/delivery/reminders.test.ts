import { describe, expect, test } from 'vitest';
import {
  atTime,
  createSignup,
  createTask,
  FLEXIBLE_TASK,
  getTaskHours,
  ITEMS_TASK,
  joinTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();

const PREVIOUS_DAY = '2027-06-11';
const DAY_BEFORE = atTime('10:00', PREVIOUS_DAY);
const TWO_HOURS_BEFORE = atTime('08:00');

async function setUpTask(fields = {}) {
  const organiser = await app.createPerson({ role: 'organiser' });
  return { organiser, volunteer: await app.createPerson(), task: await createTask(organiser, fields) };
}

describe('signup reminders', () => {
  test('acceptance check 10, Reminders: a task that starts in 3 hours gets only the two-hour reminder', async () => {
    const { volunteer, task } = await setUpTask();
    await app.advanceTo(atTime('07:00'));

    await joinTask(volunteer, task);

    const scheduled = await app.db.selectFrom('reminders').select(['kind', 'sendAt']).execute();
    expect(scheduled).toEqual([{ kind: 'two_hours', sendAt: TWO_HOURS_BEFORE }]);
    await app.advanceTo(TWO_HOURS_BEFORE);
    expect(await app.listNoticeKinds(volunteer)).toEqual(['two_hours']);
  });

  test('each is sent once, 24 hours and 2 hours before the start', async () => {
    const { volunteer, task } = await setUpTask();
    await joinTask(volunteer, task);

    const messageCounts = [];
    for (const instant of [
      atTime('09:59', PREVIOUS_DAY),
      DAY_BEFORE,
      atTime('07:59'),
      TWO_HOURS_BEFORE,
      atTime('08:01'),
    ]) {
      await app.advanceTo(instant);
      messageCounts.push(app.messages.length);
    }

    expect(messageCounts).toEqual([0, 1, 1, 2, 2]);
    expect(await app.listNoticeKinds(volunteer)).toEqual(['day_before', 'two_hours']);
  });

  test('the message has to, title, body and data.signupId once PUT /dev/clock answers', async () => {
    const { volunteer, task } = await setUpTask();
    const { mySignup } = await joinTask(volunteer, task);

    await app.signedOut.put('/dev/clock', { now: DAY_BEFORE });

    expect(await app.signedOut.get('/dev/messages')).toMatchObject([
      {
        to: volunteer.contact,
        title: 'Your task is coming up',
        body: expect.stringMatching(/Saturday 12 June, .10:00–12:00/),
        data: { signupId: mySignup.id, path: `/tasks/${task.id}` },
      },
    ]);
  });

  test('the message names neither the task nor its category nor its address', async () => {
    const { volunteer, task } = await setUpTask();
    await joinTask(volunteer, task);

    await app.advanceTo(TWO_HOURS_BEFORE);

    expect(app.messages).toHaveLength(1);
    expect(JSON.stringify(app.messages)).not.toMatch(/clean|Example Street/i);
  });

  test('they follow the volunteer’s own hours on a flexible event', async () => {
    const { volunteer, task } = await setUpTask(FLEXIBLE_TASK);
    await joinTask(volunteer, task, { slotStart: atTime('14:00'), slotEnd: atTime('15:00') });

    await app.advanceTo(atTime('12:00'));

    expect(app.messages).toMatchObject([{ body: expect.stringContaining('14:00–15:00') }]);
  });

  test('a cancelled signup gets none', async () => {
    const { volunteer, task } = await setUpTask();
    await volunteer.post(`${await createSignup(volunteer, task)}/cancel`);

    await app.advanceTo(DAY_BEFORE);

    expect(await app.listNoticeKinds(volunteer)).toEqual([]);
  });

  test('a pending signup gets none', async () => {
    const { volunteer, task } = await setUpTask({ needsApproval: true });
    await joinTask(volunteer, task);

    await app.advanceTo(DAY_BEFORE);

    expect(await app.listNoticeKinds(volunteer)).toEqual([]);
  });

  test.each([
    ['the evening before', atTime('21:00', PREVIOUS_DAY), ['day_before']],
    ['early on the day', atTime('06:00'), []],
    ['an hour before the start', atTime('09:00'), ['two_hours']],
    ['after the start', atTime('10:01'), []],
  ])(
    'after an outage that ends %s, only one that still applies is sent',
    async (_name, instant, expected) => {
      const { volunteer, task } = await setUpTask();
      await joinTask(volunteer, task);

      await app.advanceTo(instant);

      expect(await app.listNoticeKinds(volunteer)).toEqual(expected);
    },
  );

  test.each([
    ['spring', '2027-03-28', '10:00', atTime('09:00', '2027-03-27')],
    ['autumn', '2027-10-31', '23:30', atTime('00:30', '2027-10-31')],
  ])('24 hours is elapsed time across the %s clock change', async (_name, day, time, expectedAt) => {
    app.clock.setNow(atTime('09:00', `${day.slice(0, 7)}-20`));
    const { volunteer, task } = await setUpTask(getTaskHours(day, time, '23:45'));
    await joinTask(volunteer, task);

    await app.advanceTo(expectedAt);

    expect(app.messages).toMatchObject([{ body: expect.stringContaining(`${time}–23:45`) }]);
  });
});

describe('pledge reminders', () => {
  const pledgeItem = (volunteer, task, index, quantity = 1) =>
    volunteer.put(`/api/tasks/${task.id}/pledges/${task.items[index].id}`, { quantity });

  test('someone who pledged two items gets one notice, the day before', async () => {
    const items = [...ITEMS_TASK.items, { name: 'Napkins', quantityNeeded: 5 }];
    const { volunteer, task } = await setUpTask({ ...ITEMS_TASK, items });
    await pledgeItem(volunteer, task, 0);
    await pledgeItem(volunteer, task, 1);

    await app.advanceTo(DAY_BEFORE);
    await app.advanceTo(TWO_HOURS_BEFORE);

    expect(app.messages).toMatchObject([{ to: volunteer.contact, title: 'Things to bring' }]);
  });

  test('a pledge made in the last 24 hours gets none', async () => {
    const { volunteer, task } = await setUpTask(ITEMS_TASK);
    await app.advanceTo(atTime('07:00'));
    await pledgeItem(volunteer, task, 0);

    await app.advanceTo(TWO_HOURS_BEFORE);

    expect(await app.listNoticeKinds(volunteer)).toEqual([]);
  });

  test('none is sent after an outage that outlasts the start', async () => {
    const { volunteer, task } = await setUpTask(ITEMS_TASK);
    await pledgeItem(volunteer, task, 0);

    await app.advanceTo(atTime('10:01'));

    expect(await app.listNoticeKinds(volunteer)).toEqual([]);
  });
});
