import type { ApiErrorCode } from '@glosa/domain';
import {
  Catch,
  HttpException,
  HttpStatus,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { isConnectionError, unwrapQueryError } from '../database/databaseErrors';
import { ApiError, RateLimitError } from './apiError';

const MIN_SERVER_ERROR_STATUS = 500;

const CODE_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  [HttpStatus.NOT_FOUND]: 'not_found',
  [HttpStatus.PAYLOAD_TOO_LARGE]: 'payload_too_large',
};

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HttpException && error.getStatus() < MIN_SERVER_ERROR_STATUS) {
    return new ApiError(CODE_BY_STATUS[error.getStatus()] ?? 'invalid_request', error.message);
  }
  if (isConnectionError(error)) return new ApiError('service_unavailable', 'The database is unavailable');
  return new ApiError('internal_error', 'Internal server error');
}

/** Answers every error with `{code, message}`. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = convertToApiError(error);
    if (apiError.status >= MIN_SERVER_ERROR_STATUS) this.logger.error(unwrapQueryError(error));

    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError instanceof RateLimitError) response.setHeader('Retry-After', apiError.retryAfterSeconds);
    response.status(apiError.status).type('json').set('Cache-Control', 'no-store').json(apiError.toBody());
  }
}
