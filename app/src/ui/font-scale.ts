import { useWindowDimensions } from 'react-native';
import { useObservable } from '../device/store';
import { useDevice } from '../device/use-device';

const NARROW_LAYOUT_MAX_WIDTH = 280;
const MAX_ICON_SCALE = 1.35;

/** The user's text size as a multiple of the default, from the phone's or the browser's settings. */
export function useFontScale(): number {
  const textScale = useObservable(useDevice().textScale);
  return useWindowDimensions().fontScale * textScale;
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
  return useEffectiveWidth() < NARROW_LAYOUT_MAX_WIDTH;
}
