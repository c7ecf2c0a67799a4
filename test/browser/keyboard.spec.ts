import { expect, test } from '../support/browser';
import { getLatestCode } from '../support/code-fixtures';
import { atTime, createTask } from '../support/task-fixtures';

const MAX_TAB_PRESSES = 80;

const getTitle = (page) => page.getByRole('heading', { level: 1 });

/** Presses Tab until `target` has the focus, and asserts that it shows the focus ring. */
async function tabTo(target) {
  await target.waitFor();
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let count = 0; count < MAX_TAB_PRESSES && !(await hasFocus()); count += 1) {
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).toHaveCSS('outline', /solid 3px/);
}

async function activateControl(page, role, name) {
  await tabTo(page.getByRole(role, { name }));
  await page.keyboard.press(role === 'link' ? 'Enter' : 'Space');
}

async function typeInto(page, name, text) {
  await tabTo(page.getByRole('textbox', { name }));
  await page.keyboard.type(text);
}

let task;

test.beforeEach(async ({ app }) => {
  task = await createTask(await app.createPerson({ role: 'organiser' }));
});

test('a newcomer signs in, does a task and gives feedback by keyboard alone', async ({ app, page }) => {
  await app.advanceTo(atTime('09:45'));
  await page.goto('/');
  await typeInto(page, 'Mobile number or e-mail address', 'amina@example.org\n');
  await expect(page).toHaveTitle(/Check your e-mail/);
  await page.keyboard.type(getLatestCode(app));
  await typeInto(page, 'Your name', 'Amina');
  await typeInto(page, 'Your postcode', 'LS6 1JD');
  await activateControl(page, 'checkbox', 'I agree');
  await activateControl(page, 'button', 'Show me tasks');

  await activateControl(page, 'link', 'Clean the hall');
  await activateControl(page, 'button', 'I’ll do it');
  await activateControl(page, 'button', 'I’ve started');
  await activateControl(page, 'button', 'I’ve finished');
  await activateControl(page, 'button', 'Yes, I’ve finished');
  await activateControl(page, 'radio', '1 out of 5');
  await activateControl(page, 'button', 'Send');

  await expect(page.getByRole('status')).toHaveText('We have your feedback.');
});

test('opening a screen moves the focus to its title', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson());

  await activateControl(page, 'link', 'Clean the hall');

  await expect(getTitle(page)).toHaveText('Clean the hall');
  await expect(getTitle(page)).toBeFocused();
});

test('going back returns the focus to the card that was opened', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson());
  await activateControl(page, 'link', 'Clean the hall');
  await expect(getTitle(page)).toHaveText('Clean the hall');

  await page.getByRole('button', { name: 'Back' }).press('Enter');

  await expect(page.getByRole('link', { name: 'Clean the hall' })).toBeFocused();
});

test('joining moves the focus to the result', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson(), `/tasks/${task.id}`);

  await activateControl(page, 'button', 'I’ll do it');

  await expect(page.locator(':focus')).toHaveText(/^You’re confirmed/);
});
