import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, focusTitle, SPACING } from '../../ui';
import { useTranslate } from './translations';

/** Lets a browser's keyboard pass the sidebar. It is out of view until it has the focus. */
export function SkipButton(): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Button
      variant="secondary"
      label={useTranslate()('skipNavigation')}
      containerStyle={[styles.button, !isFocused && styles.hidden]}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onPress={focusTitle}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: SPACING.sm, left: SPACING.md, right: SPACING.md, zIndex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
