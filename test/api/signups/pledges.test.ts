import { beforeEach, expect, test } from 'vitest';
import {
  atTime,
  createSignup,
  createTask,
  editTask,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
  readTask,
} from '../../support/task-fixtures';
import { useTestServer } from '../../support/use-test-server';

const app = useTestServer();
let organiser, volunteer, task, itemId;

beforeEach(async () => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
  task = await createTask(organiser, ITEMS_TASK);
  itemId = task.items[0].id;
});

function setPledge(person, quantity) {
  return person.put(`/api/tasks/${task.id}/pledges/${itemId}`, { quantity });
}

test('a pledge above the remaining need is rejected with what remains', async () => {
  await setPledge(await app.createPerson(), 2);

  await expect(setPledge(volunteer, 2)).rejects.toMatchObject({
    code: 'pledge_exceeds_need',
    params: { remaining: 1 },
  });
});

test('a retry gives the same pledge', async () => {
  await setPledge(volunteer, 2);

  expect(await setPledge(volunteer, 2)).toMatchObject({
    items: [{ quantityPledged: 2, myQuantity: 2 }],
    itemsRemaining: 1,
  });
});

test('a quantity of 0 withdraws the pledge', async () => {
  await setPledge(volunteer, 2);

  expect(await setPledge(volunteer, 0)).toMatchObject({ items: [{ quantityPledged: 0 }], itemsRemaining: 3 });
});

test('a pledge cannot be changed from the start', async () => {
  await setPledge(volunteer, 2);
  app.clock.setNow(atTime('10:00'));

  await expect(setPledge(volunteer, 0)).rejects.toMatchObject({ code: 'pledge_locked' });
});

test('a pledge can be raised to the whole need', async () => {
  await setPledge(volunteer, 2);

  expect(await setPledge(volunteer, 3)).toMatchObject({ itemsRemaining: 0 });
});

test('reducing a pledge notifies the organiser', async () => {
  await setPledge(volunteer, 2);
  await setPledge(volunteer, 1);

  expect(await app.listNoticeKinds(organiser)).toEqual(['pledge_reduced']);
});

test('a new pledge is rejected from the end of the task', async () => {
  app.clock.setNow(task.endsAt);

  await expect(setPledge(volunteer, 1)).rejects.toMatchObject({ code: 'task_closed' });
});

test('a pledge does not reveal a draft', async () => {
  const draft = await createTask(organiser, { ...ITEMS_TASK, status: 'draft' });

  await expect(pledgeFirstItem(volunteer, draft)).rejects.toMatchObject({ status: 404 });
});

test('a pledge appears in My tasks', async () => {
  await setPledge(volunteer, 2);

  expect(await volunteer.get('/api/me/tasks')).toMatchObject({
    pledged: [
      {
        id: task.id,
        dropOff: 'The side door of the hall',
        myPledges: [{ name: 'Trays of börek', quantity: 2 }],
      },
    ],
  });
});

test('My tasks gives the drop-off note in the reader’s language', async () => {
  const turkishReader = await app.createPerson({ locale: 'tr' });
  await editTask(organiser, task, { dropOffTranslations: { tr: 'Yan kapı' } });

  await setPledge(turkishReader, 1);

  expect((await turkishReader.get('/api/me/tasks')).pledged).toMatchObject([{ dropOff: 'Yan kapı' }]);
});

test('an item of another task is not found', async () => {
  itemId = (await createTask(organiser, ITEMS_TASK)).items[0].id;

  await expect(setPledge(volunteer, 1)).rejects.toMatchObject({ status: 404 });
});

test('a signup with an excessive pledge saves neither', async () => {
  await expect(joinTask(volunteer, task, { pledges: [{ itemId, quantity: 4 }] })).rejects.toMatchObject({
    code: 'pledge_exceeds_need',
  });

  expect(await readTask(volunteer, task)).toMatchObject({ mySignup: null, placesLeft: 2, itemsRemaining: 3 });
});

test.each([
  [{}, 2],
  [{ keepPledges: false }, 0],
])('cancelling a signup with %j leaves %i pledged', async (request, myQuantity) => {
  const signupUrl = await createSignup(volunteer, task, { pledges: [{ itemId, quantity: 2 }] });

  expect(await volunteer.post(`${signupUrl}/cancel`, request)).toMatchObject({ items: [{ myQuantity }] });
});

test('cancelling a signup from the start cannot withdraw its pledges', async () => {
  const signupUrl = await createSignup(volunteer, task, { pledges: [{ itemId, quantity: 2 }] });
  app.clock.setNow(task.startsAt);

  expect(await volunteer.post(`${signupUrl}/cancel`, { keepPledges: false })).toMatchObject({
    items: [{ myQuantity: 2 }],
  });
});

test('an items-only listing cannot be joined', async () => {
  const listing = await createTask(organiser, { ...ITEMS_TASK, capacity: 0 });

  await expect(joinTask(volunteer, listing)).rejects.toMatchObject({ code: 'items_only' });
});
