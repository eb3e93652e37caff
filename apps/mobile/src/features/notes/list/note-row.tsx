import { getDateInTimeZone } from '@libreta/domain';
import { memo, type ReactNode } from 'react';
import { useDateFormatter } from '../../../i18n';
import { usePreferences, useToday } from '../../../state';
import { Column, defineStyles, IconButton, IconTile, Row, SPACING, Text, Touchable, useFontScale } from '../../../ui';
import type { ListedNote } from '../read-notes';
import { useTranslate } from '../translations';

interface NoteRowProps {
  note: ListedNote;
  folderName?: string;
  isSelected: boolean;
  isOversized?: boolean;
  onOpen: (noteId: string) => void;
  onOpenOptions: (noteId: string) => void;
}

/** Memoized, because every autosave reruns the list beside the editor. */
export const NoteRow = memo(function NoteRow(props: NoteRowProps): ReactNode {
  const { note, folderName, isSelected, isOversized, onOpen, onOpenOptions } = props;
  const t = useTranslate();
  const styles = useStyles();
  const lineCount = useFontScale() > 1 ? 3 : 1;
  const date = getDateInTimeZone(Date.parse(note.updatedAt), usePreferences().timeZone);
  const dayLabel = useDateFormatter().formatDay(date, useToday());
  const [title = t('untitled'), excerpt] = [note.title.trim(), note.excerpt].filter(Boolean);
  const warning = isOversized ? t('oversized') : note.conflictOfNoteId && t('conflictCopy');

  return (
    <Row style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable
        testID="note-row"
        role="link"
        href={`/notes/${note.id}`}
        aria-current={isSelected ? 'page' : undefined}
        feedback="tint"
        containerStyle={styles.main}
        style={styles.content}
        onPress={() => onOpen(note.id)}
        onLongPress={() => onOpenOptions(note.id)}
      >
        <IconTile icon={note.conflictOfNoteId ? 'copy-outline' : 'document-text-outline'} color={note.color} />
        <Column isFlexible>
          <Text numberOfLines={lineCount}>{title}</Text>
          {excerpt !== undefined && (
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
              {excerpt}
            </Text>
          )}
          <Text variant="footnote" color={warning ? 'warning' : 'textTertiary'} numberOfLines={lineCount}>
            {[warning, dayLabel, folderName].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="textTertiary"
        label={t('optionsOf', { title })}
        containerStyle={styles.optionsButton}
        onPress={() => onOpenOptions(note.id)}
      />
    </Row>
  );
});

const useStyles = defineStyles((colors) => ({
  row: { minHeight: 64 },
  selectedRow: { backgroundColor: colors.brandTint },
  main: { flex: 1, minWidth: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: 52,
  },
  optionsButton: { position: 'absolute', right: SPACING.xs },
}));
