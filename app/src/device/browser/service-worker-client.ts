export function isServedFromCache(): boolean {
  return 'serviceWorker' in navigator && navigator.serviceWorker.controller !== null;
}

/** Installs the service worker, and moves the page to each new release once that is safe. */
export async function registerServiceWorker(): Promise<void> {
  // The build adds the manifest and the worker together. Metro's own server has neither.
  if (!('serviceWorker' in navigator) || !document.querySelector('link[rel=manifest]')) return;

  const { serviceWorker } = navigator;
  let controller = serviceWorker.controller;
  let isOutdated = false;
  serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = controller !== null;
    controller = serviceWorker.controller;
  });

  const registration = await serviceWorker.register('/service-worker.js');
  document.addEventListener('visibilitychange', () => {
    // The check fails while offline, and runs again on the next return to the page.
    if (!document.hidden) registration.update().catch(() => undefined);
    // An outdated page keeps working, so it reloads only while hidden and with no form open.
    else if (isOutdated && !document.querySelector('input, textarea')) location.reload();
  });
}
