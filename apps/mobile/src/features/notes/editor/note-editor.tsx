import { router } from 'expo-router';
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTranslate } from '../../../i18n';
import { browserPage } from '../../../platform/browser-page';
import { useAccount } from '../../../state';
import { Button, Column, EmptyState, ErrorNotice, LoadingIndicator, runAction, Screen, SPACING } from '../../../ui';
import { deleteNoteWithUndo } from '../delete-note-with-undo';
import { useNoteFilter } from '../list/use-note-filter';
import { NoteOptionsSheet } from '../note-options-sheet';
import { useNoteSession } from '../session/use-note-session';
import { useTranslate } from '../translations';
import { ConflictNotice } from './conflict-notice';
import { EditorHeader } from './editor-header';
import { NoteFields } from './note-fields';

interface NoteEditorProps {
  /** Must also be the element's `key`. */
  noteId: string;
  isNew: boolean;
  onOpenNote: (noteId: string) => void;
  onClose: () => void;
}

export function NoteEditor({ noteId, isNew, onOpenNote, onClose }: NoteEditorProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const session = useNoteSession(noteId, isNew, useNoteFilter().filter.folderId);
  const state = useSyncExternalStore(session.subscribeToState, session.getState);
  const { status, saveStatus, error, isOversized, properties, conflictOfNoteId } = state;
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  // From its first keystroke a new note has its own address, so that a reload returns to it.
  useEffect(() => {
    if (isNew && saveStatus !== 'unedited') onOpenNote(noteId);
  }, [isNew, saveStatus, noteId, onOpenNote]);
  const hasFailedSave = Boolean(error) && saveStatus === 'saving';
  useEffect(() => (hasFailedSave ? browserPage?.guardUnload() : undefined), [hasFailedSave]);

  const deleteNote = async (): Promise<void> => {
    if (!(await session.saveText())) return;
    await deleteNoteWithUndo(account, noteId);
    onClose();
  };

  return (
    <Screen title={t('title')} hasHeader={false} isScrollable={false}>
      <EditorHeader
        folderId={properties.folderId}
        statusText={saveStatus === 'unedited' || error || isOversized ? '' : t(saveStatus)}
        isNew={isNew}
        onOpenOptions={status === 'ready' ? () => setAreOptionsOpen(true) : undefined}
        onClose={onClose}
      />
      <Column gap="sm" style={styles.notices}>
        <ErrorNotice error={error} onRetry={() => (hasFailedSave ? session.saveText() : session.reloadNote())} />
        <ErrorNotice error={isOversized && status === 'ready' && { code: 'note_too_large' }} />
        {status === 'loading' && !error && <LoadingIndicator />}
        {status === 'missing' && (
          <EmptyState icon="document-text-outline" title={t('missingTitle')} message={tCommon('missingMessage')}>
            <Button label={t('goToNotes')} onPress={() => router.dismissTo('/notes')} />
          </EmptyState>
        )}
        {status === 'ready' && (
          <ConflictNotice noteId={noteId} conflictOfNoteId={conflictOfNoteId} onOpenNote={onOpenNote} />
        )}
      </Column>
      {status === 'ready' && <NoteFields session={session} state={state} isNew={isNew} />}
      <NoteOptionsSheet
        isVisible={areOptionsOpen}
        note={{ id: noteId, conflictOfNoteId, ...properties }}
        onChange={(changedProperties) => session.changeProperties(changedProperties)}
        onDelete={() => runAction(deleteNote)}
        onClose={() => setAreOptionsOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notices: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs },
});
