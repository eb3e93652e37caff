export { BudgetsScreen as default } from '../../src/features/budgets';
