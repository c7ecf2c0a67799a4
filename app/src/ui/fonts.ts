import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';
import { createStore } from '../device/store';
import { waitForPaint } from './wait-for-paint';

// Phones fall back per glyph by themselves. A browser needs the fallback named, or it picks a serif.
const FALLBACK_FAMILIES = Platform.select({ web: ', system-ui, sans-serif', default: '' });

export type Font = Record<'regular' | 'bold', TextStyle>;

const SYSTEM_FONT: Font = { regular: { fontWeight: '400' }, bold: { fontWeight: '600' } };
const RUBIK: Font = {
  regular: { fontFamily: `Rubik_400Regular${FALLBACK_FAMILIES}` },
  bold: { fontFamily: `Rubik_600SemiBold${FALLBACK_FAMILIES}` },
};

/** The system font until Rubik has loaded. */
export const activeFont = createStore(SYSTEM_FONT);

let loading: Promise<void> | undefined;

async function loadRubik(): Promise<void> {
  await waitForPaint();
  await loadAsync({
    Rubik_400Regular: { uri: Rubik_400Regular, display: FontDisplay.SWAP },
    Rubik_600SemiBold: { uri: Rubik_600SemiBold, display: FontDisplay.SWAP },
  });
  activeFont.set(RUBIK);
}

/** Call once a screen has rendered, so that the download does not delay it. */
export function startLoadingFont(): void {
  // If the download fails, the system font stays active.
  loading ??= loadRubik().catch(() => undefined);
}
