import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useColors } from './theme';

// An illustration: these colours read on both the light and the dark surfaces.
const SKIN = '#A8531F';
const SHADOW = '#7A3410';
const HIGHLIGHT = '#F0B981';
const CAP = '#E0A030';

const BODY_PATH =
  'M24 10c6 0 9.3 4.6 9.6 12 .2 4 .5 7.5 0 11.5C32.8 41 29.5 46 24 46s-8.9-5-9.6-12.5c-.4-4-.2-7.5 0-11.5C14.7 14.6 18 10 24 10Z';
const SHADOW_PATH =
  'M28.5 11.2c3.2 1.9 4.9 5.7 5.1 10.8.2 4 .5 7.5 0 11.5C32.8 41 29.5 46 24 46c-2.3 0-4.2-.9-5.7-2.4 6.7 1 10.4-4.6 11-12.1.5-7 1.2-14-.8-20.3Z';
const WRINKLES_PATH = 'M24.5 17c1.3 3-.9 5 .1 8.5M21.5 30c-.9 3 1.2 5 .7 8.5M26.2 29.5c.6 2-.6 3.5-.4 5.5';
const HIGHLIGHT_PATH = 'M20 15.5c-1.5 2-2 5-2 9';
const CAP_PATH = 'M19.5 11c.8-2 2.5-3 4.5-3s3.7 1 4.5 3c-1.3 1.2-2.8 1.7-4.5 1.7s-3.2-.5-4.5-1.7Z';
const STEM_PATH = 'M24 9V4.5';
const FROND_PATH =
  'M36 8C28 3.5 16 4 5 14M29 5.6l-6 4.9M23 5.4l-6 6.6M17 6.7 12.5 14M11.5 9.2 9 16.5M28 5.4l-5-3.9M21.5 5.6 15.5 2.5M15.5 7.3 8.5 5.5M10.5 9.8l-7-.3';

/** The date fruit under a palm frond. Decorative: a count or a word always accompanies it. */
export function DateFruit({ size = 40 }: { size?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48" fill="none" strokeLinecap="round">
        <Path d={FROND_PATH} stroke={colors.primary} strokeWidth={1.8} />
        <G transform="translate(4 1.5) rotate(22 24 26)">
          <Path d={BODY_PATH} fill={SKIN} />
          <Path d={SHADOW_PATH} fill={SHADOW} />
          <Path d={WRINKLES_PATH} stroke={SHADOW} strokeWidth={1.2} />
          <Path d={HIGHLIGHT_PATH} stroke={HIGHLIGHT} strokeWidth={2} />
          <Path d={STEM_PATH} stroke={CAP} strokeWidth={2} />
          <Path d={CAP_PATH} fill={CAP} />
        </G>
      </Svg>
    </View>
  );
}

/** The same fruit, drawn to match the line icons. Pass it to `Icon`. */
export function DateFruitIcon({ color, size }: { color: string; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <G stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M18 4C13 1.5 7 2.5 2 7.5M12.5 2.8 9.5 6.5M8 3.6 5.8 8M8 3.6 3.5 2.5" strokeWidth={1.7} />
        <G transform="translate(14 14.5) rotate(24)">
          <Path d="M0-8c3 0 4.6 2.4 4.6 6v4C4.6 5.6 3 8 0 8s-4.6-2.4-4.6-6v-4C-4.6-5.6-3-8 0-8Zm0 0v-3" />
          <Path d="M.6-3.5c1 2.5-1.2 4 0 7" strokeWidth={1.5} />
        </G>
      </G>
    </Svg>
  );
}
