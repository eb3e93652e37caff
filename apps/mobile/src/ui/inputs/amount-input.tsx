import { applyAmountEdit, CURRENCIES, CURRENCY_SYMBOLS, formatAmountDraft, type Currency } from '@libreta/domain';
import { useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';
import { NUMBER_SEPARATORS, useCommonTranslate } from '../../i18n';
import { Column, Row } from '../basics/stack';
import { Text } from '../basics/text';
import { estimateWidthEm, getFittedFontScale, useFittedFontSize } from '../basics/text-fitting';
import type { FieldProps } from '../forms/use-form';
import { useFontScale } from '../theme/font-scale';
import { FONT_FAMILIES, RADII } from '../theme/tokens';
import { FieldError } from './field-error';
import { SegmentedControl } from './segmented-control';
import { PlainInput, TextField } from './text-field';
import { useStableCaret } from './use-stable-caret';

const MAX_DISPLAYED_LENGTH = 32;
/** When the amount would be smaller than this, the currency control moves under it. */
const MIN_FONT_SIZE = 22;
const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

interface AmountInputProps
  extends FieldProps<string>, Pick<TextInputProps, 'inputMode' | 'maxLength' | 'onSelectionChange'> {
  ref: Ref<TextInput>;
}

/** Turns the props of an amount draft into those of a text input that groups the digits while they are typed. */
export function useAmountInputProps({ value: draft, onChange, error }: FieldProps<string>): AmountInputProps {
  const displayedText = formatAmountDraft(draft, NUMBER_SEPARATORS);
  const isAllSelectedRef = useRef(false);
  return {
    ref: useStableCaret(displayedText),
    value: displayedText,
    error,
    inputMode: 'decimal',
    maxLength: MAX_DISPLAYED_LENGTH,
    onSelectionChange({ nativeEvent: { selection } }) {
      isAllSelectedRef.current = selection.end > 0 && selection.end - selection.start === displayedText.length;
    },
    onChange(editedText) {
      onChange(applyAmountEdit(isAllSelectedRef.current ? '' : draft, editedText, NUMBER_SEPARATORS));
      isAllSelectedRef.current = false;
    },
  };
}

/** A boxed field for an amount draft. Its text grows with the font scale only as far as the amount fits. */
export function AmountField({ label, ...field }: FieldProps<string> & { label: string }): ReactNode {
  const inputProps = useAmountInputProps(field);
  const maxFontScale = getFittedFontScale(useFontScale(), inputProps.value, 'body', 'card');
  return <TextField label={label} placeholder="0" maxFontSizeMultiplier={maxFontScale} {...inputProps} />;
}

export function CurrencyControl(props: FieldProps<Currency>): ReactNode {
  return <SegmentedControl isCompact label={useCommonTranslate()('currency')} options={CURRENCY_OPTIONS} {...props} />;
}

interface LargeAmountInputProps extends FieldProps<string> {
  currency: Currency;
  /** Adds the ARS/USD control. */
  onCurrencyChange?: (currency: Currency) => void;
  label?: string;
  autoFocus?: boolean;
}

/** The large amount at the top of a form. `value` is a draft, to be read with `parseAmount`. */
export function AmountInput({
  currency,
  onCurrencyChange,
  label,
  autoFocus,
  ...field
}: LargeAmountInputProps): ReactNode {
  const t = useCommonTranslate();
  const inputProps = useAmountInputProps(field);
  const text = `${CURRENCY_SYMBOLS[currency]} ${inputProps.value}`;
  const { fontSize, onLayout } = useFittedFontSize(text);
  return (
    <Column gap="xs">
      <Row isWrapping gap="sm">
        <Column style={[styles.amount, { flexBasis: MIN_FONT_SIZE * estimateWidthEm(text) }]}>
          <Text aria-hidden variant="footnote" color="textSecondary">
            {label ?? t('amount')}
          </Text>
          <Row gap="xs" onLayout={onLayout}>
            <Text
              aria-hidden
              variant="amount"
              color="textSecondary"
              allowFontScaling={false}
              style={{ fontSize: fontSize * 0.75 }}
            >
              {CURRENCY_SYMBOLS[currency]}
            </Text>
            <PlainInput
              {...inputProps}
              label={label ?? t('amount')}
              placeholder="0"
              autoFocus={autoFocus}
              allowFontScaling={false}
              style={[styles.input, { fontSize }]}
            />
          </Row>
        </Column>
        {onCurrencyChange && <CurrencyControl value={currency} onChange={onCurrencyChange} />}
      </Row>
      <FieldError error={field.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1, flexShrink: 1 },
  // The large caret shows the focus, so the input needs no outline.
  input: {
    flex: 1,
    height: 56,
    padding: 0,
    borderRadius: RADII.segment,
    fontFamily: FONT_FAMILIES.bold,
    letterSpacing: -1,
    outlineWidth: 0,
  },
});
