export { MovementsScreen as default } from '../../src/features/movements';
