import { Logger } from '@nestjs/common';
import type { NextFunction, Request, Response } from 'express';

const logger = new Logger('Http');

/** Omits the query string, headers and body, which hold search terms, tokens and looked-up text. */
export function logRequest(request: Request, response: Response, next: NextFunction): void {
  const { method, path } = request;
  const startTime = performance.now();
  response.on('finish', () => {
    const durationMs = Math.round(performance.now() - startTime);
    logger.log('Request completed', { method, path, status: response.statusCode, durationMs });
  });
  next();
}
