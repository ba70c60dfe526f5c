import { Catch, HttpException, Logger, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { isConnectionError, unwrapQueryError } from '../database/databaseErrors';
import { ApiError, createClientError, MIN_SERVER_ERROR_STATUS } from './apiError';
import { sendApiError } from './sendApiError';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HttpException && error.getStatus() < MIN_SERVER_ERROR_STATUS) {
    return createClientError(error.getStatus(), error.message);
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

    const reply = host.switchToHttp().getResponse<FastifyReply>();
    if (reply.raw.headersSent) reply.raw.destroy();
    else sendApiError(reply, apiError);
  }
}
