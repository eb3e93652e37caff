import { computeNoteTextHash, getBaseVersion, MAX_NOTE_BYTES } from '@libreta/domain';
import { describe, expect, it } from 'vitest';
import { buildNote } from '../../../test/support/records';
import { createTestServer, TEST_START_MS } from '../../../test/support/test-server';

const RED = '#B3432E';
const { signIn } = await createTestServer();

/** Returns the version that a device pushes after editing `baseNote` at the minute `minute`. */
function editNote(baseNote, minute, changedFields) {
  return { ...baseNote, ...getBaseVersion(baseNote), ...changedFields, updatedAt: `2027-02-01T12:0${minute}:00.000Z` };
}

async function createStoredNote(fields) {
  const user = await signIn();
  const note = buildNote(fields);
  const pushNote = (deviceId, version) => user.pushChanges({ notes: [version] }, deviceId);
  await pushNote('tablet', note);
  async function readNotes() {
    const notes = await user.pullRecords('notes');
    return { stored: notes.find(({ id }) => id === note.id), copies: notes.filter(({ id }) => id !== note.id) };
  }
  return { note, pushNote, readNotes };
}

describe.each([
  ['first', (versions) => versions],
  ['last', (versions) => versions.toReversed()],
])('concurrent edits, the earlier one arriving %s', (_position, orderVersions) => {
  async function pushConcurrently(earlierFields, laterFields) {
    const { note, pushNote, readNotes } = await createStoredNote();
    const versions = orderVersions([
      ['phone', editNote(note, 1, earlierFields)],
      ['laptop', editNote(note, 2, laterFields)],
    ]);
    for (const version of [...versions, ...versions]) await pushNote(...version);
    return readNotes();
  }

  it('keeps the later text and one copy of the earlier, however often they are pushed', async () => {
    const { stored, copies } = await pushConcurrently({ bodyHtml: '<p>yerba</p>' }, { bodyHtml: '<p>pan</p>' });
    expect(stored.bodyHtml).toBe('<p>pan</p>');
    expect(copies).toMatchObject([
      {
        id: computeNoteTextHash({ ...stored, bodyHtml: '<p>yerba</p>' }),
        bodyHtml: '<p>yerba</p>',
        conflictOfNoteId: stored.id,
        updatedAt: new Date(TEST_START_MS).toISOString(),
      },
    ]);
  });

  it.each([
    ['the same text', { title: 'A' }, { title: 'A' }, { title: 'A' }],
    ['a recoloring, then typing', { color: RED }, { title: 'A' }, { title: 'A' }],
    ['typing, then a recoloring', { title: 'A' }, { color: RED }, { title: 'A', color: RED }],
    ['a deletion, then typing', { deleted: true, title: 'B' }, { title: 'A' }, { title: 'A', deleted: false }],
    ['a recoloring, then a deletion', { color: RED }, { deleted: true }, { deleted: true }],
    ['texts that sanitize alike', { bodyHtml: '<b>A</b>' }, { bodyHtml: '<b id="a">A</b>' }, { deleted: false }],
  ])('makes no copy for %s', async (_name, earlierFields, laterFields, expectedFields) => {
    expect(await pushConcurrently(earlierFields, laterFields)).toMatchObject({ stored: expectedFields, copies: [] });
  });

  it('copies, sanitized, a text that loses to a deletion', async () => {
    expect(await pushConcurrently({ bodyHtml: '<p onclick="a">pan</p>' }, { deleted: true })).toMatchObject({
      stored: { deleted: true },
      copies: [{ bodyHtml: '<p>pan</p>', deleted: false }],
    });
  });
});

it('keeps the newest text when a device recolors a version that is several edits old', async () => {
  const { note, pushNote, readNotes } = await createStoredNote();
  const firstEdit = editNote(note, 1, { title: 'A' });
  await pushNote('laptop', firstEdit);
  await pushNote('laptop', editNote(firstEdit, 2, { title: 'AB' }));
  await pushNote('phone', editNote(note, 3, { color: RED }));
  expect(await readNotes()).toMatchObject({ stored: { title: 'AB', color: RED }, copies: [] });
});

it('makes no copy for consecutive edits, known only by `baseUpdatedAt` or by their device', async () => {
  const { note, pushNote, readNotes } = await createStoredNote();
  const firstEdit = editNote(note, 1, { title: 'A', baseTextHash: undefined });
  await pushNote('phone', firstEdit);
  await pushNote('phone', editNote(note, 2, { title: 'AB' }));
  await pushNote('phone', firstEdit);
  expect(await readNotes()).toMatchObject({ stored: { title: 'AB' }, copies: [] });
});

it('returns the sanitized text to its device, and makes no copy for edits that start from either form', async () => {
  const { note, pushNote, readNotes } = await createStoredNote();
  const unsafeEdit = editNote(note, 1, { bodyHtml: '<p onclick="a">pan</p>' });
  const [sanitizedNote] = (await pushNote('phone', unsafeEdit)).supersededRecords.notes;
  expect(sanitizedNote).toMatchObject({ bodyHtml: '<p>pan</p>', updatedAt: unsafeEdit.updatedAt });

  const laptopEdit = editNote(sanitizedNote, 2, { title: 'A' });
  await pushNote('laptop', laptopEdit);
  await pushNote('laptop', editNote(laptopEdit, 3, { title: 'AB' }));
  await pushNote('phone', editNote(unsafeEdit, 4, { color: RED }));
  expect(await readNotes()).toMatchObject({ stored: { title: 'AB', color: RED }, copies: [] });
});

it('makes no copy when one device recolors a note with malformed HTML and another types', async () => {
  const { pushNote, readNotes } = await createStoredNote({ bodyHtml: '<p><td><p>pan' });
  const { stored } = await readNotes();
  await pushNote('phone', editNote(stored, 1, { color: RED }));
  await pushNote('laptop', editNote(stored, 2, { title: 'A' }));
  expect(await readNotes()).toMatchObject({ stored: { title: 'A', bodyHtml: stored.bodyHtml }, copies: [] });
});

it.each([
  ['note_too_large', 'ñ'.repeat(MAX_NOTE_BYTES / 2 + 1)],
  ['note_too_large', '&'.repeat(MAX_NOTE_BYTES / 4)],
  ['note_too_deep', '<b>'.repeat(300_000)],
])('rejects a body with %s and keeps the stored note', async (code, bodyHtml) => {
  const { note, pushNote, readNotes } = await createStoredNote();
  expect((await pushNote('phone', editNote(note, 1, { bodyHtml }))).rejectedRecords).toMatchObject([{ code }]);
  expect(await readNotes()).toMatchObject({ stored: note, copies: [] });
});
