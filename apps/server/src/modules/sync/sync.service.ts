import type { PushResponse, Stats } from '@glosa/domain';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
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
import { MAX_LOADED_BYTES } from './sizeLimits';
import { calculateTotals, shouldIncludeTotals, type StatsResponse } from './statsTotals';

@Injectable()
export class SyncService {
  constructor(private readonly database: DatabaseService) {}

  async pullRecords(collection: Collection, cursor: number): Promise<StatsResponse> {
    const page = await readChangePage(this.database.orm, collection, cursor);
    if (!shouldIncludeTotals(collection.type, cursor)) return page;
    return { ...page, totals: await this.getTotals(collection.userId) };
  }

  pushRecords(collection: Collection, pushedItems: unknown[]): Promise<PushResponse> {
    const items = pushedItems.map((item) => validateItem(collection.type, item));
    const ids = items.filter((item) => item.status === 'valid').map((item) => item.record.id);

    return this.database.runTransaction(async (transaction) => {
      // The lock commits a user's revisions in ascending order, so that a cursor never skips one.
      const user = await lockUser(transaction, collection.userId);
      const storedRecords = await findRecordsByIds(transaction, collection, ids);
      const { results, changedRecords } = mergeBatch(collection.type, items, storedRecords, Date.now());
      if (changedRecords.length > 0) {
        await upsertRecords(transaction, collection, changedRecords, user.revision);
        const revision = user.revision + changedRecords.length;
        await transaction.update(users).set({ revision }).where(eq(users.id, user.id));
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
