import { expect, expectAccessible, test } from '../support/browser';
import { atTime, createSignup, createTask, readTask } from '../support/task-fixtures';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

let volunteer;
let task;
let signupUrl;

test.beforeEach(async ({ app }) => {
  volunteer = await app.createPerson();
  task = await createTask(await app.createPerson({ role: 'organiser' }));
  signupUrl = await createSignup(volunteer, task);
  app.clock.setNow(atTime('10:00'));
});

async function finishTask() {
  await volunteer.post(`${signupUrl}/start`);
  await volunteer.post(`${signupUrl}/finish`);
}

test('9. Check-in, feedback and dates', async ({ app, page, openAs, openOtherDeviceAs }) => {
  await openAs(volunteer, '/my-tasks');
  await getButton(page, 'I’ve started').click();
  await expect(page.getByText('Started at 10:00')).toBeVisible();

  app.clock.setNow(atTime('11:30'));
  await page.reload();
  await getButton(page, 'I’ve finished').click();
  await getButton(page, 'Yes, I’ve finished').click();

  await expect(page.getByText('Volunteers never accept money or gifts')).toBeVisible();
  await page.getByRole('radio', { name: '5 out of 5' }).click();
  await getButton(page, 'Send').click();
  await page.getByRole('link', { name: 'See my dates' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('My dates');
  await expect(page.getByRole('link', { name: /Clean the hall.*2 dates/ })).toBeVisible();

  const otherPage = await openOtherDeviceAs(await app.createPerson(), '/dates');
  await expect(otherPage.getByText('No dates yet')).toBeVisible();
});

test('before the check-in window the today card says when it opens', async ({ app, page, openAs }) => {
  app.clock.setNow(atTime('09:00'));
  await openAs(volunteer);

  await expect(page.getByText('You can start from 09:30')).toBeVisible();
  await expect(getButton(page, 'I’ve started')).toBeHidden();
});

test('after the check-in window the today card reports no check-in', async ({ app, page, openAs }) => {
  app.clock.setNow(atTime('12:01'));
  await openAs(volunteer, '/my-tasks');

  await expect(page.getByText('We didn’t get a check-in for this task')).toBeVisible();
  await expect(getButton(page, 'I’ve started')).toBeHidden();
});

test('a double tap on "I’ve finished" only asks', async ({ page, openAs }) => {
  await volunteer.post(`${signupUrl}/start`);
  await openAs(volunteer, '/my-tasks');

  await getButton(page, 'I’ve finished').dblclick();

  await expect(getButton(page, 'Yes, I’ve finished')).toBeVisible();
  expect((await readTask(volunteer, task)).myStatus).toBe('started');
});

test('feedback without a rating scrolls to the error and keeps the text', async ({ page, openAs }) => {
  await finishTask();
  await openAs(volunteer, `/tasks/${task.id}/feedback`);
  // In so short a window, the rating is off the screen when Send is pressed.
  await page.setViewportSize({ width: 390, height: 360 });

  await page.getByRole('textbox').fill('The mop was broken.');
  await getButton(page, 'Send').click();

  await expect(page.getByText('Choose from 1 to 5')).toBeInViewport();
  await expect(page.getByRole('textbox')).toHaveValue('The mop was broken.');
  await expectAccessible(page);
});

test('leaving typed feedback asks first', async ({ page, openAs }) => {
  await finishTask();
  await openAs(volunteer, '/dates');
  await page.getByRole('link', { name: 'Tell us how it went' }).click();
  await page.getByRole('textbox').fill('The mop was broken.');

  await getButton(page, 'Back').click();
  await getButton(page.getByRole('dialog'), 'Leave').click();

  await expect(page.getByRole('heading', { name: 'Waiting for your feedback' })).toBeVisible();
});

test('leaving typed feedback asks first when a link opened the form', async ({ page, openAs }) => {
  await finishTask();
  await openAs(volunteer, `/tasks/${task.id}/feedback`);
  await page.getByRole('textbox').fill('The mop was broken.');

  await getButton(page, 'Back').click();
  await getButton(page.getByRole('dialog'), 'Stay here').click();

  await expect(page.getByRole('textbox')).toHaveValue('The mop was broken.');
});

test('reporting an issue in feedback requires whom it is about', async ({ app, page, openAs }) => {
  await finishTask();
  await openAs(volunteer, `/tasks/${task.id}/feedback`);
  await page.getByRole('radio', { name: '2 out of 5' }).click();
  await page.getByRole('checkbox', { name: 'I have an issue to report' }).check();
  await expect(page.getByRole('button', { name: '999' })).toBeVisible();

  await getButton(page, 'Send').click();
  await expect(page.getByText('Please choose one')).toBeVisible();
  await page.getByRole('radio', { name: 'organiser' }).click();
  await getButton(page, 'Send').click();

  await expect(page.getByText('your concern is recorded')).toBeVisible();
  expect(await app.db.selectFrom('concerns').select('about').execute()).toEqual([{ about: 'organiser' }]);
});
