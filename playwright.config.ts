import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const CHROMIUM_LOCATIONS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const DISABLED_FEATURES = [
  // Even in headless mode, these start a renderer for the address bar of every test's window.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // These start a second and a third renderer process for a test that needs one.
  'BackForwardCache',
  'ProactivelySwapBrowsingInstance',
  'RenderDocument',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last --disable-features, so this repeats Playwright's relevant defaults.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const CHROMIUM_ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  // These two let the app load in the renderer process of the initial blank page.
  '--disable-site-isolation-trials',
  '--renderer-process-limit=1',
  // A page lives for about a second, which is too short to repay the optimising compilers.
  '--js-flags=--no-maglev --no-turbofan',
];

function findChromium(): string {
  const directories = [...(process.env.PATH?.split(delimiter) ?? []), '/usr/bin', '/snap/bin'];
  const pathCandidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => join(directory, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? [...pathCandidates, ...CHROMIUM_LOCATIONS].find(existsSync);
  if (!path) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  return path;
}

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  // The extra worker keeps every core busy while a test waits for one of the app's timers.
  workers: Math.min(4, availableParallelism() + 1),
  reporter: 'list',
  // These only bound a failure. They are generous so that a loaded machine causes none.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // A zone far from London exposes any dependence on the device's time zone.
    timezoneId: 'Pacific/Auckland',
    // Installing the worker downloads the whole app, so only the offline tests allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
