import type { ThemeName } from '@/domain/plus/themes';
import { DARK, DARK_HUES, LIGHT, LIGHT_HUES, type Colors, type HueColors } from './colors';
import { PALETTES, type Palette } from './palettes';

export interface Theme {
  dark: boolean;
  colors: Colors;
  hues: HueColors;
  /** The ledger cards, which carry `onFill` text in both modes. */
  fills: Palette['fills'];
}

const modesOf = ({ light, dark, fills }: Palette): Record<'light' | 'dark', Theme> => ({
  light: { dark: false, colors: { ...LIGHT, ...light }, hues: LIGHT_HUES, fills },
  dark: { dark: true, colors: { ...DARK, ...dark }, hues: DARK_HUES, fills },
});

export const NAMED_THEMES = Object.fromEntries(
  Object.entries(PALETTES).map(([name, palette]) => [name, modesOf(palette)]),
) as Record<ThemeName, ReturnType<typeof modesOf>>;

export const THEMES = NAMED_THEMES.default;

export type Spacing = 0 | 2 | 4 | 8 | 12 | 16 | 24 | 32 | 40 | 48;
export const GUTTER = 16;
export const TOUCH_SIZE = 44;
/** On a tablet, the app keeps to a column this wide. */
export const MAX_WIDTH = 640;
/** On a narrower phone, a crowded row leaves off what it can. */
export const ROOMY_WIDTH = 360;

export const RADIUS = { control: 12, card: 16, feature: 24, round: 999 };

export const SHADOW = {
  hairline: '0 1px 2px rgba(0, 0, 0, 0.05)',
  low: '0 2px 4px rgba(0, 0, 0, 0.1)',
  high: '0 8px 16px rgba(0, 0, 0, 0.2)',
};

export const DURATION = { quick: 200, calm: 300, slow: 500 };

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};
export type Weight = keyof typeof FONTS;

const type = (fontSize: number, lineHeight: number, weight: Weight, letterSpacing = 0) => ({
  fontSize,
  lineHeight,
  letterSpacing,
  fontFamily: FONTS[weight],
});

export const TYPE = {
  caption: type(12, 16, 'regular'),
  secondary: type(14, 20, 'regular', -0.1),
  body: type(16, 22, 'regular', -0.2),
  section: type(18, 24, 'semibold', -0.3),
  question: type(20, 26, 'bold', -0.4),
  title: type(24, 30, 'bold', -0.6),
  amount: type(32, 38, 'bold', -1),
  hero: type(48, 56, 'bold', -1.6),
};
export type TypeVariant = keyof typeof TYPE;

/** How far each size follows the system's text size. Larger type grows less, and stays larger. */
export const MOST_SCALE: Record<TypeVariant, number> = {
  caption: 2,
  secondary: 2,
  body: 2,
  section: 1.8,
  question: 1.7,
  title: 1.5,
  amount: 1.4,
  hero: 1.2,
};
/** For text in a bar that never scrolls away, or in a cell of a grid. */
export const CONFINED_SCALE = 1.4;
