import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, defineStyles, goBack, Icon, SPACING, Text, useIsWideLayout } from '../../ui';
import { NoteEditor } from './editor/note-editor';
import { NoteList } from './list/note-list';
import { useEditorModule } from './rich-text/use-editor-module';
import { useTranslate } from './translations';

/** `/notes/new` shares the route of `/notes/[id]`, so that the editor stays mounted when the address gets the id. */
const NEW_NOTE_SEGMENT = 'new';

function pushNote(segment: string): void {
  router.navigate(`/notes/${segment}`);
}

function replaceNote(segment: string): void {
  router.setParams({ id: segment });
}

/** `children` keep their position in the tree with or without `list`, so that resizing does not remount them. */
function SplitView({ list, children }: PropsWithChildren<{ list: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.splitView}>
      {Boolean(list) && <View style={children ? styles.listPane : styles.fullPane}>{list}</View>}
      {Boolean(children) && <View style={styles.fullPane}>{children}</View>}
    </View>
  );
}

export function NotesScreen(): ReactNode {
  const t = useTranslate();
  const styles = useStyles();
  // Downloads the editor while the user is choosing a note.
  useEditorModule();
  return (
    <SplitView list={<NoteList onOpenNote={pushNote} onCreateNote={() => pushNote(NEW_NOTE_SEGMENT)} />}>
      {useIsWideLayout() && (
        <Column isFlexible gap="md" style={styles.hint}>
          <Icon name="document-text-outline" size={40} color="textTertiary" />
          <Text variant="secondary" color="textSecondary">
            {t('chooseNote')}
          </Text>
        </Column>
      )}
    </SplitView>
  );
}

/** Returns the note that the address names, with a new id for each visit to `/notes/new`. */
function useRouteNote(): { noteId: string; isNew: boolean } {
  const { id: segment } = useLocalSearchParams<{ id: string }>();
  const isNew = segment === NEW_NOTE_SEGMENT;
  const [visit, setVisit] = useState(() => ({ segment, newId: randomUUID() }));
  if (visit.segment !== segment) setVisit({ segment, newId: randomUUID() });
  return { noteId: isNew ? visit.newId : segment, isNew };
}

export function NoteScreen(): ReactNode {
  const isWide = useIsWideLayout();
  const { noteId, isNew } = useRouteNote();
  const closeNote = (): void => (isWide ? router.dismissTo('/notes') : goBack());
  const list = isWide && (
    <NoteList selectedNoteId={noteId} onOpenNote={replaceNote} onCreateNote={() => replaceNote(NEW_NOTE_SEGMENT)} />
  );
  return (
    <SplitView list={list}>
      <NoteEditor key={noteId} noteId={noteId} isNew={isNew} onOpenNote={replaceNote} onClose={closeNote} />
    </SplitView>
  );
}

const useStyles = defineStyles((colors) => ({
  splitView: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: {
    width: '38%',
    minWidth: 290,
    maxWidth: 420,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.border,
  },
  fullPane: { flex: 1, minWidth: 0 },
  hint: { alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
}));
