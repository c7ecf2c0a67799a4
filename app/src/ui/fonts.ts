import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { FontDisplay, loadAsync } from 'expo-font';
import { useSyncExternalStore } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { waitForPaint } from './wait-for-paint';

// Phones fall back per glyph by themselves. A browser needs the fallback named, or it picks a serif.
const FALLBACK_FAMILIES = Platform.select({ web: ', system-ui, sans-serif', default: '' });

const SYSTEM_FONT = { regular: { fontWeight: '400' }, bold: { fontWeight: '600' } } as const;
const RUBIK = {
  regular: { fontFamily: `Rubik_400Regular${FALLBACK_FAMILIES}` },
  bold: { fontFamily: `Rubik_600SemiBold${FALLBACK_FAMILIES}` },
};

const listeners = new Set<() => void>();
let activeFont: Record<'regular' | 'bold', TextStyle> = SYSTEM_FONT;
let loading: Promise<void> | undefined;

async function loadRubik(): Promise<void> {
  await waitForPaint();
  await loadAsync({
    Rubik_400Regular: { uri: Rubik_400Regular, display: FontDisplay.SWAP },
    Rubik_600SemiBold: { uri: Rubik_600SemiBold, display: FontDisplay.SWAP },
  });
  activeFont = RUBIK;
  listeners.forEach((listener) => listener());
}

function subscribeToFont(listener: () => void): () => void {
  // If the download fails, the system font stays active.
  loading ??= loadRubik().catch(() => undefined);
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns the system font until Rubik has loaded. Loading starts only after the first text is painted. */
export function useFont(weight: 'regular' | 'bold'): TextStyle {
  return useSyncExternalStore(subscribeToFont, () => activeFont[weight]);
}
