import { expect, expectAccessible, test } from '../support/browser';
import { atTime, createTask, readSignup } from '../support/task-fixtures';
import {
  createTodaySignup,
  getVisibleText,
  waitForCachedText,
  waitForServiceWorker,
} from '../support/offline-steps';

test.use({ serviceWorkers: 'allow' });

test('check-ins made offline earn the right dates once, after the no-show job has run', async ({
  app,
  context,
  page,
  openAs,
}) => {
  const { volunteer, task } = await createTodaySignup(app);
  // The device's clock is wrong by years.
  await page.clock.setFixedTime('2020-01-01T00:00:00Z');
  await openAs(volunteer);
  await expect(page.getByText(task.addressPrivate)).toBeVisible();
  await waitForServiceWorker(page);

  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText('No connection')).toBeVisible();
  await expect(page.getByText(task.addressPrivate)).toBeVisible();
  await page.getByRole('button', { name: 'I’ve started' }).click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await expectAccessible(page);

  await page.clock.setFixedTime('2020-01-01T01:30:00Z');
  await page.reload();
  await page.getByRole('button', { name: 'I’ve finished' }).click();
  await page.getByRole('button', { name: 'Yes, I’ve finished' }).click();
  await expect(page.getByText('once you’re online')).toBeVisible();

  await app.advanceTo(atTime('15:00'));
  expect((await readSignup(volunteer, task)).status).toBe('no_show');

  await context.setOffline(false);
  await page.getByRole('link', { name: 'Tell us how it went' }).click();
  await page.getByRole('radio', { name: /^5 out of 5/ }).click();
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(getVisibleText(page, '2 dates')).toBeVisible();
  expect(await volunteer.get('/api/me/dates')).toMatchObject({
    total: 2,
    items: [{ mySignup: { startedAt: atTime('10:00'), finishedAt: atTime('11:30') } }],
  });
});

test('links open offline in a new tab, including My tasks if it was never visited', async ({
  app,
  context,
  page,
  openAs,
}) => {
  const { organiser, volunteer, task } = await createTodaySignup(app);
  const otherTask = await createTask(organiser, {
    title: 'Wash the windows',
    startsAt: atTime('16:00'),
    endsAt: atTime('17:00'),
  });
  await openAs(volunteer, `/tasks/${otherTask.id}`);
  await waitForCachedText(page, otherTask.title);
  await waitForCachedText(page, '"upcoming":[{');
  await waitForServiceWorker(page);
  await context.setOffline(true);
  const newTab = await context.newPage();

  await newTab.goto(`/tasks/${otherTask.id}`);
  await expect(newTab.getByRole('heading', { name: otherTask.title })).toBeVisible();

  await newTab.goto('/my-tasks');
  await expect(getVisibleText(newTab, task.addressPrivate)).toBeVisible();
});

test('a task joined on Monday has its today card on Saturday, with no connection in between', async ({
  app,
  context,
  page,
  openAs,
}) => {
  const task = await createTask(await app.createPerson({ role: 'organiser' }));
  await page.clock.setFixedTime(app.clock.getNow());
  await openAs(await app.createPerson());
  await page.getByRole('link', { name: task.title }).click();
  await page.getByRole('button', { name: 'I’ll do it' }).click();
  await waitForCachedText(page, '"upcoming":[{');
  await waitForServiceWorker(page);

  await context.setOffline(true);
  await page.clock.setFixedTime(atTime('10:00'));
  await page.goto('/');

  await expect(getVisibleText(page, task.addressPrivate)).toBeVisible();
  await page.getByRole('button', { name: 'I’ve started' }).click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
});
