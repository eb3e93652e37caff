import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { writeRecords, type Replica } from '../../../sync';
import { saveNoteEdit, type NoteEdit } from './note-edits';
import { listOversizedNoteIds } from './oversized-edits';

// A draft is an edit that may not reach SQLite. On web AsyncStorage writes to localStorage before it returns its
// promise, so a draft written during `pagehide` outlives the tab.

export type UserReplica = Replica & { user: { id: string } };

interface Draft extends NoteEdit {
  /** Device time. */
  writtenAtMs: number;
}

const recoveryMutex = new Mutex();

function getDraftKey(userId: string, draftId: string): string {
  return `libreta.noteDraft.${userId}.${draftId}`;
}

async function listDraftKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(getDraftKey(userId, '')));
}

export function writeDraft(userId: string, draftId: string, edit: NoteEdit): Promise<void> {
  const draft: Draft = { ...edit, writtenAtMs: Date.now() };
  return AsyncStorage.setItem(getDraftKey(userId, draftId), JSON.stringify(draft));
}

export function removeDraft(userId: string, draftId: string): Promise<void> {
  return AsyncStorage.removeItem(getDraftKey(userId, draftId));
}

export async function removeAllDrafts(userId: string): Promise<void> {
  for (const key of await listDraftKeys(userId)) await AsyncStorage.removeItem(key);
}

function saveDraft(replica: Replica, { writtenAtMs, ...edit }: Draft): Promise<unknown> {
  return writeRecords(replica, (writer) => {
    const ageMs = replica.getDeviceNowMs() - writtenAtMs;
    return saveNoteEdit(writer, { ...edit, editedAt: new Date(Date.parse(writer.now) - ageMs).toISOString() });
  });
}

/** Saves the user's drafts as notes. It never rejects: a draft that cannot be saved stays for the next call. */
export async function recoverDrafts(replica: UserReplica): Promise<void> {
  const recoverDraft = async (key: string): Promise<void> => {
    const draftJson = await AsyncStorage.getItem(key);
    if (draftJson) await saveDraft(replica, JSON.parse(draftJson) as Draft);
    await AsyncStorage.removeItem(key);
  };
  await recoveryMutex
    .runExclusive(async () => Promise.allSettled((await listDraftKeys(replica.user.id)).map(recoverDraft)))
    .catch(() => undefined);
}

/** Counts the texts that exist only on this device and outside the outbox: drafts and oversized edits. */
export async function countUnqueuedNoteEdits({ database, user }: UserReplica): Promise<number> {
  return (await listDraftKeys(user.id)).length + (await listOversizedNoteIds(database.reader)).length;
}
