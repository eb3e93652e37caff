export { submitNewDebt } from './debt-actions';
export { DebtFields } from './debt-fields';
export { EditDebtScreen } from './debt-form';
export { DebtRow } from './debt-row';
export { debtFormSchema, INITIAL_DEBT_VALUES, type DebtValues } from './debt-values';
export { DebtsScreen } from './debts-screen';
export { listOpenDebts, useOpenDebts, type DatedDebt } from './queries';
export { useDebtsSummary } from './use-debts-summary';
