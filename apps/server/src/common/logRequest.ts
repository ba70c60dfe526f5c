import { Logger } from '@nestjs/common';
import type { IncomingMessage, ServerResponse } from 'node:http';

const logger = new Logger('Http');

/** Omits the query string, headers and body, which hold search terms, tokens and looked-up text. */
export function logRequest({ method, url = '' }: IncomingMessage, response: ServerResponse): void {
  const [path] = url.split('?', 1);
  const startTime = performance.now();
  response.on('finish', () => {
    const durationMs = Math.round(performance.now() - startTime);
    logger.log('Request completed', { method, path, status: response.statusCode, durationMs });
  });
}
