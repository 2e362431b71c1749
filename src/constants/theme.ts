import type { TextStyle } from 'react-native';

const darkPalette = {
  background: '#0F0F14',
  surface: '#1A1A24',
  surfaceRaised: '#242433',
  border: '#2C2C3E',
  controlBorder: '#70708E',
  text: '#FFFFFF',
  textSecondary: '#B8B8D0',
  textMuted: '#9A9AB8',
  brandFill: '#5F55F5',
  onBrand: '#FFFFFF',
  brand: '#A9A4FF',
  brandTint: '#242149',
  success: '#54DB9C',
  successTint: '#14291F',
  warning: '#FFB454',
  warningTint: '#2E2312',
  warningFill: '#FFB454',
  danger: '#FF8590',
  dangerTint: '#32181E',
  info: '#72BBFF',
  infoTint: '#152438',
  backdrop: '#05050899',
};

export type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

const lightPalette: Palette = {
  background: '#F5F5FA',
  surface: '#FFFFFF',
  surfaceRaised: '#EDEDF6',
  border: '#DFDFEC',
  controlBorder: '#82829C',
  text: '#15151F',
  textSecondary: '#45455E',
  textMuted: '#60607C',
  brandFill: '#5F55F5',
  onBrand: '#FFFFFF',
  brand: '#4B41D8',
  brandTint: '#EAE8FF',
  success: '#0B7245',
  successTint: '#E1F6EB',
  warning: '#8F5200',
  warningTint: '#FFF1DC',
  warningFill: '#D97706',
  danger: '#BE2438',
  dangerTint: '#FFE8EA',
  info: '#115FAE',
  infoTint: '#E4F0FF',
  backdrop: '#15151F66',
};

/** A semantic colour. Each tone is also the `ColorName` of its text colour. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'info';

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Palette;
  /** `tint` is the background behind the tone's text; `fill` draws rings and bars. */
  tones: Record<Tone, { tint: string; fill: string }>;
}

function createTheme(scheme: Theme['scheme'], colors: Palette): Theme {
  return {
    scheme,
    colors,
    tones: {
      brand: { tint: colors.brandTint, fill: colors.brandFill },
      success: { tint: colors.successTint, fill: colors.success },
      warning: { tint: colors.warningTint, fill: colors.warningFill },
      danger: { tint: colors.dangerTint, fill: colors.danger },
      info: { tint: colors.infoTint, fill: colors.info },
    },
  };
}

export const themes = {
  dark: createTheme('dark', darkPalette),
  light: createTheme('light', lightPalette),
};

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  hero: { fontFamily: extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  display: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  lead: { fontFamily: regular, fontSize: 17, lineHeight: 25 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: extraBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** How far the system's font size setting may enlarge a text. */
export const fontScaleLimits = {
  content: 2,
  /** Beyond this, one long word of a title is wider than a phone. */
  title: 1.5,
  /** In a bar that does not scroll, or inside a shape of fixed size. */
  fixedArea: 1.3,
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  small: 8,
  control: 14,
  card: 16,
  prominent: 20,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  input: 48,
  button: 52,
  bar: 6,
  maxContentWidth: 720,
  maxFormWidth: 440,
  /** Height of the centre tab's part that overlaps the screen above the tab bar. */
  raisedTabOverlap: 22,
} as const;

export const breakpoints = {
  /** In a narrower window, a long word would split beside a ring or a badge. */
  sideBySideWidth: 360,
  /** The least length of a tablet's shorter side. */
  tabletSide: 600,
} as const;

export const durationsMs = { short: 150, medium: 220, long: 300 } as const;

export const brandShadow = '0 6px 24px #5F55F566';

/** Centres a block and caps its width on tablets. */
export const centeredColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;

/** False for a phone in either orientation. */
export function isTabletSize({ width, height }: { width: number; height: number }): boolean {
  return Math.min(width, height) >= breakpoints.tabletSide;
}

/** Returns the tone of a score or an accuracy, given as a `ratio` from 0 to 1. */
export function getScoreTone(ratio: number): Tone {
  if (ratio >= 0.75) return 'success';
  return ratio >= 0.5 ? 'warning' : 'danger';
}
