import type { Task } from '@libreta/domain';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../i18n';
import { useAccount, useToday } from '../../state';
import { Column, Row, runAction, SPACING, Text } from '../../ui';
import { deleteNoteWithUndo, NoteOptionsSheet, NoteRow, updateNote, useNoteFolder } from '../notes';
import { TaskRow } from '../tasks';

/** Adds the date, which tells the occurrences of a series apart. `TaskRow` shows it only for an overdue task. */
export function TaskResultRow({ task }: { task: Task }): ReactNode {
  const today = useToday();
  const { formatDay } = useDateFormatter();
  return (
    <Row>
      <Column isFlexible>
        <TaskRow task={task} />
      </Column>
      {(task.status === 'done' || task.date >= today) && (
        <Text variant="footnote" color="textSecondary" style={styles.date}>
          {formatDay(task.date, today)}
        </Text>
      )}
    </Row>
  );
}

export function NoteResultRow({ note }: Pick<ComponentProps<typeof NoteRow>, 'note'>): ReactNode {
  const account = useAccount();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  return (
    <>
      <NoteRow
        note={note}
        folderName={useNoteFolder(note.folderId)?.name}
        isSelected={false}
        onOpen={() => router.push(`/notes/${note.id}`)}
        onOpenOptions={() => setAreOptionsOpen(true)}
      />
      {areOptionsOpen && (
        <NoteOptionsSheet
          isVisible
          note={note}
          onChange={(changedProperties) => updateNote(account, note.id, changedProperties)}
          onDelete={() => runAction(() => deleteNoteWithUndo(account, note.id))}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ date: { paddingLeft: SPACING.sm, paddingRight: SPACING.lg } });
