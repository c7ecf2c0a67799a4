import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from '../support/browser';
import { deliverMessages, parseEvents, sendHelpRequest, toRelativeUrl } from '../support/outreach-fixtures';
import { signInThroughScreens, submitProfile } from '../support/sign-in-steps';
import { createSignup, createTask, ITEMS_TASK, joinTask, readTask, TASK_DAY } from '../support/task-fixtures';

let organiser;
let volunteer;

test.beforeEach(async ({ app }) => {
  organiser = await app.createPerson({ role: 'organiser' });
  volunteer = await app.createPerson({ alertPreference: 'alerts', availability: { sat: ['morning'] } });
});

test('a shared link leads through sign-in and profile setup to a pledge', async ({
  app,
  page,
  openOtherDeviceAs,
}) => {
  const task = await createTask(organiser, { ...ITEMS_TASK, titleTranslations: { tr: 'Kermes' } });
  const organiserPage = await openOtherDeviceAs(organiser, `/tasks/${task.id}/share`);
  await organiserPage.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await organiserPage.getByRole('radio', { name: 'Türkçe' }).click();
  await organiserPage.getByRole('button', { name: 'Copy the message' }).click();
  await expect(organiserPage.getByText('Copied.')).toBeVisible();
  await expectAccessible(organiserPage);
  const lines = (await organiserPage.evaluate(() => navigator.clipboard.readText())).split('\n');
  expect(lines[0]).toBe('Kermes');

  await page.goto(toRelativeUrl(lines.at(-1)));
  await signInThroughScreens(app, page, 'newcomer@example.org');
  await submitProfile(page);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(task.title);
  await expect(page).toHaveURL(`/tasks/${task.id}`);
  await page.getByRole('button', { name: 'Increase: Trays of börek' }).click();
  await page.getByRole('button', { name: 'I’ll only bring these' }).click();

  await expect(page.getByText('You are bringing 1')).toBeVisible();
  expect((await readTask(organiser, task)).itemsRemaining).toBe(2);
});

test('a waitlisted volunteer refills a cancelled signup', async ({ app, page, openAs }) => {
  const task = await createTask(organiser, { capacity: 1 });
  const occupant = await app.createPerson();
  const signupUrl = await createSignup(occupant, task);
  await openAs(volunteer, '/');
  await page.getByRole('button', { name: 'Widen' }).click();
  await page.getByRole('link', { name: 'Clean the hall' }).click();
  await page.getByRole('button', { name: 'Tell me if a place opens' }).click();
  await expect(page.getByText('We will tell you if a place opens')).toBeVisible();

  await occupant.post(`${signupUrl}/cancel`);
  await page.goto('/inbox');
  await page.getByRole('link', { name: 'A place has opened' }).click();
  await page.getByRole('button', { name: 'I’ll do it' }).click();

  await expect(page.getByText('1 Example Street')).toBeVisible();
  expect(await readTask(volunteer, task)).toMatchObject({ status: 'full', myStatus: 'confirmed' });
});

test('the task form counts the audience for the chosen time', async ({ page, openAs }) => {
  const task = await createTask(organiser);
  await openAs(organiser, `/organise/new?from=${task.id}`);

  await page.getByLabel('Day', { exact: true }).fill(TASK_DAY);
  await expect(page.getByText('1 volunteer could be asked for this time')).toBeVisible();

  await page.getByLabel('Day', { exact: true }).fill('2027-06-13');
  await expect(page.getByText('Nobody to ask for this time')).toBeVisible();
});

test('a help request notifies a matching volunteer', async ({ app, page, openAs }) => {
  const task = await createTask(organiser);
  await openAs(organiser, `/organise/${task.id}`);
  await page.getByRole('link', { name: 'Ask for help' }).click();
  await expect(page.getByText('1 volunteer can be asked now')).toBeVisible();

  await page.getByRole('button', { name: 'Ask them now' }).click();

  await expect(page.getByText('1 volunteer has been asked.')).toBeVisible();
  await expectAccessible(page);
  expect(await app.listNoticeKinds(volunteer)).toEqual(['help_needed']);
});

test('a volunteer opens an announcement from the inbox', async ({ page, openAs, openOtherDeviceAs }) => {
  const task = await joinTask(volunteer, await createTask(organiser));
  await openAs(organiser, `/organise/${task.id}/announce`);
  await page.getByLabel('Your message').fill('Please use the side door.');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Your announcement is sent.')).toBeVisible();
  await expectAccessible(page);

  const volunteerPage = await openOtherDeviceAs(volunteer, '/inbox');
  await volunteerPage.getByRole('link', { name: 'A message from the organiser' }).click();

  await expect(volunteerPage.getByText('Please use the side door.')).toBeVisible();
});

test('the unsubscribe page works signed out, and only after a press', async ({ app, page }) => {
  await sendHelpRequest(organiser, await createTask(organiser));
  const [{ unsubscribe }] = await deliverMessages(app, volunteer);
  await page.goto(toRelativeUrl(unsubscribe.pageUrl));
  await page.getByRole('button', { name: 'Stop these messages' }).waitFor();
  await expectAccessible(page);
  expect((await volunteer.get('/api/me')).alertPreference).toBe('alerts');

  await page.getByRole('button', { name: 'Stop these messages' }).click();

  await expect(page.getByText('These messages are stopped.')).toBeVisible();
  expect((await volunteer.get('/api/me')).alertPreference).toBe('none');
});

test('a confirmed task downloads as a calendar event', async ({ page, openAs }) => {
  const task = await joinTask(volunteer, await createTask(organiser));
  await openAs(volunteer, `/tasks/${task.id}`);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Add to my calendar' }).click(),
  ]);

  const events = parseEvents(await readFile(await download.path(), 'utf8'));
  expect(events).toMatchObject([{ summary: task.title, startsAt: task.startsAt }]);
});

test('a calendar link works until it is turned off', async ({ app, page, openAs }) => {
  await openAs(volunteer, '/calendar');
  await page.getByRole('button', { name: 'Make my calendar link' }).click();
  const feedUrl = toRelativeUrl(await page.getByLabel('Your private link').inputValue());
  await expectAccessible(page);
  expect(await app.signedOut.get(feedUrl)).toContain('BEGIN:VCALENDAR');

  await page.getByRole('button', { name: 'Turn off this link' }).click();
  await page.getByRole('button', { name: 'Yes, turn it off' }).click();

  await expect(page.getByText('The link is turned off.')).toBeVisible();
  await expect(app.signedOut.get(feedUrl)).rejects.toMatchObject({ status: 404 });
});
