import type { LatestRateResponse } from '@libreta/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { findLatestRate } from './exchange-rates';

export function registerRateRoutes(server: FastifyInstance, { database }: ServerContext): void {
  server.get('/rates/latest', async (): Promise<LatestRateResponse> => ({ rate: await findLatestRate(database) }));
}
