export { MealsScreen as default } from '../../src/features/meals';
