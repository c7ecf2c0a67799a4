import { cpSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, WEB_DIRECTORY } from '../support/browser';
import { readSignup } from '../support/task-fixtures';
import {
  createTodaySignup,
  getVisibleText,
  setPageVisibility,
  waitForServiceWorker,
} from '../support/offline-steps';

/** Serves a private copy of the web build, which a test can replace. */
const test = base.extend({
  serverOptions: async ({ browserName }, use) => {
    const webDirectory = mkdtempSync(join(tmpdir(), `volunteer-${browserName}-`));
    cpSync(WEB_DIRECTORY, webDirectory, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    await use({ webDirectory });
    rmSync(webDirectory, { recursive: true });
  },
});

test.use({ serviceWorkers: 'allow' });

/** Gives every script a new content hash and removes the old files, as a deployment does. */
function deployRelease(webDirectory) {
  const replaceHashes = (text) => text.replace(/-([0-9a-f])([0-9a-f]{31})\.js/g, '-$2$1.js');
  for (const file of readdirSync(webDirectory, { recursive: true }).filter((name) =>
    /\.(js|html)$/.test(name),
  )) {
    const path = join(webDirectory, file);
    const content = replaceHashes(readFileSync(path, 'utf8'))
      .replace(/\bid:"\w+",files/, 'id:"next",files')
      .replace(/^<html .*>$/m, '<html data-release="next">');
    writeFileSync(path, content);
    renameSync(path, replaceHashes(path));
  }
}

async function returnAndWaitForUpdate(page) {
  await page.evaluate(() => {
    window.workerChange = new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('controllerchange', () => resolve()),
    );
  });
  await setPageVisibility(page, 'visible');
  await page.evaluate(() => window.workerChange);
}

test('a hidden page moves to a new release and keeps its queue', async ({
  app,
  page,
  openAs,
  serverOptions,
}) => {
  const { volunteer, task } = await createTodaySignup(app);
  await page.route('**/start', (route) => route.abort());
  await openAs(volunteer);
  await page.getByRole('button', { name: 'I’ve started' }).click();
  await waitForServiceWorker(page);

  deployRelease(serverOptions.webDirectory);
  await returnAndWaitForUpdate(page);
  await setPageVisibility(page, 'hidden');

  await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
  await expect(getVisibleText(page, 'Saved on this phone')).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect.poll(async () => (await readSignup(volunteer, task)).status).toBe('started');
});

test('a page with a form stays on its release and still loads its own chunks', async ({
  page,
  serverOptions,
}) => {
  // Routing disables the HTTP cache, so an old chunk can only come from the service worker.
  await page.route('**/unused', (route) => route.abort());
  await page.goto('/sign-in');
  await page.getByRole('textbox').fill('ayse@example.org');
  await waitForServiceWorker(page);

  deployRelease(serverOptions.webDirectory);
  await returnAndWaitForUpdate(page);
  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');
  await page.getByRole('radio', { name: 'Türkçe' }).click();

  await expect(page.getByRole('button', { name: /^Kod/ })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('ayse@example.org');
});

test('a changed Content Security Policy reaches a cached page without a release', async ({
  context,
  page,
}) => {
  const policy = "connect-src 'self' https://tiles.example.org";
  await page.goto('/sign-in');
  await waitForServiceWorker(page);

  await context.route('**/index.html', async (route) => {
    const body = await (await route.fetch()).text();
    await route.fulfill({ body, contentType: 'text/html', headers: { 'content-security-policy': policy } });
  });

  await expect.poll(async () => (await page.reload()).headers()['content-security-policy']).toBe(policy);
  await context.unrouteAll({ behavior: 'ignoreErrors' });
});
