import type { PushResponse, Stats } from '@glosa/domain';
import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { SERVER_CONFIG, type ServerConfig } from '../../config/serverConfig';
import { DatabaseService } from '../../database/database.service';
import { users } from '../../database/schema';
import { getUser, lockUser } from '../account/userQueries';
import { mergeBatch, validateItem } from './pushBatch';
import {
  countStoredBytes,
  findRecordsByIds,
  listRecords,
  readChangePage,
  upsertRecords,
  type Collection,
} from './recordQueries';
import { BYTES_PER_MIB, MAX_LOADED_BYTES } from './sizeLimits';
import { calculateTotals, shouldIncludeTotals, type StatsResponse } from './statsTotals';
import { SyncRateLimiterService } from './syncRateLimiter.service';

@Injectable()
export class SyncService {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly database: DatabaseService,
    private readonly rateLimiter: SyncRateLimiterService,
  ) {}

  async pullRecords(collection: Collection, cursor: number): Promise<StatsResponse> {
    this.rateLimiter.consumeRequest(collection.userId);
    const page = await readChangePage(this.database.orm, collection, cursor);
    if (!shouldIncludeTotals(collection.type, cursor)) return page;
    return { ...page, totals: await this.getTotals(collection.userId) };
  }

  async pushRecords(collection: Collection, pushedItems: unknown[]): Promise<PushResponse> {
    this.rateLimiter.consumeRequest(collection.userId);
    const items = pushedItems.map((item) => validateItem(collection.type, item));
    const ids = items.filter((item) => item.status === 'valid').map((item) => item.record.id);

    return this.database.runTransaction(async (transaction) => {
      // The lock commits a user's revisions in ascending order, so that a cursor never skips one.
      const user = await lockUser(transaction, collection.userId);
      const storedRecords = await findRecordsByIds(transaction, collection, ids);
      const { results, changedRecords, addedByteCount } = mergeBatch(collection.type, items, storedRecords, {
        now: Date.now(),
        freeByteCount: this.config.ACCOUNT_QUOTA_MIB * BYTES_PER_MIB - user.storedByteCount,
      });
      if (changedRecords.length > 0) {
        await upsertRecords(transaction, collection, changedRecords, user.revision);
        const revision = user.revision + changedRecords.length;
        const storedByteCount = user.storedByteCount + addedByteCount;
        await transaction.update(users).set({ revision, storedByteCount }).where(eq(users.id, user.id));
      }
      return { results };
    });
  }

  private async getTotals(userId: string): Promise<Stats | undefined> {
    const { orm } = this.database;
    const books: Collection = { userId, type: 'book' };
    const readingDays: Collection = { userId, type: 'readingDay' };
    for (const collection of [books, readingDays]) {
      if ((await countStoredBytes(orm, collection)) > MAX_LOADED_BYTES) return undefined;
    }
    const { settings } = await getUser(orm, userId);
    return calculateTotals(
      await listRecords(orm, books),
      await listRecords(orm, readingDays),
      settings.timezone,
    );
  }
}
