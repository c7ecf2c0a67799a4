import { LOCALES } from '@volunteer/core/locales';
import { expect, test } from '../support/browser';
import { getTitle } from '../support/navigation-steps';
import { createTask } from '../support/task-fixtures';

test('Back from a deep link opens Tasks', async ({ app, page, openAs }) => {
  const task = await createTask(await app.createPerson({ role: 'organiser' }));
  await openAs(await app.createPerson(), `/tasks/${task.id}`);

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getTitle(page)).toHaveText('Tasks');
});

test('a volunteer who opens an organiser’s page is told why it is unavailable', async ({
  app,
  page,
  openAs,
}) => {
  await openAs(await app.createPerson(), '/organise');

  await expect(page.getByText('This page is for another role')).toBeVisible();
});

test('a suspended person sees the reason and can still raise a concern', async ({ app, page, openAs }) => {
  const person = await app.createPerson();
  const suspension = { suspended: true, suspensionReason: 'We are looking into a report.' };
  await app.db.updateTable('users').set(suspension).where('id', '=', person.id).execute();
  await openAs(person);
  await expect(page.getByText(suspension.suspensionReason)).toBeVisible();

  await page.getByRole('link', { name: 'Raise a concern' }).click();

  await expect(getTitle(page)).toHaveText('Raise a concern');
});

test('the side bar opens a tab from a task on a laptop', async ({ app, page, openAs }) => {
  await createTask(await app.createPerson({ role: 'organiser' }));
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(await app.createPerson());
  await page.getByRole('link', { name: 'Clean the hall' }).click();
  await expect(getTitle(page)).toHaveText('Clean the hall');

  await page.getByRole('navigation').getByRole('link', { name: 'My dates' }).click();

  await expect(getTitle(page)).toHaveText('My dates');
});

test('Organise stays reachable on a phone too narrow for five tabs', async ({ app, page, openAs }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAs(await app.createPerson({ role: 'organiser' }));
  await expect(page.getByRole('navigation').getByRole('link')).toHaveCount(4);

  await page.getByRole('link', { name: 'Organise' }).click();

  await expect(page).toHaveURL('/organise');
});

test('a link to a task that does not exist leads on to Tasks', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson(), '/tasks/cut-off-link');

  await page.getByRole('link', { name: 'Find a task' }).click();

  await expect(getTitle(page)).toHaveText('Tasks');
});

test('reloading a form with unsaved input asks first', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson(), '/profile');
  await page.getByLabel('Your name').click();
  await page.getByLabel('Your name').fill('Amina Yusuf');
  const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  await page.evaluate(() => location.reload());

  await dismissal;
  await expect(page.getByLabel('Your name')).toHaveValue('Amina Yusuf');
});

for (const locale of LOCALES) {
  test(`five tabs fit on one line at 370 px in locale ${locale}`, async ({ app, page, openAs }) => {
    await page.setViewportSize({ width: 370, height: 568 });
    await openAs(await app.createPerson({ role: 'organiser', locale }), '/dates');
    const tabs = page.getByRole('navigation').getByRole('link');
    await expect(getTitle(page)).toHaveCSS('font-family', /Rubik/);
    await expect(tabs).toHaveCount(5);

    const boxes = await Promise.all((await tabs.all()).map((tab) => tab.boundingBox()));

    expect(new Set(boxes.map((box) => box.y)).size).toBe(1);
  });
}
