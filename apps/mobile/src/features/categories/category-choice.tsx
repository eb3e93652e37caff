import type { Category } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { playHaptic } from '../../platform/haptics';
import { RADII, SPACING, Text, Touchable, useFontScale, useRecordColor } from '../../ui';
import { CategoryTile } from './category-tile';

const MAX_FOUR_COLUMN_FONT_SCALE = 1.2;

interface CategoryChoiceProps {
  category: Pick<Category, 'icon' | 'color' | 'name'>;
  hasCaption?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A tile that gets an outline in its own color when selected. */
export function CategoryChoice({ category, hasCaption, isSelected, onPress }: CategoryChoiceProps): ReactNode {
  const borderColor = useRecordColor(category.color);
  const hasLargeText = useFontScale() > MAX_FOUR_COLUMN_FONT_SCALE;
  const handlePress = (): void => {
    playHaptic('selection');
    onPress();
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={category.name}
      containerStyle={hasCaption && (hasLargeText ? styles.halfWidth : styles.quarterWidth)}
      style={[styles.choice, hasCaption && styles.captionedChoice, isSelected && { borderColor }]}
      onPress={handlePress}
    >
      <CategoryTile category={category} />
      {hasCaption && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.caption}>
          {category.name}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: 'center', padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.list },
  quarterWidth: { width: '25%' },
  halfWidth: { width: '50%' },
  captionedChoice: { gap: SPACING.xs, paddingHorizontal: 0, paddingVertical: SPACING.sm },
  caption: { maxWidth: '100%' },
});
