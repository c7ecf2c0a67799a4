import { ar } from '@volunteer/core/messages/ar';
import { expect, test } from '../support/browser';

const FIRST_LOAD_BUDGET_BYTES = 350_000;

// The Arabic catalog is the largest.
test.use({ locale: 'ar' });

test('the sign-in screen needs at most 350 KB of compressed JavaScript', async ({ page }) => {
  // The deferred chunk never arrives, which proves that the screen does not depend on it.
  await page.route('**/deferred-chunk-*', () => undefined);
  await page.goto('/');
  await expect(page.getByRole('textbox')).toBeEditable();

  const scriptSizes = await page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .filter(({ name }) => name.endsWith('.js'))
      .map((entry) => entry.encodedBodySize),
  );

  expect(scriptSizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(FIRST_LOAD_BUDGET_BYTES);
});

test('a screen whose download fails can be retried', async ({ page }) => {
  await page.route('**/deferred-chunk-*', (route) => route.abort());
  await page.goto('/privacy');
  const retryButton = page.getByRole('button', { name: ar.common.retry });
  await expect(retryButton).toBeVisible();

  await page.unrouteAll();
  await retryButton.click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(ar.privacy.title);
});

test("the first screen follows the browser's language and its direction", async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('radio', { name: 'العربية' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test('changing language keeps what was typed', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('textbox').fill('ayse@example.org');

  await page.getByRole('radio', { name: 'English' }).click();

  await expect(page.getByRole('textbox', { name: 'e-mail address' })).toHaveValue('ayse@example.org');
});

test('the service worker precaches the screens and not the map', async ({ request }) => {
  const script = await (await request.get('/service-worker.js')).text();

  expect(script).toContain('deferred-chunk');
  expect(script).not.toContain('maplibre');
});

test('Chromium finds the web app installable', async ({ context, page }) => {
  await page.goto('/');
  const devTools = await context.newCDPSession(page);

  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');

  // Every Playwright context is incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
