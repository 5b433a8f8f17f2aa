import { AxiosError, isAxiosError } from 'axios';

import type { ErrorResponse, ServerErrorCode } from './types';

export type ApiErrorCode = ServerErrorCode | 'network_error' | 'timeout';

/** A failed request. The app shows the translation of `code`. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** For a response without a parsed error body: that of a proxy, or of a binary download. */
const ERROR_CODE_BY_STATUS: Record<number, ApiErrorCode> = {
  // A Wi-Fi login page answers every request with HTML.
  200: 'network_error',
  401: 'unauthorized',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

function getErrorCode({ code, response }: AxiosError<Partial<ErrorResponse> | null>): ApiErrorCode {
  if (!response) return code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error';
  return response.data?.error?.code ?? ERROR_CODE_BY_STATUS[response.status] ?? 'internal_error';
}

/** The axios error is not kept as `cause`, because it holds the token and the request body. */
export function rethrowAsApiError(error: unknown): never {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) throw error;
  const reason = error.response?.data?.error?.message ?? error.message;
  throw new ApiError(getErrorCode(error), `Request to ${error.config?.url} failed: ${reason}`);
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
