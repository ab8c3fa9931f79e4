import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable.js';
import { ApiError, STATUS_BY_ERROR_CODE } from './errors.js';

/** What Express and its body parser throw for a request that they cannot read. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), limit: z.number().optional() });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (clientError?.limit) return new ApiError('bodyTooLarge', `body must be at most ${clientError.limit} bytes`);
  if (clientError) return new ApiError('invalidRequest', 'request has a malformed URL or JSON body');
  if (isDatabaseUnavailable(error)) return new ApiError('databaseUnavailable', 'database is unavailable; retry later');
  return new ApiError('internalError', 'internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const { code, message, retryAfterSeconds } = convertToApiError(error);
    const status = STATUS_BY_ERROR_CODE[code];
    if (status >= 500) logger.error({ err: error, requestId: request.id }, message);
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    response.status(status).json({ error: { code, message } });
  };
}
