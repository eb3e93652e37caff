import { useState, type ReactNode } from 'react';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SearchField,
  useDebouncedValue,
  useIsWideLayout,
} from '../../../ui';
import { FolderFilter } from '../folders/folder-filter';
import { FoldersSheet } from '../folders/folders-sheet';
import { useNoteFolders, useNotePages, useOversizedNoteIds } from '../queries';
import { useTranslate } from '../translations';
import { ListedNoteOptions } from './listed-note-options';
import { NoteRow } from './note-row';
import { useNoteFilter } from './use-note-filter';

const SEARCH_DELAY_MS = 60;

interface NoteListProps {
  selectedNoteId?: string;
  onOpenNote: (noteId: string) => void;
  onCreateNote: () => void;
}

export function NoteList({ selectedNoteId, onOpenNote, onCreateNote }: NoteListProps): ReactNode {
  const t = useTranslate();
  const isWide = useIsWideLayout();
  const { filter, changeFilter, scrollOffsetRef } = useNoteFilter();
  const searchText = useDebouncedValue(filter.searchText.trim(), SEARCH_DELAY_MS);
  const query = useNotePages({ ...filter, searchText });
  const folders = useNoteFolders().data ?? [];
  const oversizedNoteIds = useOversizedNoteIds().data ?? [];
  const [areFoldersOpen, setAreFoldersOpen] = useState(false);
  const [optionsNoteId, setOptionsNoteId] = useState<string | null>(null);
  const folderChoice = { value: filter.folderId, onChange: (folderId: string | null) => changeFilter({ folderId }) };

  const emptyState = searchText ? (
    <EmptyState icon="search-outline" title={t('noMatchesTitle')} message={t('noMatchesMessage')}>
      <Button
        label={t(filter.folderId ? 'searchAllNotes' : 'clearSearch')}
        variant="secondary"
        onPress={() => changeFilter(filter.folderId ? { folderId: null } : { searchText: '' })}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="document-text-outline"
      title={t(filter.folderId ? 'emptyFolderTitle' : 'emptyTitle')}
      message={t('emptyMessage')}
    >
      <Button label={t('writeNote')} icon="add" onPress={onCreateNote} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('title')}
      level="tab"
      isScrollable={false}
      actions={
        <>
          <IconButton icon="folder-outline" label={t('folders')} onPress={() => setAreFoldersOpen(true)} />
          {isWide && <IconButton icon="create-outline" label={t('newNote')} onPress={onCreateNote} />}
        </>
      }
    >
      <PagedList
        query={query}
        scrollOffsetRef={scrollOffsetRef}
        renderRow={(note) => (
          <NoteRow
            note={note}
            folderName={filter.folderId ? undefined : folders.find(({ id }) => id === note.folderId)?.name}
            isSelected={note.id === selectedNoteId}
            isOversized={oversizedNoteIds.includes(note.id)}
            onOpen={onOpenNote}
            onOpenOptions={setOptionsNoteId}
          />
        )}
        getSectionKey={query.data?.[0]?.pinned ? getSectionKey : undefined}
        formatSectionTitle={(sectionKey) => t(sectionKey as SectionKey)}
        header={
          <>
            <SearchField
              label={t('search')}
              value={filter.searchText}
              onChange={(text) => changeFilter({ searchText: text })}
            />
            {folders.length > 0 && <FolderFilter folders={folders} {...folderChoice} />}
          </>
        }
        emptyState={emptyState}
      />
      <FoldersSheet isVisible={areFoldersOpen} onClose={() => setAreFoldersOpen(false)} {...folderChoice} />
      {optionsNoteId !== null && <ListedNoteOptions noteId={optionsNoteId} onClose={() => setOptionsNoteId(null)} />}
    </Screen>
  );
}

type SectionKey = 'pinnedNotes' | 'otherNotes';

function getSectionKey({ pinned }: { pinned: boolean }): SectionKey {
  return pinned ? 'pinnedNotes' : 'otherNotes';
}
