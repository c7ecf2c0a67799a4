import { expect, expectAccessible, test } from '../support/browser';
import { createVisit } from '../support/safeguarding-fixtures';
import { createTask, HOME_TASK, joinTask, readTask } from '../support/task-fixtures';

let coordinator;

test.beforeEach(async ({ app }) => {
  coordinator = await app.createPerson({ role: 'coordinator', displayName: 'Zehra Kaya' });
});

test('a blocked volunteer asks about a DBS check, and a coordinator records it', async ({
  app,
  page,
  openAs,
  openOtherDeviceAs,
}) => {
  const volunteer = await app.createPerson({ displayName: 'Tom Barker' });
  const task = await createTask(coordinator, HOME_TASK);
  const volunteerPage = await openOtherDeviceAs(volunteer, `/tasks/${task.id}`);
  await volunteerPage.getByRole('button', { name: 'Ask about a DBS check' }).click();
  await expect(volunteerPage.getByText('A coordinator will get in touch.')).toBeVisible();

  await openAs(coordinator, '/coordinate');
  await page.getByRole('link', { name: /Tom Barker/ }).click();
  await page.getByRole('button', { name: 'Record a DBS check' }).click();
  await page.getByRole('radio', { name: 'Adults', exact: true }).click();
  await page.getByLabel('Last day it is valid').fill('1/2/2030');
  await expect(page.getByText('Valid until 1 February 2030')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save the check' }).click();

  await expect(page.getByText('The DBS record is saved.')).toBeInViewport();
  await expect(page.getByText(/Recorded by .Zehra Kaya. on 7 June 2027/)).toBeVisible();
  expect(await joinTask(volunteer, task)).toMatchObject({ myStatus: 'confirmed' });
});

test('removing a check first shows the places that it will cancel', async ({ app, page, openAs }) => {
  const { task, first } = await createVisit(app, coordinator);
  await openAs(coordinator, `/coordinate/people/${first.id}`);

  await page.getByRole('button', { name: 'Remove the check' }).click();
  await expect(page.getByRole('group', { name: 'Remove this DBS check?' })).toContainText(task.title);
  await page.getByRole('button', { name: 'Yes, remove it' }).click();

  await expect(page.getByText('No check on record')).toBeVisible();
  expect(await readTask(first, task)).toMatchObject({ mySignup: { status: 'cancelled' } });
});

test('on a laptop, a coordinator finds İsmail and pauses his account beside the list', async ({
  app,
  page,
  openAs,
}) => {
  const volunteer = await app.createPerson({ displayName: 'İsmail Yılmaz', contact: '+447400123456' });
  const task = await joinTask(volunteer, await createTask(coordinator));
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(coordinator, '/coordinate/people');
  const personRow = page.getByRole('button', { name: /İsmail Yılmaz/ });

  await page.getByLabel('Search').fill('ismail');
  await personRow.click();
  await expect(page.getByText(/^07400\u00a0123456$/)).toBeVisible();
  await page.getByRole('button', { name: 'Pause this account' }).click();
  await expect(page.getByRole('group', { name: 'Pause the account' })).toContainText(task.title);
  await page.getByLabel('Reason (optional)').fill('Please ring Zehra.');
  await page.getByRole('button', { name: 'Yes, pause it' }).click();

  await expect(personRow).toContainText('Paused');
  await expect(page.getByRole('button', { name: /Zehra Kaya/ })).toBeHidden();
  expect(await volunteer.get('/api/me')).toMatchObject({ suspensionReason: 'Please ring Zehra.' });
});

test.describe('with a reason typed beside the list', () => {
  test.beforeEach(async ({ app, page, openAs }) => {
    const volunteer = await app.createPerson();
    await page.setViewportSize({ width: 1280, height: 800 });
    await openAs(coordinator, `/coordinate/people/${volunteer.id}`);
    await page.getByRole('button', { name: 'Pause this account' }).click();
    await page.getByLabel('Reason (optional)').fill('Please ring Zehra.');
  });

  test('choosing another person asks first', async ({ page }) => {
    await page.getByRole('button', { name: /Zehra Kaya/ }).click();
    await page.getByRole('button', { name: 'Stay here' }).click();

    await expect(page.getByLabel('Reason (optional)')).toHaveValue('Please ring Zehra.');
  });

  test('the side bar leaves once that is confirmed', async ({ page }) => {
    await page.getByRole('link', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Leave', exact: true }).click();

    await expect(page).toHaveURL('/settings');
  });

  test('narrowing the window keeps it', async ({ page }) => {
    await page.setViewportSize({ width: 800, height: 1280 });

    await expect(page.getByLabel('Search')).toBeHidden();
    await expect(page.getByLabel('Reason (optional)')).toHaveValue('Please ring Zehra.');
  });
});

test('the last coordinator is told why they cannot step down', async ({ page, openAs }) => {
  await openAs(coordinator, `/coordinate/people/${coordinator.id}`);

  await page.getByRole('button', { name: 'Change role' }).click();
  await page.getByRole('radio', { name: /^Organiser/ }).click();
  await page.getByRole('button', { name: 'Save role' }).click();

  await expect(page.getByRole('alert')).toContainText('Make someone else a coordinator first.');
});

test('a volunteer who becomes an organiser follows the notice to posting, without a reload', async ({
  app,
  page,
  openAs,
}) => {
  const volunteer = await app.createPerson();
  await openAs(volunteer, '/');
  await expect(page.getByText('No tasks fit right now')).toBeVisible();
  await coordinator.patch(`/api/people/${volunteer.id}`, { role: 'organiser' });

  await page.getByRole('link', { name: 'Inbox' }).click();
  await page.getByRole('link', { name: 'You are now an organiser' }).click();

  await expect(page.getByRole('link', { name: 'Post a task' })).toBeVisible();
});
