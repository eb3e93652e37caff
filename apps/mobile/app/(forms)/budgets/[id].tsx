export { EditBudgetScreen as default } from '../../../src/features/budgets';
