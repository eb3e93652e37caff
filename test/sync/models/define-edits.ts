import { selectRecords } from '@libreta/mobile/src/database';

/** Ids come from the position in the history, so that a seed replays exactly. */
export function createRecordId(sequenceNumber) {
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

/** Returns one of the device's live records of `entity`, selected by `choice`. */
export async function chooseRecord({ writer, choice }, entity, isEligible = () => true) {
  const records = (await selectRecords(writer.transaction, entity)).filter(
    (record) => !record.deleted && isEligible(record),
  );
  return records[choice % records.length];
}

export function defineCreation(entity, buildRecord) {
  return (edit) => edit.writer.saveRecords(entity, [{ ...buildRecord(edit), id: createRecordId(edit.sequenceNumber) }]);
}

export function defineUpdate(entity, getChangedFields, isEligible) {
  return async (edit) => {
    const record = await chooseRecord(edit, entity, isEligible);
    if (record) await edit.writer.updateRecord(entity, record.id, getChangedFields(edit, record));
  };
}
