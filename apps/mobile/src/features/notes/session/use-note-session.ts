import { RECORD_COLORS } from '@libreta/domain';
import { getTableName } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { notes } from '../../../database';
import { translateCommon } from '../../../i18n';
import { subscribeToSuspension } from '../../../platform/suspension';
import { useAccount, useDataRemover } from '../../../state';
import { writeRecords } from '../../../sync';
import { showToast } from '../../../ui';
import { translate } from '../translations';
import { startAutosave, type FlushOutcome } from './autosave';
import { recoverDrafts, removeAllDrafts, removeDraft, writeDraft } from './note-drafts';
import { restoreOversizedNotes } from './note-edits';
import { NoteSession } from './note-session';

/** Saves what a closed tab left unsaved, keeps oversized edits reachable, and removes the drafts on sign-out. */
export function useNoteDraftRecovery(): void {
  const account = useAccount();
  useEffect(() => void recoverDrafts(account), [account]);
  useEffect(() => {
    // After a failure the edit is still stored, and the next change tries again.
    const restoreNotes = (): void => void restoreOversizedNotes(account).catch(() => undefined);
    restoreNotes();
    return account.database.subscribeToChanges((tableNames) => {
      if (tableNames.includes(getTableName(notes))) restoreNotes();
    });
  }, [account]);
  useDataRemover(useCallback(() => removeAllDrafts(account.user.id), [account]));
}

/** The editor's own error notice closes with it. Without a draft, `session` holds the only copy of the text. */
function reportFlushOutcome(session: NoteSession, outcome: FlushOutcome): void {
  const retrySave = (): void =>
    void session.saveText().then((isSaved) => reportFlushOutcome(session, isSaved ? 'saved' : 'failed'));
  if (outcome === 'drafted') showToast(translate('keptAsDraft'));
  if (outcome === 'failed') showToast(translate('notSaved'), { label: translateCommon('retry'), onPress: retrySave });
}

/** Opens the note `noteId` and autosaves it while its screen is focused. The arguments are read once. */
export function useNoteSession(noteId: string, isNew: boolean, folderId: string | null): NoteSession {
  const account = useAccount();
  const [draftId] = useState(() => randomUUID());
  const [session] = useState(() => {
    const properties = { folderId, color: RECORD_COLORS.yellow.light, pinned: false };
    return new NoteSession((work) => writeRecords(account, work), noteId, { isNew, properties });
  });

  useFocusEffect(
    useCallback(() => {
      const autosave = startAutosave(session, account.database, {
        writeDraft: (edit) => writeDraft(account.user.id, draftId, edit),
        removeDraft: () => removeDraft(account.user.id, draftId),
      });
      const unsubscribe = subscribeToSuspension(() => void autosave.flushEdits());
      void recoverDrafts(account)
        .then(() => session.saveText())
        .then(() => session.reloadNote());
      return () => {
        unsubscribe();
        void autosave.flushEdits().then((outcome) => reportFlushOutcome(session, outcome));
        autosave.stop();
      };
    }, [account, session, draftId]),
  );
  // The WebView's last message can arrive during the exit transition, after the screen has lost the focus.
  useEffect(() => () => void session.saveText(), [session]);
  return session;
}
