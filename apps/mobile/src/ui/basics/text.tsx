import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '../theme/theme';
import { FONT_FAMILIES, TEXT_VARIANTS, type ColorToken, type FontWeight, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  /** Makes the text a heading for assistive technology. */
  headingLevel?: 1 | 2 | 3;
  isTabular?: boolean;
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
  const colors = useColors();
  const { flex, flexShrink } = StyleSheet.flatten([style]);
  return (
    <NativeText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        styles.bounded,
        Boolean(flex ?? flexShrink) && styles.shrinkable,
        styles[variant],
        weight && styles[weight],
        isTabular && styles.tabular,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  bounded: { maxWidth: '100%' },
  // A browser otherwise keeps a text in a row as wide as its longest word.
  shrinkable: { minWidth: 0 },
  regular: { fontFamily: FONT_FAMILIES.regular },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  bold: { fontFamily: FONT_FAMILIES.bold },
  tabular: { fontVariant: ['tabular-nums'] },
});
