export { EditMealEntryScreen as default } from '../../../src/features/meals';
