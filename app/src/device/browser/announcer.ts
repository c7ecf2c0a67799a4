/** Long enough for a screen reader to queue a message, and short enough that none is found later. */
const MESSAGE_LIFETIME_MS = 7_000;

/**
 * Returns a function that has a screen reader speak a message. A live region works only if it exists before
 * its content does, so the whole app shares this one.
 */
export function createAnnouncer(): (message: string) => void {
  const host = document.body.appendChild(document.createElement('div'));
  Object.assign(host.style, { position: 'fixed', top: '0', width: '1px', height: '1px', overflow: 'hidden' });
  // Each message is also on the screen. The shadow root keeps this copy out of the document's text.
  const liveRegion = host.attachShadow({ mode: 'closed' }).appendChild(document.createElement('div'));
  liveRegion.setAttribute('role', 'log');
  liveRegion.setAttribute('aria-live', 'polite');

  return (message) => {
    const paragraph = document.createElement('p');
    paragraph.textContent = message;
    liveRegion.append(paragraph);
    setTimeout(() => paragraph.remove(), MESSAGE_LIFETIME_MS);
  };
}
