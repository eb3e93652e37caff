import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFontScale } from './font-scale';
import { COLORS, WIDE_LAYOUT_MIN_WIDTH, type Colors, type ColorScheme } from './tokens';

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

/** Larger text needs a proportionally wider window, as it does under a browser's zoom. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH * Math.max(useFontScale(), 1);
}
