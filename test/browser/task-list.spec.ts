import { addDays } from '@volunteer/core/time/london';
import { expect, expectAccessible, test } from '../support/browser';
import { CHILDREN_TASK, createTask, getTaskHours, joinTask, TASK_DAY } from '../support/task-fixtures';

const getTaskCards = (page) => page.locator('a[href^="/tasks/"]');

function createTaskOnDay(organiser, day, title) {
  return createTask(organiser, { title, ...getTaskHours(day) });
}

let organiser;
let volunteer;

test.beforeEach(async ({ app }) => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
});

test('2. Map view', async ({ page, openAs }) => {
  const task = await createTask(organiser, { capacity: 2 });
  await openAs(volunteer);

  await page.getByRole('radio', { name: 'Map' }).click();
  await page.getByRole('button', { name: `${task.areaName}, LS1 3AD: 1 task` }).click();

  await expect(page.getByText('Tasks in')).toContainText(task.areaName);
  await expect(getTaskCards(page)).toHaveText([/Clean the hall/]);
  await expect(getTaskCards(page)).toBeInViewport();
  await expect(page.getByText('1 Example Street')).toHaveCount(0);
});

test('the day filter keeps only that day’s tasks', async ({ page, openAs }) => {
  await createTask(organiser);
  await createTaskOnDay(organiser, '2027-06-13', 'Sunday sweep');
  await openAs(volunteer);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Saturday 12 June', 'Sunday 13 June']);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Another day' }).click();
  await page.getByLabel('Which day?').fill('2027-06-13');

  await expect(getTaskCards(page)).toHaveText([/Sunday sweep/]);
  await expectAccessible(page);
});

test('the category filter keeps only that category’s tasks', async ({ page, openAs }) => {
  await createTask(organiser);
  await createTask(organiser, CHILDREN_TASK);
  await openAs(volunteer);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: 'Science' }).press('Space');

  await expect(getTaskCards(page)).toHaveText([/Science morning/]);
});

test('the availability filter keeps only tasks in the usual free times', async ({ app, page, openAs }) => {
  await createTask(organiser);
  await createTaskOnDay(organiser, '2027-06-13', 'Sunday sweep');
  await openAs(await app.createPerson({ availability: { sun: ['morning'] } }));

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Fits my availability' }).press('Space');

  await expect(getTaskCards(page)).toHaveText([/Sunday sweep/]);
});

test('the empty state counts the tasks that widening reveals', async ({ app, page, openAs }) => {
  await createTask(organiser);
  await createTask(organiser, CHILDREN_TASK);
  await openAs(await app.createPerson({ interests: ['stall'] }));
  await expect(page.getByText('No tasks fit right now')).toBeVisible();
  await expect(page.getByText('There are 2 more tasks')).toBeVisible();

  await page.getByRole('button', { name: 'Widen the filters' }).click();

  await expect(getTaskCards(page)).toHaveCount(2);
});

test('scrolling loads later pages and unmounts distant cards', async ({ page, openAs }) => {
  const taskCount = 70;
  for (let index = 1; index <= taskCount; index++) {
    await createTaskOnDay(organiser, addDays(TASK_DAY, index), `Session ${index}`);
  }
  await openAs(volunteer);
  await getTaskCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await page.getByRole('link', { name: `Session ${taskCount}` }).count()).toBe(1);
  }).toPass({ intervals: [100] });

  await expect(page.getByRole('link', { name: 'Session 20' })).toHaveCount(0);
});

test('a request that hangs for 10 seconds offers a retry', async ({ page, openAs }) => {
  const task = await createTask(organiser);
  const taskUrl = `**/api/tasks/${task.id}`;
  await page.clock.install();
  await page.route(taskUrl, () => undefined);
  await openAs(volunteer);
  await Promise.all([page.waitForRequest(taskUrl), getTaskCards(page).click()]);

  await page.clock.fastForward(10_000);
  const retryButton = page.getByRole('alert').getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await page.unroute(taskUrl);
  await retryButton.click();

  await expect(page.getByRole('button', { name: 'I’ll do it' })).toBeEnabled();
});

test('returning to the list shows the places that were taken meanwhile', async ({ app, page, openAs }) => {
  const task = await createTask(organiser);
  await openAs(volunteer, '/my-tasks');
  await page.getByRole('link', { name: 'Tasks', exact: true }).click();
  await getTaskCards(page).filter({ hasText: '2 places left' }).click();
  await page.getByRole('button', { name: 'I’ll do it' }).waitFor();
  await joinTask(await app.createPerson(), task);

  await page.goBack();

  await expect(page.getByRole('link', { name: task.title })).toContainText('1 place left');
});
