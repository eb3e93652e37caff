import { formatAmountParts, type AmountFormatOptions, type Currency } from '@libreta/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatMoney, NUMBER_SEPARATORS } from '../../i18n';
import { useFontScale } from '../theme/font-scale';
import type { ColorToken } from '../theme/tokens';
import { Text, type TextProps } from './text';
import { getFittedFontScale, useFittedFontSize } from './text-fitting';

interface AmountProps extends AmountFormatOptions {
  amountMinor: number;
  currency: Currency;
}

export function AmountText({
  amountMinor,
  currency,
  hasPlusSign,
  variant = 'heading',
  ...props
}: AmountProps & TextProps): ReactNode {
  const text = formatMoney(amountMinor, currency, { hasPlusSign });
  const maxFontScale = getFittedFontScale(useFontScale(), text, variant, 'row');
  return (
    <Text variant={variant} isTabular maxFontSizeMultiplier={maxFontScale} {...props}>
      {text}
    </Text>
  );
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
