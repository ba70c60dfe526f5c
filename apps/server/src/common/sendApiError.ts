import type { FastifyReply } from 'fastify';
import { RateLimitError, type ApiError } from './apiError';

export function sendApiError(reply: FastifyReply, error: ApiError): void {
  if (error instanceof RateLimitError) reply.header('Retry-After', error.retryAfterSeconds);
  // With Fastify's `Connection: close`, a client that is still uploading gets a reset instead of the 413.
  if (error.code === 'payload_too_large') reply.removeHeader('Connection');
  // A file stream that fails before its first chunk has already set the file's headers.
  reply.removeHeader('Content-Encoding').removeHeader('ETag');
  reply
    .status(error.status)
    .type('application/json')
    .header('Cache-Control', 'no-store')
    .send(error.toBody());
}
