export { RateScreen as default } from '../../../src/features/rates';
