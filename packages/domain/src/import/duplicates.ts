import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';
import { CURRENCIES, type Currency } from '../money/currency';
import { MOVEMENT_TYPES, type Movement } from '../money/movement';
import { computeMoneyTotals, MOVEMENT_EFFECTS } from '../money/movement-effects';
import { normalizeSearchText } from '../text';
import { visitIncrementally, type IncrementalTask } from './incremental-task';
import type { MovementContent, StatementRow } from './statement-row';

/** Changing it, or the fingerprint, would make rows of earlier imports that were edited since look new. */
const IMPORT_NAMESPACE = parseUuid('6f1d3c52-8a47-4e0b-9d35-b2c7e41a90f8');

export interface RowMatch {
  row: StatementRow;
  /** The id of the stored movement that equals the row, or else the id under which the row is imported. */
  id: string;
  /** The ids that the row has if it was imported under another reading, as an exchange without its dollars. */
  alternativeIds: string[];
}

export type StoredMovement = MovementContent & Pick<Movement, 'id' | 'importId' | 'groupId' | 'debtId'>;

function computeFingerprint(content: MovementContent): string {
  const { date, type, currency, amountMinor, counterAmountMinor, installmentLabel, note } = content;
  const normalizedNote = normalizeSearchText(note).replace(/\s+/g, ' ').trim();
  return [date, type, currency, amountMinor, counterAmountMinor, installmentLabel, normalizedNote].join('|');
}

/** The fingerprint of a transfer's side has the type that its sign gives, whichever descriptions count as transfers. */
function computeRowFingerprint(row: StatementRow): string {
  if (!row.isTransferSide) return computeFingerprint(row);
  return computeFingerprint({ ...row, type: row.type === 'balance_increase' ? 'income' : 'expense' });
}

/**
 * A side is stored as an adjustment. An exchange that was imported without its dollars is stored as its pesos alone,
 * with the type and the currency that the file gave to a single amount.
 */
function listAlternativeFingerprints(row: StatementRow): string[] {
  if (row.isTransferSide) return [computeFingerprint(row)];
  if (row.counterAmountMinor === null || row.sourceId) return [];
  const counterSide = { ...row, amountMinor: row.counterAmountMinor, counterAmountMinor: null };
  return MOVEMENT_TYPES.filter((type) => {
    const { balance, counterBalance } = MOVEMENT_EFFECTS[type];
    return balance === MOVEMENT_EFFECTS[row.type].counterBalance && counterBalance === 0;
  }).flatMap((type) => CURRENCIES.map((currency) => computeFingerprint({ ...counterSide, type, currency })));
}

/** Identifies what `content` does to the balance in `currency`, which is all that one side of a transfer states. */
function computeSideKey(content: MovementContent, currency: Currency): string {
  return `${content.date}|${currency}|${computeMoneyTotals([content])[currency].balanceMinor}`;
}

/** An imported adjustment is itself a side. Under another description it is another account's, and no duplicate. */
function isWholeTransfer({ type, importId }: StoredMovement): boolean {
  const isImportedSide = importId !== null && (type === 'balance_increase' || type === 'balance_decrease');
  return MOVEMENT_EFFECTS[type].result === 0 && !isImportedSide;
}

function appendId(idsByKey: Map<string, string[]>, key: string, id: string): void {
  if (!idsByKey.get(key)?.push(id)) idsByKey.set(key, [id]);
}

/**
 * Pairs each stored movement with at most one row of equal content, so that two identical rows stay two. Any other
 * row gets an id derived from its content and its occurrence index. That id is the same on every device and survives
 * edits, so a row is a duplicate exactly when a live movement has its id or one of its alternative ids.
 */
export function* matchRows(
  rows: readonly StatementRow[],
  storedMovements: readonly StoredMovement[],
): IncrementalTask<RowMatch[]> {
  const unpairedFingerprints = new Map<string, string>();
  const idsByFingerprint = new Map<string, string[]>();
  yield* visitIncrementally(storedMovements, (movement) => {
    const fingerprint = computeFingerprint(movement);
    unpairedFingerprints.set(movement.id, fingerprint);
    appendId(idsByFingerprint, fingerprint, movement.id);
  });

  const matches: (RowMatch & { fingerprint: string })[] = [];
  const pairedIds = new Set<string>();
  const pairMovement = (match: RowMatch, id: string | undefined): void => {
    if (match.id || !id || !unpairedFingerprints.delete(id)) return;
    match.id = id;
    pairedIds.add(id);
  };

  // In order of certainty: equal id and content, equal content, equal id.
  yield* visitIncrementally(rows, (row) => {
    const match = { row, id: '', alternativeIds: [], fingerprint: computeRowFingerprint(row) };
    matches.push(match);
    if (unpairedFingerprints.get(row.sourceId) === match.fingerprint) pairMovement(match, row.sourceId);
  });
  yield* visitIncrementally(matches, (match) => {
    for (const fingerprint of [match.fingerprint, ...listAlternativeFingerprints(match.row)]) {
      const candidateIds = idsByFingerprint.get(fingerprint) ?? [];
      while (!match.id && candidateIds.length > 0) pairMovement(match, candidateIds.pop());
    }
  });
  yield* visitIncrementally(matches, (match) => pairMovement(match, match.row.sourceId));

  // A stored exchange matches two rows: that of its pesos and that of its dollars.
  const idsBySideKey = new Map<string, string[]>();
  yield* visitIncrementally(storedMovements, (movement) => {
    if (pairedIds.has(movement.id) || !isWholeTransfer(movement)) return;
    for (const currency of CURRENCIES) appendId(idsBySideKey, computeSideKey(movement, currency), movement.id);
  });
  yield* visitIncrementally(matches, (match) => {
    if (match.id || !match.row.isTransferSide) return;
    match.id = idsBySideKey.get(computeSideKey(match.row, match.row.currency))?.pop() ?? '';
    if (match.id) pairedIds.add(match.id);
  });

  const occurrenceCounts = new Map<string, number>();
  const deriveNextId = (fingerprint: string): string => {
    for (;;) {
      const occurrenceIndex = occurrenceCounts.get(fingerprint) ?? 0;
      occurrenceCounts.set(fingerprint, occurrenceIndex + 1);
      const id = createUuidV5(`${occurrenceIndex}|${fingerprint}`, IMPORT_NAMESPACE);
      if (!pairedIds.has(id)) return id;
    }
  };
  const unpairedMatches = matches.filter(({ id }) => !id);
  yield* visitIncrementally(unpairedMatches, (match) => {
    match.id = deriveNextId(match.fingerprint);
  });
  yield* visitIncrementally(unpairedMatches, (match) => {
    match.alternativeIds = listAlternativeFingerprints(match.row).map(deriveNextId);
  });
  return matches;
}

/** The id of a duplicate row that the user imports anyway. */
export function getRepeatedRowId({ rowNumber }: StatementRow, importId: string): string {
  return createUuidV5(`row:${rowNumber}`, importId);
}
