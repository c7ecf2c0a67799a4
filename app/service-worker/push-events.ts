/// <reference lib="webworker" />
import type { PushEventMessage, WebPushPayload } from '@volunteer/core/push';

function listPages(scope: ServiceWorkerGlobalScope) {
  return scope.clients.matchAll({ type: 'window' });
}

async function showNotification(scope: ServiceWorkerGlobalScope, { title, ...options }: WebPushPayload) {
  await scope.registration.showNotification(title, {
    ...options,
    icon: '/icons/icon-192.png',
    badge: '/icons/badge-96.png',
  });
  for (const page of await listPages(scope)) {
    page.postMessage({ type: 'push-received' } satisfies PushEventMessage);
  }
}

/** An open page navigates by itself, which keeps any form that is being filled in. */
async function openPath(scope: ServiceWorkerGlobalScope, path: string): Promise<void> {
  const [page] = await listPages(scope);
  if (page) {
    page.postMessage({ type: 'push-tapped', path } satisfies PushEventMessage);
    await page.focus();
  } else {
    await scope.clients.openWindow(path);
  }
}

export function registerPushEvents(scope: ServiceWorkerGlobalScope): void {
  scope.addEventListener('push', (event) => {
    if (event.data) event.waitUntil(showNotification(scope, event.data.json() as WebPushPayload));
  });
  scope.addEventListener('notificationclick', (event) => {
    const { path } = event.notification.data as WebPushPayload['data'];
    event.notification.close();
    event.waitUntil(openPath(scope, path));
  });
}
