import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../../ui';

/** The value of a row, under a caption that says what it means. */
export function CaptionedValue({ caption, children }: PropsWithChildren<{ caption: string }>): ReactNode {
  return (
    <Column style={styles.value}>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ value: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' } });
