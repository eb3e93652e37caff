export { EditDebtScreen as default } from '../../../src/features/debts';
