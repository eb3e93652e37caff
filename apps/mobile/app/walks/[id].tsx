export { WalkDetailScreen as default } from '../../src/features/walks';
