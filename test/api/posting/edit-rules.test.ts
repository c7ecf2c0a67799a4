import { beforeEach, describe, expect, test } from 'vitest';
import {
  atTime,
  createSignup,
  createTask,
  editTask,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, volunteer;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson({ dbs: { covers: 'both' }, locale: 'tr' });
});

describe('an edit', () => {
  test('keeps every field that it omits', async () => {
    const task = await createTask(organiser, { ...HOME_TASK, items: ITEMS_TASK.items, languages: ['tr'] });

    expect(await editTask(organiser, task, { title: 'A short visit' })).toEqual({
      ...task,
      title: 'A short visit',
      version: 2,
    });
  });

  test('that resends the stored fields changes nothing', async () => {
    const task = await createTask(organiser, { ...HOME_TASK, items: ITEMS_TASK.items });
    const storedFields = await organiser.get(`/api/tasks/${task.id}/editable`);

    expect(await editTask(organiser, task, storedFields)).toEqual(task);
  });

  test('on a stale version is rejected, even when simultaneous', async () => {
    const task = await createTask(organiser);

    const results = await Promise.allSettled(
      [3, 4, 5].map((capacity) => editTask(organiser, task, { capacity })),
    );

    const staleRejection = { reason: { status: 409, code: 'stale_version' } };
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      staleRejection,
      staleRejection,
    ]);
  });

  test.each(['title', 'description', 'dropOff'])(
    'of %s drops the translations of the old text',
    async (field) => {
      const task = await createTask(organiser, {
        [field]: 'The hall',
        [`${field}Translations`]: { tr: 'Salon' },
      });

      await editTask(organiser, task, { [field]: 'The kitchen' });

      expect(await readTask(volunteer, task)).toMatchObject({ [field]: 'The kitchen' });
    },
  );

  test('obeys the rules for a new task', async () => {
    const task = await createTask(organiser, HOME_TASK);

    await expect(editTask(organiser, task, { description: 'At LS6 2AB' })).rejects.toMatchObject({
      code: 'postcode_in_public_text',
    });
  });

  test('cannot move the start into the past', async () => {
    const task = await createTask(organiser);

    await expect(
      editTask(organiser, task, { startsAt: atTime('10:00', '2027-06-06') }),
    ).rejects.toMatchObject({ code: 'time_in_past' });
  });

  test('cannot move the start once someone has checked in', async () => {
    const task = await createTask(organiser);
    const signupUrl = await createSignup(volunteer, task);
    app.clock.setNow(atTime('09:45'));
    await volunteer.post(`${signupUrl}/start`);

    await expect(editTask(organiser, task, { startsAt: atTime('11:00') })).rejects.toMatchObject({
      code: 'task_under_way',
    });
  });

  test('cannot move the start after removing someone who had checked in', async () => {
    const task = await createTask(organiser);
    const signupUrl = await createSignup(volunteer, task);
    app.clock.setNow(atTime('09:45'));
    await volunteer.post(`${signupUrl}/start`);
    await organiser.post(`${signupUrl}/remove`);

    await expect(editTask(organiser, task, { startsAt: atTime('11:00') })).rejects.toMatchObject({
      code: 'task_under_way',
    });
  });

  test('of a task that is done is rejected', async () => {
    const task = await createTask(organiser);
    await app.advanceTo(atTime('14:00'));

    await expect(editTask(organiser, task, { capacity: 3 })).rejects.toMatchObject({ code: 'task_ended' });
  });

  test('does not revive a cancelled task', async () => {
    const task = await organiser.post(`/api/tasks/${(await createTask(organiser)).id}/cancel`);

    await expect(editTask(organiser, task, { status: 'open' })).rejects.toMatchObject({
      code: 'task_cancelled',
    });
  });
});

