import type { RecordInput } from '@libreta/domain';
import { writeRecords, type Replica } from '../../sync';

/** A movement without `createdAt` is new and goes to the top of its day. */
export async function saveMovement(replica: Replica, input: RecordInput<'movements'>): Promise<void> {
  await writeRecords(replica, (writer) =>
    writer.saveRecords('movements', [{ ...input, createdAt: input.createdAt ?? writer.now }]),
  );
}

export function deleteMovement(replica: Replica, id: string): Promise<void> {
  return writeRecords(replica, (writer) => writer.deleteRecords('movements', [id]));
}
