export { EditMovementScreen as default } from '../../../src/features/movements';
