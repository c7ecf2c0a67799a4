import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useAppearance } from '../../ui/appearance';
import { radius, useColors } from '../../ui/theme';

const WIDTH = 360;
const HEIGHT = 168;

// An illustration: the street by day in the light theme, and with its windows lit in the dark one.
const DAY_PALETTE = {
  sun: '#F6C667',
  hill: '#CFE0C2',
  pavement: '#E6CFA8',
  brick: '#C9754A',
  sandstone: '#E3A868',
  hall: '#FFF9EE',
  roof: '#7A3A12',
  window: '#FFF3D6',
  leaf: '#2F7A57',
  door: '#1B5E43',
  coat: '#1F4E79',
  skin: '#B9784A',
  hair: '#2A2019',
};
type Palette = typeof DAY_PALETTE;

const NIGHT_PALETTE: Palette = {
  ...DAY_PALETTE,
  sun: '#F6E3B8',
  hill: '#3D4429',
  pavement: '#6B5133',
  brick: '#96532F',
  sandstone: '#A9763F',
  hall: '#C9AE86',
  roof: '#24170C',
  window: '#FFD980',
  leaf: '#5BA67E',
  coat: '#7FB0DE',
  skin: '#E0A878',
};

/** Each shape's origin is where it meets the ground. */
interface ShapeProps {
  palette: Palette;
  transform: string;
}

function TerracedHouse({ palette, transform, wall }: ShapeProps & { wall: string }) {
  return (
    <G transform={transform}>
      <Path d="M32-86h7v18h-7Z" fill={palette.roof} />
      <Path d="M0-62h48V0H0Z" fill={wall} />
      <Path d="M-1-61 24-83l25 22Z" fill={palette.roof} stroke={palette.roof} strokeWidth={3} />
      <Path d="M8-52h12v14H8ZM28-52h12v14H28ZM28-26h12v14H28Z" fill={palette.window} />
      <Path d="M7 0v-20a7 7 0 0 1 14 0V0Z" fill={palette.door} />
    </G>
  );
}

function CommunityHall({ palette, transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Path d="M-56 0v-68L0-102l56 34V0Z" fill={palette.hall} />
      <Path d="M-61-65 0-102l61 37" stroke={palette.roof} strokeWidth={7} />
      <Circle cy={-76} r={8} fill={palette.sun} stroke={palette.roof} strokeWidth={2} />
      <Path d="M-16 0v-26a16 16 0 0 1 32 0V0Z" fill={palette.door} />
      <Path d="M0 0v-42a16 16 0 0 1 16 16V0Z" fill={palette.sun} />
      <Path d="M-45-16v-15a8 8 0 0 1 16 0v15ZM29-16v-15a8 8 0 0 1 16 0v15Z" fill={palette.sun} />
      <Path d="M-56-63Q0-49 56-63" stroke={palette.roof} strokeWidth={1} />
      <Path d="m-48-61 3 10 7-8ZM-5-56l5 9 5-9ZM38-59l7 8 3-10Z" fill={palette.brick} />
      <Path d="m-27-57.5 4 9.5 6-8.5ZM17-56.5l6 8.5 4-9.5Z" fill={palette.leaf} />
    </G>
  );
}

function DatePalm({ palette, transform }: ShapeProps) {
  const frondAngles = [-62, -22, 20];
  return (
    <G transform={transform}>
      <Path d="M-5 0Q2-44-7-88h6Q9-44 5 0Z" fill={palette.brick} />
      {[1, -1].map((side) => (
        <G key={side} transform={`translate(-4 -88) scale(${side} 1)`}>
          {frondAngles.map((angle) => (
            <Path
              key={angle}
              d="M0 0Q22-18 42 6Q22-3 0 3Z"
              transform={`rotate(${angle})`}
              fill={palette.leaf}
            />
          ))}
          <Path d="M6 8v2M11 10v2M8 15v2" stroke={palette.sandstone} strokeWidth={4.5} />
        </G>
      ))}
    </G>
  );
}

function Neighbours({ palette, transform }: ShapeProps) {
  return (
    <G transform={transform}>
      <Path d="M-24-14V0M-17-14V0" stroke={palette.hair} strokeWidth={4.5} />
      <Path d="M-29-13v-14a8.5 8.5 0 0 1 17 0v14Z" fill={palette.coat} />
      <Path d="m-17-28 6 7h7" stroke={palette.coat} strokeWidth={4.5} />
      <Circle cx={-20} cy={-42} r={6.5} fill={palette.skin} />
      <Path d="M-27-41a7 7 0 0 1 13-5q-8 0-13 5Z" fill={palette.hair} />
      <Path d="m11 1 2-27a8 8 0 0 1 16 0L31 1Z" fill={palette.leaf} />
      <Path d="m17-27-6 6H4" stroke={palette.leaf} strokeWidth={4.5} />
      <Path d="M13-40a8 8 0 0 1 16 0l1 11q-9 5-17-1Z" fill={palette.roof} />
      <Circle cx={19.5} cy={-39.5} r={5} fill={palette.skin} />
      <Path d="m-3-26-2-8" stroke={palette.leaf} strokeWidth={4} />
      <Circle cx={3} cy={-29} r={3.5} fill={palette.brick} />
      <Path d="M-8-28H8l-1 17H-7Z" fill={palette.sandstone} />
    </G>
  );
}

/** Decorative: two neighbours pass a bag of shopping outside a community hall. */
export function StreetIllustration() {
  const colors = useColors();
  const palette = useAppearance().isDark ? NIGHT_PALETTE : DAY_PALETTE;
  return (
    <View
      aria-hidden
      style={{
        aspectRatio: WIDTH / HEIGHT,
        overflow: 'hidden',
        borderRadius: radius.card,
        backgroundColor: colors.fruitSoft,
      }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={104} cy={34} r={18} fill={palette.sun} />
        <Path d="M0 96Q70 66 170 96T360 92v76H0Z" fill={palette.hill} />
        <TerracedHouse palette={palette} transform="translate(14 140)" wall={palette.brick} />
        <TerracedHouse palette={palette} transform="translate(62 140)" wall={palette.sandstone} />
        <TerracedHouse palette={palette} transform="translate(246 140) scale(0.9)" wall={palette.brick} />
        <CommunityHall palette={palette} transform="translate(178 140)" />
        <Path d="M0 140h360v28H0Z" fill={palette.pavement} />
        <DatePalm palette={palette} transform="translate(319 146) scale(1 1.1)" />
        <Neighbours palette={palette} transform="translate(178 160) scale(1.15)" />
      </Svg>
    </View>
  );
}
