import type { MetricsRequest } from '@libreta/domain';
import { categories, movements } from '../../database';
import { defineQuery } from '../../state';
import { readMetrics } from './read-metrics';

export const useMetrics = defineQuery('metrics', [movements, categories], ({ database }, requests: MetricsRequest[]) =>
  Promise.all(requests.map((request) => readMetrics(database.reader, request))),
);
