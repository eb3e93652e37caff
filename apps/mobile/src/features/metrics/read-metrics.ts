import { computeMetrics, getMetricsRange, type Metrics, type MetricsRequest } from '@libreta/domain';
import { listMonthlySums, type Reader } from '../../database';

/** Carries its request, so that a screen never labels one period's or currency's figures with another's. */
export type MetricsReport = Metrics & MetricsRequest;

export async function readMetrics(reader: Reader, request: MetricsRequest): Promise<MetricsReport> {
  return { ...request, ...computeMetrics(await listMonthlySums(reader, getMetricsRange(request)), request) };
}
