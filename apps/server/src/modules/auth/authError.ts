import { ApiError } from '../../common/apiError';

const MESSAGE_BY_CODE = {
  unauthorized: 'The Authorization header must hold the bearer token of an active session',
  invalid_credentials: 'email or password is incorrect',
  invalid_reset_code: 'code is incorrect, expired or already used',
  email_taken: 'email already has an account',
};

export class AuthError extends ApiError {
  constructor(code: keyof typeof MESSAGE_BY_CODE) {
    super(code, MESSAGE_BY_CODE[code]);
  }
}
