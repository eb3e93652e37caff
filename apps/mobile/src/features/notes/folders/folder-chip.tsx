import { use, type ReactNode } from 'react';
import { formatNumber } from '../../../i18n';
import { ColorSchemeContext, CHIP_STYLE, defineStyles, Icon, resolveRecordColor, Text, Touchable } from '../../../ui';
import { useTranslate } from '../translations';

interface FolderChipProps {
  name: string;
  /** Null draws no icon. */
  color: string | null;
  noteCount?: number;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button, which needs a parent with the role `radiogroup`. */
export function FolderChip({ name, color, noteCount, isSelected, onPress }: FolderChipProps): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const colorScheme = use(ColorSchemeContext);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={noteCount === undefined ? name : `${name}, ${t('noteCount', { count: noteCount })}`}
      containerStyle={styles.container}
      style={[styles.chip, isSelected && styles.selectedChip]}
      onPress={onPress}
    >
      {color !== null && (
        <Icon
          name="folder"
          size={17}
          color="background"
          colorValue={isSelected ? undefined : resolveRecordColor(color, colorScheme)}
        />
      )}
      <Text
        variant="footnote"
        weight="semibold"
        color={isSelected ? 'background' : 'textPrimary'}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      {noteCount !== undefined && (
        <Text variant="footnote" isTabular color={isSelected ? 'background' : 'textSecondary'}>
          {formatNumber(noteCount)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { maxWidth: '100%' },
  chip: { ...CHIP_STYLE, backgroundColor: colors.surface },
  selectedChip: { backgroundColor: colors.textPrimary },
  name: { flexShrink: 1 },
}));
