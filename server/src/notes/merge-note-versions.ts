import { computeNoteTextHash, getNextTimestamp, hasSameText, type BaseVersion, type Note } from '@libreta/domain';

interface NoteVersion {
  note: Note;
  /** The device that wrote the note's title and body. */
  textDeviceId: string | null;
  /** The text that the title and body started from. */
  baseTextHash: string | null;
}

export interface NoteMerge {
  result: NoteVersion;
  /** The version whose text must be kept as a copy. */
  losingNote?: Note;
}

/** Of two versions with different texts, returns the one whose text continues the other's, or null for a conflict. */
function findDescendant(pushed: NoteVersion & BaseVersion, stored: NoteVersion): NoteVersion | null {
  // A device's text always descends from the last text that the same device pushed.
  const isStoredTextABase =
    pushed.textDeviceId === stored.textDeviceId ||
    pushed.baseUpdatedAt === stored.note.updatedAt ||
    pushed.baseTextHash === computeNoteTextHash(stored.note);
  if (isStoredTextABase) return pushed;
  return [pushed.baseTextHash, stored.baseTextHash].includes(computeNoteTextHash(pushed.note)) ? stored : null;
}

/** Resolves a `pushed` version that is not a retry against the `stored` one: last write wins and no text is lost. */
export function mergeNoteVersions(pushed: NoteVersion & BaseVersion, stored: NoteVersion): NoteMerge {
  const [winner, loser] = pushed.note.updatedAt > stored.note.updatedAt ? [pushed, stored] : [stored, pushed];
  if (hasSameText(pushed.note, stored.note)) return { result: { ...stored, note: winner.note } };

  const descendant = findDescendant(pushed, stored);
  if (descendant === winner) return { result: winner };
  if (descendant === loser && !winner.note.deleted) {
    // The winner changed only fields such as the color: both edits apply.
    const { title, bodyHtml } = loser.note;
    const updatedAt = getNextTimestamp(winner.note.updatedAt, 0);
    return { result: { ...loser, note: { ...winner.note, title, bodyHtml, updatedAt } } };
  }
  return { result: winner, losingNote: loser.note.deleted ? undefined : loser.note };
}
