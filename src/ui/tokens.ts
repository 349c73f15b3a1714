import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F3F6F9',
  surface: '#FFFFFF',
  surfaceVariant: '#E9F0F5',
  selectedSegment: '#FFFFFF',
  outline: '#D6DFE7',
  textPrimary: '#12202E',
  textSecondary: '#4C5D6E',
  primary: '#16283A',
  onPrimary: '#FFFFFF',
  inverseSurface: '#16283A',
  onInverse: '#FFFFFF',
  onInverseSecondary: '#B9C9D8',
  inverseSecondary: '#7CCBE3',
  inverseAccent: '#FF8A4C',
  secondary: '#0A6680',
  secondaryContainer: '#DCEFF5',
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  track: '#E8590C',
  success: '#15753A',
  warning: '#8A4B00',
  warningContainer: '#FFF1D6',
  error: '#B42318',
  errorContainer: '#FDE8E6',
  backdrop: 'rgba(12, 20, 28, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0C141C',
  surface: '#15212D',
  surfaceVariant: '#1E2D3C',
  selectedSegment: '#34495E',
  outline: '#2A3B4C',
  textPrimary: '#E8EFF5',
  textSecondary: '#9FB0C0',
  primary: '#E8EFF5',
  onPrimary: '#12202E',
  inverseSurface: '#1B344C',
  secondary: '#7CCBE3',
  secondaryContainer: '#17404F',
  accent: '#FF8A4C',
  onAccent: '#12202E',
  track: '#FF8A4C',
  success: '#6FD394',
  warning: '#FFC266',
  warningContainer: '#3D2A08',
  error: '#FF8A80',
  errorContainer: '#451A17',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** The same in both themes, because the base tiles may not be altered. */
export const mapColors = {
  background: '#E9F0F5',
  casing: '#FFFFFF',
  label: '#12202E',
  attributionBackground: 'rgba(255, 255, 255, 0.88)',
  lift: '#3B4A59',
  plannedRoute: '#FFC933',
  highlight: '#7CCBE3',
  position: '#0A6680',
  track: '#E8590C',
  inactiveTrack: '#7A8896',
  speedRamp: ['#F5B301', '#F58A07', '#E8590C', '#C2255C', '#6B1D7A'],
} as const;

export const pisteColors = {
  green: '#17803F',
  blue: '#1668DC',
  red: '#D92632',
  black: '#14181D',
  ungroomed: '#C77700',
  unknown: '#7A8896',
} as const;

export const illustrationColors = {
  sky: ['#0C1A28', '#1F405E', '#F0905F'],
  ridges: ['#8FA9C2', '#3F6184', '#16283A'],
  sun: '#C77700',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 24, pill: 999 } as const;

/** Minimum sizes of touch targets. `glove` applies while recording. */
export const touchTargets = { standard: 48, primary: 56, glove: 64 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const shadows = {
  control: '0 2px 8px rgba(12, 20, 28, 0.25)',
  sheet: '0 -4px 16px rgba(12, 20, 28, 0.12)',
  segment: '0 1px 3px rgba(12, 20, 28, 0.18)',
} as const;

export const fontFamilies = {
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  semiBold: 'AtkinsonHyperlegibleNext_600SemiBold',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
  extraBold: 'AtkinsonHyperlegibleNext_800ExtraBold',
} as const;

export const typography = {
  figureHero: { fontFamily: fontFamilies.extraBold, fontSize: 56, lineHeight: 62 },
  figureHeadline: { fontFamily: fontFamilies.extraBold, fontSize: 40, lineHeight: 46 },
  figure: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 32 },
  figureSmall: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 24 },
  screenTitle: { fontFamily: fontFamilies.extraBold, fontSize: 32, lineHeight: 40 },
  sheetTitle: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
