import { copyTask, listOwnTasks } from '../api/posting/posting-requests';
import { expect, expectAccessible, test } from '../support/browser';
import {
  atTime,
  createTask,
  editTask,
  getTaskHours,
  HOME_TASK,
  ITEMS_TASK,
  joinTask,
  readTask,
  TASK_DAY,
} from '../support/task-fixtures';

const ROSTER_URL = /\/organise\/[\da-f-]{36}$/;

let organiser;

test.beforeEach(async ({ app }) => {
  organiser = await app.createPerson({ role: 'organiser' });
});

function getField(page, label) {
  return page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));
}

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses Publish, and resolves to the organiser's latest task. */
async function publishTask(page) {
  await pressButton(page, 'Publish');
  await expect(page).toHaveURL(ROSTER_URL);
  await expect(page.getByText('Published. Volunteers can see it now.')).toBeVisible();
  return readTask(organiser, (await listOwnTasks(organiser)).at(-1));
}

test('a template, a recent venue and a day publish a task in three languages', async ({ page, openAs }) => {
  await createTask(organiser);
  await openAs(organiser, '/organise');
  await page.getByRole('link', { name: 'Post a task' }).click();

  await pressButton(page, 'Breakfast for students');
  await page.getByRole('radio', { name: '1 Example Street' }).click();
  await getField(page, 'Day').fill('2027-06-19');
  await expectAccessible(page);
  const task = await publishTask(page);

  expect(task).toMatchObject({ startsAt: atTime('08:00', '2027-06-19'), addressPrivate: '1 Example Street' });
  expect(await organiser.get(`/api/tasks/${task.id}/editable`)).toMatchObject({
    title: 'Make breakfast for students',
    titleTranslations: { tr: 'Öğrencilere kahvaltı hazırlığı', ar: 'إعداد الفطور للطلاب' },
  });
});

test('the form explains a home task’s rules, and publishes it once they are met', async ({
  app,
  page,
  openAs,
}) => {
  await openAs(organiser, '/organise/new');
  await pressButton(page, 'Helping a neighbour');
  await getField(page, 'Postcode').fill('ls62ab');
  await getField(page, 'Address').fill('14 Example Road');
  await getField(page, 'Day').fill(TASK_DAY);
  await getField(page, 'Title').fill('Ring 07700 900123');

  await pressButton(page, 'Publish');
  await expect(page.getByText('looks like a phone number')).toBeVisible();
  await expect(page.getByText('Ask the neighbour before saving')).toBeVisible();
  await pressButton(page, 'Safety and more options');
  await expect(page.getByRole('checkbox', { name: /DBS check Always on in someone’s home/ })).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'The neighbour has agreed' }).click();
  await getField(page, 'Title').evaluate((input) => input.scrollIntoView({ block: 'end' }));
  await pressButton(page, 'Publish');
  await expect(page.getByRole('main').getByText('looks like a phone number')).toBeInViewport();

  await getField(page, 'Title').fill('Weekly shop');
  const task = await publishTask(page);

  // The Turkish reader gets the new title, not the template's translation of the old one.
  expect(await readTask(await app.createPerson({ locale: 'tr' }), task)).toMatchObject({
    title: 'Weekly shop',
    needsApproval: true,
    areaPostcode: 'LS6 2',
  });
});

test('a copied task takes a new day and another item', async ({ page, openAs }) => {
  const source = await createTask(organiser, ITEMS_TASK);
  await openAs(organiser, `/organise/new?from=${source.id}`);

  await getField(page, 'Day').fill('2027-06-19');
  await pressButton(page, 'Add something to bring');
  await getField(page, 'Item 2').fill('Cups');
  await getField(page, 'How many').last().fill('٢٠٠');

  expect((await publishTask(page)).items).toMatchObject([
    { name: 'Trays of börek' },
    { name: 'Cups', quantityNeeded: 200 },
  ]);
});

test('publishing again after a lost response creates one task', async ({ page, openAs }) => {
  const source = await createTask(organiser, { status: 'draft' });
  await openAs(organiser, `/organise/new?from=${source.id}`);
  await getField(page, 'Day').fill(TASK_DAY);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/tasks', dropResponse, { times: 1 });
  await pressButton(page, 'Publish');
  await expect(page.getByRole('alert')).toBeVisible();

  await publishTask(page);

  expect(await listOwnTasks(organiser)).toHaveLength(1);
});

test('turning a home task into another kind clears its location', async ({ page, openAs }) => {
  const task = await createTask(organiser, { ...HOME_TASK, category: 'hall_cleaning', atHome: true });
  await openAs(organiser, `/organise/${task.id}/edit`);

  await pressButton(page, 'Safety and more options');
  await page.getByRole('checkbox', { name: /^In someone’s home/ }).click();

  await expect(getField(page, 'Postcode')).toHaveValue('');
  await expect(getField(page, 'Address')).toHaveValue('');
});

test('editing a title reveals its translations for review', async ({ page, openAs }) => {
  const task = await createTask(organiser, { titleTranslations: { tr: 'Salon temizliği' } });
  await openAs(organiser, `/organise/${task.id}/edit`);

  await getField(page, 'Title').fill('Paint the hall');

  await expect(getField(page, 'Title (Turkish)')).toHaveValue('Salon temizliği');
});

