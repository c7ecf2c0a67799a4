import { copyTask } from '../api/posting/posting-requests';
import { expect, expectAccessible, test } from '../support/browser';
import { addGuest, insertGuests } from '../support/roster-fixtures';
import {
  atTime,
  CHILDREN_TASK,
  createTask,
  FLEXIBLE_TASK,
  ITEMS_TASK,
  joinTask,
  pledgeFirstItem,
  readTask,
} from '../support/task-fixtures';

const KEYBOARD_HEIGHT = 340;

let organiser, volunteer;

test.beforeEach(async ({ app }) => {
  organiser = await app.createPerson({ role: 'organiser', displayName: 'Omar' });
  volunteer = await app.createPerson({ displayName: 'Ayşe' });
});

function getCard(page, name) {
  return page.getByRole('group', { name, exact: true });
}

test('an answered request keeps its position in the approval queue', async ({ app, page, openAs }) => {
  const task = await createTask(organiser, CHILDREN_TASK);
  await joinTask(volunteer, task);
  await joinTask(await app.createPerson({ displayName: 'Bilal' }), task);
  await openAs(organiser, '/organise/approvals');

  await page.getByRole('button', { name: 'Decline Bilal' }).click();
  await page.getByRole('button', { name: 'Yes, decline' }).click();
  await page.getByRole('button', { name: 'Approve Ayşe' }).click();
  await joinTask(await app.createPerson({ displayName: 'Cem' }), task);

  await expect(page.getByRole('group')).toHaveText([/Ayşe.*Approved\./, /Bilal.*Declined\./, /Cem.*Waiting/]);
  await expectAccessible(page);
});

test('a signup appears through the event stream', async ({ page, openAs }) => {
  const task = await createTask(organiser);
  // Disables polling, so that only the stream can report a change.
  await page.addInitScript('window.setInterval = () => 0');
  const streamResponse = page.waitForResponse('**/api/events');
  await openAs(organiser, `/organise/${task.id}`);
  await expect(page.getByText('Nobody has signed up')).toBeVisible();
  await streamResponse;

  await joinTask(volunteer, task);
  await expect(getCard(page, 'Ayşe')).toBeVisible();
  await addGuest(organiser, task, { name: 'Sam' });

  await expect(getCard(page, 'Sam')).toBeVisible();
});

test('a signup appears by polling while the event stream is down', async ({ page, openAs }) => {
  const task = await createTask(organiser);
  await page.clock.install();
  // The request is never answered, as behind a proxy that buffers responses.
  await page.route('**/api/events', () => undefined);
  await openAs(organiser, `/organise/${task.id}`);
  await expect(page.getByText('Nobody has signed up')).toBeVisible();

  await joinTask(volunteer, task);
  await page.clock.fastForward(5000);

  await expect(getCard(page, 'Ayşe')).toBeVisible();
});

test('one tap checks a volunteer in', async ({ app, page, openAs }) => {
  const task = await createTask(organiser);
  await joinTask(volunteer, task);
  await app.advanceTo(atTime('10:04'));
  await openAs(organiser, `/organise/${task.id}`);

  await page.getByRole('button', { name: 'Check in: Ayşe' }).click();

  await expect(getCard(page, 'Ayşe')).toContainText('Arrived 10:04');
  await expect(getCard(page, 'At a glance')).toContainText(/Arrived\s*1 of 1/);
});

test('an organiser corrects a missing check-in in London time', async ({ app, page, openAs }) => {
  const task = await createTask(organiser);
  await joinTask(volunteer, task);
  await app.advanceTo(atTime('15:00'));
  await openAs(organiser, `/organise/${task.id}`);

  await page.getByRole('button', { name: 'No check-in recorded' }).click();
  await page.getByLabel('Arrived at').fill('10:10');
  await page.getByLabel('Left at').fill('11:40');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save attendance' }).click();

  await expect(getCard(page, 'Ayşe')).toContainText('Arrived 10:10, left 11:40');
});

