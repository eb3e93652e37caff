import { CodedError, MAX_NOTE_BYTES } from '@libreta/domain';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { buildNote } from '../../../../../../test/support/records';
import { createTestDevice } from '../../../../../../test/support/test-device';
import { createTestServer } from '../../../../../../test/support/test-server';
import { deleteNote, updateNote } from '../mutations';
import { startAutosave } from './autosave';
import { restoreOversizedNotes, saveNoteEdit } from './note-edits';
import { NoteSession } from './note-session';
import { listOversizedNoteIds } from './oversized-edits';

const NOTE = buildNote();
const PROPERTIES = { folderId: null, color: NOTE.color, pinned: false };
const testServer = await createTestServer();

async function createDevices(notes = [NOTE]) {
  const user = await testServer.signIn();
  await user.seedRecords({ notes });
  const devices = [await createTestDevice(testServer, user), await createTestDevice(testServer, user)];
  await syncDevices(...devices);
  return devices;
}

async function syncDevices(...devices) {
  for (const device of devices) await device.runSync();
}

async function openSession(device, { isNew = false, runTransaction = device.writeRecords } = {}) {
  const session = new NoteSession(runTransaction, NOTE.id, { isNew, properties: PROPERTIES });
  await session.reloadNote();
  return session;
}

function appendParagraph(session, text) {
  const bodyHtml = `${session.getBodyHtml()}<p>${text}</p>`;
  session.changeBody(() => bodyHtml);
}

function appendAndSave(session, text) {
  testServer.clock.nowMs += 1_000;
  appendParagraph(session, text);
  return session.saveText();
}

async function listBodies(device) {
  const notes = await device.listLiveRecords('notes');
  return notes.map(({ bodyHtml, conflictOfNoteId }) => (conflictOfNoteId ? `copy:${bodyHtml}` : bodyHtml)).sort();
}

describe('one editor', () => {
  it('changes nothing when it is left before or after loading', async () => {
    const [device] = await createDevices();
    await new NoteSession(device.writeRecords, NOTE.id, { isNew: false, properties: PROPERTIES }).saveText();
    await (await openSession(device)).saveText();
    expect(await device.listRecords('notes')).toMatchObject([NOTE]);
  });

  it('stores a new note only once it has text, with the properties chosen before', async () => {
    const [device] = await createDevices([]);
    const session = await openSession(device, { isNew: true });
    await session.changeProperties({ pinned: true });
    await appendAndSave(session, ' ');
    expect(await device.listRecords('notes')).toEqual([]);
    await appendAndSave(session, 'pan');
    expect(await device.listRecords('notes')).toMatchObject([{ pinned: true, bodyHtml: '<p> </p><p>pan</p>' }]);
  });

  it.each([false, true])('keeps an oversized text on the device until it is shortened (isNew=%s)', async (isNew) => {
    const [device, otherDevice] = await createDevices(isNew ? [] : [NOTE]);
    const firstSession = await openSession(device, { isNew });
    await appendAndSave(firstSession, 'a'.repeat(MAX_NOTE_BYTES));
    await syncDevices(device);
    expect(await device.countOutboxEntries()).toMatchObject({ unsentCount: 0 });

    const session = await openSession(device);
    expect(session.getState().isOversized).toBe(true);
    expect(session.getBodyHtml() === firstSession.getBodyHtml()).toBe(true);
    session.changeBody(() => '<p>short</p>');
    await session.saveText();
    await syncDevices(device, otherDevice);
    expect((await openSession(device)).getState().isOversized).toBe(false);
    expect(await listBodies(otherDevice)).toEqual(['<p>short</p>']);
  });

  it('reports a failed save and keeps the text for the next one', async () => {
    const [device] = await createDevices();
    const runTransaction = vi.fn(device.writeRecords);
    const session = await openSession(device, { runTransaction });
    runTransaction.mockRejectedValueOnce(new CodedError('storage_failed', 'Simulated full disk'));
    expect(await appendAndSave(session, 'pan')).toBe(false);
    await session.reloadNote();
    expect(session.getState().error).toMatchObject({ code: 'storage_failed' });
    await session.saveText();
    expect(await listBodies(device)).toEqual(['<p>leche</p><p>pan</p>']);
  });

  it('recovers, with no copy, a draft that was taken while an earlier save was committing', async () => {
    const [device] = await createDevices();
    const runTransaction = vi.fn(device.writeRecords);
    const session = await openSession(device, { runTransaction });
    let draft;
    runTransaction.mockImplementationOnce((work) => {
      appendParagraph(session, 'yerba');
      draft = session.getUnsavedEdit();
      return device.writeRecords(work);
    });
    await appendAndSave(session, 'pan');
    await device.writeRecords((writer) => saveNoteEdit(writer, draft));
    expect(await listBodies(device)).toEqual(['<p>leche</p><p>pan</p><p>yerba</p>']);
  });
});