test('an edit opened from a link asks before Back discards it', async ({ page, openAs }) => {
  const task = await createTask(organiser);
  await openAs(organiser, `/organise/${task.id}/edit`);
  await getField(page, 'Until').fill('13:00');

  await pressButton(page, 'Back');

  await expect(page.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
});

test('an edit shows whom it affects before it is saved', async ({ app, page, openAs }) => {
  const task = await createTask(organiser);
  const busyVolunteer = await app.createPerson({ displayName: 'Bilal' });
  await joinTask(await app.createPerson({ displayName: 'Ayşe' }), task);
  await joinTask(busyVolunteer, task);
  await joinTask(
    busyVolunteer,
    await createTask(organiser, { startsAt: atTime('12:00'), endsAt: atTime('14:00') }),
  );
  await openAs(organiser, `/organise/${task.id}/edit`);

  await getField(page, 'Until').fill('13:00');
  await pressButton(page, 'Save changes');
  await expect(page.getByRole('group', { name: 'Will lose their place' })).toHaveText('Bilal');
  await expect(page.getByRole('group', { name: 'Will be told of the change' })).toHaveText('Ayşe');
  await expectAccessible(page);
  await pressButton(page, 'Confirm and save');

  await expect(page.getByText('Volunteers now see this version.')).toBeVisible();
  expect(await readTask(organiser, task)).toMatchObject({ endsAt: atTime('13:00'), placesLeft: 1 });
});

test('a stale edit is refused, and the form keeps what was typed', async ({ page, openAs }) => {
  const task = await createTask(organiser);
  await openAs(organiser, `/organise/${task.id}/edit`);
  await getField(page, 'Title').fill('Tidy the hall');
  await editTask(organiser, task, { capacity: 7 });

  await pressButton(page, 'Save changes');
  await expect(page.getByRole('alert')).toContainText('their changes and yours');
  await expect(getField(page, 'Volunteers needed')).toHaveValue('7');
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Volunteers now see this version.')).toBeVisible();
  expect(await readTask(organiser, task)).toMatchObject({ title: 'Tidy the hall', capacity: 7 });
});

test('cancelling this and later tasks first shows who will be told', async ({ app, page, openAs }) => {
  const task = await createTask(organiser);
  const [, lastCopy] = await copyTask(organiser, task, ['2027-06-19', '2027-06-26']);
  await joinTask(await app.createPerson({ displayName: 'Ayşe' }), lastCopy);
  await openAs(organiser, `/organise/${task.id}/cancel`);

  await page.getByRole('radio', { name: 'This one and 2 later tasks' }).click();
  await expect(page.getByRole('group', { name: 'We will tell' })).toContainText('Ayşe');
  await pressButton(page, 'Cancel 3 tasks');
  await pressButton(page, 'Done');

  await expect(page.getByText('Nothing coming up')).toBeVisible();
});

test('cancelling a home visit offers to phone the neighbour', async ({ page, openAs }) => {
  const task = await createTask(organiser, HOME_TASK);
  await openAs(organiser, `/organise/${task.id}/cancel`);

  await pressButton(page, 'Cancel the task');

  await expect(page.getByRole('button', { name: HOME_TASK.recipientPhonePrivate })).toBeVisible();
});

test('30 evenings with differing hours are published across the March clock change', async ({
  app,
  page,
  openAs,
}) => {
  const getStartField = (name) => page.getByRole('group', { name, exact: true }).getByLabel('From');
  app.clock.setNow('2027-03-01T09:00:00Z');
  await openAs(organiser, '/organise/new');
  await pressButton(page, 'Cooking for a bazaar');
  await getField(page, 'Postcode').fill('LS1 3AD');
  await getField(page, 'Address').fill('1 Example Street');
  await getField(page, 'Day').fill('2027-03-10');
  await getField(page, 'From').fill('17:30');
  await pressButton(page, 'Publish, then repeat on other days');

  await page.getByRole('radio', { name: 'Every day' }).click();
  await getField(page, 'Last day').fill('2027-04-09');
  await page.getByRole('checkbox', { name: 'Friday 2 April' }).click();
  await page.getByRole('checkbox', { name: 'The hours follow the sunset' }).click();
  await getStartField('Last day').fill('19:28');
  await pressButton(page, 'Give days their own hours');
  await getStartField('Friday 12 March').fill('16:00');
  await pressButton(page, 'Publish 29 tasks');

  await expect(page.getByText('29 tasks are published.')).toBeVisible();
  const tasks = await app.db.selectFrom('tasks').select(['startsAt', 'endsAt']).execute();
  expect(tasks).toHaveLength(30);
  const expectedStartTimes = {
    '2027-03-10': '17:30',
    '2027-03-12': '16:00',
    '2027-03-27': '18:00',
    '2027-03-28': '19:05',
    '2027-04-09': '19:28',
  };
  for (const [day, startTime] of Object.entries(expectedStartTimes)) {
    expect(tasks).toContainEqual(getTaskHours(day, startTime, '20:30'));
  }
});

test('a single copy keeps its typed hours when its day changes', async ({ app, page, openAs }) => {
  const task = await createTask(organiser);
  await openAs(organiser, `/organise/${task.id}/repeat`);
  await page.getByRole('radio', { name: 'Once' }).click();

  await getField(page, 'Until').fill('13:00');
  await getField(page, 'Day').fill('2027-06-26');
  await pressButton(page, 'Publish 1 task');

  await expect(page.getByText('1 task is published.')).toBeVisible();
  const tasks = await app.db.selectFrom('tasks').select(['startsAt', 'endsAt']).execute();
  expect(tasks).toContainEqual(getTaskHours('2027-06-26', '10:00', '13:00'));
});
