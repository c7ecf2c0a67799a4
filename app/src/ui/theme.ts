import { useAppearance } from './appearance';

const lightColors = {
  page: '#FAF5EC',
  card: '#FFFFFF',
  sunken: '#F0E8DA',
  text: '#2A2019',
  muted: '#574A3F',
  line: '#E2D7C6',
  outline: '#857565',
  primary: '#1B5E43',
  onPrimary: '#FFFFFF',
  primarySoft: '#E1F0E6',
  fruit: '#7A3A12',
  fruitSoft: '#FBE9CF',
  info: '#1F4E79',
  infoSoft: '#E3EEF8',
  danger: '#9E2420',
  dangerSoft: '#FCE8E4',
  scrim: '#2A201999',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  page: '#181411',
  card: '#241E19',
  sunken: '#312921',
  text: '#F6EEE2',
  muted: '#CDBFAE',
  line: '#40362C',
  outline: '#978775',
  primary: '#8AD3AC',
  onPrimary: '#0D2A1D',
  primarySoft: '#1B3528',
  fruit: '#F2BC7C',
  fruitSoft: '#3E2A14',
  info: '#A6CBF0',
  infoSoft: '#1B2E41',
  danger: '#FFACA1',
  dangerSoft: '#451E1A',
  scrim: '#000000B3',
};

/** The foreground and background pairs of tags, banners and tinted cards. */
export const tones = {
  neutral: { foreground: 'muted', background: 'sunken' },
  success: { foreground: 'primary', background: 'primarySoft' },
  info: { foreground: 'info', background: 'infoSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  fruit: { foreground: 'fruit', background: 'fruitSoft' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof tones;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radius = { tag: 8, control: 12, card: 20, pill: 999 } as const;

export const sizes = {
  icon: 24,
  smallIcon: 18,
  target: 48,
  mainButton: 56,
  controlBorder: 2,
  readableWidth: 680,
  wideWidth: 1120,
  sideBar: 248,
} as const;

/** Arabic needs taller lines for its vowel marks, and its small sizes are one point larger. */
export const typeScale = {
  display: { latin: { fontSize: 30, lineHeight: 38 }, arabic: { fontSize: 30, lineHeight: 46 } },
  title: { latin: { fontSize: 24, lineHeight: 32 }, arabic: { fontSize: 24, lineHeight: 38 } },
  heading: { latin: { fontSize: 20, lineHeight: 28 }, arabic: { fontSize: 20, lineHeight: 32 } },
  body: { latin: { fontSize: 17, lineHeight: 26 }, arabic: { fontSize: 18, lineHeight: 30 } },
  small: { latin: { fontSize: 15, lineHeight: 22 }, arabic: { fontSize: 16, lineHeight: 26 } },
} as const;
export type TextVariant = keyof typeof typeScale;

export const PRESSED_OPACITY = 0.7;

export function useColors(): Colors {
  return useAppearance().isDark ? darkColors : lightColors;
}

/** True when the window fits the side bar and a list beside its detail. */
export function useIsWideLayout(): boolean {
  return useAppearance().isWideLayout;
}
