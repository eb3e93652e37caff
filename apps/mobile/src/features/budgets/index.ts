export { BudgetAlerts } from './budget-alerts';
export { EditBudgetScreen, NewBudgetScreen } from './budget-form';
export { BudgetsScreen } from './budgets-screen';
export { useBudgetsSummary } from './use-budgets-summary';
