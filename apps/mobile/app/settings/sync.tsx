export { SyncScreen as default } from '../../src/features/account';
