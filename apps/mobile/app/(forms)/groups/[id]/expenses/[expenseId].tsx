export { EditSharedExpenseScreen as default } from '../../../../../src/features/groups';
