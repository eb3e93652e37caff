import { string, type NumberSchema, type Schema, type StringSchema } from 'yup';
import { parseAmount } from '../money/parse-amount';
import { listValidationIssues } from '../validation/validate';
import { computeKcal } from './food';
import { mealEntrySchema, type Meal } from './meal-entry';

/** The quantities of a meal entry as its form holds them. With `kcalPer100g` the calories follow from `grams`. */
export interface QuantityDraft {
  grams: string;
  kcal: string;
  kcalPer100g: number | null;
}

/** Parses grams or calories with the separators of an amount. Returns null unless `text` is a number from 0 up. */
export function parseQuantity(text: string): number | null {
  if (/^\s*0+([.,]0*)?\s*$/.test(text)) return 0;
  const parsedAmount = parseAmount(text);
  return parsedAmount.ok ? parsedAmount.amountMinor / 100 : null;
}

/** Returns null while the draft lacks the quantity that gives the calories. */
export function getDraftKcal({ grams, kcal, kcalPer100g }: QuantityDraft): number | null {
  const quantity = parseQuantity(kcalPer100g === null ? kcal : grams);
  if (quantity === null) return null;
  return kcalPer100g === null ? Math.round(quantity) : computeKcal(kcalPer100g, quantity);
}

/** The text of a quantity input. Unless it is blank, its value must pass `recordField`. */
function createQuantityField(
  recordField: unknown,
  toStoredValue = (quantity: number) => quantity,
): StringSchema<string> {
  return string()
    .defined()
    .test('quantity', (text, context) => {
      if (text.trim() === '') return true;
      const quantity = parseQuantity(text);
      if (quantity === null) return context.createError({ message: 'quantity_invalid' });
      const [issue] = listValidationIssues(recordField as NumberSchema, toStoredValue(quantity));
      return !issue || context.createError({ message: issue.code, params: { max: issue.limit } });
    });
}

const gramsField = createQuantityField(mealEntrySchema.fields.grams);
const kcalField = createQuantityField(mealEntrySchema.fields.kcal, Math.round);
const baseSchema = mealEntrySchema.pick(['name', 'meal', 'date']);
const foodDraftSchema = baseSchema.shape({ grams: gramsField.matches(/\S/, 'text_required') });
const manualDraftSchema = baseSchema.shape({ grams: gramsField, kcal: kcalField.matches(/\S/, 'text_required') });

export function getMealDraftSchema({ kcalPer100g }: QuantityDraft): Schema {
  return kcalPer100g === null ? manualDraftSchema : foodDraftSchema;
}

/** Returns the meal that people in Argentina usually have at `hour`, from 0 to 23. */
export function suggestMeal(hour: number): Meal {
  if (hour < 4 || hour >= 20) return 'dinner';
  if (hour < 11) return 'breakfast';
  return hour < 16 ? 'lunch' : 'snack';
}

/** Steps `portionCount` to the next half up to 1, and to the next whole number above it. */
export function stepPortionCount(portionCount: number, offset: -1 | 1): number {
  if (offset < 0) return Math.max(0.5, Math.ceil(portionCount) - 1);
  return portionCount < 0.5 ? 0.5 : Math.floor(portionCount) + 1;
}
