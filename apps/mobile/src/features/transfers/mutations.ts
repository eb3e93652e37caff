import { computeAdjustment, createAdjustmentId, type Currency, type Fund } from '@libreta/domain';
import { isAnyOf, movements } from '../../database';
import { writeRecords, type RecordWriter, type Replica } from '../../sync';
import { readFundAmounts } from './read-funds';

const ID_BATCH_SIZE = 50;

interface FundAdjustment {
  userId: string;
  fund: Fund;
  currency: Currency;
  targetMinor: number;
  note: string;
}

/** Returns the first id of the fund's sequence that no movement or tombstone has. */
async function findUnusedId(
  { transaction }: RecordWriter,
  { userId, fund, currency }: FundAdjustment,
): Promise<string> {
  for (let offset = 0; ; offset += ID_BATCH_SIZE) {
    const ids = Array.from({ length: ID_BATCH_SIZE }, (_, index) =>
      createAdjustmentId(userId, fund, currency, offset + index),
    );
    const usedRows = await transaction.select({ id: movements.id }).from(movements).where(isAnyOf(movements.id, ids));
    const unusedId = ids.find((id) => !usedRows.some((row) => row.id === id));
    if (unusedId) return unusedId;
  }
}

/** Records the difference that brings a fund to `targetMinor` as of today. Repeating the call writes nothing. */
export function adjustFund(replica: Replica, input: FundAdjustment): Promise<void> {
  const { fund, currency, targetMinor, note } = input;
  return writeRecords(replica, async (writer) => {
    const { currentMinor } = await readFundAmounts(writer.transaction, { fund, currency, today: writer.today });
    const adjustment = computeAdjustment(fund, currentMinor, targetMinor);
    if (!adjustment) return;
    const id = await findUnusedId(writer, input);
    await writer.saveRecords('movements', [
      { ...adjustment, id, currency, note, date: writer.today, createdAt: writer.now },
    ]);
  });
}
