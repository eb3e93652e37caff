import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useFontScale } from '../theme/font-scale';
import { SPACING, TEXT_VARIANTS, type TextVariant } from '../theme/tokens';

/** Upper bounds of the advance of Inter Bold's characters, in em. */
const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.3;

/** What a row with an icon leaves for its texts on the narrowest phone. */
const ROW_TEXT_WIDTH = 196;

export function estimateWidthEm(text: string): number {
  const separatorCount = text.replace(/[^.,\s]/g, '').length;
  return (text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
}

/** Returns the largest font size, up to the amount size, at which `text` fits the view that gets `onLayout`. */
export function useFittedFontSize(text: string): { fontSize: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const windowWidth = useWindowDimensions().width;
  const availableWidth = measuredWidth || windowWidth - 2 * SPACING.xl;
  return {
    fontSize: Math.min(TEXT_VARIANTS.amount.fontSize, Math.floor(availableWidth / estimateWidthEm(text))),
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}

/** Returns the `maxFontSizeMultiplier` with which no word or amount of `text` outgrows `availableWidth` and breaks. */
export function useFittedFontScale(
  text: string,
  variant: TextVariant,
  availableWidth = ROW_TEXT_WIDTH,
): number | undefined {
  if (useFontScale() <= 1) return undefined;
  const widthEm = Math.max(...text.split(' ').map(estimateWidthEm));
  return Math.max(1, availableWidth / (widthEm * TEXT_VARIANTS[variant].fontSize));
}
