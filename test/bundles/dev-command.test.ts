import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { findFreePort } from '../../dev/find-free-port';
import playwrightConfig from '../../playwright.config';
import { createTestDatabase } from '../support/test-database';

// Metro compiles the development bundle on the first request.
const BUNDLING_TIMEOUT_MS = 400_000;

/** Resolves to the URL that the command prints. */
async function startDevCommand() {
  const database = await createTestDatabase('template0');
  onTestFinished(database.drop);
  const command = spawn('npm', ['run', 'dev'], {
    env: {
      ...process.env,
      NODE_ENV: undefined,
      PUBLIC_URL: undefined,
      HOST: undefined,
      PORT: await findFreePort(),
      DATABASE_URL: database.url,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    // A process group of its own lets one signal stop npm, the server and Metro.
    detached: true,
  });
  const closed = once(command, 'close');
  onTestFinished(async () => {
    if (command.exitCode === null) process.kill(-command.pid);
    await closed;
  });

  for await (const line of createInterface(command.stdout)) {
    if (line.startsWith('Open ')) return line.slice('Open '.length);
  }
  throw new Error('npm run dev exited without printing a URL');
}

test(
  'npm run dev shows the sample volunteer their task and opens a deferred route',
  { timeout: 2 * BUNDLING_TIMEOUT_MS },
  async () => {
    const url = await startDevCommand();
    const browser = await chromium.launch(playwrightConfig.use.launchOptions);
    onTestFinished(() => browser.close());
    const page = await browser.newPage();
    page.setDefaultTimeout(BUNDLING_TIMEOUT_MS);
    page.on('pageerror', (error) => page.close({ reason: error.stack }));

    await page.goto(`${url}/dev`);
    await page.getByRole('button', { name: 'volunteer' }).first().click();
    await page.getByRole('button', { name: 'I’ve started' }).waitFor();
    await page.goto(`${url}/settings`);

    expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe('Settings');
  },
);
