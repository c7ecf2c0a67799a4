import { beforeEach, expect, test } from 'vitest';
import { completeTask } from '../../support/safeguarding-fixtures';
import { atTime, createTask, joinTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let coordinator;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator', displayName: 'Zehra' });
});

async function searchNames(query) {
  const { items } = await coordinator.get(`/api/people?${new URLSearchParams(query)}`);
  return items.map((person) => person.displayName);
}

test.each([
  ['ismail', 'İsmail Yılmaz'],
  ['  YILMAZ  İsm ', 'İsmail Yılmaz'],
  ['محمد', 'مُحَمَّد علي'],
  ['مُحَمَّد', 'محمد علي'],
  ['احمد', 'أحمد'],
])('the search %j finds %s', async (search, displayName) => {
  await app.createPerson({ displayName });

  expect(await searchNames({ search })).toEqual([displayName]);
});

test('a phone number in another spelling finds its account', async () => {
  await app.createPerson({ displayName: 'Tom', contact: '+447700900123' });

  expect(await searchNames({ search: '07700 900 123' })).toEqual(['Tom']);
});

test.each(['%', '_', '\\'])('the character %s is not a wildcard', async (search) => {
  expect(await searchNames({ search })).toEqual([]);
});

test('a group narrows the list', async () => {
  await app.createPerson({ displayName: 'Checked', dbs: {} });

  expect(await searchNames({ group: 'dbs' })).toEqual(['Checked']);
});

test('the list has no dates and is ordered by name whatever is asked', async () => {
  await app.createPerson({ displayName: 'Adam' });
  const signupUrl = await completeTask(app, coordinator, await createTask(coordinator));
  await coordinator.post(`${signupUrl}/feedback`, { rating: 5 });

  const { items } = await coordinator.get('/api/people?sort=-datesTotal');

  expect(items.map((person) => person.displayName)).toEqual(['Adam', 'Zehra']);
  expect(JSON.stringify(items)).not.toMatch(/dates/i);
});

test('paging returns each namesake once', async () => {
  await Promise.all(Array.from({ length: 22 }, () => app.createPerson({ displayName: 'Ali' })));

  const firstPage = await coordinator.get('/api/people?search=ali');
  const secondPage = await coordinator.get(`/api/people?search=ali&cursor=${firstPage.nextCursor}`);

  expect(secondPage.items).toHaveLength(2);
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(22);
});

test('a person’s page has their contact, dates, no-shows and history', async () => {
  const volunteer = await app.createPerson({ contact: 'tom@example.org' });
  await joinTask(
    volunteer,
    await createTask(coordinator, { startsAt: atTime('14:00'), endsAt: atTime('15:00') }),
  );
  const signupUrl = await completeTask(app, volunteer, await createTask(coordinator));
  await volunteer.post(`${signupUrl}/feedback`, { rating: 5 });
  await app.advanceTo(atTime('17:00'));

  expect(await coordinator.get(`/api/people/${volunteer.id}`)).toMatchObject({
    contactEmail: 'tom@example.org',
    datesTotal: 3,
    finishedCount: 1,
    noShowCount: 1,
    items: [{ status: 'no_show' }, { status: 'finished', datesAwarded: 3 }],
  });
});
