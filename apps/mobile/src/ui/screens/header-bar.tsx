import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { Row } from '../basics/stack';
import { Text } from '../basics/text';
import { MAX_HEADER_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '../theme/tokens';

/** In CSS `min-width: auto` keeps a flex item as wide as its content. Yoga needs that width measured. */
const HAS_AUTOMATIC_MIN_WIDTH = Platform.OS === 'web';

interface HeaderBarProps {
  title: string;
  /** The back or close button. Without one the title is large and at the left. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function HeaderBar({ title, leading, actions }: HeaderBarProps): ReactNode {
  const [minWidth, setMinWidth] = useState(MIN_TARGET_SIZE);
  const measureActions = ({ nativeEvent }: LayoutChangeEvent): void => setMinWidth(nativeEvent.layout.width);
  return (
    <Row style={styles.header}>
      {leading && <Row style={styles.side}>{leading}</Row>}
      <Text
        variant={leading ? 'heading' : 'largeTitle'}
        headingLevel={1}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={leading ? styles.centeredTitle : styles.largeTitle}
      >
        {title}
      </Text>
      <Row style={[styles.side, styles.trailingSide, { minWidth: HAS_AUTOMATIC_MIN_WIDTH ? 'auto' : minWidth }]}>
        <Row style={styles.actions} onLayout={HAS_AUTOMATIC_MIN_WIDTH ? undefined : measureActions}>
          {actions}
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  // The sides get equal widths, which centers the title, until a long title reduces each to its minimum.
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TARGET_SIZE },
  trailingSide: { justifyContent: 'flex-end' },
  actions: { minWidth: MIN_TARGET_SIZE, justifyContent: 'flex-end' },
  centeredTitle: { flexShrink: 1, paddingHorizontal: SPACING.xs, textAlign: 'center' },
  largeTitle: { flexShrink: 1, paddingLeft: SPACING.md },
});