test('search shows a name from the last page of a large roster above the keyboard', async ({
  app,
  page,
  openAs,
}) => {
  const task = await createTask(organiser, { capacity: 600 });
  await insertGuests(app, task, 550);
  await joinTask(volunteer, task);
  await openAs(organiser, `/organise/${task.id}`);

  await page.getByLabel('Find a name').fill('ayse');

  await expect(page.getByRole('group')).toHaveText([/Ayşe/]);
  const card = await getCard(page, 'Ayşe').boundingBox();
  expect(card.y + card.height).toBeLessThan(page.viewportSize().height - KEYBOARD_HEIGHT);
});

test('an organiser removes a volunteer', async ({ page, openAs }) => {
  const task = await createTask(organiser);
  await joinTask(volunteer, task);
  await openAs(organiser, `/organise/${task.id}`);

  await page.getByRole('button', { name: 'Ayşe' }).click();
  await page.getByRole('button', { name: 'Remove from this task' }).click();
  await page.getByRole('button', { name: 'Yes, remove' }).click();

  await expect(getCard(page, 'Ayşe')).toContainText('Removed by an organiser');
});

test('a walk-in adds to the coverage from the time of arrival', async ({ app, page, openAs }) => {
  const task = await createTask(organiser, FLEXIBLE_TASK);
  await app.advanceTo(atTime('14:00'));
  await openAs(organiser, `/organise/${task.id}`);

  await page.getByRole('button', { name: 'Add a guest' }).click();
  await page.getByLabel('Guest’s name').fill('Sam');
  await page.getByRole('button', { name: 'Add to the register' }).click();
  await expect(getCard(page, 'Sam')).toContainText('Arrived 14:00');
  await page.getByRole('radio', { name: 'Hours' }).click();

  await expect(page.getByText(/^(Nobody|1 person)$/)).toHaveText([
    'Nobody',
    'Nobody',
    'Nobody',
    'Nobody',
    '1 person',
    '1 person',
  ]);
});

test('an organiser marks a pledge as received', async ({ page, openAs }) => {
  const task = await createTask(organiser, { ...ITEMS_TASK, capacity: 0 });
  await pledgeFirstItem(volunteer, task, 2);
  await openAs(organiser, `/organise/${task.id}`);

  await page.getByRole('checkbox', { name: 'Ayşe' }).click();

  await expect(getCard(page, 'Trays of börek')).toContainText(/Received\s*2 of 2/);
});

test('search finds someone who only brings items', async ({ app, page, openAs }) => {
  const task = await createTask(organiser, { ...ITEMS_TASK, capacity: 10 });
  await insertGuests(app, task, 8);
  await pledgeFirstItem(volunteer, task, 2);
  await openAs(organiser, `/organise/${task.id}`);

  await page.getByLabel('Find a name').fill('ayse');

  await expect(getCard(page, 'Trays of börek').getByRole('checkbox', { name: 'Ayşe' })).toBeVisible();
});

test('a coordinator hands a children’s series over, and its new organiser accepts the lead', async ({
  app,
  page,
  openAs,
  openOtherDeviceAs,
}) => {
  const coordinator = await app.createPerson({ role: 'coordinator' });
  const task = await createTask(coordinator, CHILDREN_TASK);
  const [laterTask] = await copyTask(coordinator, task, ['2027-06-19']);
  await openAs(coordinator, `/organise/${task.id}`);
  await page.getByRole('radio', { name: 'Manage' }).click();
  await page.getByRole('link', { name: 'Hand over' }).click();
  await page.getByRole('button', { name: 'Omar' }).click();
  await page.getByRole('radio', { name: 'This one and 1 later task' }).click();
  await page.getByRole('button', { name: 'Yes, hand over' }).click();
  await expect(page.getByText('now organises this task')).toBeVisible();

  const organiserPage = await openOtherDeviceAs(organiser, `/organise/${task.id}`);
  await organiserPage.getByRole('radio', { name: 'This one and 1 later task' }).click();
  await organiserPage.getByRole('button', { name: 'I will lead it' }).click();

  await expect(organiserPage.getByText('You are leading this activity')).toBeVisible();
  expect(await readTask(organiser, laterTask)).toMatchObject({ canManage: true, leadName: 'Omar' });
});
