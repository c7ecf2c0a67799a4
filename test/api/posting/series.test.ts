import { beforeEach, describe, expect, test } from 'vitest';
import { confirmChildrenDay } from '../../support/safeguarding-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  createSignup,
  createTask,
  editTask,
  getTaskHours,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
  readSignup,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';
import { copyTask, listOwnTasks, previewEdit } from './posting-requests';

const app = useTestServer();
let organiser, volunteer;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson({ displayName: 'Ayşe' });
});

/** Resolves to the task on 12 June and its copies. */
async function createSeries(fields = {}, days: unknown[] = ['2027-06-13', '2027-06-14']) {
  const task = await createTask(organiser, fields);
  return [task, ...(await copyTask(organiser, task, days))];
}

function editSeries(task, changes) {
  return editTask(organiser, task, { ...changes, includeLater: true });
}

async function listOwnValues(field) {
  return (await listOwnTasks(organiser)).map((task) => task[field]);
}

function listSignupStatuses(tasks) {
  return Promise.all(tasks.map(async (task) => (await readSignup(volunteer, task)).status));
}

describe('editing this and later tasks', () => {
  test('leaves earlier tasks as they are', async () => {
    const [, second] = await createSeries();

    await editSeries(second, { capacity: 5 });

    expect(await listOwnValues('capacity')).toEqual([2, 5, 5]);
  });

  test('is not the default', async () => {
    const [, second] = await createSeries();

    await editTask(organiser, second, { capacity: 5 });

    expect(await listOwnValues('capacity')).toEqual([2, 5, 2]);
  });

  test('keeps a later task’s own value of a field that did not change', async () => {
    const [first, , third] = await createSeries();
    await editTask(organiser, third, { capacity: 9 });

    await editSeries(first, { title: 'Tidy the hall', capacity: 2 });

    expect(await readTask(organiser, third)).toMatchObject({ title: 'Tidy the hall', capacity: 9 });
  });

  test.each(['title', 'description', 'dropOff'])(
    'copies a new translation of %s only to tasks with the same text',
    async (field) => {
      const tasks = await createSeries({ ...ITEMS_TASK, [field]: 'Side door' });
      await editTask(organiser, tasks[2], { [field]: 'Front door' });
      const reader = await app.createPerson({ locale: 'tr' });

      await editSeries(tasks[0], { [`${field}Translations`]: { tr: 'Yan kapı' } });

      const replies = await Promise.all(tasks.map((task) => readTask(reader, task)));
      expect(replies.map((task) => task[field])).toEqual(['Yan kapı', 'Yan kapı', 'Front door']);
    },
  );

  test('moves each task’s own hours by the same amount on the wall clock', async () => {
    const [first] = await createSeries({}, [{ day: '2027-10-30', startTime: '18:00', endTime: '20:00' }]);

    await editSeries(first, getTaskHours('2027-06-13', '09:30', '12:00'));

    expect((await listOwnTasks(organiser))[1]).toMatchObject({
      startsAt: '2027-10-31T17:30:00.000Z',
      endsAt: '2027-10-31T20:00:00.000Z',
    });
  });

  test.each(['2027-06-11', '2027-06-13'])(
    'keeps consecutive days’ signups when the first moves to %s',
    async (day) => {
      const tasks = await createSeries();
      for (const task of tasks) await joinTask(volunteer, task);

      await editSeries(tasks[0], getTaskHours(day));

      expect(await listOwnValues('placesLeft')).toEqual([1, 1, 1]);
    },
  );

  test('keeps the signups of a series that moves onto its own former days', async () => {
    const tasks = await createSeries();
    for (const task of tasks) await joinTask(volunteer, task);

    await editSeries(tasks[0], getTaskHours('2027-06-13'));

    expect(await listSignupStatuses(tasks)).toEqual(['confirmed', 'confirmed', 'confirmed']);
  });

  test('keeps the earlier of two signups that come to overlap', async () => {
    const tasks = await createSeries();
    for (const task of tasks) await joinTask(volunteer, task);

    await editSeries(tasks[0], { endsAt: atTime('11:00', '2027-06-13') });

    expect(await listSignupStatuses(tasks)).toEqual(['confirmed', 'cancelled', 'confirmed']);
  });

  test('cancels only the days with children that exceed the limit', async () => {
    const tasks = await createSeries(CHILDREN_TASK);
    for (const task of tasks) await organiser.post(`${await createSignup(volunteer, task)}/approve`);
    await confirmChildrenDay(organiser, volunteer, '2027-08-01');

    await editSeries(tasks[0], getTaskHours('2027-07-20'));

    expect(await listSignupStatuses(tasks)).toEqual(['confirmed', 'confirmed', 'cancelled']);
  });

  test('renames an item without losing a later task’s pledges', async () => {
    const [first, second] = await createSeries(ITEMS_TASK);
    await pledgeFirstItem(volunteer, await readTask(volunteer, second), 2);

    await editSeries(first, {
      items: [
        { ...first.items[0], name: 'Börek' },
        { name: 'Tea', quantityNeeded: 1 },
      ],
    });

    expect((await readTask(volunteer, second)).items).toMatchObject([
      { name: 'Börek', myQuantity: 2 },
      { name: 'Tea' },
    ]);
  });

  test('saves nothing, and names the day, if a later task breaks a rule', async () => {
    const [first, , third] = await createSeries();
    await joinTask(volunteer, third);
    await joinTask(await app.createPerson(), third);

    await expect(editSeries(first, { capacity: 1 })).rejects.toMatchObject({
      code: 'later_task_invalid',
      title: expect.stringContaining('Monday 14 June. Enter 2 or more'),
    });
    expect(await listOwnValues('capacity')).toEqual([2, 2, 2]);
  });

  test('does not publish a home’s postcode on a later task that was at a venue', async () => {
    const [first, second] = await createSeries();
    const homeTask = await editTask(organiser, first, { atHome: true, recipientAgreed: true });

    await editSeries(homeTask, { areaPostcode: 'LS6 2AB' });

    expect(await readTask(volunteer, second)).toMatchObject({ atHome: true, areaPostcode: 'LS6 2' });
  });

  test('skips a task that was handed to another organiser', async () => {
    const [first, second] = await createSeries();
    const colleague = await app.createPerson({ role: 'organiser' });
    await app.db
      .updateTable('tasks')
      .set({ organiserId: colleague.id })
      .where('id', '=', second.id)
      .execute();

    await editSeries(first, { capacity: 5 });

    expect(await listOwnTasks(colleague)).toMatchObject([{ capacity: 2 }]);
  });

  test('publishes drafts together', async () => {
    const [first] = await createSeries({ status: 'draft' });

    await editSeries(first, { status: 'open' });

    expect(await listOwnValues('status')).toEqual(['open', 'open', 'open']);
  });

  test('is previewed with each person listed once', async () => {
    const [first, second, third] = await createSeries();
    await joinTask(volunteer, second);
    await joinTask(volunteer, third);

    expect(
      await previewEdit(organiser, first, { endsAt: atTime('13:00'), includeLater: true }),
    ).toMatchObject({
      taskCount: 3,
      people: [{ name: 'Ayşe', outcome: 'notified', taskCount: 2 }],
    });
  });
});

test('cancelling this and later tasks leaves earlier tasks open', async () => {
  const [first, second] = await createSeries();

  await organiser.post(`/api/tasks/${second.id}/cancel`, { includeLater: true });

  expect(await listOwnValues('id')).toEqual([first.id]);
});

test('discarding this and later drafts leaves published tasks', async () => {
  const [first, second] = await createSeries({ status: 'draft' });
  await editTask(organiser, second, { status: 'open' });

  await organiser.delete(`/api/tasks/${first.id}?includeLater=true`);

  expect(await app.db.selectFrom('tasks').select('id').execute()).toEqual([{ id: second.id }]);
});
