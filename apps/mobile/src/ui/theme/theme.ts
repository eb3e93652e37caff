import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFontScale } from './font-scale';
import { CENTERED_DIALOG_MIN_WIDTH, COLORS, WIDE_LAYOUT_MIN_WIDTH, type Colors, type ColorScheme } from './tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}

/** Returns a hook that gives the styles for the current theme; each theme's sheet is created once. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const colorScheme = use(ColorSchemeContext);
    return (sheets[colorScheme] ??= StyleSheet.create(createStyles(COLORS[colorScheme])));
  };
}

/** Returns `width` enlarged with the text, as a browser's zoom would. Smaller text leaves it unchanged. */
export function useScaledWidth(width: number): number {
  return width * Math.max(useFontScale(), 1);
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= useScaledWidth(WIDE_LAYOUT_MIN_WIDTH);
}

/** Tells whether forms and sheets are centered dialogs. */
export function useHasCenteredDialogs(): boolean {
  return useWindowDimensions().width >= useScaledWidth(CENTERED_DIALOG_MIN_WIDTH);
}
