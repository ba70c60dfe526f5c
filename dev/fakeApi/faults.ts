import { apiErrorCodeSchema } from '@glosa/domain';
import { ApiError } from '@glosa/server/common/apiError';
import type { RequestHandler } from 'express';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

export const faultsSchema = z.strictObject({
  delayMs: z.int().min(0).optional(),
  /** The error to answer with (`unauthorized` is 401), or `disconnect` to close the connection. */
  failure: z.enum([...apiErrorCodeSchema.options, 'disconnect']).optional(),
  /** Restricts the faults to the paths that start with it. */
  pathPrefix: z.string().optional(),
});
export type Faults = z.infer<typeof faultsSchema>;

export function createFaultMiddleware(getFaults: () => Faults): RequestHandler {
  return async (request, response, next) => {
    const { delayMs, failure, pathPrefix = '/' } = getFaults();
    if (!request.path.startsWith(pathPrefix)) return next();

    if (delayMs) await sleep(delayMs);
    if (failure === 'disconnect') response.destroy();
    else if (failure) throw new ApiError(failure, `The fake API is set to fail with ${failure}`);
    else next();
  };
}
