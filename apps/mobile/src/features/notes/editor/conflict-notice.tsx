import type { ReactNode } from 'react';
import { Notice } from '../../../ui';
import { useConflictingNoteId } from '../queries';
import { useTranslate } from '../translations';

interface ConflictNoticeProps {
  noteId: string;
  conflictOfNoteId: string | null;
  onOpenNote: (noteId: string) => void;
}

/** Links a conflict copy and its original to each other. */
export function ConflictNotice({ noteId, conflictOfNoteId, onOpenNote }: ConflictNoticeProps): ReactNode {
  const t = useTranslate();
  const otherNoteId = useConflictingNoteId({ id: noteId, conflictOfNoteId }).currentData;
  if (!conflictOfNoteId && !otherNoteId) return null;
  const label = t(conflictOfNoteId ? 'openOriginal' : 'openCopy');
  return (
    <Notice
      tone="warning"
      message={t(conflictOfNoteId ? 'isConflictCopy' : 'hasConflictCopy')}
      action={otherNoteId ? { label, onPress: () => onOpenNote(otherNoteId) } : undefined}
    />
  );
}
