import { v5 as createUuidV5 } from 'uuid';
import { mixed, ref, type InferType } from 'yup';
import { groupByKey } from '../collections';
import { createExpenseEntry, createPaymentEntry, type EntryContent } from '../groups/entries';
import { guestSchema, newGroupSchema, sharedExpenseSchema } from '../groups/requests';
import { computeSettlement } from '../groups/settlement';
import { splitAmountEqually } from '../groups/splits';
import { MAX_AMOUNT_MINOR, MAX_GROUP_MEMBER_COUNT } from '../limits';
import { booleanField, createIntegerField, createListField } from '../validation/fields';
import { InvalidValueError } from '../validation/validate';

const MAX_ROW_COUNT = 20_000;
/** A row becomes several entries when it has several payers. */
const MAX_ENTRY_COUNT = 2 * MAX_ROW_COUNT;

export type BalanceError = 'balances_uneven' | 'balances_exceed_cost' | 'balances_unchanged';

const importedRowSchema = sharedExpenseSchema.pick(['date', 'description']).shape({
  isPayment: booleanField,
  /** Negative for a refund. */
  costMinor: createIntegerField(-MAX_AMOUNT_MINOR, MAX_AMOUNT_MINOR),
  /** What each member paid minus their share, in the order of `members`. */
  netsMinor: mixed((value): value is number[] => Array.isArray(value) && value.every(Number.isSafeInteger)).defined(),
});
export type ImportedGroupRow = InferType<typeof importedRowSchema>;

export const groupImportSchema = newGroupSchema.shape({
  members: createListField(guestSchema, MAX_GROUP_MEMBER_COUNT, 'too_many_members'),
  /** The member who is the importing user, or null when they are none. Every other member becomes a guest. */
  ownMemberIndex: createIntegerField(0, MAX_GROUP_MEMBER_COUNT - 1)
    .nullable()
    .lessThan(ref('members.length')),
  rows: createListField(importedRowSchema, MAX_ROW_COUNT, 'too_many_entries').test((rows) => rows.length > 0),
});
export type GroupImport = InferType<typeof groupImportSchema>;

function sumPositiveNets(netsMinor: readonly number[]): number {
  return netsMinor.reduce((sum, netMinor) => sum + Math.max(netMinor, 0), 0);
}

export function findBalanceError({
  costMinor,
  netsMinor,
}: Pick<ImportedGroupRow, 'costMinor' | 'netsMinor'>): BalanceError | null {
  if (netsMinor.reduce((sum, netMinor) => sum + netMinor, 0) !== 0) return 'balances_uneven';
  const lentMinor = sumPositiveNets(netsMinor);
  if (lentMinor === 0) return 'balances_unchanged';
  return lentMinor > Math.abs(costMinor) ? 'balances_exceed_cost' : null;
}

export function sumMemberNets(rows: readonly ImportedGroupRow[], memberCount: number): number[] {
  return Array.from({ length: memberCount }, (_, index) =>
    rows.reduce((sum, row) => sum + (row.netsMinor[index] ?? 0), 0),
  );
}

/**
 * An entry has one payer, so each member with a positive net gets their own. The nets do not say how much each payer
 * consumed; that remainder of the cost is divided equally among them, which changes no net.
 */
function convertRow(row: ImportedGroupRow, memberIds: readonly string[], createId: () => string): EntryContent[] {
  const { date, description, netsMinor } = row;
  const transfers = computeSettlement(memberIds.map((id, index) => ({ id, netMinor: netsMinor[index] ?? 0 })));
  if (row.isPayment) {
    return transfers.map(({ fromMemberId, toMemberId, amountMinor }) =>
      createPaymentEntry({ id: createId(), date, amountMinor, fromMemberId: toMemberId, toMemberId: fromMemberId }),
    );
  }
  const transfersByPayer = [...groupByKey(transfers, ({ toMemberId }) => toMemberId)];
  const payerShares = splitAmountEqually(
    Math.max(row.costMinor - sumPositiveNets(netsMinor), 0),
    transfersByPayer.length,
  );
  return transfersByPayer.map(([payerMemberId, payerTransfers], index) => {
    const participants = [
      { memberId: payerMemberId, shareMinor: payerShares[index] ?? 0 },
      ...payerTransfers.map(({ fromMemberId, amountMinor }) => ({ memberId: fromMemberId, shareMinor: amountMinor })),
    ].filter(({ shareMinor }) => shareMinor > 0);
    const amountMinor = participants.reduce((sum, { shareMinor }) => sum + shareMinor, 0);
    const expense = { id: createId(), date, description, amountMinor, payerMemberId, participants };
    return createExpenseEntry({ ...expense, splitMode: 'exact' }, memberIds);
  });
}

/** Returns entries that give each of `memberIds` the nets of `rows`, or throws an `InvalidValueError`. */
export function createImportedEntries(
  { id, rows }: Pick<GroupImport, 'id' | 'rows'>,
  memberIds: readonly string[],
): EntryContent[] {
  if (new Set(memberIds).size < memberIds.length)
    throw new InvalidValueError({ path: 'members', code: 'invalid_value' });
  let entryCount = 0;
  const createId = (): string => {
    if (++entryCount > MAX_ENTRY_COUNT) throw new InvalidValueError({ path: 'rows', code: 'too_many_entries' });
    return createUuidV5(`import:${entryCount}`, id);
  };
  return rows.flatMap((row, index) => {
    const code = row.netsMinor.length === memberIds.length ? findBalanceError(row) : 'invalid_value';
    if (code) throw new InvalidValueError({ path: `rows[${index}].netsMinor`, code });
    return convertRow(row, memberIds, createId);
  });
}
