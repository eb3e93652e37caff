const LIGHT_COLORS = {
  background: '#F1F2EE',
  surface: '#FFFFFF',
  surfaceMuted: '#E8E9E4',
  surfaceSelected: '#FFFFFF',
  border: '#DFE0DA',
  textPrimary: '#131411',
  textSecondary: '#4A4D46',
  textTertiary: '#5E625A',
  success: '#1F7A4F',
  danger: '#B3432E',
  dangerTint: '#FAEBE7',
  warning: '#9A5B00',
  warningTint: '#FBF0DC',
  savings: '#48606F',
  brandFill: '#C6F12E',
  textOnBrand: '#131411',
  brandText: '#4A6100',
  brandTint: '#EEF5D6',
  headerBackground: '#C6F12E',
  headerControl: '#A9D01B',
  headerThumb: '#FFFFFF',
  headerTextSecondary: '#3B4A12',
  tabBarBackground: '#1D1F1B',
  tabBarSelected: '#3A3D37',
  tabBarIcon: '#A9ADA3',
  tabBarIconSelected: '#FFFFFF',
  tabBarWarning: '#E8A94A',
  pressedOverlay: '#80808026',
  hoverOverlay: '#80808014',
  scrim: '#0B0C0A80',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    ...LIGHT_COLORS,
    background: '#0B0C0A',
    surface: '#1A1C19',
    surfaceMuted: '#232622',
    surfaceSelected: '#3A3E37',
    border: '#2A2D28',
    textPrimary: '#F1F3EC',
    textSecondary: '#AAADA5',
    textTertiary: '#9A9D95',
    success: '#5CCB93',
    danger: '#EE8A72',
    dangerTint: '#331D17',
    warning: '#E8A94A',
    warningTint: '#2F2411',
    savings: '#A3B5C4',
    brandText: '#C9E76B',
    brandTint: '#20260F',
    headerBackground: '#B8E02A',
    headerControl: '#9FC51C',
    headerTextSecondary: '#3A4318',
    tabBarBackground: '#20221E',
    tabBarSelected: '#3D403A',
    scrim: '#000000B3',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADII = { segment: 10, tile: 12, control: 14, list: 16, card: 20, sheet: 24, pill: 999 } as const;
export const DURATIONS_MS = { press: 100, segment: 200, sheetIn: 300, sheetOut: 200, chart: 480 } as const;
export const EASING_POINTS = [0.23, 1, 0.32, 1] as const;

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 60;
export const CENTERED_DIALOG_MIN_WIDTH = 600;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
/** A title between buttons has little room, so it grows less than the content. */
export const MAX_HEADER_FONT_SCALE = 1.5;

export const FONT_FAMILIES = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' } as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  amount: { fontSize: 44, lineHeight: 52, letterSpacing: -1.3, fontFamily: FONT_FAMILIES.bold },
  largeTitle: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.4, fontFamily: FONT_FAMILIES.bold },
  cardTitle: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, fontFamily: FONT_FAMILIES.semibold },
  heading: { fontSize: 17, lineHeight: 22, letterSpacing: -0.3, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 17, lineHeight: 22, letterSpacing: -0.3, fontFamily: FONT_FAMILIES.regular },
  secondary: { fontSize: 15, lineHeight: 20, letterSpacing: -0.2, fontFamily: FONT_FAMILIES.regular },
  footnote: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.regular },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
