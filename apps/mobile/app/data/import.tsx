export { ImportScreen as default } from '../../src/features/data';
