import { expect } from './browser';
import { atTime, createTask, joinTask } from './task-fixtures';

/** Sets the server's clock to 10:00 on the task's day, and confirms a new volunteer for that task. */
export async function createTodaySignup(app, taskFields?, personFields?) {
  const organiser = await app.createPerson({ role: 'organiser' });
  const volunteer = await app.createPerson(personFields);
  const task = await joinTask(volunteer, await createTask(organiser, taskFields));
  app.clock.setNow(atTime('10:00'));
  return { organiser, volunteer, task };
}

export async function waitForServiceWorker(page) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
}

export function dumpLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Waits until the responses that the app has persisted contain `text`. */
export async function waitForCachedText(page, text) {
  await expect.poll(() => page.evaluate(() => localStorage['query-cache'] ?? '')).toContain(text);
}

/** Ignores the copies on tabs that are mounted but hidden. */
export function getVisibleText(page, text) {
  return page.getByRole('main').getByText(text);
}

/** Headless Chromium never hides a page, so this overrides what the page can observe. */
export function setPageVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    Object.defineProperty(document, 'hidden', { value: value === 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
