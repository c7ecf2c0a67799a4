import { useWindowDimensions } from 'react-native';
import { useAppearance } from './appearance';

const MAX_ICON_SCALE = 1.35;

export function useFontScale(): number {
  return useAppearance().fontScale;
}

/** Icons grow less than text, which leaves the width to the words. */
export function useIconScale(): number {
  return Math.min(useFontScale(), MAX_ICON_SCALE);
}

/** The window's width in relation to the text: 390 px at 200% holds as many words as 195 px at 100%. */
export function useEffectiveWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** True when a line holds so few words that pictures go above their text instead of beside it. */
export function useIsNarrowLayout(): boolean {
  return useAppearance().isNarrowLayout;
}
