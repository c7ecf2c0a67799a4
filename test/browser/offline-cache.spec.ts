import { trackApiRequests } from '../support/api-requests';
import { expect, test } from '../support/browser';
import { signInThroughScreens } from '../support/sign-in-steps';
import { atTime, HOME_TASK } from '../support/task-fixtures';
import {
  createTodaySignup,
  dumpLocalStorage,
  getVisibleText,
  setPageVisibility,
} from '../support/offline-steps';

async function signOutThroughSettings(page) {
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
}

test('a check-in on a connection that hangs is saved on the phone', async ({ app, page, openAs }) => {
  const { volunteer } = await createTodaySignup(app);
  await page.clock.install();
  await openAs(volunteer);
  const startButton = page.getByRole('button', { name: 'I’ve started' });
  await startButton.waitFor();
  await page.route('**/api/**', () => undefined);

  await Promise.all([page.waitForRequest('**/start'), startButton.click()]);
  await page.clock.fastForward(10_000);

  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await expect(page.getByText('No connection')).toBeVisible();
});

test('a form sent offline says that it needs a connection and keeps its text', async ({
  app,
  context,
  page,
  openAs,
}) => {
  const { volunteer, task } = await createTodaySignup(app);
  await volunteer.post(`/api/signups/${task.mySignup.id}/start`);
  await volunteer.post(`/api/signups/${task.mySignup.id}/finish`);
  await openAs(volunteer, `/tasks/${task.id}/feedback`);
  await page.getByRole('radio', { name: /^5 out of 5/ }).click();
  await page.getByRole('textbox').fill('Lovely people');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByText('This needs a connection')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('Lovely people');
});

test('returning to the app reveals a cancellation and erases the address', async ({ app, page, openAs }) => {
  const { organiser, volunteer, task } = await createTodaySignup(app);
  await openAs(volunteer, `/tasks/${task.id}`);
  await expect(getVisibleText(page, task.addressPrivate)).toBeVisible();
  const apiRequests = trackApiRequests(page);
  await page.goto('/');
  await expect(page.getByText(task.addressPrivate)).toBeVisible();
  await apiRequests.waitUntilSettled();

  await setPageVisibility(page, 'hidden');
  await organiser.post(`/api/tasks/${task.id}/cancel`);
  await setPageVisibility(page, 'visible');

  await expect(page.getByText(task.addressPrivate)).toBeHidden();
  expect(await dumpLocalStorage(page)).not.toContain(task.addressPrivate);
});

test("the recipient's phone appears when the London date changes", async ({ app, page, openAs }) => {
  const { volunteer, task } = await createTodaySignup(app, HOME_TASK, { dbs: {} });
  app.clock.setNow(atTime('23:55', '2027-06-11'));
  await page.clock.install();
  await openAs(volunteer);
  await expect(page.getByText(task.addressPrivate)).toBeVisible();
  await expect(page.getByText('900123')).toBeHidden();

  app.clock.setNow(atTime('00:01'));
  await page.clock.fastForward('06:00');

  await expect(page.getByText('900123')).toBeVisible();
});

test('an address expires while the app stays open offline', async ({ app, context, page, openAs }) => {
  const { volunteer, task } = await createTodaySignup(app);
  await page.clock.install();
  const apiRequests = trackApiRequests(page);
  await openAs(volunteer, `/tasks/${task.id}`);
  await expect(getVisibleText(page, task.addressPrivate)).toBeVisible();
  await apiRequests.waitUntilSettled();

  await context.setOffline(true);
  await page.clock.fastForward('26:01:00');

  await expect(getVisibleText(page, task.addressPrivate)).toBeHidden();
  expect(await dumpLocalStorage(page)).not.toContain(task.addressPrivate);
});

test('a second person on the same device sees nothing of the first', async ({ app, page, openAs }) => {
  const { volunteer, task } = await createTodaySignup(app);
  const secondPerson = await app.createPerson();
  await openAs(volunteer);
  await expect(page.getByText(task.addressPrivate)).toBeVisible();
  await signOutThroughSettings(page);

  // With the lists unreachable, anything shown could only come from the cache.
  await page.route(/\/api\/(me\/)?tasks/, (route) => route.abort());
  await signInThroughScreens(app, page, secondPerson.contact);

  await expect(page.getByText('This needs a connection')).toBeVisible();
  await expect(page.getByText(task.title)).toHaveCount(0);
  expect(await dumpLocalStorage(page)).not.toMatch(new RegExp(`${volunteer.id}|${task.id}`));
});

test('signing out in one tab clears the other', async ({ app, context, page, openAs }) => {
  const { volunteer, task } = await createTodaySignup(app);
  await openAs(volunteer);
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await expect(otherTab.getByText(task.addressPrivate)).toBeVisible();

  await page.bringToFront();
  await signOutThroughSettings(page);

  await expect(otherTab.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await dumpLocalStorage(otherTab)).not.toContain(task.addressPrivate);
});

test('a queued check-in that the server rejects is shown until it is dismissed', async ({
  app,
  context,
  page,
  openAs,
}) => {
  const { organiser, volunteer, task } = await createTodaySignup(app);
  await openAs(volunteer);
  const startButton = page.getByRole('button', { name: 'I’ve started' });
  await startButton.waitFor();
  await context.setOffline(true);
  await organiser.post(`/api/tasks/${task.id}/cancel`);
  await startButton.click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await context.setOffline(false);
  await page.reload();

  await expect(page.getByRole('alert')).toContainText(
    'Your start (Saturday 12 June, 10:00) could not be recorded',
  );
  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await expect(page.getByRole('alert')).toBeHidden();
});
