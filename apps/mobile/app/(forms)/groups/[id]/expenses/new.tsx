export { NewSharedExpenseScreen as default } from '../../../../../src/features/groups';
