import { RECORD_COLORS } from '@libreta/domain';
import { use } from 'react';
import { ColorSchemeContext } from './theme';
import type { ColorScheme } from './tokens';

const DARK_VALUES = new Map<string, string>(Object.values(RECORD_COLORS).map(({ light, dark }) => [light, dark]));

/** Returns the theme's variant of a color that a record stores. */
export function resolveRecordColor(storedColor: string, colorScheme: ColorScheme): string {
  return (colorScheme === 'dark' && DARK_VALUES.get(storedColor.toUpperCase())) || storedColor;
}

export function useRecordColor(storedColor: string): string {
  return resolveRecordColor(storedColor, use(ColorSchemeContext));
}
