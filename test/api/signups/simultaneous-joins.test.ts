import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import {
  CHILDREN_TASK,
  createTask,
  getTaskHours,
  ITEMS_TASK,
  joinTask,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, first, second;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  first = await app.createPerson();
  second = await app.createPerson({ locale: 'tr' });
});

test('simultaneous joins of different tasks share one transaction', async () => {
  const tasks = [await createTask(organiser), await createTask(organiser)];

  await Promise.all([joinTask(first, tasks[0]), joinTask(second, tasks[1])]);

  const { rows } = await sql`select count(*) from signups group by xmin::text`.execute(app.db);
  expect(rows).toEqual([{ count: 2 }]);
});

test('each volunteer gets their own task, in their own language', async () => {
  const hall = await createTask(organiser, { titleTranslations: { tr: 'Salon temizliği' } });
  const garden = await createTask(organiser, {
    titleTranslations: { tr: 'Bahçe temizliği' },
    addressPrivate: '2 Example Street',
  });

  expect(await Promise.all([joinTask(first, hall), joinTask(second, garden)])).toMatchObject([
    { id: hall.id, title: 'Clean the hall', addressPrivate: '1 Example Street' },
    { id: garden.id, title: 'Bahçe temizliği', addressPrivate: '2 Example Street' },
  ]);
});

test('a rejected join writes nothing, and does not undo a simultaneous one', async () => {
  const bazaar = await createTask(organiser, {
    ...ITEMS_TASK,
    items: [...ITEMS_TASK.items, { name: 'Tea urns', quantityNeeded: 1 }],
  });
  const cleaning = await createTask(organiser);
  const pledges = bazaar.items.map((item) => ({ itemId: item.id, quantity: 2 }));

  const [rejection] = await Promise.allSettled([
    joinTask(first, bazaar, { pledges }),
    joinTask(second, cleaning),
  ]);

  expect(rejection.reason).toMatchObject({ code: 'pledge_exceeds_need' });
  expect(await readTask(first, bazaar)).toMatchObject({ mySignup: null, itemsRemaining: 4 });
  expect(await readTask(second, cleaning)).toMatchObject({ mySignup: { status: 'confirmed' } });
});

test('a join that the database rejects does not fail a simultaneous one', async ({ onTestFinished }) => {
  const tasks = [await createTask(organiser), await createTask(organiser)];
  await sql`alter table signups add constraint injected_failure check (user_id <> ${sql.lit(first.id)})`.execute(
    app.db,
  );
  onTestFinished(() => sql`alter table signups drop constraint injected_failure`.execute(app.db));

  const results = await Promise.allSettled([joinTask(first, tasks[0]), joinTask(second, tasks[1])]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: { mySignup: { status: 'confirmed' } } }]);
});

test('an organiser who joins a task is told of a simultaneous request to join their own', async () => {
  const otherTask = await createTask(organiser, getTaskHours('2027-06-13'));
  const ownTask = await createTask(organiser, CHILDREN_TASK);

  await Promise.all([joinTask(organiser, otherTask), joinTask(first, ownTask)]);

  expect(await app.listNoticeKinds(organiser)).toEqual(['signup_requested']);
});

test('two spellings of one task’s id compete for its last place', async () => {
  const task = await createTask(organiser, { capacity: 1 });

  const results = await Promise.allSettled([
    joinTask(first, task),
    joinTask(second, { id: task.id.toUpperCase() }),
  ]);

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['task_full']);
});
