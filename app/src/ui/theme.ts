import { createContext, use } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';

const lightColors = {
  background: '#F2F5F9',
  surface: '#FFFFFF',
  surfaceRaised: '#E9EEF5',
  surfaceSelected: '#FFFFFF',
  border: '#DFE5EE',
  outline: '#8593A8',
  text: '#0F1D33',
  textMuted: '#55657D',
  scoreboard: '#0B1B33',
  scoreboardRaised: '#27364C',
  onScoreboard: '#FFFFFF',
  onScoreboardMuted: '#A9BBD6',
  scoreboardAccent: '#6AA5FF',
  live: '#6FE0A5',
  gold: '#FFD166',
  onGold: '#0F1D33',
  primary: '#1559D6',
  primaryContainer: '#E3EDFF',
  onPrimary: '#FFFFFF',
  opponent: '#B9470B',
  opponentContainer: '#FFEBDD',
  positive: '#0B6B40',
  positiveContainer: '#D9F4E4',
  negative: '#B0202C',
  negativeContainer: '#FDE2E2',
  warning: '#7A5000',
  warningContainer: '#FFF0C9',
  ice: '#F7FBFF',
  boards: '#B7C4D6',
  rinkRed: '#E8929B',
  rinkBlue: '#7FAEF0',
  scrim: '#050B16A6',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#070F1D',
  surface: '#121E33',
  surfaceRaised: '#1C2B46',
  surfaceSelected: '#34496E',
  border: '#24344F',
  outline: '#677B9C',
  text: '#EDF2FA',
  textMuted: '#9AABC4',
  scoreboard: '#0F2242',
  scoreboardRaised: '#2B3C59',
  primary: '#6AA5FF',
  primaryContainer: '#16305C',
  onPrimary: '#06122A',
  opponent: '#FFA066',
  opponentContainer: '#3D2414',
  positive: '#6FE0A5',
  positiveContainer: '#113A29',
  negative: '#FF9A9F',
  negativeContainer: '#451B22',
  warning: '#FFD166',
  warningContainer: '#3B2F0E',
  ice: '#0E1A2E',
  boards: '#3A4D6D',
  rinkRed: '#8E3B4E',
  rinkBlue: '#2B5CA8',
};

export const THEMES = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): { isDark: boolean; colors: Colors } {
  return use(ThemeContext);
}

/** Pairs of colours with a contrast of at least 4.5:1, for buttons, chips and badges. */
export const TONES = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  primaryTint: { background: 'primaryContainer', foreground: 'primary' },
  opponent: { background: 'opponent', foreground: 'onPrimary' },
  opponentTint: { background: 'opponentContainer', foreground: 'opponent' },
  positiveTint: { background: 'positiveContainer', foreground: 'positive' },
  negative: { background: 'negative', foreground: 'onPrimary' },
  negativeTint: { background: 'negativeContainer', foreground: 'negative' },
  warningTint: { background: 'warningContainer', foreground: 'warning' },
  neutral: { background: 'surfaceRaised', foreground: 'text' },
  inverse: { background: 'text', foreground: 'surface' },
  link: { background: 'transparent', foreground: 'primary' },
  gold: { background: 'gold', foreground: 'onGold' },
  scoreboard: { background: 'scoreboardRaised', foreground: 'onScoreboard' },
  scoreboardHint: { background: 'transparent', foreground: 'gold' },
  scoreboardInverse: { background: 'onScoreboard', foreground: 'scoreboard' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

/** Backgrounds for white initials, in both themes. */
export const TEAM_COLORS = ['#1559D6', '#7A3EC8', '#0B7A75', '#B0245E', '#44566F'];

/** Each weight is a family of its own, named by its PostScript name on both platforms. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  digits: 'BarlowCondensed-SemiBold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  headline: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  small: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 15, letterSpacing: -0.2 },
  score: { fontFamily: FONTS.digits, fontSize: 64, lineHeight: 66 },
  digitsLarge: { fontFamily: FONTS.digits, fontSize: 40, lineHeight: 46 },
  digits: { fontFamily: FONTS.digits, fontSize: 28, lineHeight: 32 },
  digitsSmall: { fontFamily: FONTS.digits, fontSize: 20, lineHeight: 24 },
} satisfies Record<string, TextStyle>;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADII = { badge: 10, button: 14, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;

/** Caps the system text size in the scoreboard and in grids, whose cells cannot grow. */
export const GRID_FONT_SCALE = 1.2;

/** Keeps content at a readable width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} satisfies ViewStyle;

/** Positions a notice between a screen's header and its scrolling content. */
export const BANNER_STYLE = {
  ...CONTENT_COLUMN,
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.md,
} satisfies ViewStyle;
