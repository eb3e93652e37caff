import type { BaseVersion, Note } from '@libreta/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { notePushRule } from '../notes/note-push-rule';
import { noteOrigins } from '../notes/tables';
import { resolveByLastWrite, type PushedVersion, type PushRule } from '../sync/push-rule';

/** After a restore a device sends each note that it has not edited with its own `updatedAt` as the base. */
function isUnedited({ input, pushedRecord }: PushedVersion<Note>): boolean {
  return (input as Partial<BaseVersion>).baseUpdatedAt === pushedRecord.updatedAt;
}

/**
 * `notePushRule`, except between two versions from before the restore: the server had already merged those, so the
 * later one wins and no conflict copy is made. A restore clears `note_origins`, and only an edit writes a row again.
 */
export const restoredNotePushRule: PushRule<'notes'> = {
  async resolveVersions(versions, writer, deviceId) {
    const mergedIds = new Set(versions.filter(isUnedited).map(({ pushedRecord }) => pushedRecord.id));
    if (mergedIds.size > 0) {
      const editedNotes = await writer.transaction
        .select({ id: noteOrigins.id })
        .from(noteOrigins)
        .where(and(eq(noteOrigins.userId, writer.userId), inArray(noteOrigins.id, [...mergedIds])));
      for (const { id } of editedNotes) mergedIds.delete(id);
    }
    const otherVersions = versions.filter(({ pushedRecord }) => !mergedIds.has(pushedRecord.id));
    return [
      ...versions.filter(({ pushedRecord }) => mergedIds.has(pushedRecord.id)).map(resolveByLastWrite),
      ...((await notePushRule.resolveVersions?.(otherVersions, writer, deviceId)) ?? []),
    ];
  },
};
