import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/browser';
import { getLatestCode } from '../support/code-fixtures';
import { signInThroughScreens } from '../support/sign-in-steps';

async function confirmDeletion(page) {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Yes, delete my account' }).click();
}

test('11. Arabic layout', async ({ app, page, openAs }) => {
  const person = await app.createPerson();
  await openAs(person, '/settings');
  await page.getByRole('radio', { name: 'العربية' }).click();

  const heading = page.getByRole('heading', { name: 'الإعدادات' });
  await expect(heading).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect((await heading.boundingBox()).x).toBeGreaterThan(page.viewportSize().width / 2);
  await expect.poll(async () => (await person.get('/api/me')).locale).toBe('ar');
});

test('12. Deletion', async ({ app, page, openAs }) => {
  const person = await app.createPerson();
  await openAs(person, '/settings');
  await page.getByRole('link', { name: 'Delete my account' }).click();
  await confirmDeletion(page);
  await expect(page.getByText('Your account is deleted and you are signed out')).toBeVisible();

  await page.getByRole('link', { name: 'Done' }).click();
  await signInThroughScreens(app, page, person.contact);
  await expect(page.getByLabel('Your name')).toHaveValue('');
  await expect(page.getByLabel('Your postcode')).toHaveValue('');
});

test('the last coordinator deletes their account from the public page, naming a successor', async ({
  app,
  page,
}) => {
  const coordinator = await app.createPerson({ role: 'coordinator' });
  const successor = await app.createPerson({ displayName: 'İsmail Kaya' });
  await page.goto('/delete-account');
  await page.getByRole('link', { name: 'Sign in to continue' }).click();
  await signInThroughScreens(app, page, coordinator.contact);
  await confirmDeletion(page);

  await page.getByLabel('Find the next coordinator by name').fill('ismail');
  await page.getByRole('radio', { name: 'İsmail Kaya' }).click();
  await page.getByRole('button', { name: 'Yes, delete my account' }).click();
  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
  expect((await successor.get('/api/me')).role).toBe('coordinator');
});

test('"Download my data" saves the export', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson({ displayName: 'أمينة Şahin' }), '/settings');
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const file = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(JSON.parse(file).profile).toMatchObject({ displayName: 'أمينة Şahin', postcode: 'LS6 1JD' });
});

test('the privacy notice is readable signed out, with its periods filled in', async ({ page }) => {
  await page.goto('/privacy');
  await expect(page.getByText('A neighbour’s details: 30 days after the task.')).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText('{{');
});

test('free times can be edited on a 320 px screen', async ({ app, page, openAs }) => {
  const person = await app.createPerson({ availability: { mon: ['morning'] } });
  await page.setViewportSize({ width: 320, height: 640 });
  await openAs(person, '/profile');
  await page.getByRole('checkbox', { name: 'Monday Morning' }).uncheck();
  await page.getByRole('checkbox', { name: 'Sunday Evening' }).check();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('status')).toHaveText('Saved');
  expect((await person.get('/api/me')).availability).toEqual({ mon: [], sun: ['evening'] });
});

test('a mobile number is added by code', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson(), '/contact-details');
  await page.getByRole('button', { name: 'Add a mobile number' }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('07700 900123');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.keyboard.type(getLatestCode(app));
  await expect(page.getByText('07700 900123')).toBeVisible();
});

test('other devices are signed out', async ({ app, page, openAs }) => {
  const otherDevice = await app.createPerson();
  await openAs(otherDevice, '/sessions');
  await page.getByRole('button', { name: 'Sign out other devices' }).click();
  await page.getByRole('button', { name: 'Yes, sign them out' }).click();
  await expect(page.getByText('You are signed in only on this device.')).toBeVisible();
  expect((await otherDevice.request('GET', '/api/me')).status).toBe(401);
});

test('signing out lasts through a reload', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson(), '/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page).toHaveURL('/sign-in');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