describe('capacity', () => {
  test('cannot drop below the confirmed signups', async () => {
    const task = await createTask(organiser);
    await joinTask(volunteer, task);
    await joinTask(await app.createPerson(), task);

    await expect(editTask(organiser, task, { capacity: 1 })).rejects.toMatchObject({
      code: 'capacity_below_confirmed',
      params: { minimum: 2 },
    });
  });

  test('reopens a full task when raised', async () => {
    const task = await createTask(organiser, { capacity: 1 });
    await joinTask(volunteer, task);

    expect(await editTask(organiser, task, { capacity: 2 })).toMatchObject({ status: 'open', placesLeft: 1 });
  });
});

describe('items', () => {
  let task;

  beforeEach(async () => {
    task = await createTask(organiser, {
      items: [...ITEMS_TASK.items, { name: 'Cups', quantityNeeded: 50 }],
    });
    await pledgeFirstItem(volunteer, task, 2);
  });

  test('cannot drop below the pledges', async () => {
    const items = [{ name: task.items[0].name, quantityNeeded: 1 }];

    await expect(editTask(organiser, task, { items })).rejects.toMatchObject({
      code: 'need_below_pledged',
      field: 'items.0.quantityNeeded',
    });
  });

  test('cannot be removed once pledged', async () => {
    await expect(editTask(organiser, task, { items: [] })).rejects.toMatchObject({
      code: 'pledged_item_removed',
    });
  });

  test('keep their pledges when the list is rewritten', async () => {
    const items = [
      { name: 'Tea', quantityNeeded: 4 },
      { id: task.items[0].id, name: 'Börek', quantityNeeded: 5 },
    ];

    await editTask(organiser, task, { items });

    expect(await readTask(volunteer, task)).toMatchObject({
      itemsRemaining: 7,
      items: [{ name: 'Tea' }, { name: 'Börek', myQuantity: 2 }],
    });
  });

  test('of another task are not changed by naming their id', async () => {
    const items = [{ id: task.items[1].id, name: 'Plates', quantityNeeded: 1 }];

    await editTask(organiser, await createTask(organiser), { items });

    expect((await readTask(organiser, task)).items[1]).toEqual(task.items[1]);
  });
});

describe('safety flags', () => {
  test.each(['children', 'atHome', 'needsApproval', 'needsPair', 'needsDbs'])(
    '%s cannot be turned off once anyone has signed up',
    async (flag) => {
      const task = await createTask(organiser, { [flag]: true, recipientAgreed: true });
      await joinTask(volunteer, task);

      await expect(editTask(organiser, task, { [flag]: false })).rejects.toMatchObject({
        code: 'flag_locked',
        field: flag,
      });
    },
  );

  test('can be turned off before anyone has signed up', async () => {
    const task = await createTask(organiser, { needsDbs: true });

    expect(await editTask(organiser, task, { needsDbs: false })).toMatchObject({ needsDbs: false });
  });

  test('stay on when the category that forced them changes', async () => {
    const task = await createTask(organiser, HOME_TASK);

    expect(await editTask(organiser, task, { category: 'stall' })).toMatchObject({
      atHome: true,
      areaPostcode: 'LS6 2',
    });
  });
});

describe('a home’s location', () => {
  const asVenue = { category: 'hall_cleaning', atHome: false };

  test('is not published by turning the task into a venue’s', async () => {
    const task = await createTask(organiser, HOME_TASK);

    await expect(editTask(organiser, task, asVenue)).rejects.toMatchObject({
      code: 'venue_postcode_required',
    });
  });

  test('is erased, with the recipient, when the task moves to a venue', async () => {
    const task = await createTask(organiser, HOME_TASK);

    const editedTask = await editTask(organiser, task, { ...asVenue, areaPostcode: 'LS1 3AD' });

    expect(JSON.stringify(editedTask)).not.toMatch(/LS6 2|Example Road|Mrs Sample|900123|Knock/);
  });

  test('is reduced to its sector when a task becomes a home task', async () => {
    const task = await createTask(organiser);

    await editTask(organiser, task, { atHome: true, recipientAgreed: true });

    expect(await readTask(volunteer, task)).toMatchObject({ areaPostcode: 'LS1 3' });
  });
});
