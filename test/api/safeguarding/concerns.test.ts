import { beforeEach, describe, expect, test } from 'vitest';
import { completeTask, listAttentionIds } from '../../support/safeguarding-fixtures';
import { createTask } from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
const CONCERN = { about: 'neighbour', text: 'The house was very cold.' };
let coordinator, volunteer;

beforeEach(async () => {
  coordinator = await app.createPerson({ role: 'coordinator', displayName: 'Zehra' });
  volunteer = await app.createPerson({ displayName: 'Tom' });
});

async function createConcernUrl(fields = {}) {
  const { id } = await volunteer.post('/api/concerns', { ...CONCERN, ...fields });
  return `/api/concerns/${id}`;
}

describe('raising a concern', () => {
  test('notifies coordinators and needs their attention', async () => {
    const { id } = await volunteer.post('/api/concerns', CONCERN);

    expect(await app.listNoticeKinds(coordinator)).toEqual(['concern_raised']);
    expect(await listAttentionIds(coordinator, 'concerns')).toEqual([id]);
  });

  test('works for a suspended person', async () => {
    await coordinator.patch(`/api/people/${volunteer.id}`, { suspended: true });

    expect(await volunteer.post('/api/concerns', CONCERN)).toMatchObject({ reachesCoordinator: true });
  });

  test('twice at once stores one', async () => {
    const [firstUrl, secondUrl] = await Promise.all([createConcernUrl(), createConcernUrl()]);

    expect(secondUrl).toBe(firstUrl);
  });

  test('again with edited text keeps both versions', async () => {
    await createConcernUrl();
    await createConcernUrl({ text: 'The house was very cold, and there was no food.' });

    expect((await coordinator.get('/api/concerns')).items).toHaveLength(2);
  });

  test('is limited to 20 a day', async () => {
    for (let index = 0; index < 20; index++) await createConcernUrl({ text: `Concern ${index}` });

    await expect(createConcernUrl()).rejects.toMatchObject({ status: 429, code: 'concern_limit_reached' });
  });

  test('through the feedback toggle makes the same kind of record', async () => {
    const organiser = await app.createPerson({ role: 'organiser' });
    const signupUrl = await completeTask(app, volunteer, await createTask(organiser));

    await volunteer.post(`${signupUrl}/feedback`, { rating: 2, text: 'The ladder is broken.', issue: true });

    expect((await coordinator.get('/api/concerns')).items).toMatchObject([
      { source: 'feedback', status: 'open', excerpt: 'The ladder is broken.' },
    ]);
  });

  test('with a long text is listed by its first whole words', async () => {
    await createConcernUrl({ text: 'Freezing cold.\n'.repeat(5) + 'The radiators are broken.' });

    const [{ excerpt }] = (await coordinator.get('/api/concerns')).items;

    expect(excerpt).toBe('Freezing cold. '.repeat(5) + 'The radiators…');
  });

  test('for a caller records who called and who took the call', async () => {
    const { id } = await coordinator.post('/api/concerns/calls', { ...CONCERN, caller: 'Her son' });

    expect(await coordinator.get(`/api/concerns/${id}`)).toMatchObject({
      source: 'phone',
      caller: 'Her son',
      reporterName: 'Zehra',
    });
  });
});

describe('a note', () => {
  test('is stored once when the request is retried', async () => {
    const url = await createConcernUrl();
    await coordinator.post(`${url}/notes`, { text: 'Rang her son.' });

    const { notes } = await coordinator.post(`${url}/notes`, { text: 'Rang her son.' });

    expect(notes).toMatchObject([{ authorName: 'Zehra', text: 'Rang her son.' }]);
  });

  test.each(["update concern_notes set text = ''", 'delete from concern_notes'])(
    'survives %j',
    async (statement) => {
      await coordinator.post(`${await createConcernUrl()}/notes`, { text: 'Rang her son.' });

      await expect(app.services.pool.query(statement)).rejects.toThrow('append-only');
    },
  );
});

describe('closing a concern', () => {
  const CLOSURE = { status: 'closed', outcome: 'The boiler is mended.' };

  test('requires an outcome', async () => {
    const url = await createConcernUrl();

    await expect(coordinator.put(`${url}/status`, { status: 'closed', outcome: ' ' })).rejects.toMatchObject({
      code: 'required',
      field: 'outcome',
    });
  });

  test('moves it to the closed list', async () => {
    await coordinator.put(`${await createConcernUrl()}/status`, CLOSURE);

    expect(await listAttentionIds(coordinator, 'concerns')).toEqual([]);
    expect((await coordinator.get('/api/concerns?state=closed')).items).toHaveLength(1);
  });

  test('and reopening it keeps the outcome in the notes', async () => {
    const url = await createConcernUrl();
    await coordinator.put(`${url}/status`, CLOSURE);

    expect(await coordinator.put(`${url}/status`, { status: 'in_progress' })).toMatchObject({
      outcome: null,
      notes: [{ status: 'closed', text: CLOSURE.outcome }, { status: 'in_progress' }],
    });
  });
});

test('a concern keeps the names, without ids, of people who delete their accounts', async () => {
  const subject = await app.createPerson({ displayName: 'Omar' });
  const author = await app.createPerson({ role: 'coordinator', displayName: 'Huda' });
  const url = await createConcernUrl({ about: 'volunteer', aboutPersonId: subject.id });
  await author.post(`${url}/notes`, { text: 'Spoke to both.' });

  for (const person of [volunteer, subject, author]) await person.delete('/api/me');

  expect(await coordinator.get(url)).toMatchObject({
    reporterId: null,
    reporterName: 'Tom',
    subjects: [{ id: null, name: 'Omar' }],
    notes: [{ authorName: 'Huda' }],
  });
});

test('a long section of Needs attention shows its total and pages through every row', async () => {
  for (let index = 0; index < 21; index++)
    await coordinator.post('/api/concerns/calls', { ...CONCERN, text: `Call ${index}` });

  const { sections } = await coordinator.get('/api/attention');
  const firstPage = await coordinator.get('/api/attention/concerns');
  const secondPage = await coordinator.get(`/api/attention/concerns?cursor=${firstPage.nextCursor}`);

  expect(sections).toMatchObject([{ kind: 'concerns', total: 21 }]);
  expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(21);
});
