export { DataScreen as default } from '../../src/features/data';
