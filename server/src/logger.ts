import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

interface ErrorSummary {
  type: string;
  code?: string;
  frames?: string[];
  cause?: ErrorSummary;
}

/** Omits the message, because query errors quote their parameters and OAuth errors quote tokens. */
export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackLines = error.stack?.replace(error.message, '').split('\n') ?? [];
  return {
    type: error.constructor.name,
    ...('code' in error && error.code !== undefined && { code: String(error.code as string) }),
    frames: stackLines.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    ...(error.cause !== undefined && { cause: summarizeError(error.cause) }),
  };
}

/** Requests are logged by route pattern, because paths and queries hold join codes and search text. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    err: summarizeError,
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
  };
  return pino({ level, serializers }, destination);
}
