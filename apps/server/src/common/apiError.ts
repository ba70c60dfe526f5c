import type { ApiErrorBody, ApiErrorCode } from '@glosa/domain';

const STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_reset_code: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  not_found: 404,
  translation_not_found: 404,
  email_taken: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

const CODE_BY_STATUS: Partial<Record<number, ApiErrorCode>> = { 404: 'not_found', 413: 'payload_too_large' };

export const MIN_SERVER_ERROR_STATUS = 500;

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.status = STATUS_BY_CODE[code];
  }

  toBody(): ApiErrorBody {
    return { code: this.code, message: this.message };
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited', `Too many attempts; retry after ${retryAfterSeconds} seconds`);
  }
}

/** Returns the API's error for a 4xx `status` that the framework raised. */
export function createClientError(status: number, message: string): ApiError {
  return new ApiError(CODE_BY_STATUS[status] ?? 'invalid_request', message);
}