describe('two editors', () => {
  it('keeps both texts when the phone adds “yerba” offline and the laptop adds “pan”', async () => {
    const [phone, laptop] = await createDevices();
    await appendAndSave(await openSession(phone), 'yerba');
    await appendAndSave(await openSession(laptop), 'pan');
    await syncDevices(laptop, phone, laptop);
    for (const device of [phone, laptop]) {
      expect(await listBodies(device)).toEqual(['<p>leche</p><p>pan</p>', 'copy:<p>leche</p><p>yerba</p>']);
    }
  });

  it('keeps both texts of two tabs of one device', async () => {
    const [device] = await createDevices();
    const sessions = [await openSession(device), await openSession(device)];
    await appendAndSave(sessions[0], 'yerba');
    await appendAndSave(sessions[1], 'pan');
    expect(await listBodies(device)).toEqual(['<p>leche</p><p>pan</p>', 'copy:<p>leche</p><p>yerba</p>']);
  });

  it('makes no copy when two open editors take turns, or when one device only recolors', async () => {
    const devices = await createDevices();
    const sessions = [await openSession(devices[0]), await openSession(devices[1])];
    for (const index of [0, 1, 0]) {
      await sessions[index].reloadNote();
      await appendAndSave(sessions[index], index);
      testServer.clock.nowMs += 1_000;
      await updateNote(devices[1 - index], NOTE.id, { color: '#B3432E' });
      await syncDevices(...devices, ...devices);
    }
    expect(await listBodies(devices[1])).toEqual(['<p>leche</p><p>0</p><p>1</p><p>0</p>']);
  });

  it.each(['before', 'after'])(
    'makes a copy of an old draft that is recovered %s the pull of a later text',
    async (order) => {
      const [phone, laptop] = await createDevices();
      const session = await openSession(laptop);
      appendParagraph(session, 'yerba');
      const draft = { ...session.getUnsavedEdit(), editedAt: new Date(testServer.clock.nowMs).toISOString() };
      await appendAndSave(await openSession(phone), 'pan');
      testServer.clock.nowMs += 60_000;
      await syncDevices(phone, ...(order === 'after' ? [laptop] : []));
      await laptop.writeRecords((writer) => saveNoteEdit(writer, draft));
      await syncDevices(laptop, phone);
      expect(await listBodies(phone)).toEqual(['<p>leche</p><p>pan</p>', 'copy:<p>leche</p><p>yerba</p>']);
    },
  );

  it('restores a note that another device deleted under unsaved text', async () => {
    const [phone, laptop] = await createDevices();
    const session = await openSession(phone);
    appendParagraph(session, 'yerba');
    await deleteNote(laptop, NOTE.id);
    await syncDevices(laptop, phone);
    await session.reloadNote();
    await session.saveText();
    await syncDevices(phone, laptop);
    expect(await listBodies(laptop)).toEqual(['<p>leche</p><p>yerba</p>']);
  });
});

