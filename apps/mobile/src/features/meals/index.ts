export { EditMealEntryScreen, NewMealEntryScreen } from './entry-screens';
export { MealsScreen } from './meals-screen';
export { useMealsSummary } from './use-meals-summary';
