export { NewMealEntryScreen as default } from '../../../src/features/meals';
