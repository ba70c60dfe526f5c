import { apiErrorCodeSchema } from '@glosa/domain';
import { ApiError } from '@glosa/server/common/apiError';
import type { preHandlerAsyncHookHandler } from 'fastify';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';

/** The route that replaces the faults. No fault applies to it. */
export const FAULTS_PATH = '/fake/faults';

export const faultsSchema = z.strictObject({
  delayMs: z.int().min(0).optional(),
  /** The error to answer with (`unauthorized` is 401), or `disconnect` to close the connection. */
  failure: z.enum([...apiErrorCodeSchema.options, 'disconnect']).optional(),
  /** Restricts the faults to the paths that start with it. */
  pathPrefix: z.string().optional(),
});
export type Faults = z.infer<typeof faultsSchema>;

export function createFaultHook(getFaults: () => Faults): preHandlerAsyncHookHandler {
  return async (request, reply) => {
    const { delayMs, failure, pathPrefix = '/' } = getFaults();
    if (request.url === FAULTS_PATH || !request.url.startsWith(pathPrefix)) return;

    if (delayMs) await sleep(delayMs);
    if (failure === 'disconnect') reply.hijack().raw.destroy();
    else if (failure) throw new ApiError(failure, `The fake API is set to fail with ${failure}`);
  };
}
