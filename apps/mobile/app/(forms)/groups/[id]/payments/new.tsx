export { NewPaymentScreen as default } from '../../../../../src/features/groups';
