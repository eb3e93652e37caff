export { MetricsScreen } from './metrics-screen';
export { useMetricsSummary } from './use-metrics-summary';
