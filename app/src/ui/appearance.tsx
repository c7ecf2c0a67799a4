import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useObservable } from '../device/store';
import { useDevice } from '../device/use-device';
import { activeFont, type Font } from './fonts';

const NARROW_LAYOUT_MAX_WIDTH = 280;
const WIDE_LAYOUT_MIN_WIDTH = 1000;

interface Appearance {
  isDark: boolean;
  font: Font;
  /** The user's text size as a multiple of the default, from the phone's or the browser's settings. */
  fontScale: number;
  /** The factor of `fontScale` that the platform does not apply to text by itself. */
  textScale: number;
  isNarrowLayout: boolean;
  isWideLayout: boolean;
}

const AppearanceContext = createContext<Appearance | null>(null);

function LayoutSubscriber({ isDark, children }: { isDark: boolean; children: ReactNode }) {
  const font = useObservable(activeFont);
  const textScale = useObservable(useDevice().textScale);
  const dimensions = useWindowDimensions();
  const fontScale = dimensions.fontScale * textScale;
  const isNarrowLayout = dimensions.width < NARROW_LAYOUT_MAX_WIDTH * fontScale;
  const isWideLayout = dimensions.width >= WIDE_LAYOUT_MIN_WIDTH * fontScale;
  const appearance = useMemo(
    () => ({ isDark, font, fontScale, textScale, isNarrowLayout, isWideLayout }),
    [isDark, font, fontScale, textScale, isNarrowLayout, isWideLayout],
  );
  return <AppearanceContext value={appearance}>{children}</AppearanceContext>;
}

/** Subscribes once to the display settings, which every text and icon reads. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  // Chromium drops the change event if a render reads the scheme first, so this component must rarely render.
  const isDark = useColorScheme() === 'dark';
  return <LayoutSubscriber isDark={isDark}>{children}</LayoutSubscriber>;
}

export function useAppearance(): Appearance {
  const appearance = use(AppearanceContext);
  if (!appearance) throw new Error('useAppearance requires an AppearanceProvider ancestor');
  return appearance;
}
