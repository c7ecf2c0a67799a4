import { expect, expectAccessible, test } from '../support/browser';
import {
  atTime,
  CHILDREN_TASK,
  createSignup,
  createTask,
  FLEXIBLE_TASK,
  HOME_TASK,
  joinTask,
  readTask,
} from '../support/task-fixtures';

const getJoinButton = (page) => page.getByRole('button', { name: 'I’ll do it' });

let organiser;
let volunteer;

test.beforeEach(async ({ app }) => {
  organiser = await app.createPerson({ role: 'organiser', displayName: 'Ayşe' });
  volunteer = await app.createPerson({ displayName: 'Yusuf' });
});

test('3. Instant confirmation', async ({ page, openAs }) => {
  await createTask(organiser);
  await openAs(volunteer);

  await page.getByRole('link', { name: 'Clean the hall' }).click();
  await expect(page.getByText('Address shown once you are confirmed')).toBeVisible();
  await getJoinButton(page).click();

  await expect(page.getByText('You’re confirmed')).toBeInViewport();
  await expect(page.getByText('1 Example Street')).toBeVisible();
});

test('4. Approval', async ({ page, openAs, openOtherDeviceAs }) => {
  const task = await createTask(organiser, CHILDREN_TASK);
  await openAs(volunteer, `/tasks/${task.id}`);

  await getJoinButton(page).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await expect(page.getByText('1 Example Street')).toBeHidden();

  const organiserPage = await openOtherDeviceAs(organiser, `/organise/${task.id}`);
  await organiserPage.getByRole('button', { name: 'Approve Yusuf' }).click();
  await expect(organiserPage.getByText('Approved. We have told them.')).toBeVisible();
  expect((await readTask(volunteer, task)).myStatus).toBe('confirmed');

  await page.reload();
  await expect(page.getByText('You’re confirmed')).toBeVisible();
  await expect(page.getByText('1 Example Street')).toBeVisible();
});

test('5. DBS block', async ({ page, openAs }) => {
  const task = await createTask(organiser, HOME_TASK);
  await openAs(volunteer, `/tasks/${task.id}`);

  await expect(getJoinButton(page)).toBeDisabled();
  await expect(page.getByText('This task needs an enhanced DBS check')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Ask about a DBS check' })).toBeEnabled();
});

test('the bottom bar of a DBS block takes under a quarter of a small screen', async ({ page, openAs }) => {
  const viewport = { width: 320, height: 600 };
  await page.setViewportSize(viewport);
  const task = await createTask(organiser, HOME_TASK);
  await openAs(volunteer, `/tasks/${task.id}`);

  const barBox = await page.locator('[aria-live]', { has: getJoinButton(page) }).boundingBox();

  expect(barBox.height).toBeLessThan(viewport.height / 4);
});

test('6. Phone timing', async ({ app, page, openAs }) => {
  const task = await createTask(organiser, HOME_TASK);
  const checkedVolunteer = await app.createPerson({ dbs: {} });
  await joinTask(checkedVolunteer, task);
  await joinTask(await app.createPerson({ dbs: {} }), task);

  app.clock.setNow(atTime('23:50', '2027-06-11'));
  await openAs(checkedVolunteer, `/tasks/${task.id}`);
  await expect(page.getByText('Shown to confirmed volunteers on the day')).toBeVisible();
  await expect(page.getByText('900123')).toBeHidden();

  app.clock.setNow(atTime('00:01'));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Call your neighbour' })).toContainText('07700 900123');
});

test('7. Flexible slot', async ({ page, openAs }) => {
  const task = await createTask(organiser, FLEXIBLE_TASK);
  await openAs(volunteer, `/tasks/${task.id}`);

  await page.getByRole('button', { name: '15:00' }).click();
  await page.getByRole('button', { name: 'Increase: From' }).click({ clickCount: 2 });
  await expect(page.getByRole('group', { name: 'From' })).toContainText('15:30');
  await expect(page.getByRole('group', { name: 'Until' })).toContainText('16:00');
  await expect(page.getByText('Choose at least 60 minutes')).toBeVisible();
  await expect(getJoinButton(page)).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('button', { name: '14:00' }).click();
  await getJoinButton(page).click();
  await expect(page.getByText('Your hours:')).toContainText(/14:00–.15:00/);
});

test('a flexible event names the hours with the fewest volunteers', async ({ app, page, openAs }) => {
  const task = await createTask(organiser, FLEXIBLE_TASK);
  await joinTask(await app.createPerson(), task, { slotStart: atTime('10:00'), slotEnd: atTime('14:00') });
  await openAs(volunteer, `/tasks/${task.id}`);

  await expect(page.getByText('Help is needed most')).toContainText(/14:00–.16:00/);
});

test('a lone volunteer reads "Do not go alone" until a partner is named', async ({ app, page, openAs }) => {
  const task = await createTask(organiser, { needsPair: true });
  await joinTask(volunteer, task);
  app.clock.setNow(atTime('08:00'));
  await openAs(volunteer, `/tasks/${task.id}`);
  await expect(page.getByText('Do not go alone')).toBeVisible();
  await expect(page.getByText('You can start from')).toBeHidden();

  await joinTask(await app.createPerson({ displayName: 'Omar' }), task);
  await page.reload();

  await expect(page.getByText('You are going with')).toContainText('Omar');
  await expect(page.getByText('Do not go alone')).toBeHidden();
});

test('losing the last place to someone else is explained', async ({ app, page, openAs }) => {
  const task = await createTask(organiser, { capacity: 1 });
  await openAs(volunteer, `/tasks/${task.id}`);
  await expect(page.getByText('1 place left')).toBeVisible();

  await joinTask(await app.createPerson(), task);
  await getJoinButton(page).click();

  await expect(page.getByText('No places left')).toBeVisible();
  await expect(page.getByText('All the places are taken')).toBeVisible();
});

test('after the start, cancelling becomes "I can’t come"', async ({ app, page, openAs }) => {
  const task = await createTask(organiser);
  await createSignup(volunteer, task);
  app.clock.setNow(atTime('10:05'));
  await openAs(volunteer, `/tasks/${task.id}`);

  await page.getByRole('button', { name: 'I can’t come' }).click();
  await page.getByRole('button', { name: 'Yes, tell them' }).click();

  await expect(page.getByText('We have told the organiser that you can’t come')).toBeInViewport();
});

test('a cancellation that fails shows the error and can be repeated', async ({ page, openAs }) => {
  const task = await createTask(organiser);
  await joinTask(volunteer, task);
  await openAs(volunteer, `/tasks/${task.id}`);
  await page.route('**/cancel', (route) => route.abort(), { times: 1 });

  await page.getByRole('button', { name: 'Cancel my place' }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();
  await expect(page.getByRole('alert')).toContainText('connection');
  await page.getByRole('button', { name: 'Yes, cancel' }).click();

  await expect(page.getByText('You cancelled')).toBeVisible();
});
