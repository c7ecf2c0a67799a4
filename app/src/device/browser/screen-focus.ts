import type { Unsubscribe } from '../device';
import { recoverLostFocus } from './focus-recovery';

const lastFocusedElements = new WeakMap<HTMLElement, HTMLElement>();

function focusTitle(screen: HTMLElement): void {
  const title = screen.querySelector<HTMLElement>('h1, h2');
  if (!title) return;
  // The title is not a control, so it is no tab stop.
  title.tabIndex = -1;
  title.focus({ preventScroll: true });
}

/**
 * Moves the focus into `screen`: to the element that last had it there, or else to the title. Call the
 * returned function when another screen covers it.
 */
export function focusScreen(screen: unknown): Unsubscribe {
  if (!(screen instanceof HTMLElement)) return () => undefined;

  if (!screen.contains(document.activeElement)) {
    const lastFocusedElement = lastFocusedElements.get(screen);
    if (lastFocusedElement?.isConnected) lastFocusedElement.focus({ preventScroll: true });
    else focusTitle(screen);
  }

  const recordFocus = ({ target }: FocusEvent) => {
    if (target instanceof HTMLElement) lastFocusedElements.set(screen, target);
  };
  screen.addEventListener('focusin', recordFocus);
  const stopFocusRecovery = recoverLostFocus(screen);
  return () => {
    screen.removeEventListener('focusin', recordFocus);
    stopFocusRecovery();
  };
}
