export { EditTransferScreen as default } from '../../../src/features/transfers';
