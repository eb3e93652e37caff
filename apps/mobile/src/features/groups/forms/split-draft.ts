import {
  computeSplitRemainder,
  findSplitErrorCode,
  parseAmount,
  parseAmountOrZero,
  splitAmountEqually,
  toAmountDraft,
  type GroupEntry,
  type NamedMember,
  type Split,
  type SplitMode,
} from '@libreta/domain';

/** What the user has entered, by member id. Each mode keeps its own values while another is selected. */
export interface SplitDraft {
  splitMode: SplitMode;
  /** Applies to a member without an entry in `equal`, such as one who joins while the form is open. */
  isIncludedByDefault: boolean;
  equal: Record<string, boolean>;
  exact: Record<string, string>;
  /** A percentage has two decimals, so the amount parser yields its basis points. */
  percent: Record<string, string>;
}

export function createSplitDraft(expense?: GroupEntry): SplitDraft {
  const shares = expense?.shares ?? [];
  const toText = (value = 0): string => (value > 0 ? toAmountDraft(value) : '');
  return {
    splitMode: expense?.splitMode ?? 'equal',
    isIncludedByDefault: !expense,
    equal: Object.fromEntries(shares.map(({ memberId }) => [memberId, true])),
    exact: Object.fromEntries(shares.map(({ memberId, shareMinor }) => [memberId, toText(shareMinor)])),
    percent: Object.fromEntries(shares.map(({ memberId, basisPoints }) => [memberId, toText(basisPoints)])),
  };
}

/** `members` is in join order. In an exact or percent split, whoever has no value does not take part. */
export function toSplit(draft: SplitDraft, amountMinor: number, members: readonly NamedMember[]): Split {
  const { splitMode } = draft;
  const participants = members.flatMap(({ id: memberId }) => {
    if (splitMode === 'equal') return (draft.equal[memberId] ?? draft.isIncludedByDefault) ? [{ memberId }] : [];
    const value = parseAmountOrZero(draft[splitMode][memberId] ?? '');
    return value > 0 ? [{ memberId, [splitMode === 'exact' ? 'shareMinor' : 'basisPoints']: value }] : [];
  });
  return { amountMinor, splitMode, participants };
}

/** Divides what `split` leaves unassigned equally among the empty fields. Returns null when there is nothing to do. */
export function distributeRemainder(
  draft: SplitDraft,
  split: Split,
  members: readonly NamedMember[],
): SplitDraft | null {
  const { splitMode } = draft;
  const remainder = computeSplitRemainder(split);
  if (splitMode === 'equal' || remainder <= 0) return null;
  const unassignedMembers = members.filter(({ id }) => !draft[splitMode][id]);
  if (unassignedMembers.length === 0) return null;
  const values = splitAmountEqually(remainder, unassignedMembers.length);
  const texts = Object.fromEntries(unassignedMembers.map(({ id }, index) => [id, toAmountDraft(values[index] ?? 0)]));
  return { ...draft, [splitMode]: { ...draft[splitMode], ...texts } };
}

/** Empty text and zero are valid here: they leave the member out. */
export function findShareTextErrorCode(text: string): string | undefined {
  const parsedAmount = parseAmount(text);
  return parsedAmount.ok || /^[0.,\s]*$/.test(text) ? undefined : parsedAmount.code;
}

export function findDraftErrorCode(draft: SplitDraft, split: Split): string | null {
  const shareTexts = draft.splitMode === 'equal' ? [] : Object.values(draft[draft.splitMode]);
  return shareTexts.map(findShareTextErrorCode).find(Boolean) ?? findSplitErrorCode(split);
}
