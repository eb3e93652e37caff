export { PaymentAliasScreen as default } from '../../../../src/features/groups';
