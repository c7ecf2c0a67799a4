import { expect, test } from '../support/browser';
import { createTask } from '../support/task-fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

const CONCERN_TEXT = 'A child was left alone.';

function openLink(page, name) {
  return page.getByRole('link', { name }).click();
}

function answerDialog(page, name) {
  return page.getByRole('dialog').getByRole('button', { name }).click();
}

test.describe('a form that another screen covers', () => {
  test.beforeEach(async ({ app, page, openAs }) => {
    await openAs(await app.createPerson(), '/settings');
    await openLink(page, 'Raise a concern');
    await page.getByLabel('What happened?').fill(CONCERN_TEXT);
    await openLink(page, 'Safeguarding contacts');
    await expect(page.getByRole('heading', { name: 'Safeguarding contacts' })).toBeVisible();
    await openLink(page, 'My tasks');
  });

  test('is shown with its input if the user stays', async ({ page }) => {
    await answerDialog(page, 'Stay here');

    await expect(page.getByRole('textbox', { name: 'What happened?' })).toHaveValue(CONCERN_TEXT);
  });

  test('is discarded if the user leaves', async ({ page }) => {
    await answerDialog(page, 'Leave');

    await expect(page.getByRole('heading', { name: 'My tasks' })).toBeVisible();
  });
});

test('leaving two stacked forms asks once about each', async ({ app, page, openAs }) => {
  const coordinator = await app.createPerson({ role: 'coordinator' });
  const { id } = await coordinator.post('/api/concerns/calls', { about: 'other', text: CONCERN_TEXT });
  await openAs(coordinator, '/');
  await openLink(page, 'Coordinate');
  await page.locator(`a[href$="${id}"]`).click();
  await page.getByRole('textbox').fill('Phoned the family.');
  await openLink(page, 'Log a phone call');
  await page.getByLabel('What happened?').fill('They called back.');

  await openLink(page, 'My tasks');
  await answerDialog(page, 'Leave');
  await expect(page).toHaveURL(new RegExp(id));
  await answerDialog(page, 'Leave');

  await expect(page.getByRole('heading', { name: 'My tasks' })).toBeVisible();
});

for (const [role, name] of [
  ['button', 'Weed the garden'],
  ['radio', 'Manage'],
]) {
  test(`a roster asks before “${name}” discards a guest’s name`, async ({ app, page, openAs }) => {
    const organiser = await app.createPerson({ role: 'organiser' });
    const task = await createTask(organiser);
    await createTask(organiser, { title: 'Weed the garden' });
    await openAs(organiser, `/organise/${task.id}`);
    await page.getByRole('button', { name: 'Add a guest' }).click();
    await page.getByLabel('Guest’s name').fill('Sam');

    await page.getByRole(role, { name }).click();

    await expect(page.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
  });
}
