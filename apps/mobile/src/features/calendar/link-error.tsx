import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Notice, SPACING } from '../../ui';

/** Drawn under a row, whose own subtitle is too narrow for the text on a small phone. */
export function LinkError({ errorText }: { errorText: string | undefined }): ReactNode {
  if (!errorText) return null;
  return (
    <Column style={styles.container}>
      <Notice tone="danger" message={errorText} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACING.sm } });
