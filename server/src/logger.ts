import { pino, type DestinationStream, type Logger } from 'pino';
import { ApiError } from './errors.js';

interface SerializedError {
  type: string;
  code?: unknown;
  message?: string;
  stack?: string;
  cause?: SerializedError;
}

/**
 * Omits the message of a library's error: Drizzle's contains the bound parameters, and
 * nodemailer's the recipient. The type, the code and the stack frames locate the failure.
 */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof ApiError ? error.message : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .match(/^ {4}at .*/gm)
      ?.join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
