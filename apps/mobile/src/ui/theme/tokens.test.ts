import { describe, expect, it } from 'vitest';
import { COLORS } from './tokens';

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const CONTENT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'success',
  'danger',
  'warning',
  'savings',
  'brandText',
];
const TEXT_COLORS_BY_FILL = {
  background: CONTENT_COLORS,
  surface: CONTENT_COLORS,
  surfaceMuted: ['textPrimary', 'textSecondary'],
  surfaceSelected: ['brandText'],
  brandTint: ['brandText'],
  dangerTint: ['danger'],
  warningTint: ['warning'],
  headerBackground: ['textOnBrand', 'headerTextSecondary'],
  headerControl: ['textOnBrand'],
  tabBarBackground: ['tabBarIcon', 'tabBarWarning'],
  tabBarSelected: ['tabBarIcon', 'tabBarIconSelected', 'brandFill'],
};

describe.each(Object.entries(COLORS))('the %s theme', (_name, colors) => {
  it.each(Object.entries(TEXT_COLORS_BY_FILL))('has a contrast of at least 4.5 on %s', (fill, textColors) => {
    for (const textColor of textColors) {
      const luminances = [colors[fill], colors[textColor]].map((color) => computeLuminance(color) + 0.05);
      expect(Math.max(...luminances) / Math.min(...luminances), textColor).toBeGreaterThanOrEqual(4.5);
    }
  });
});
