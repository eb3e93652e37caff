import type { Movement } from '../money/movement';
import { normalizeSearchText } from '../text';
import { visitIncrementally, type IncrementalTask } from './incremental-task';

type DescribedMovement = Pick<Movement, 'type' | 'note'>;
export type CategorySuggester = (movement: DescribedMovement) => string | null;

/** Words that say how something was paid, and not what it was. */
const STOP_WORDS = new Set(
  `con del las los para por una compra pago pagos debito credito tarjeta transferencia enviada recibida automatico visa
  master mastercard mercado mercadopago merpago cuota srl and for from the card debit credit payment purchase transfer`.split(
    /\s+/,
  ),
);

/** The share of a term's uses that one category needs before the term suggests it. */
const MIN_CATEGORY_SHARE = 0.6;

/** Returns the whole description first and then each word, without digits, which vary between receipts. */
function listTerms({ type, note }: DescribedMovement): string[] {
  const words = (normalizeSearchText(note).match(/[a-z]{3,}/g) ?? []).filter((word) => !STOP_WORDS.has(word));
  return words.length === 0 ? [] : [`${type}=${words.join(' ')}`, ...words.map((word) => `${type}:${word}`)];
}

/** Learns from `history` which category goes with a description, or failing that with its words. */
export function* createCategorySuggester(
  history: readonly (DescribedMovement & { categoryId: string })[],
): IncrementalTask<CategorySuggester> {
  const countsByTerm = new Map<string, Map<string, number>>();
  yield* visitIncrementally(history, (movement) => {
    for (const term of listTerms(movement)) {
      const counts = countsByTerm.get(term) ?? new Map<string, number>();
      countsByTerm.set(term, counts.set(movement.categoryId, (counts.get(movement.categoryId) ?? 0) + 1));
    }
  });

  const categoryIdsByTerm = new Map<string, string>();
  yield* visitIncrementally([...countsByTerm], ([term, counts]) => {
    const totalCount = [...counts.values()].reduce((sum, count) => sum + count);
    for (const [categoryId, count] of counts) {
      if (count >= MIN_CATEGORY_SHARE * totalCount) categoryIdsByTerm.set(term, categoryId);
    }
  });

  return (movement) => {
    const [descriptionMatch, ...wordMatches] = listTerms(movement).map((term) => categoryIdsByTerm.get(term));
    const [wordMatch, conflictingMatch] = new Set(wordMatches.filter(Boolean));
    return descriptionMatch ?? (conflictingMatch ? null : (wordMatch ?? null));
  };
}
