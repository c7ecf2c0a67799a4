import { expect, test } from '../support/browser';
import { createTask, ITEMS_TASK, joinTask, pledgeFirstItem, readTask } from '../support/task-fixtures';

let organiser;
let volunteer;

test.beforeEach(async ({ app }) => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson();
});

test('8. Pledges', async ({ app, page, openAs }) => {
  const task = await createTask(organiser, ITEMS_TASK);
  await pledgeFirstItem(await app.createPerson(), task, 2);
  await openAs(volunteer, `/tasks/${task.id}`);

  await page.getByRole('button', { name: 'Increase: Trays of börek' }).click({ clickCount: 2 });
  await expect(page.getByRole('alert')).toContainText('Only 1 more wanted');
  await expect(page.getByRole('button', { name: 'I’ll only bring these' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'I’ll do it' })).toBeDisabled();

  await page.getByRole('button', { name: 'Decrease: Trays of börek' }).click();
  await page.getByRole('button', { name: 'I’ll only bring these' }).click();
  await expect(page.getByText('You are bringing 1')).toBeVisible();
  expect(await readTask(volunteer, task)).toMatchObject({ mySignup: null, items: [{ quantityPledged: 3 }] });
});

test('a slot and a pledge made with one tap both appear in My tasks', async ({ page, openAs }) => {
  const task = await createTask(organiser, ITEMS_TASK);
  await openAs(volunteer, `/tasks/${task.id}`);

  await page.getByRole('button', { name: 'Increase: Trays of börek' }).click();
  await page.getByRole('button', { name: 'I’ll do it' }).click();
  await page.getByRole('link', { name: 'See my tasks' }).click();

  await expect(page.getByRole('link', { name: /Baking for the bazaar.*Confirmed/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /1 × .Trays of börek/ })).toBeVisible();
});

test('an items-only listing takes a pledge and offers no place', async ({ page, openAs }) => {
  const task = await createTask(organiser, { ...ITEMS_TASK, capacity: 0 });
  await openAs(volunteer, `/tasks/${task.id}`);

  await page.getByRole('button', { name: 'Increase: Trays of börek' }).click();
  await page.getByRole('button', { name: 'I’ll bring these' }).click();

  await expect(page.getByText(/1 × .Trays of börek/)).toBeInViewport();
  await expect(page.getByRole('button', { name: 'I’ll do it' })).toBeHidden();
});

test('a withdrawn pledge is needed again', async ({ page, openAs }) => {
  const task = await createTask(organiser, ITEMS_TASK);
  await pledgeFirstItem(volunteer, task, 3);
  await openAs(volunteer, `/tasks/${task.id}`);

  await page.getByRole('button', { name: 'I can’t bring this' }).click();

  await expect(page.getByText('3 of 3 still needed')).toBeVisible();
});

test('cancelling a place can keep the pledges', async ({ page, openAs }) => {
  const task = await createTask(organiser, ITEMS_TASK);
  await joinTask(volunteer, task, { pledges: [{ itemId: task.items[0].id, quantity: 2 }] });
  await openAs(volunteer, `/tasks/${task.id}`);

  await page.getByRole('button', { name: 'Cancel my place' }).click();
  await page.getByRole('checkbox', { name: 'I will still bring what I promised' }).check();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await expect(page.getByText('2 places left')).toBeVisible();
  await expect(page.getByText('You are bringing 2')).toBeVisible();
});
