export { WalksScreen as default } from '../../src/features/walks';
