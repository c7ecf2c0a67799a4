import { createContext, type ReactNode } from 'react';
import type { View } from 'react-native';

/** What the surrounding layout contributes to each screen inside it. */
export interface ScreenSlots {
  /** 'tab' has no back button and ends above the tab bar. 'pane' is the detail beside a list. */
  placement: 'stack' | 'tab' | 'pane';
  headerActions?: ReactNode;
  banner?: ReactNode;
}

export const ScreenContext = createContext<ScreenSlots>({ placement: 'stack' });

/** A screen's landmark role. It must not change, because in a browser that remounts the screen. */
export const ScreenRoleContext = createContext<'main' | 'region'>('main');

/** Scrolls the surrounding `Screen` until `view` is at its top. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);
