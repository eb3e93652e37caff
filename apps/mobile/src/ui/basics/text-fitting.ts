import { useState } from 'react';
import { Dimensions, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { SPACING, TEXT_VARIANTS, type TextVariant } from '../theme/tokens';

/** Upper bounds of the mean advance of Inter's characters, in em. */
const DIGIT_WIDTH_EM = 0.66;
const LOWERCASE_WIDTH_EM = 0.55;
const SEPARATOR_WIDTH_EM = 0.3;

const MIN_PHONE_WIDTH = 320;
const MAX_PHONE_WIDTH = 430;
/** What each container leaves for its text at `MIN_PHONE_WIDTH`. */
const MIN_TEXT_WIDTHS = { card: 248, button: 216, buttonWithIcon: 180, row: 196, rowWithControl: 156 };
export type TextContainer = keyof typeof MIN_TEXT_WIDTHS;

/** A longer word is no amount. It breaks, because it would otherwise keep its whole text small. */
const MAX_FITTED_WORD_LENGTH = 24;

export function estimateWidthEm(text: string): number {
  const separatorCount = text.replace(/[^.,\s]/g, '').length;
  const lowercaseCount = text.replace(/[^a-zá-ü]/g, '').length;
  const otherCount = text.length - separatorCount - lowercaseCount;
  return otherCount * DIGIT_WIDTH_EM + lowercaseCount * LOWERCASE_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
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

/** Returns the `maxFontSizeMultiplier` with which no word or amount of `text` outgrows `container` and breaks. */
export function getFittedFontScale(
  fontScale: number,
  text: string,
  variant: TextVariant,
  container: TextContainer,
): number | undefined {
  if (fontScale <= 1) return undefined;
  const extraWidth = Math.min(Dimensions.get('window').width, MAX_PHONE_WIDTH) - MIN_PHONE_WIDTH;
  const words = text.split(/[ \n]/).filter((word) => word.length <= MAX_FITTED_WORD_LENGTH);
  const wordWidth = Math.max(1, ...words.map(estimateWidthEm)) * TEXT_VARIANTS[variant].fontSize;
  return Math.max(1, (MIN_TEXT_WIDTHS[container] + extraWidth) / wordWidth);
}
