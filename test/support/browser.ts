import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { createTestServer } from './test-server';

export { expect };
export { expectAccessible } from './axe';

export const WEB_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));

/** Appends each uncaught exception and Content Security Policy violation in `context` to `errors`. */
async function collectPageErrors(context, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  await context.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', (event) => {
      throw new Error(`CSP directive ${event.violatedDirective} blocked ${event.blockedURI}`);
    });
  });
}

async function openAsPerson(page, person, path = '/') {
  await page.request.post('/dev/people', {
    data: { contact: person.contact, locale: person.locale },
    headers: { 'x-refresh-token-transport': 'cookie' },
    failOnStatusCode: true,
  });
  await page.goto(path);
  return page;
}

async function provideServer(use, options = {}) {
  const server = await createTestServer({ webDirectory: WEB_DIRECTORY, ...options });
  await use({ ...server, origin: await server.listen() });
  await server.close();
}

export const test = base.extend({
  /** Options for `createTestServer`. A test that sets them with `test.use` gets a server of its own. */
  serverOptions: [null, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  workerServer: [({}, use) => provideServer(use), { scope: 'worker' }],

  /** The test server, with an empty database and a reset clock. */
  app: async ({ workerServer, serverOptions }, use) => {
    if (serverOptions) return provideServer(use, serverOptions);
    await workerServer.reset();
    await use(workerServer);
  },

  baseURL: ({ app }, use) => use(app.origin),

  /** Fails the test unless it is empty at the end. */
  pageErrors: [
    async ({ context }, use) => {
      const errors = [];
      await collectPageErrors(context, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** `openAs(person, path?)` opens `page` signed in as `person`, in that person's locale. */
  openAs: ({ page }, use) => use((person, path) => openAsPerson(page, person, path)),

  /** As `openAs`, in a separate browser profile. Resolves to its page. */
  openOtherDeviceAs: async ({ browser, pageErrors }, use) => {
    const contexts = [];
    await use(async (person, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      await collectPageErrors(context, pageErrors);
      return openAsPerson(await context.newPage(), person, path);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
