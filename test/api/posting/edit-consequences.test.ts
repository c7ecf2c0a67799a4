import { beforeEach, describe, expect, test } from 'vitest';
import {
  atTime,
  CHILDREN_TASK,
  createSignup,
  createTask,
  editTask,
  FLEXIBLE_TASK,
  getTaskHours,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
  readSignup,
  readTask,
  TASK_DAY,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';
import { listNoticeBodies, previewEdit } from './posting-requests';

const AFTERNOON = { startsAt: atTime('14:00'), endsAt: atTime('16:00') };
const NEXT_WEEK = getTaskHours('2027-06-19');

const app = useTestServer();
let organiser, volunteer;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson({ displayName: 'Ayşe' });
});

async function createJoinedTask(fields = {}, request = {}) {
  return joinTask(volunteer, await createTask(organiser, fields), request);
}

describe('a new time', () => {
  test('moves fixed slots', async () => {
    const task = await createJoinedTask();

    await editTask(organiser, task, AFTERNOON);

    expect(await readSignup(volunteer, task)).toMatchObject({
      status: 'confirmed',
      slotStart: atTime('14:00'),
      slotEnd: atTime('16:00'),
    });
  });

  test('tells each volunteer and pledger the old and the new time, once', async () => {
    const task = await createJoinedTask(ITEMS_TASK);
    const pledger = await app.createPerson();
    await pledgeFirstItem(volunteer, task, 1);
    await pledgeFirstItem(pledger, task, 1);

    await editTask(organiser, task, AFTERNOON);

    const expectedBodies = [expect.stringMatching(/12 June, 10:00–12:00.*12 June, 14:00–16:00/)];
    expect(await listNoticeBodies(app, volunteer)).toEqual(expectedBodies);
    expect(await listNoticeBodies(app, pledger)).toEqual(expectedBodies);
    expect(await listNoticeBodies(app, organiser)).toEqual([]);
  });

  test('set by a coordinator reminds the organiser to phone the neighbour', async () => {
    const task = await createTask(organiser, HOME_TASK);

    await editTask(await app.createPerson({ role: 'coordinator' }), task, AFTERNOON);

    expect(await listNoticeBodies(app, organiser)).toEqual([expect.stringContaining('phone the neighbour')]);
  });

  test('rebuilds the reminders', async () => {
    await editTask(organiser, await createJoinedTask(), AFTERNOON);

    expect(
      await app.db.selectFrom('reminders').select(['kind', 'sendAt']).orderBy('sendAt').execute(),
    ).toEqual([
      { kind: 'day_before', sendAt: atTime('14:00', '2027-06-11') },
      { kind: 'two_hours', sendAt: atTime('12:00') },
    ]);
  });

  test.each(['pledge_due', 'pair_incomplete'])('sends %s again before the new day', async (kind) => {
    const task = await createJoinedTask({ ...ITEMS_TASK, needsPair: true });
    await pledgeFirstItem(await app.createPerson(), task, 1);
    await app.advanceTo(atTime('10:00', '2027-06-11'));

    await editTask(organiser, task, NEXT_WEEK);
    await app.advanceTo(atTime('10:00', '2027-06-18'));

    const notices = await app.db
      .selectFrom('notices')
      .select('params')
      .where('kind', '=', kind)
      .orderBy('id')
      .execute();
    expect(notices.map(({ params }) => params.startsAt)).toEqual([task.startsAt, NEXT_WEEK.startsAt]);
  });

  test('cancels a slot that now overlaps another, and invites a new choice', async () => {
    const task = await createJoinedTask();
    await createJoinedTask(AFTERNOON);

    await editTask(organiser, task, { endsAt: atTime('14:15') });

    expect(await readSignup(volunteer, task)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'rescheduled',
    });
    expect(await app.listNoticeKinds(volunteer)).toEqual(['signup_rescheduled']);
  });

  test('cancels a signup whose DBS check expires at the midnight that the task now crosses', async () => {
    const checkedVolunteer = await app.createPerson({ dbs: { expiry: TASK_DAY } });
    const task = await joinTask(checkedVolunteer, await createTask(organiser, { needsDbs: true }));

    await editTask(organiser, task, { endsAt: atTime('00:15', '2027-06-13') });

    expect(await readSignup(checkedVolunteer, task)).toMatchObject({ cancelReason: 'ineligible' });
  });

  test('cancels an unchecked volunteer’s request when a children’s task becomes overnight', async () => {
    const task = await createJoinedTask(CHILDREN_TASK);

    await editTask(organiser, task, { startsAt: atTime('05:00') });

    expect(await readSignup(volunteer, task)).toMatchObject({ cancelReason: 'ineligible' });
  });

  test('that breaks a pair tells the remaining volunteer not to go alone', async () => {
    const task = await createJoinedTask({ needsPair: true });
    const partner = await app.createPerson();
    await joinTask(partner, task);
    await createJoinedTask(AFTERNOON);

    await editTask(organiser, task, AFTERNOON);

    expect(await app.listNoticeKinds(partner)).toEqual(['pair_broken', 'task_time_changed']);
  });

  test('extends the slot of someone who has started', async () => {
    const task = await createTask(organiser);
    const signupUrl = await createSignup(volunteer, task);
    app.clock.setNow(atTime('10:05'));
    await volunteer.post(`${signupUrl}/start`);

    await editTask(organiser, task, { endsAt: atTime('13:00') });

    expect(await readSignup(volunteer, task)).toMatchObject({ status: 'started', slotEnd: atTime('13:00') });
  });
});

