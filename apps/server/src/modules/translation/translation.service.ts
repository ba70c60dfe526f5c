import type { TranslateRequest } from '@glosa/domain';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { ApiError } from '../../common/apiError';
import { TRANSLATION_WORKER_PATH } from '../../paths';

/** Requests wait in the worker's own queue, so that it does not idle until the main thread sends the next one. */
const MAX_POSTED_REQUEST_COUNT = 64;
/** V8 collects garbage sooner under low limits, which keeps less of it resident. */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 256 };

/** A look-up takes about as long as the rest of its request, so it runs in a worker thread. */
@Injectable()
export class TranslationService implements OnApplicationShutdown {
  private readonly workerPool = new Piscina<TranslateRequest, string | null>({
    filename: TRANSLATION_WORKER_PATH,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    concurrentTasksPerWorker: MAX_POSTED_REQUEST_COUNT,
    resourceLimits: HEAP_LIMITS,
    recordTiming: false,
  });

  /** Spares the first request the worker's start. */
  async startWorker(): Promise<void> {
    await this.workerPool.run({ text: 'start', source: 'en', target: 'pl' });
  }

  /** Returns the JSON of a `TranslateResponse`. */
  async translateText(request: TranslateRequest): Promise<string> {
    const json = await this.workerPool.run(request);
    if (json === null)
      throw new ApiError(
        'translation_not_found',
        `text has no entry from ${request.source} to ${request.target}`,
      );
    return json;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.workerPool.destroy();
  }
}
