import type { ApiErrorCode } from '@glosa/domain';

/** `unreachable` covers timeouts. `invalid_response` is an answer that is not the API's, such as a proxy's page. */
export type RequestErrorCode = ApiErrorCode | 'unreachable' | 'canceled' | 'invalid_response';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: RequestErrorCode;

  constructor(code: RequestErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function isApiError(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
