export { DebtsScreen as default } from '../../src/features/debts';
