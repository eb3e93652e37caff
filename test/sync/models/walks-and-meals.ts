import { MEALS } from '@libreta/domain';
import { buildMealEntry, buildWalk } from '../../support/records';
import { offsetCoordinates } from '../../support/tracks';
import { defineCreation, defineUpdate } from './define-edits';

export const WALK_AND_MEAL_EDITS = {
  createWalk: defineCreation('walks', ({ choice }) => {
    const points = [
      { ...offsetCoordinates(0), t: 0, isSegmentStart: true },
      { ...offsetCoordinates(choice % 1_000), t: 900_000 },
    ];
    return buildWalk({ distanceM: choice % 1_000, points, previewPoints: points });
  }),
  deleteWalk: defineUpdate('walks', () => ({ deleted: true, points: [], previewPoints: [] })),
  createMealEntry: defineCreation('mealEntries', ({ writer }) => buildMealEntry({ date: writer.today })),
  editMealEntry: defineUpdate('mealEntries', ({ choice }) => ({
    meal: MEALS[choice % MEALS.length],
    grams: (choice % 1_000) + 0.1,
    kcal: choice % 1_000,
  })),
  deleteMealEntry: defineUpdate('mealEntries', () => ({ deleted: true })),
};
