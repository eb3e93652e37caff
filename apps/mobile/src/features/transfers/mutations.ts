import { computeAdjustment, createAdjustmentId, type Adjustment, type Currency, type Fund } from '@libreta/domain';
import { writeRecords, type RecordWriter, type Replica } from '../../sync';
import { readFundAmounts } from './read-funds';

interface FundAdjustment {
  userId: string;
  fund: Fund;
  currency: Currency;
  targetMinor: number;
  note: string;
}

/** Returns the first id for `adjustment` that no movement or tombstone has. */
async function findUnusedId(writer: RecordWriter, userId: string, adjustment: Adjustment): Promise<string> {
  for (let repeatIndex = 0; ; repeatIndex++) {
    const id = createAdjustmentId(userId, adjustment, repeatIndex);
    if (!(await writer.findRecord('movements', id))) return id;
  }
}

/** Records the difference that brings a fund to `targetMinor` as of today. Repeating the call writes nothing. */
export function adjustFund(replica: Replica, input: FundAdjustment): Promise<void> {
  const { userId, fund, currency, targetMinor, note } = input;
  return writeRecords(replica, async (writer) => {
    const { currentMinor } = await readFundAmounts(writer.transaction, { fund, currency, today: writer.today });
    const difference = computeAdjustment(fund, currentMinor, targetMinor);
    if (!difference) return;
    const adjustment = { ...difference, currency, note, date: writer.today };
    const id = await findUnusedId(writer, userId, adjustment);
    await writer.saveRecords('movements', [{ ...adjustment, id, createdAt: writer.now }]);
  });
}
