import type { NoteFolder } from '@libreta/domain';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING, type FieldProps } from '../../../ui';
import { useNoteCounter } from '../queries';
import { useTranslate } from '../translations';
import { FolderChip } from './folder-chip';

/** One chip per note folder, with its color and note count. A null `value` selects all notes. */
export function FolderFilter({
  folders,
  value,
  onChange,
}: FieldProps<string | null> & { folders: NoteFolder[] }): ReactNode {
  const t = useTranslate();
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
      {[{ id: null, name: t('all'), color: null }, ...folders].map(({ id, name, color }) => (
        <FolderChip
          key={id}
          name={name}
          color={color}
          noteCount={countNotes(id)}
          isSelected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACING.xl, marginVertical: -SPACING.xs },
  // The vertical padding keeps a chip's focus outline inside the scroller.
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
});
