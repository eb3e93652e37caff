import type { Category } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { playHaptic } from '../../platform/haptics';
import { RADII, SPACING, Text, Touchable, useRecordColor } from '../../ui';
import { CategoryTile } from './category-tile';

/** The longest default name then fits half of the narrowest phone's row. */
const MAX_CAPTION_FONT_SCALE = 1.8;

interface CategoryChoiceProps {
  category: Pick<Category, 'icon' | 'color' | 'name'>;
  /** Adds the name under the tile, in a column of about this part of the row. */
  captionWidth?: 'half' | 'quarter';
  isSelected: boolean;
  onPress: () => void;
}

/** A tile that gets an outline in its own color when selected. */
export function CategoryChoice({ category, captionWidth, isSelected, onPress }: CategoryChoiceProps): ReactNode {
  const borderColor = useRecordColor(category.color);
  const handlePress = (): void => {
    playHaptic('selection');
    onPress();
  };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={category.name}
      containerStyle={captionWidth && styles[captionWidth]}
      style={[styles.choice, captionWidth && styles.captionedChoice, isSelected && { borderColor }]}
      onPress={handlePress}
    >
      <CategoryTile category={category} />
      {captionWidth && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
          {category.name}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: 'center', padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.list },
  // On a narrow phone a long name takes the width that the short ones leave.
  quarter: { flexGrow: 1, flexShrink: 1, minWidth: '20%', maxWidth: '28.5%' },
  half: { width: '50%' },
  captionedChoice: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
