import { expect, test } from '../support/browser';

const DARK_TEXT_COLOR = 'rgb(246, 238, 226)';

test('the app follows a change of theme that happens while it renders', async ({ app, page, openAs }) => {
  await openAs(await app.createPerson(), '/profile');
  await page
    .getByRole('checkbox')
    .first()
    .evaluate((checkbox) => setInterval(() => checkbox.click()));

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', DARK_TEXT_COLOR);
});
