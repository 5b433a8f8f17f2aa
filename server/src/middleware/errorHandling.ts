import type { NextFunction, Request, Response } from 'express';
import { isDatabaseUnavailable } from '../database/connection.js';
import { ApiError } from '../errors.js';

/** Express and its body parser report a malformed request as an error with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isClientError(error)) {
    return new ApiError(
      error.status === 413 ? 'payload_too_large' : 'validation_failed',
      error.message,
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable', { cause: error });
  }
  return new ApiError('internal_error', 'Internal server error', { cause: error });
}

export function handleUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route for ${request.method} ${request.path}`);
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }

  const apiError = convertToApiError(error);
  // pino-http adds `response.err` to the log entry of the request.
  if (apiError.status >= 500) response.err = apiError;
  response
    .status(apiError.status)
    .json({ error: { code: apiError.code, message: apiError.message } });
}
