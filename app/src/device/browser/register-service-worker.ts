// Installing downloads every screen, which must not compete with the first screen's own requests.
const REGISTRATION_DELAY_MS = 3000;

async function watchForReleases(): Promise<void> {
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

export function registerServiceWorker(): void {
  // The build adds the manifest and the worker together. Metro's own server has neither.
  if (!('serviceWorker' in navigator) || !document.querySelector('link[rel=manifest]')) return;
  // If registration fails, as it does in some private windows, the app still works online.
  setTimeout(() => void watchForReleases().catch(() => undefined), REGISTRATION_DELAY_MS);
}
