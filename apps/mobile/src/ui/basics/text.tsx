import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { toFontLength } from '../theme/font-scale';
import { defineStyles } from '../theme/theme';
import { FONT_FAMILIES, TEXT_VARIANTS, type ColorToken, type FontWeight, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  /** Makes the text a heading for assistive technology. */
  headingLevel?: 1 | 2 | 3;
  isTabular?: boolean;
}

function getFontMetrics(variant: TextVariant, maxScale?: number | null): TextStyle {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return { fontSize: toFontLength(fontSize, maxScale), lineHeight: toFontLength(lineHeight, maxScale) };
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight,
  headingLevel,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  const { flex, flexShrink } = style ? StyleSheet.flatten(style) : {};
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        styles.bounded,
        Boolean(flex ?? flexShrink) && styles.shrinkable,
        props.allowFontScaling === false ? TEXT_VARIANTS[variant] : variantStyles[variant],
        Boolean(props.maxFontSizeMultiplier) && getFontMetrics(variant, props.maxFontSizeMultiplier),
        weight && styles[weight],
        isTabular && styles.tabular,
        colorStyles[color],
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(
  Object.fromEntries(
    (Object.keys(TEXT_VARIANTS) as TextVariant[]).map((variant) => [
      variant,
      { ...TEXT_VARIANTS[variant], ...getFontMetrics(variant) },
    ]),
  ),
);

const useColorStyles = defineStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);

const styles = StyleSheet.create({
  bounded: { maxWidth: '100%' },
  // A browser otherwise keeps a text in a row as wide as its longest word.
  shrinkable: { minWidth: 0 },
  regular: { fontFamily: FONT_FAMILIES.regular },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  bold: { fontFamily: FONT_FAMILIES.bold },
  tabular: { fontVariant: ['tabular-nums'] },
});
