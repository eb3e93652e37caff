export { MetricsScreen as default } from '../src/features/metrics';
