import type { Unsubscribe } from '../device';

function isRendered(node: Node | null): node is HTMLElement {
  return node instanceof HTMLElement && node.offsetHeight > 0;
}

/** Returns the element that replaced `element` in `records`, or else its nearest sibling or ancestor. */
function findSuccessor(element: Element, records: MutationRecord[]): HTMLElement | undefined {
  if (element.isConnected) return element.parentElement ?? undefined;

  const removal = records.find((record) => [...record.removedNodes].some((node) => node.contains(element)));
  if (!removal) return undefined;
  const addedNodes = records
    .filter((record) => record.target === removal.target)
    .flatMap((record) => [...record.addedNodes]);
  return [...addedNodes, removal.nextSibling, removal.previousSibling, removal.target].find(isRendered);
}

function focusAndReveal(element: HTMLElement): void {
  // An element that is not a control reports -1, but is focusable only once the attribute is set.
  if (element.tabIndex < 0) element.tabIndex = -1;
  element.focus({ preventScroll: true });

  // A windowed list removes rows that the user has scrolled far past, and must not jump back to them.
  const isNearViewport = Math.abs(element.getBoundingClientRect().top) < window.innerHeight;
  if (isNearViewport) element.scrollIntoView({ block: 'nearest' });
}

/** A browser drops the focus when its element is removed or disabled. This keeps it inside `screen`. */
export function recoverLostFocus(screen: HTMLElement): Unsubscribe {
  let focusedElement = document.activeElement;
  const recordFocus = () => (focusedElement = document.activeElement);
  const observer = new MutationObserver((records) => {
    if (!focusedElement || !document.activeElement?.matches('body, :disabled')) return;
    if (focusedElement.isConnected && !focusedElement.matches(':disabled')) return;
    const successor = findSuccessor(focusedElement, records);
    if (successor) focusAndReveal(successor);
  });

  screen.addEventListener('focusin', recordFocus);
  observer.observe(screen, { subtree: true, childList: true, attributeFilter: ['disabled'] });
  return () => {
    screen.removeEventListener('focusin', recordFocus);
    observer.disconnect();
  };
}
