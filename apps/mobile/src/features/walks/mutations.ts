import { writeRecords, type Replica } from '../../sync';

/** The tombstone drops the route, so that no replica keeps where the user walked. */
export function deleteWalk(replica: Replica, id: string): Promise<void> {
  return writeRecords(replica, (writer) =>
    writer.updateRecord('walks', id, { deleted: true, points: [], previewPoints: [] }),
  );
}
