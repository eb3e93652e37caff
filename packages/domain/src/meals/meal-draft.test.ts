import { expect, it } from 'vitest';
import { listValidationIssues } from '../validation';
import { getDraftKcal, getMealDraftSchema, stepPortionCount, suggestMeal } from './meal-draft';

const BASE_DRAFT = { name: 'Tarta', meal: 'lunch', date: '2027-03-15', grams: '', kcal: '', kcalPer100g: null };

function listIssues(fields) {
  const draft = { ...BASE_DRAFT, ...fields };
  return listValidationIssues(getMealDraftSchema(draft), draft);
}

it.each([
  [{ kcalPer100g: 250, grams: '150' }, 375],
  [{ kcalPer100g: 884, grams: '12,5' }, 111],
  [{ kcalPer100g: 0, grams: '250' }, 0],
  [{ kcal: '1.200' }, 1_200],
  [{ kcal: '89.6' }, 90],
  [{ kcal: '0' }, 0],
])('accepts %o as %d kcal', (fields, expectedKcal) => {
  expect(listIssues(fields)).toEqual([]);
  expect(getDraftKcal({ ...BASE_DRAFT, ...fields })).toBe(expectedKcal);
});

it.each([
  [{ kcal: ' ' }, { path: 'kcal', code: 'text_required' }],
  [{ kcal: '-5' }, { path: 'kcal', code: 'quantity_invalid' }],
  [{ kcal: '100001' }, { path: 'kcal', code: 'number_too_large', limit: 100_000 }],
  [
    { kcal: '5', grams: 'abc' },
    { path: 'grams', code: 'quantity_invalid' },
  ],
  [{ kcalPer100g: 52 }, { path: 'grams', code: 'text_required' }],
  [
    { kcalPer100g: 52, grams: '0' },
    { path: 'grams', code: 'number_too_small', limit: 0.1 },
  ],
])('refuses %o', (fields, expectedIssue) => {
  expect(listIssues(fields)).toEqual([expectedIssue]);
});

it('suggests a meal by the hour', () => {
  expect([1, 8, 13, 18, 21].map(suggestMeal)).toEqual(['dinner', 'breakfast', 'lunch', 'snack', 'dinner']);
});

it('steps portions through a half and the whole numbers', () => {
  expect([0, 0.5, 1, 1.4].map((count) => stepPortionCount(count, 1))).toEqual([0.5, 1, 2, 2]);
  expect([0.5, 1, 1.4, 3].map((count) => stepPortionCount(count, -1))).toEqual([0.5, 0.5, 1, 2]);
});
