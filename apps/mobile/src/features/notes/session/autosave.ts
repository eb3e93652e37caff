import { getTableName } from 'drizzle-orm';
import { localValues, notes, type LocalDatabase } from '../../../database';
import type { NoteEdit } from './note-edits';
import type { NoteSession } from './note-session';

/** Counted from the first unsaved keystroke, so that continuous typing does not postpone the save. */
const SAVE_DELAY_MS = 300;

/** Another device's text is shown only after this long without a keystroke. */
const IDLE_DELAY_MS = 2_000;

/** `local_values` holds the oversized edits, which another tab may write. */
const TEXT_TABLE_NAMES: string[] = [getTableName(notes), getTableName(localValues)];

interface DraftStorage {
  writeDraft(edit: NoteEdit): Promise<void>;
  removeDraft(): Promise<void>;
}

/** Where the text is after a flush: in SQLite, only in a draft, or in neither. */
export type FlushOutcome = 'saved' | 'drafted' | 'failed';

interface Autosave {
  /** Saves at once, behind a draft that is written before this call returns. */
  flushEdits(): Promise<FlushOutcome>;
  stop(): void;
}

/** Saves the edits of `session` as they happen, and shows changes to the stored note while the user is not typing. */
export function startAutosave(session: NoteSession, database: LocalDatabase, draftStorage: DraftStorage): Autosave {
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let draft: NoteEdit | null = null;

  const saveText = async (): Promise<void> => {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const coveredDraft = draft;
    const isSaved = await session.saveText();
    if (!isSaved || !draft || draft !== coveredDraft) return;
    draft = null;
    await draftStorage.removeDraft().catch(() => undefined);
  };

  const unsubscribeFromEdits = session.subscribeToEdits(() => {
    saveTimer ??= setTimeout(() => void saveText(), SAVE_DELAY_MS);
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => {
      idleTimer = undefined;
      void session.reloadNote();
    }, IDLE_DELAY_MS);
  });
  // A retry from the editor saves without a timer, and must not leave an older draft behind.
  const unsubscribeFromState = session.subscribeToState(() => {
    if (draft && session.getState().saveStatus === 'saved') void saveText();
  });
  const unsubscribeFromDatabase = database.subscribeToChanges((tableNames) => {
    if (!idleTimer && tableNames.some((name) => TEXT_TABLE_NAMES.includes(name))) void session.reloadNote();
  });

  return {
    async flushEdits() {
      const edit = session.getUnsavedEdit();
      if (!edit) return 'saved';
      draft = edit;
      const [draftWrite] = await Promise.allSettled([draftStorage.writeDraft(edit), saveText()]);
      if (!session.getState().error) return 'saved';
      return draftWrite.status === 'fulfilled' ? 'drafted' : 'failed';
    },
    stop() {
      clearTimeout(saveTimer);
      clearTimeout(idleTimer);
      unsubscribeFromEdits();
      unsubscribeFromState();
      unsubscribeFromDatabase();
    },
  };
}
