import { Injectable } from '@nestjs/common';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { and, eq, lte, sql } from 'drizzle-orm';
import assert from 'node:assert';
import { RateLimitError } from '../../common/apiError';
import { DatabaseService, type QueryExecutor } from '../../database/database.service';
import { attemptCounters } from '../../database/schema';
import { calculateSha256 } from './calculateSha256';

export interface AttemptLimit {
  action: string;
  maxAttemptCount: number;
  /** The window starts at the first attempt. */
  windowMs: number;
}

/** Fixed-window rate limits that all server processes share. A `subject` is an e-mail or client address. */
@Injectable()
export class AttemptCounterService {
  constructor(private readonly database: DatabaseService) {}

  /** Throws `RateLimitError` past the limit. Call it before the attempt, so that parallel ones count too. */
  async consumeAttempt(subject: string, { action, maxAttemptCount, windowMs }: AttemptLimit): Promise<void> {
    const now = new Date();
    const { subjectHash, attemptCount, expiresAt } = attemptCounters;
    const isExpired = lte(expiresAt, now);
    const [counter] = await this.database.orm
      .insert(attemptCounters)
      .values({
        subjectHash: calculateSha256(subject),
        action,
        attemptCount: 1,
        expiresAt: addMilliseconds(now, windowMs),
      })
      .onConflictDoUpdate({
        target: [subjectHash, attemptCounters.action],
        set: {
          attemptCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE ${attemptCount} + 1 END`,
          expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE ${expiresAt} END`,
        },
      })
      .returning();
    assert(counter, 'An upsert must return its row');
    if (counter.attemptCount > maxAttemptCount) {
      throw new RateLimitError(differenceInSeconds(counter.expiresAt, now, { roundingMethod: 'ceil' }));
    }
  }

  /** Without `action`, clears every counter of `subject`. */
  async clearAttempts(executor: QueryExecutor, subject: string, action?: string): Promise<void> {
    await executor
      .delete(attemptCounters)
      .where(
        and(
          eq(attemptCounters.subjectHash, calculateSha256(subject)),
          action === undefined ? undefined : eq(attemptCounters.action, action),
        ),
      );
  }
}
