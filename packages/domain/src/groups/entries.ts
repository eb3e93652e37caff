import { dequal as isDeepEqual } from 'dequal/lite';
import type { CalendarDate } from '../dates/calendar-date';
import type { GroupPaymentInput, SharedExpenseInput } from './requests';
import type { ExpenseField } from './responses';
import type { Transfer } from './settlement';
import { computeShares, type Share, type SplitMode } from './splits';

/** An expense or a payment. A payment is paid by its sender and has one share, its recipient's. */
export interface EntryContent {
  id: string;
  kind: 'expense' | 'payment';
  description: string;
  amountMinor: number;
  payerMemberId: string;
  splitMode: SplitMode;
  date: CalendarDate;
  shares: Share[];
}

export interface GroupEntry extends EntryContent {
  /** Starts at 1 and increases with each edit. */
  version: number;
}

/** `memberIds` is in join order, which decides who receives leftover minor units. */
export function createExpenseEntry(expense: SharedExpenseInput, memberIds: readonly string[]): EntryContent {
  const { id, description, amountMinor, payerMemberId, splitMode, date } = expense;
  const joinIndexes = new Map(memberIds.map((memberId, index) => [memberId, index]));
  const participants = [...expense.participants].sort(
    (first, second) => (joinIndexes.get(first.memberId) ?? 0) - (joinIndexes.get(second.memberId) ?? 0),
  );
  const shares = computeShares({ amountMinor, splitMode, participants });
  return { id, kind: 'expense', description: description.trim(), amountMinor, payerMemberId, splitMode, date, shares };
}

export function createPaymentEntry(payment: GroupPaymentInput): EntryContent {
  const { id, fromMemberId: payerMemberId, toMemberId, amountMinor, date } = payment;
  const shares = [{ memberId: toMemberId, shareMinor: amountMinor }];
  return { id, kind: 'payment', description: '', amountMinor, payerMemberId, splitMode: 'exact', date, shares };
}

/** Returns the transfer that a payment records, or null for an expense. */
export function getEntryTransfer({ kind, payerMemberId, amountMinor, shares: [share] }: EntryContent): Transfer | null {
  return kind === 'payment' && share ? { fromMemberId: payerMemberId, toMemberId: share.memberId, amountMinor } : null;
}

export function getMemberShare({ shares }: Pick<EntryContent, 'shares'>, memberId: string): number {
  return shares.find((share) => share.memberId === memberId)?.shareMinor ?? 0;
}

/** Returns, by member id, how each net changes when `addedEntries` replace `removedEntries`. The values sum to zero. */
export function computeNetChanges(
  addedEntries: readonly EntryContent[],
  removedEntries: readonly EntryContent[] = [],
): Map<string, number> {
  const netChanges = new Map<string, number>();
  const addChange = (memberId: string, changeMinor: number): void =>
    void netChanges.set(memberId, (netChanges.get(memberId) ?? 0) + changeMinor);
  const applyEntry = ({ payerMemberId, amountMinor, shares }: EntryContent, sign: 1 | -1): void => {
    addChange(payerMemberId, sign * amountMinor);
    for (const { memberId, shareMinor } of shares) addChange(memberId, -sign * shareMinor);
  };
  for (const entry of addedEntries) applyEntry(entry, 1);
  for (const entry of removedEntries) applyEntry(entry, -1);
  return netChanges;
}

/** The result is empty when both entries have the same content. Another split mode counts as other shares. */
export function listChangedFields(entry: EntryContent, otherEntry: EntryContent): ExpenseField[] {
  return (['description', 'amountMinor', 'date', 'payerMemberId', 'shares'] as const).filter(
    (field) =>
      !isDeepEqual(entry[field], otherEntry[field]) || (field === 'shares' && entry.splitMode !== otherEntry.splitMode),
  );
}
