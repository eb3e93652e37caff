import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../ui/basics/stack';
import { SPACING } from '../ui/theme/tokens';

/** Centers what the app shows between sign-in and the first route. */
export function StartupScreen({ children }: PropsWithChildren): ReactNode {
  return (
    <Column isFlexible role="main" gap="lg" style={styles.screen}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { width: '100%', maxWidth: 440, alignSelf: 'center', justifyContent: 'center', padding: SPACING.xl },
});
