export { SplitwiseScreen as default } from '../../src/features/data';
