import { expect, expectAccessible, test } from '../support/browser';
import { INVENTED_CREDIT, loadInventedPostcodes } from '../support/postcodes';

test.beforeEach(async ({ app, openAs }) => {
  await loadInventedPostcodes(app);
  await openAs(await app.createPerson({ role: 'coordinator' }), '/coordinate/setup');
});

test('the community’s details appear on the About screen, with the data credits', async ({ page }) => {
  await page.getByLabel('Community name').fill('Leeds Neighbours');
  await page.getByLabel('Contact phone').fill('0113 496 0123');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('status').filter({ hasText: 'Saved' })).toBeVisible();

  await page.goto('/about');
  await expect(page.getByText('Leeds Neighbours')).toBeVisible();
  await expect(page.getByText(INVENTED_CREDIT)).toBeVisible();
});

test('a coordinator adds a new-build postcode', async ({ page }) => {
  await page.getByLabel('New postcode').fill('ls62zz');
  await page.getByLabel('A postcode next to it').fill('LS6 2AB');
  await page.getByRole('button', { name: 'Add postcode' }).click();

  await expect(page.getByText(/LS6 2ZZ. can now be used\. It is in .Weetwood/)).toBeVisible();
  await expect(page.getByRole('button', { name: /Remove .LS6 2ZZ/ })).toBeVisible();
  await expectAccessible(page);
});

test('a channel whose last send failed is flagged, with the reason', async ({ app, page }) => {
  const failure = { channel: 'email', reason: 'SMTP 535', failedAt: app.clock.getNow() };
  await app.db.insertInto('deliveryFailures').values(failure).execute();
  await page.reload();

  await expect(page.getByText('Last send failed')).toBeVisible();
  await expect(page.getByText('SMTP 535')).toBeVisible();
});

test('pressing Enter again while a form is saving sends nothing more', async ({ page }) => {
  const nameField = page.getByLabel('Community name');
  await nameField.fill('Leeds Neighbours');
  const heldRoutes = [];
  await page.route('**/api/community', (route) =>
    route.request().method() === 'GET' ? route.continue() : heldRoutes.push(route),
  );

  await nameField.press('Enter');
  await nameField.press('Enter');
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await heldRoutes[0].continue();

  await expect(page.getByRole('status').filter({ hasText: 'Saved' })).toBeVisible();
  expect(heldRoutes).toHaveLength(1);
});
