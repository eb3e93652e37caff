import type { NoteFolder } from '@libreta/domain';
import { use, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import {
  ColorSchemeContext,
  defineStyles,
  Icon,
  MIN_TARGET_SIZE,
  RADII,
  resolveRecordColor,
  SPACING,
  Text,
  Touchable,
  type FieldProps,
} from '../../../ui';
import { useNoteCounter } from '../queries';
import { useTranslate } from '../translations';

/** One chip per note folder, with its color and note count. A null `value` selects all notes. */
export function FolderChips({
  folders,
  value,
  onChange,
}: FieldProps<string | null> & { folders: NoteFolder[] }): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  const colorScheme = use(ColorSchemeContext);
  const countNotes = useNoteCounter();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('folder')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[{ id: null, name: t('all'), color: null }, ...folders].map(({ id, name, color }) => {
        const isSelected = id === value;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${name}, ${t('noteCount', { count: countNotes(id) })}`}
            style={[styles.chip, isSelected && styles.selectedChip]}
            onPress={() => onChange(id)}
          >
            {color !== null && (
              <Icon
                name="folder"
                size={17}
                color="background"
                colorValue={isSelected ? undefined : resolveRecordColor(color, colorScheme)}
              />
            )}
            <Text variant="footnote" weight="semibold" color={isSelected ? 'background' : 'textPrimary'}>
              {name}
            </Text>
            <Text variant="footnote" isTabular color={isSelected ? 'background' : 'textSecondary'}>
              {countNotes(id)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  scroller: { marginHorizontal: -SPACING.xl },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.textPrimary },
}));
