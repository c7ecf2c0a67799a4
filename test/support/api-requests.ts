import { expect } from '@playwright/test';

/** Starts to track the API requests of `page`. The event stream is ignored, because it never ends. */
export function trackApiRequests(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => {
    if (/\/api\/(?!events)/.test(request.url())) pendingRequests.add(request);
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  /** Spans an idle period of the page, by which a response is rendered and has started any dependent request. */
  async function listPendingUrls() {
    const earlierRequests = [...pendingRequests];
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve())));
    return [...earlierRequests, ...pendingRequests].map((request) => request.url());
  }

  return { waitUntilSettled: () => expect.poll(listPendingUrls, { intervals: [20] }).toEqual([]) };
}
