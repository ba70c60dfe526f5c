import { Inject, Injectable } from '@nestjs/common';
import { minutes } from '@nestjs/throttler';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { RateLimitError } from '../../common/apiError';
import { SERVER_CONFIG, type ServerConfig } from '../../config/serverConfig';

const WINDOW_MS = minutes(1);

/**
 * A fixed-window limit on each account's requests to this process. Counting in the database, as
 * `AttemptCounterService` does, would add a commit to every pull.
 */
@Injectable()
export class SyncRateLimiterService {
  private readonly requestCountsByUserId = new Map<string, number>();
  private windowEndTime = 0;

  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {}

  /** Throws `RateLimitError` past the limit. */
  consumeRequest(userId: string): void {
    const now = Date.now();
    const windowEndTime = now - (now % WINDOW_MS) + WINDOW_MS;
    if (windowEndTime !== this.windowEndTime) this.requestCountsByUserId.clear();
    this.windowEndTime = windowEndTime;

    const requestCount = (this.requestCountsByUserId.get(userId) ?? 0) + 1;
    this.requestCountsByUserId.set(userId, requestCount);
    if (requestCount > this.config.SYNC_REQUESTS_PER_MINUTE) {
      throw new RateLimitError(differenceInSeconds(windowEndTime, now, { roundingMethod: 'ceil' }));
    }
  }
}
