export { NewMovementScreen as default } from '../../../src/features/movements';
