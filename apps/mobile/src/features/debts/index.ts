export { DebtFields } from './debt-fields';
export { EditDebtScreen } from './debt-form';
export { DebtRow } from './debt-row';
export { debtFormSchema, INITIAL_DEBT_VALUES, submitNewDebt, type DebtValues } from './debt-values';
export { DebtsScreen, useDebtsSummary } from './debts-screen';
export { listOpenDebts, useOpenDebts, type DatedDebt } from './queries';
