import { CodedError, type ErrorResponse } from '@libreta/domain';
import type { FastifyError, FastifyInstance } from 'fastify';
import { HttpError } from './http-error';

export function registerErrorHandlers(server: FastifyInstance): void {
  server.setNotFoundHandler((request) => {
    throw new HttpError(404, 'not_found', `No route matches this ${request.method} request`);
  });

  server.setErrorHandler((error: FastifyError, request, reply): ErrorResponse => {
    const statusCode = error.statusCode;
    if ((error as Error) instanceof CodedError) {
      reply.code(statusCode ?? 400);
      if (reply.statusCode >= 500) request.log.error({ err: error }, 'A dependency failed');
      return { code: error.code, message: error.message };
    }
    if (statusCode && statusCode < 500) {
      reply.code(statusCode);
      return statusCode === 413
        ? { code: 'body_too_large', message: `Request body exceeds ${request.routeOptions.bodyLimit} bytes` }
        : { code: 'request_invalid', message: error.message };
    }
    request.log.error({ err: error }, 'Request failed');
    reply.code(500);
    return { code: 'server_error', message: 'The request failed on the server; it is safe to retry' };
  });
}
