import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTranslate } from '../../../i18n';
import { browserPage } from '../../../platform/browser-page';
import { useAccount } from '../../../state';
import {
  Button,
  Column,
  EmptyState,
  ErrorNotice,
  IconButton,
  LoadingIndicator,
  MIN_TARGET_SIZE,
  Row,
  runAction,
  Screen,
  SPACING,
  Text,
  useIsWideLayout,
} from '../../../ui';
import { deleteNoteWithUndo } from '../delete-note-with-undo';
import { useNoteFilter } from '../list/use-note-filter';
import { NoteOptionsSheet } from '../note-options-sheet';
import { useNoteFolder } from '../queries';
import { useNoteSession } from '../session/use-note-session';
import { useTranslate } from '../translations';
import { ConflictNotice } from './conflict-notice';
import { NoteFields } from './note-fields';

/** Fits the longest save status, so that the folder's name stays still while it changes. */
const HEADER_SIDE_WIDTH = 132;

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
  const isWide = useIsWideLayout();
  const paddingTop = useSafeAreaInsets().top + (isWide ? SPACING.lg : SPACING.xs);
  const session = useNoteSession(noteId, isNew, useNoteFilter().filter.folderId);
  const state = useSyncExternalStore(session.subscribeToState, session.getState);
  const { status, saveStatus, error, isOversized, properties, conflictOfNoteId } = state;
  const folder = useNoteFolder(properties.folderId);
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
      <View style={{ paddingTop }}>
        <Row style={styles.header}>
          <Row style={styles.headerSide}>
            <IconButton
              icon={isWide ? 'close' : 'chevron-back'}
              label={isWide ? t('closeNote') : tCommon('back')}
              onPress={onClose}
            />
          </Row>
          <Text
            variant="heading"
            headingLevel={isWide ? 2 : 1}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.folderName}
          >
            {folder?.name ?? t('note')}
          </Text>
          <Row style={[styles.headerSide, styles.headerActions]}>
            <Text testID="save-status" variant="footnote" color="textSecondary" maxFontSizeMultiplier={1.1}>
              {saveStatus === 'unedited' || error || isOversized ? '' : t(saveStatus)}
            </Text>
            {status === 'ready' && (
              <IconButton icon="ellipsis-horizontal" label={t('noteOptions')} onPress={() => setAreOptionsOpen(true)} />
            )}
          </Row>
        </Row>
      </View>
      <Column gap="sm" style={styles.notices}>
        <ErrorNotice error={error} onRetry={() => (hasFailedSave ? session.saveText() : session.reloadNote())} />
        <ErrorNotice error={isOversized && status === 'ready' && { code: 'note_too_large' }} />
        {status === 'loading' && !error && <LoadingIndicator />}
        {status === 'missing' && (
          <EmptyState icon="document-text-outline" title={t('missingTitle')} message={tCommon('missingMessage')}>
            <Button label={t('goToNotes')} variant="secondary" onPress={onClose} />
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
  header: { minHeight: 56, paddingHorizontal: SPACING.sm },
  headerSide: { flexBasis: HEADER_SIDE_WIDTH, flexGrow: 1, flexShrink: 1_000, minWidth: MIN_TARGET_SIZE },
  headerActions: { minWidth: HEADER_SIDE_WIDTH, justifyContent: 'flex-end' },
  folderName: { flexShrink: 1 },
  notices: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs },
});