describe('an oversized text', () => {
  const OVERSIZED_TEXT = 'a'.repeat(MAX_NOTE_BYTES);

  it('restores its note when another device deletes it', async () => {
    const [phone, laptop] = await createDevices();
    await appendAndSave(await openSession(phone), OVERSIZED_TEXT);
    await deleteNote(laptop, NOTE.id);
    await syncDevices(laptop, phone);
    await restoreOversizedNotes(phone);
    expect((await openSession(phone)).getBodyHtml().length).toBeGreaterThan(MAX_NOTE_BYTES);
  });

  it('is deleted with its note on its own device, and returns on undo', async () => {
    const [device] = await createDevices();
    await appendAndSave(await openSession(device), OVERSIZED_TEXT);
    const undoDeletion = await deleteNote(device, NOTE.id);
    await restoreOversizedNotes(device);
    expect(await listBodies(device)).toEqual([]);
    expect(await listOversizedNoteIds(device.database.reader)).toEqual([]);
    await undoDeletion();
    expect(await listOversizedNoteIds(device.database.reader)).toEqual([NOTE.id]);
    expect((await openSession(device)).getBodyHtml().length).toBeGreaterThan(MAX_NOTE_BYTES);
  });

  it('reaches the editor of another tab, whose next edit keeps it', async () => {
    const [device] = await createDevices();
    const otherSession = await openSession(device);
    const autosave = startAutosave(otherSession, device.database, {});
    await appendAndSave(await openSession(device), OVERSIZED_TEXT);
    await expect.poll(() => otherSession.getState().isOversized).toBe(true);
    await appendAndSave(otherSession, 'pan');
    autosave.stop();
    expect((await openSession(device)).getBodyHtml().slice(-17)).toBe('aaa</p><p>pan</p>');
  });
});

describe('autosave', () => {
  afterEach(() => vi.useRealTimers());

  async function openAutosavedSession() {
    const [device] = await createDevices();
    const session = await openSession(device);
    const drafts = [];
    vi.useFakeTimers();
    const autosave = startAutosave(session, device.database, {
      writeDraft: async (edit) => drafts.push(edit),
      removeDraft: async () => drafts.splice(0),
    });
    return { device, session, drafts, autosave };
  }

  it('stays at most half a second behind continuous typing', async () => {
    const { device, session } = await openAutosavedSession();
    for (let index = 0; index < 20; index++) {
      appendParagraph(session, index);
      await vi.advanceTimersByTimeAsync(100);
      if (index >= 4) expect((await listBodies(device))[0]).toContain(`<p>${index - 4}</p>`);
    }
  });

  it('writes a draft synchronously on a flush, and removes it after the commit', async () => {
    const { device, session, drafts, autosave } = await openAutosavedSession();
    session.changeTitle('Feria');
    const flushPromise = autosave.flushEdits();
    expect(drafts).toMatchObject([{ text: { title: 'Feria' } }]);
    await flushPromise;
    expect(drafts).toEqual([]);
    expect(await device.listRecords('notes')).toMatchObject([{ title: 'Feria' }]);
  });

  it('reports where a flush left the text when storage fails, and saves it on a retry', async () => {
    const { device, session, drafts, autosave } = await openAutosavedSession();
    const transactionSpy = vi.spyOn(device.database, 'runTransaction').mockRejectedValue(new Error('disk full'));
    session.changeTitle('Feria');
    expect(await autosave.flushEdits()).toBe('drafted');
    vi.spyOn(drafts, 'push').mockRejectedValueOnce(new Error('quota exceeded'));
    expect(await autosave.flushEdits()).toBe('failed');
    transactionSpy.mockRestore();
    expect(await autosave.flushEdits()).toBe('saved');
    expect(await device.listRecords('notes')).toMatchObject([{ title: 'Feria' }]);
  });
});
