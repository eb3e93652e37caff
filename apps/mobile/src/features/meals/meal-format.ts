import { isApproximateFood } from '@libreta/domain';
import { formatNumber, NUMBER_SEPARATORS } from '../../i18n';

/** The calories of an approximate `foodId` start with "≈". */
export function formatKcal(kcal: number, foodId: string | null = null): string {
  return `${isApproximateFood(foodId) ? '≈\u00A0' : ''}${formatNumber(kcal)}\u00A0kcal`;
}

export function formatGrams(grams: number): string {
  return `${formatNumber(grams, Number.isInteger(grams) ? 0 : 1)}\u00A0g`;
}

/** Returns the text of a quantity input: no grouping, and the two decimals at most that `parseQuantity` reads. */
export function toQuantityText(quantity: number | null): string {
  return quantity === null ? '' : String(Number(quantity.toFixed(2))).replace('.', NUMBER_SEPARATORS.decimal);
}
