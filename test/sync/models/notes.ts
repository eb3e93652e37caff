import { extractNoteText, RECORD_COLORS } from '@libreta/domain';
import { NoteSession } from '@libreta/mobile/src/features/notes/session/note-session';
import { expect } from 'vitest';
import { chooseRecord, createRecordId, defineCreation, defineUpdate } from './define-edits';

const COLORS = Object.values(RECORD_COLORS).map(({ light }) => light);

/** The open editor of each running device; a restart closes it. */
const openEditors = new WeakMap();

/** The words that each device saved, by its storage, which outlives a restart. */
const savedWords = new WeakMap();

/** Returns the device's open editor, whose transactions now run in the one of `edit`. */
function resumeEditor({ device, writer }) {
  const editor = openEditors.get(device);
  return editor && Object.assign(editor, { writer });
}

async function saveOpenNote(edit) {
  const editor = resumeEditor(edit);
  if (!editor) return;
  await editor.session.saveText();
  expect(editor.session.getState().error).toBeNull();
  const { storage } = edit.device;
  savedWords.set(storage, [...(savedWords.get(storage) ?? []), ...editor.unsavedWords.splice(0)]);
}

/** Opens one of the device's notes; it creates one only when there is none, so that devices meet in the same note. */
async function openNote(edit) {
  await saveOpenNote(edit);
  const note = await chooseRecord(edit, 'notes');
  const editor = { writer: edit.writer, unsavedWords: [] };
  editor.session = new NoteSession((work) => work(editor.writer), note?.id ?? createRecordId(edit.sequenceNumber), {
    isNew: !note,
    properties: { folderId: null, color: COLORS[0], pinned: false },
  });
  openEditors.set(edit.device, editor);
  await editor.session.reloadNote();
  if (!note) await typeAndSaveNote(edit);
  return editor;
}

/** Appends a unique word, in some cases with markup that the server's sanitizer rewrites. */
async function typeInNote(edit) {
  const isEditable = resumeEditor(edit)?.session.getState().status === 'ready';
  const { session, unsavedWords } = isEditable ? resumeEditor(edit) : await openNote(edit);
  const word = `word-${edit.sequenceNumber}-${edit.choice}-${unsavedWords.length}`;
  const bodyHtml = `${session.getBodyHtml()}<p>${edit.choice % 5 ? word : `<b>${word}</b>`}</p>`;
  session.changeBody(() => bodyHtml);
  unsavedWords.push(word);
}

async function typeAndSaveNote(edit) {
  await typeInNote(edit);
  await saveOpenNote(edit);
}

async function moveNote(edit) {
  const folder = await chooseRecord(edit, 'noteFolders');
  await defineUpdate('notes', () => ({ folderId: folder?.id ?? null }))(edit);
}

export const NOTE_EDITS = {
  createFolder: defineCreation('noteFolders', () => ({ name: 'Home', color: COLORS[0] })),
  renameOrDeleteFolder: defineUpdate('noteFolders', ({ choice }) =>
    choice % 3 ? { name: `Folder ${choice}` } : { deleted: true },
  ),
  moveNote,
  openNote,
  typeInNote,
  typeAndSaveNote,
  reloadOpenNote: (edit) => resumeEditor(edit)?.session.reloadNote(),
  recolorNote: defineUpdate('notes', ({ choice }) => ({ color: COLORS[choice % COLORS.length] })),
  pinOrDeleteNote: defineUpdate('notes', ({ choice }, { pinned }) =>
    choice % 4 ? { pinned: !pinned } : { deleted: true },
  ),
};

function listWords(notes) {
  return notes.flatMap(({ bodyHtml }) => extractNoteText(bodyHtml).split(' '));
}

/** A word may be missing from the live notes only when a user deleted a version that held it. */
function expectNoNoteTextLost({ devices, userWrites, serverRecords }) {
  const deletedNotes = userWrites.flatMap(({ entity, record }) => (entity === 'notes' && record.deleted ? record : []));
  const keptWords = new Set(listWords([...serverRecords.notes.filter(({ deleted }) => !deleted), ...deletedNotes]));
  const typedWords = devices.flatMap(({ storage }) => savedWords.get(storage) ?? []);
  expect(typedWords.filter((word) => !keptWords.has(word))).toEqual([]);
}

/** Other devices may recolor or pin meanwhile; one that deletes the note does conflict with unseen text. */
function expectNoCopyWithOneAuthor({ devices, userWrites, serverRecords }) {
  const isAuthor = ({ storage }, index) =>
    savedWords.get(storage)?.length > 0 ||
    userWrites.some(({ entity, record, deviceIndex }) => entity === 'notes' && record.deleted && deviceIndex === index);
  if (devices.filter(isAuthor).length > 1) return;
  expect(serverRecords.notes.filter(({ conflictOfNoteId }) => conflictOfNoteId)).toEqual([]);
}

export const NOTE_INVARIANTS = [expectNoNoteTextLost, expectNoCopyWithOneAuthor];
