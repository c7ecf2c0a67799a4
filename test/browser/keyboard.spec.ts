import { expect, test } from '../support/browser';
import { getLatestCode } from '../support/code-fixtures';
import { getTitle } from '../support/navigation-steps';
import { atTime, createTask, FLEXIBLE_TASK } from '../support/task-fixtures';

const MAX_TAB_PRESSES = 80;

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

/** Returns the text of the shared live region, which only Chromium's accessibility tree exposes. */
async function readAnnouncements(page) {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  const liveRegion = nodes.find((node) => node.role?.value === 'log');
  const { nodes: textNodes } = await session.send('Accessibility.queryAXTree', {
    backendNodeId: liveRegion.backendDOMNodeId,
    role: 'StaticText',
  });
  return textNodes.map((node) => node.name.value);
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
  await expect.poll(() => readAnnouncements(page)).toContain('Started at 09:45');
  await activateControl(page, 'button', 'I’ve finished');
  await activateControl(page, 'button', 'Yes, I’ve finished');
  await activateControl(page, 'radio', '1 out of 5');
  await activateControl(page, 'button', 'Send');

  await expect.poll(() => readAnnouncements(page)).toContain('We have your feedback.');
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

test('a covered tab cannot take the focus', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson());
  await activateControl(page, 'link', 'My tasks');
  await expect(getTitle(page)).toHaveText('My tasks');

  await page.getByRole('link', { name: 'Clean the hall', includeHidden: true }).focus();

  await expect(getTitle(page)).toBeFocused();
});

test('a covered screen and its tab bar cannot take the focus', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson());
  await activateControl(page, 'link', 'Clean the hall');
  await expect(getTitle(page)).toHaveText('Clean the hall');

  await page.getByRole('link', { name: 'Clean the hall', includeHidden: true }).focus();
  await page.getByRole('link', { name: 'My tasks', includeHidden: true }).focus();

  await expect(getTitle(page)).toBeFocused();
});

test('the arrow keys follow the reading direction', async ({ page }) => {
  await page.goto('/sign-in');
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('radiogroup')).toHaveAttribute('dir', 'rtl');

  // The group selects an option only if it takes the focus while the key is down.
  await page.keyboard.down('ArrowRight');

  await expect(page.getByRole('radio', { name: 'Türkçe' })).toBeChecked();
});

test('an invalid field keeps the focus, and its error describes it', async ({ page }) => {
  await page.goto('/sign-in');

  await typeInto(page, 'Mobile number or e-mail address', 'amina@\n');

  const error = await page.getByRole('alert').textContent();
  await expect(page.getByRole('textbox')).toBeFocused();
  await expect(page.getByRole('textbox')).toHaveAccessibleDescription(new RegExp(`^${error}`));
});

test('a dialog traps the focus and returns it on Escape', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson(), '/concerns/new');
  await typeInto(page, 'What happened?', 'The ladder');
  const backButton = page.getByRole('button', { name: 'Back' });
  const stayButton = page.getByRole('button', { name: 'Stay here' });
  await backButton.press('Enter');
  await expect(stayButton).toBeFocused();

  for (const key of ['Tab', 'Tab', 'Shift+Tab', 'Shift+Tab']) await page.keyboard.press(key);
  await expect(stayButton).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(backButton).toBeFocused();
});

test('the focus moves to whatever replaces the pressed control', async ({ app, page, openAs }) => {
  const volunteer = await app.createPerson();
  await openAs(await app.createPerson({ role: 'coordinator' }), `/coordinate/people/${volunteer.id}`);

  await activateControl(page, 'button', 'Record a DBS check');
  await expect(page.getByRole('group', { name: 'Record a DBS check' })).toBeFocused();
  await activateControl(page, 'button', 'Cancel');
  await expect(page.getByRole('button', { name: 'Record a DBS check' })).toBeFocused();

  await activateControl(page, 'button', 'Change role');
  await expect(page.getByRole('group', { name: 'Which role' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Change role' })).toBeFocused();
});

test('the focus stays in a stepper that reaches its limit', async ({ app, page, openAs }) => {
  const bazaar = await createTask(await app.createPerson({ role: 'organiser' }), FLEXIBLE_TASK);
  await openAs(await app.createPerson(), `/tasks/${bazaar.id}`);

  await page.getByRole('button', { name: 'Increase: From' }).press('Enter');
  await page.getByRole('button', { name: 'Decrease: From' }).press('Enter');

  await expect(page.locator(':focus')).toHaveText('10:00');
});

test('a search announces its number of results', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson({ role: 'coordinator', displayName: 'Zehra' }), '/coordinate/people');

  await page.getByLabel('Search').fill('zehra');

  await expect.poll(() => readAnnouncements(page)).toContain('Results: 1');
});
