import { z } from 'zod';

const HTTP_STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_cursor: 400,
  invalid_email_code: 400,
  unauthorized: 401,
  device_revoked: 403,
  member_removed: 403,
  workspace_required: 403,
  workspace_mismatch: 403,
  owner_required: 403,
  not_found: 404,
  account_not_found: 404,
  invalid_invite_code: 404,
  record_not_found: 404,
  parent_not_found: 404,
  file_not_found: 404,
  already_in_workspace: 409,
  workspace_exists: 409,
  ownership_transfer_required: 409,
  email_in_use: 409,
  epoch_changed: 409,
  payload_too_large: 413,
  file_too_large: 413,
  file_quota_exceeded: 413,
  unsupported_file_type: 415,
  ai_refused: 422,
  rate_limited: 429,
  ai_limit_reached: 429,
  internal_error: 500,
  mail_failed: 502,
  ai_failed: 502,
  database_unavailable: 503,
  mail_not_configured: 503,
  ai_not_configured: 503,
  ai_timeout: 504,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

// Object.keys widens the key type to string.
const ERROR_CODES = Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[];

export const errorDetailSchema = z
  .object({ code: z.enum(ERROR_CODES).meta({ id: 'ErrorCode' }), message: z.string() })
  .meta({ id: 'ErrorDetail' });

export const errorResponseSchema = z
  .object({ error: errorDetailSchema })
  .meta({ id: 'ErrorResponse' });

/** An expected failure. The app translates `code`; `message` is for developers. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.status = HTTP_STATUS_BY_ERROR_CODE[code];
  }
}
