import type { FastifyServerOptions } from 'fastify';
import { ApiError } from './apiError';
import { sendApiError } from './sendApiError';

/** Longer than the 60 seconds for which proxies commonly reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Node's default for receiving a whole request, which Fastify disables. */
const REQUEST_TIMEOUT_MS = 300_000;
const MAX_PATH_PARAMETER_LENGTH = 200;

/** The default of @fastify/cors omits PUT and DELETE. */
export const CORS_METHODS = ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'];

export const FASTIFY_OPTIONS: FastifyServerOptions = {
  keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  requestTimeout: REQUEST_TIMEOUT_MS,
  // A request that arrives on an open connection during a shutdown is completed.
  return503OnClosing: false,
  routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH, ignoreTrailingSlash: true },
  // The router's errors (a malformed URL, an overlong parameter) bypass the error handler.
  frameworkErrors: (error, _request, reply) =>
    sendApiError(reply, new ApiError('invalid_request', error.message)),
};
