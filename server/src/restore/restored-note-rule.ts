import type { BaseVersion, Note } from '@libreta/domain';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { notePushRule } from '../notes/note-push-rule';
import { noteOrigins } from '../notes/tables';
import { resolveByLastWrite, type PushedVersion, type PushRule, type Resolution } from '../sync/push-rule';
import type { RecordWriter } from '../sync/record-writer';

function matchOrigins({ userId }: RecordWriter, noteIds: Set<string>): SQL | undefined {
  return and(eq(noteOrigins.userId, userId), inArray(noteOrigins.id, [...noteIds]));
}

/**
 * Returns the ids of the notes that neither the device nor the server has edited since a restore. The device sends
 * such a note with its own `updatedAt` as the base, and the server has no row for it in `note_origins`.
 */
async function findUneditedIds(versions: PushedVersion<Note>[], writer: RecordWriter): Promise<Set<string>> {
  const noteIds = new Set(
    versions
      .filter(({ input, pushedRecord }) => (input as Partial<BaseVersion>).baseUpdatedAt === pushedRecord.updatedAt)
      .map(({ pushedRecord }) => pushedRecord.id),
  );
  if (noteIds.size === 0) return noteIds;
  const origins = await writer.transaction.select().from(noteOrigins).where(matchOrigins(writer, noteIds));
  for (const { id } of origins) noteIds.delete(id);
  return noteIds;
}

/**
 * `notePushRule`, except between two versions from before a restore: the server had already merged those, so the
 * later one continues the earlier one and no conflict copy is made.
 */
export const restoredNotePushRule: PushRule<'notes'> = {
  async resolveVersions(versions, writer, deviceId) {
    const uneditedIds = await findUneditedIds(versions, writer);
    const resolutions: Resolution<Note>[] = [];
    const candidateVersions: PushedVersion<Note>[] = [];
    for (const version of versions) {
      const resolution = resolveByLastWrite(version);
      if (!uneditedIds.has(resolution.id)) candidateVersions.push(version);
      else if (resolution.supersedingRecord) resolutions.push(resolution);
      else candidateVersions.push({ ...version, input: { baseUpdatedAt: version.storedRecord?.updatedAt ?? null } });
    }
    resolutions.push(...((await notePushRule.resolveVersions?.(candidateVersions, writer, deviceId)) ?? []));
    if (uneditedIds.size > 0) await writer.transaction.delete(noteOrigins).where(matchOrigins(writer, uneditedIds));
    return resolutions;
  },
};
