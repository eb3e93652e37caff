export { NewTransferScreen as default } from '../../../src/features/transfers';
