import { ApiError, type RequestErrorCode } from '../services/api/ApiError';
import type { MessageKey } from './messages';

const MESSAGE_KEYS_BY_CODE: Partial<Record<RequestErrorCode, MessageKey>> = {
  unreachable: 'common.errors.noConnection',
  rate_limited: 'common.errors.rateLimited',
  payload_too_large: 'common.errors.tooLarge',
  invalid_credentials: 'auth.errors.invalidCredentials',
  email_taken: 'auth.errors.emailTaken',
  invalid_reset_code: 'auth.errors.invalidResetCode',
};

/** The message for a failed request or storage write that the screen has no message of its own for. */
export function getErrorMessageKey(error: unknown): MessageKey {
  if (!(error instanceof ApiError)) return 'common.errors.saveFailed';
  return MESSAGE_KEYS_BY_CODE[error.code] ?? 'common.errors.server';
}
