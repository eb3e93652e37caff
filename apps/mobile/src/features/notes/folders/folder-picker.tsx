import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, SPACING, Text, TextButton, type FieldProps } from '../../../ui';
import { useNoteFolder, useNoteFolders } from '../queries';
import { useTranslate } from '../translations';
import { FolderChip } from './folder-chip';
import { FolderFormSheet } from './folder-form-sheet';

/** Chooses the folder of a note, or creates one for it. */
export function FolderPicker({ value, onChange }: FieldProps<string | null>): ReactNode {
  const t = useTranslate();
  const folders = useNoteFolders().data ?? [];
  const selectedId = useNoteFolder(value)?.id ?? null;
  const [isFormOpen, setIsFormOpen] = useState(false);
  return (
    <Column>
      <Row isSpread isWrapping style={styles.header}>
        <Text aria-hidden variant="footnote" color="textSecondary">
          {t('folder')}
        </Text>
        <TextButton label={t('newFolder')} onPress={() => setIsFormOpen(true)} />
      </Row>
      <Row isWrapping gap="sm" role="radiogroup" aria-label={t('folder')}>
        {[{ id: null, name: t('noFolder'), color: null }, ...folders].map(({ id, name, color }) => (
          <FolderChip key={id} name={name} color={color} isSelected={id === selectedId} onPress={() => onChange(id)} />
        ))}
      </Row>
      {isFormOpen && <FolderFormSheet onSave={onChange} onClose={() => setIsFormOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { marginRight: -SPACING.sm } });
