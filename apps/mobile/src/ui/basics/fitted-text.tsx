import type { ReactNode } from 'react';
import { useFontScale } from '../theme/font-scale';
import { Text, type TextProps } from './text';
import { getFittedFontScale, type TextContainer } from './text-fitting';

interface FittedTextProps extends TextProps {
  container: TextContainer;
  children: string;
}

/** For a large title or a text with an amount. It grows with the font scale only as far as each word fits on a line. */
export function FittedText({ container, variant = 'body', ...props }: FittedTextProps): ReactNode {
  const maxFontScale = getFittedFontScale(useFontScale(), props.children, variant, container);
  return <Text variant={variant} maxFontSizeMultiplier={maxFontScale} {...props} />;
}
