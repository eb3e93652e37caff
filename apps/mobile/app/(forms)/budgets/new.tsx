export { NewBudgetScreen as default } from '../../../src/features/budgets';
