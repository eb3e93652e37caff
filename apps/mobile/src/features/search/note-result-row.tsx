import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { ListedNoteOptions, NoteRow, useNoteFolder } from '../notes';

export function NoteResultRow({ note }: Pick<ComponentProps<typeof NoteRow>, 'note'>): ReactNode {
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
      {areOptionsOpen && <ListedNoteOptions noteId={note.id} onClose={() => setAreOptionsOpen(false)} />}
    </>
  );
}
