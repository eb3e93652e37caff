import {
  baseVersionSchema,
  CodedError,
  computeNoteTextHash,
  createConflictCopy,
  getBaseVersion,
  indexById,
  listValidationIssues,
  type BaseVersion,
  type Note,
} from '@libreta/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { PushedVersion, PushRule, Resolution } from '../sync/push-rule';
import type { RecordWriter } from '../sync/record-writer';
import { mergeNoteVersions, type NoteMerge } from './merge-note-versions';
import { sanitizeNoteHtml } from './sanitize-note-html';
import { noteOrigins } from './tables';

type NoteOrigin = typeof noteOrigins.$inferSelect;
type NoteResolution = Resolution<Note> & { origin?: NoteOrigin; losingNote?: Note };

/** Sanitizes the pushed body so that a text that its device did not change still reads as unchanged. */
function sanitizeVersion(
  { pushedRecord, storedRecord }: PushedVersion<Note>,
  baseTextHash: string | null,
): { note: Note; baseTextHash: string | null } | { rejectionCode: string } {
  try {
    // A second pass over malformed HTML can restructure it again.
    const isStoredBody = pushedRecord.bodyHtml === storedRecord?.bodyHtml;
    const bodyHtml = isStoredBody ? pushedRecord.bodyHtml : sanitizeNoteHtml(pushedRecord.bodyHtml);
    if (bodyHtml === pushedRecord.bodyHtml) return { note: pushedRecord, baseTextHash };
    const note = { ...pushedRecord, bodyHtml };
    const isTextUnchanged = baseTextHash === computeNoteTextHash(pushedRecord);
    return { note, baseTextHash: isTextUnchanged ? computeNoteTextHash(note) : baseTextHash };
  } catch (error) {
    if (error instanceof CodedError) return { rejectionCode: error.code };
    throw error;
  }
}

function resolveNote(version: PushedVersion<Note>, origin: NoteOrigin, deviceId: string): NoteResolution {
  const { pushedRecord, storedRecord, input } = version;
  const { id, updatedAt } = pushedRecord;
  const { baseUpdatedAt, baseTextHash }: BaseVersion = { ...getBaseVersion(undefined), ...input };
  const [issue] = listValidationIssues(baseVersionSchema, { baseUpdatedAt, baseTextHash });
  if (issue) return { id, rejectionCode: issue.code };

  const receivedVersions = new Map(origin.receivedVersions);
  const isRetry = updatedAt <= (receivedVersions.get(deviceId) ?? '');
  if (isRetry) return { id, supersedingRecord: storedRecord };

  const sanitizedVersion = sanitizeVersion(version, baseTextHash);
  if ('rejectionCode' in sanitizedVersion) return { id, ...sanitizedVersion };

  const pushed = { ...sanitizedVersion, textDeviceId: deviceId, baseUpdatedAt };
  const { result, losingNote }: NoteMerge = storedRecord
    ? mergeNoteVersions(pushed, { ...origin, note: storedRecord })
    : { result: pushed };
  return {
    id,
    writes: result.note === storedRecord ? [] : [result.note],
    supersedingRecord: result.note === pushedRecord ? undefined : result.note,
    losingNote,
    origin: {
      ...origin,
      textDeviceId: result.textDeviceId,
      baseTextHash: result.baseTextHash,
      receivedVersions: [...receivedVersions.set(deviceId, updatedAt)],
    },
  };
}

/** A copy's id derives from its text, so one that exists, or that the user deleted, is not created again. */
async function saveConflictCopies(writer: RecordWriter, losingNotes: Note[]): Promise<void> {
  const updatedAt = new Date(writer.nowMs).toISOString();
  const copies = indexById(losingNotes.map((note) => ({ ...createConflictCopy(note), updatedAt })));
  for (const { id } of await writer.findRecords('notes', 'id', [...copies.keys()])) copies.delete(id);
  await writer.upsertRecords('notes', [...copies.values()]);
}

async function saveOrigins({ transaction }: RecordWriter, origins: NoteOrigin[]): Promise<void> {
  if (origins.length === 0) return;
  await transaction
    .insert(noteOrigins)
    .values(origins)
    .onConflictDoUpdate({
      target: [noteOrigins.userId, noteOrigins.id],
      set: {
        textDeviceId: sql`excluded.text_device_id`,
        baseTextHash: sql`excluded.base_text_hash`,
        receivedVersions: sql`excluded.received_versions`,
      },
    });
}

export const notePushRule: PushRule<'notes'> = {
  async resolveVersions(versions, writer, deviceId) {
    const { transaction, userId } = writer;
    const ids = versions.map(({ pushedRecord }) => pushedRecord.id);
    const origins = indexById(
      await transaction
        .select()
        .from(noteOrigins)
        .where(and(eq(noteOrigins.userId, userId), inArray(noteOrigins.id, ids))),
    );
    const resolutions = versions.map((version) => {
      const { id } = version.pushedRecord;
      const origin = origins.get(id) ?? { userId, id, textDeviceId: null, baseTextHash: null, receivedVersions: [] };
      return resolveNote(version, origin, deviceId);
    });
    await saveConflictCopies(
      writer,
      resolutions.flatMap(({ losingNote }) => losingNote ?? []),
    );
    await saveOrigins(
      writer,
      resolutions.flatMap(({ origin }) => origin ?? []),
    );
    return resolutions;
  },
};
