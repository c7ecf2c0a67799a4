import type { Observable } from '../device';
import { createStore } from '../store';

const DEFAULT_ROOT_FONT_SIZE = 16;

function readTextScale(): number {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  return Math.max(1, rootFontSize / DEFAULT_ROOT_FONT_SIZE);
}

/** The browser's font size setting, which react-native-web ignores because it sizes text in pixels. */
export function observeTextScale(): Observable<number> {
  const textScale = createStore(readTextScale());
  // The setting has no event of its own, but it resizes an element whose width is in rem.
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = 'position: absolute; width: 1rem';
  new ResizeObserver(() => textScale.set(readTextScale())).observe(probe);
  return textScale;
}
