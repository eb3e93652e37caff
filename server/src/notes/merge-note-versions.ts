import { computeNoteTextHash, getNextTimestamp, type BaseVersion, type Note } from '@libreta/domain';

export interface NoteVersion {
  note: Note;
  /** The device that wrote the note's title and body. */
  textDeviceId: string | null;
  baseTextHash: string | null;
}

export interface NoteMerge {
  result: NoteVersion;
  /** The version whose text must be kept as a copy. */
  losingNote?: Note;
}

/** Resolves a `pushed` version that is not a retry against the `stored` one: last write wins and no text is lost. */
export function mergeNoteVersions(pushed: NoteVersion & BaseVersion, stored: NoteVersion): NoteMerge {
  const isPushedLater = pushed.note.updatedAt > stored.note.updatedAt;
  const [winner, loser] = isPushedLater ? [pushed, stored] : [stored, pushed];
  const winnerHash = computeNoteTextHash(winner.note);
  const loserHash = computeNoteTextHash(loser.note);
  if (winnerHash === loserHash) return { result: { ...winner, textDeviceId: stored.textDeviceId } };

  // A device's text always descends from the last text that the same device pushed.
  const isSameAuthor = pushed.textDeviceId === stored.textDeviceId;
  const isSequential = isPushedLater && (isSameAuthor || pushed.baseUpdatedAt === stored.note.updatedAt);
  const isLoserABase = loserHash === pushed.baseTextHash || loserHash === winner.baseTextHash;
  if (isSequential || isLoserABase || loser.note.deleted) return { result: winner };

  // The winner changed only fields such as the color, and the loser's text continues the winner's: both edits apply.
  const isWinnerTextOutdated =
    isSameAuthor || (winnerHash === winner.baseTextHash && winnerHash === loser.baseTextHash);
  if (isWinnerTextOutdated && !winner.note.deleted) {
    const { title, bodyHtml } = loser.note;
    const updatedAt = getNextTimestamp(winner.note.updatedAt, 0);
    return { result: { ...loser, note: { ...winner.note, title, bodyHtml, updatedAt } } };
  }
  return { result: winner, losingNote: loser.note };
}
