import { formatAmountParts, type AmountFormatOptions, type Currency } from '@libreta/domain';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { formatMoney, NUMBER_SEPARATORS } from '../../i18n';
import { SPACING, TEXT_VARIANTS, type ColorToken } from '../theme/tokens';
import { Text, type TextProps } from './text';

interface AmountProps extends AmountFormatOptions {
  amountMinor: number;
  currency: Currency;
}

/** Above this scale a large amount breaks between its digits. */
const MAX_AMOUNT_FONT_SCALE = 1.4;

export function AmountText({ amountMinor, currency, hasPlusSign, ...props }: AmountProps & TextProps): ReactNode {
  return (
    <Text variant="heading" isTabular maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE} {...props}>
      {formatMoney(amountMinor, currency, { hasPlusSign })}
    </Text>
  );
}

/** Upper bounds of the advance of Inter Bold's characters, in em. */
const DIGIT_WIDTH_EM = 0.66;
const SEPARATOR_WIDTH_EM = 0.3;

/** Returns the largest font size, up to the amount size, at which `text` fits the view that gets `onLayout`. */
export function useFittedFontSize(text: string): { fontSize: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const windowWidth = useWindowDimensions().width;
  const separatorCount = text.replace(/[^.,\s]/g, '').length;
  const textWidthEm = (text.length - separatorCount) * DIGIT_WIDTH_EM + separatorCount * SEPARATOR_WIDTH_EM;
  const availableWidth = measuredWidth || windowWidth - 2 * SPACING.xl;
  return {
    fontSize: Math.min(TEXT_VARIANTS.amount.fontSize, Math.floor(availableWidth / textWidthEm)),
    onLayout: (event) => setMeasuredWidth(event.nativeEvent.layout.width),
  };
}

interface LargeAmountProps extends AmountProps {
  color?: ColorToken;
  /** The color of the currency symbol and the decimals. */
  detailColor?: ColorToken;
  isCentered?: boolean;
  testID?: string;
}

/** The one large number of a screen. It shrinks to fit and never truncates. */
export function LargeAmount({
  amountMinor,
  currency,
  hasPlusSign,
  color,
  detailColor = color,
  isCentered,
  testID,
}: LargeAmountProps): ReactNode {
  const { sign, symbol, integer, fraction } = formatAmountParts(amountMinor, currency, NUMBER_SEPARATORS, {
    hasPlusSign,
  });
  const { fontSize, onLayout } = useFittedFontSize(`${sign}${symbol} ${integer}${fraction}`);
  const textProps = { variant: 'amount', allowFontScaling: false, style: { fontSize } } as const;
  return (
    <View onLayout={onLayout} style={{ alignSelf: 'stretch', alignItems: isCentered ? 'center' : 'flex-start' }}>
      <Text {...textProps} color={color} testID={testID}>
        {sign}
        <Text {...textProps} color={detailColor}>{`${symbol}\u00A0`}</Text>
        {integer}
        <Text {...textProps} color={detailColor}>
          {fraction}
        </Text>
      </Text>
    </View>
  );
}
