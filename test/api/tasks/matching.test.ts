import { beforeEach, describe, expect, test } from 'vitest';
import {
  atTime,
  createTask,
  FLEXIBLE_TASK,
  getTaskHours,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, volunteer;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
});

async function listTitles(query = '') {
  const { items } = await volunteer.get(`/api/tasks${query}`);
  return items.map((task) => task.title);
}

async function createTaskEastOfVolunteer(title, distanceKm) {
  const { areaLat, areaLng } = await volunteer.get('/api/me');
  const kmPerDegree = 111.2 * Math.cos((areaLat * Math.PI) / 180);
  const { id } = await createTask(organiser, { title });
  await app.db
    .updateTable('tasks')
    .set({ areaLat, areaLng: areaLng + distanceKm / kmPerDegree })
    .where('id', '=', id)
    .execute();
}

describe('the list', () => {
  test('is limited to the travel radius', async () => {
    await volunteer.patch('/api/me', { radiusKm: 3 });
    await createTaskEastOfVolunteer('Near', 2.95);
    await createTaskEastOfVolunteer('Far', 3.05);

    expect(await listTitles()).toEqual(['Near']);
  });

  test('is limited to the volunteer’s interests', async () => {
    await volunteer.patch('/api/me', { interests: ['stall'] });
    await createTask(organiser, { title: 'Stall', category: 'stall' });
    await createTask(organiser);

    expect(await listTitles()).toEqual(['Stall']);
  });

  test('needs a shared language only if the task names any', async () => {
    await volunteer.patch('/api/me', { languages: ['ar'] });
    await createTask(organiser, { title: 'Any', startsAt: atTime('09:00') });
    await createTask(organiser, { title: 'Shared', languages: ['tr', 'ar'] });
    await createTask(organiser, { title: 'Other', languages: ['tr'] });

    expect(await listTitles()).toEqual(['Any', 'Shared']);
  });

  test('shows DBS tasks to a volunteer with no check', async () => {
    await createTask(organiser, HOME_TASK);

    expect(await listTitles()).toEqual([HOME_TASK.title]);
  });

  test('omits drafts and cancelled tasks, even when widened', async () => {
    await createTask(organiser, { status: 'draft' });
    await organiser.post(`/api/tasks/${(await createTask(organiser)).id}/cancel`);

    expect(await listTitles('?widen=true')).toEqual([]);
  });

  test('omits a task that has ended but is not yet done', async () => {
    app.clock.setNow((await createTask(organiser)).endsAt);

    expect(await listTitles()).toEqual([]);
  });

  test('ignores the volunteer’s interests when widened', async () => {
    await volunteer.patch('/api/me', { interests: ['stall'] });
    await createTask(organiser, { title: 'Cleaning' });

    expect(await listTitles('?widen=true')).toEqual(['Cleaning']);
  });

  test('keeps a full task while items remain', async () => {
    await joinTask(await app.createPerson(), await createTask(organiser, { ...ITEMS_TASK, capacity: 1 }));

    expect(await listTitles()).toEqual([ITEMS_TASK.title]);
  });

  test('shows a full task only when widened', async () => {
    await joinTask(await app.createPerson(), await createTask(organiser, { title: 'Full', capacity: 1 }));

    expect(await listTitles()).toEqual([]);
    expect(await listTitles('?widen=true')).toEqual(['Full']);
  });

  test('says how many more tasks widening would show', async () => {
    await volunteer.patch('/api/me', { languages: ['en'] });
    await createTask(organiser);
    await createTask(organiser, { languages: ['tr'] });
    await createTaskEastOfVolunteer('Far', 50);

    expect(await volunteer.get('/api/tasks')).toMatchObject({ moreCount: 2 });
    expect(await listTitles('?widen=true')).toHaveLength(3);
  });

  test('pages through tasks with equal starts without loss or repetition', async () => {
    const tasks = await Promise.all(Array.from({ length: 25 }, () => createTask(organiser)));

    const firstPage = await volunteer.get('/api/tasks');
    const lastPage = await volunteer.get(`/api/tasks?cursor=${firstPage.nextCursor}`);

    const listedIds = [...firstPage.items, ...lastPage.items].map((task) => task.id);
    expect(listedIds).toEqual(tasks.map((task) => task.id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  test('gives a title in the reader’s language, or else the original', async () => {
    await volunteer.patch('/api/me', { locale: 'tr' });
    await createTask(organiser, { titleTranslations: { tr: 'Salon temizliği' }, startsAt: atTime('09:00') });
    await createTask(organiser, { title: 'Original', titleTranslations: { ar: 'تنظيف' } });

    expect(await listTitles()).toEqual(['Salon temizliği', 'Original']);
  });
});

describe('filters', () => {
  test('the day is a London day', async () => {
    await createTask(organiser, { title: 'Saturday' });
    await createTask(organiser, {
      title: 'Sunday',
      ...getTaskHours('2027-06-13', '00:00', '00:45'),
    });

    expect(await listTitles('?day=2027-06-13')).toEqual(['Sunday']);
  });

  test('a chosen category applies even outside the volunteer’s interests', async () => {
    await volunteer.patch('/api/me', { interests: ['hall_cleaning'] });
    await createTask(organiser);
    await createTask(organiser, { title: 'Stall', category: 'stall' });

    expect(await listTitles('?category=stall')).toEqual(['Stall']);
  });

  test.each([
    ['a fixed task within a free period', {}, { sat: ['morning'] }, true],
    ['a fixed task that overruns it', { endsAt: atTime('12:15') }, { sat: ['morning'] }, false],
    ['a task on another weekday', {}, { sun: ['morning'] }, false],
    [
      'the small hours as the previous evening',
      { startsAt: atTime('00:30'), endsAt: atTime('05:00') },
      { fri: ['evening'] },
      true,
    ],
    ['a flexible task with room for its minimum', FLEXIBLE_TASK, { sat: ['afternoon'] }, true],
    [
      'a flexible task without room',
      { ...FLEXIBLE_TASK, minMinutes: 180 },
      { sat: ['morning', 'evening'] },
      false,
    ],
    ['an items-only listing', { ...ITEMS_TASK, capacity: 0 }, {}, true],
  ])('availability evaluates %s', async (_name, fields, availability, isListed) => {
    await volunteer.patch('/api/me', { availability });
    await createTask(organiser, fields);

    expect(await listTitles('?fitsAvailability=true')).toHaveLength(isListed ? 1 : 0);
  });
});

test('the map has one pin for the tasks at one location', async () => {
  const { areaPostcode, areaName, areaLat, areaLng } = await createTask(organiser);
  await createTask(organiser);

  expect(await volunteer.get('/api/tasks/pins')).toEqual({
    items: [{ areaPostcode, areaName, areaLat, areaLng, taskCount: 2 }],
  });
});

test('the map locates a home task only by its public area', async () => {
  const { areaName, areaLat, areaLng } = await createTask(organiser, HOME_TASK);

  expect(await volunteer.get('/api/tasks/locations')).toEqual({
    areaPostcodes: ['LS6 2'],
    areaNames: [areaName],
    areaLats: [areaLat],
    areaLngs: [areaLng],
  });
});

test('the map has no locations when no task matches', async () => {
  await createTask(organiser);

  expect(await volunteer.get('/api/tasks/locations?category=stall')).toEqual({
    areaPostcodes: [],
    areaNames: [],
    areaLats: [],
    areaLngs: [],
  });
});

test('a category also narrows a widened list', async () => {
  await createTask(organiser, { title: 'Hall' });
  await createTask(organiser, { title: 'Stall', category: 'stall' });

  expect(await listTitles('?widen=true&category=stall')).toEqual(['Stall']);
});

test('simultaneous requests each get their own list', async () => {
  await createTask(organiser, { title: 'Hall' });
  await createTask(organiser, { title: 'Stall', category: 'stall' });

  const lists = await Promise.all([listTitles('?category=stall'), listTitles('?category=hall_cleaning')]);

  expect(lists).toEqual([['Stall'], ['Hall']]);
});