describe('chosen hours', () => {
  const slot = { slotStart: atTime('14:00'), slotEnd: atTime('15:00') };

  test.each([
    ['confirmed', 'still fit the window', { startsAt: atTime('12:00') }],
    ['cancelled', 'fall outside the window', { endsAt: atTime('14:30') }],
    ['cancelled', 'are under a new minimum', { minMinutes: 90 }],
    ['cancelled', 'would become the whole of a fixed task', { flexible: false }],
  ])('are %s if they %s', async (status, _condition, changes) => {
    const task = await createJoinedTask(FLEXIBLE_TASK, slot);

    await editTask(organiser, task, changes);

    expect(await readSignup(volunteer, task)).toMatchObject({ ...slot, status });
  });
});

describe('a new location', () => {
  test('names both areas and no address', async () => {
    const task = await createJoinedTask();
    await app.db.updateTable('tasks').set({ areaName: 'Old Town' }).execute();

    const { areaName } = await editTask(organiser, task, {
      areaPostcode: 'LS8 5AJ',
      addressPrivate: '9 New Lane',
    });

    expect(await listNoticeBodies(app, volunteer)).toEqual([
      `The task on Saturday 12 June, 10:00–12:00 was in Old Town. It is now in ${areaName}. Open the task to see where.`,
    ]);
  });

  test.each([
    ['task_address_changed', {}],
    ['task_changed', AFTERNOON],
  ])('in the same area sends %s', async (kind, changes) => {
    await editTask(organiser, await createJoinedTask(), { ...changes, addressPrivate: '9 New Lane' });

    expect(await app.listNoticeKinds(volunteer)).toEqual([kind]);
  });

  test('for the drop-off is sent to pledgers only', async () => {
    const task = await createJoinedTask(ITEMS_TASK);
    const pledger = await app.createPerson();
    await pledgeFirstItem(pledger, task, 1);

    await editTask(organiser, task, { dropOff: 'The kitchen' });

    expect(await app.listNoticeKinds(pledger)).toEqual(['drop_off_changed']);
    expect(await app.listNoticeKinds(volunteer)).toEqual([]);
  });
});

describe('a new safety flag', () => {
  test.each([
    ['needsDbs', 'ineligible'],
    ['children', 'rescheduled'],
  ])('%s cancels a signup that was confirmed without it', async (flag, cancelReason) => {
    const task = await createJoinedTask();

    await editTask(organiser, task, { [flag]: true });

    expect(await readSignup(volunteer, task)).toMatchObject({ status: 'cancelled', cancelReason });
  });

  test('removes guests', async () => {
    const task = await createTask(organiser);
    await joinTask(volunteer, task);
    await app.db.updateTable('signups').set({ userId: null, guestName: 'A guest' }).execute();

    expect(await editTask(organiser, task, { children: true })).toMatchObject({ placesLeft: 2 });
  });
});

describe('the preview', () => {
  test('gives an overlap and an expired DBS check the same outcome, with no cause', async () => {
    const task = await createTask(organiser, { needsDbs: true, capacity: 3 });
    const busy = await app.createPerson({ displayName: 'Busy', dbs: {} });
    await joinTask(busy, await createTask(organiser, NEXT_WEEK));
    await joinTask(busy, task);
    await joinTask(await app.createPerson({ displayName: 'Expiring', dbs: { expiry: TASK_DAY } }), task);
    await joinTask(await app.createPerson({ displayName: 'Free', dbs: {} }), task);

    expect((await previewEdit(organiser, task, NEXT_WEEK)).people).toEqual([
      { name: 'Busy', isGuest: false, outcome: 'cancelled', taskCount: 1 },
      { name: 'Expiring', isGuest: false, outcome: 'cancelled', taskCount: 1 },
      { name: 'Free', isGuest: false, outcome: 'notified', taskCount: 1 },
    ]);
  });

  test('lists a pledger who loses their place once', async () => {
    const task = await createJoinedTask(ITEMS_TASK);
    await pledgeFirstItem(volunteer, task);
    await joinTask(volunteer, await createTask(organiser, NEXT_WEEK));

    expect((await previewEdit(organiser, task, NEXT_WEEK)).people).toMatchObject([{ outcome: 'cancelled' }]);
  });

  test('saves nothing and notifies nobody', async () => {
    const task = await createJoinedTask();

    await previewEdit(organiser, task, AFTERNOON);

    expect(await readTask(volunteer, task)).toEqual(task);
    expect(await app.listNoticeKinds(volunteer)).toEqual([]);
  });

  test('lists nobody for a change of wording', async () => {
    const task = await createJoinedTask();

    expect(await previewEdit(organiser, task, { title: 'Tidy the hall' })).toEqual({
      taskCount: 1,
      people: [],
    });
  });
});
