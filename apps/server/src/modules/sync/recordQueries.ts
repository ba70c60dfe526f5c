import { PULL_PAGE_SIZE, type CollectionType, type PullResponse } from '@glosa/domain';
import { and, eq, gt, lte, sql, sum, type SQL } from 'drizzle-orm';
import { ApiError } from '../../common/apiError';
import type { QueryExecutor } from '../../database/database.service';
import { records } from '../../database/schema';
import type { CollectionRecord } from './pushBatch';

const MAX_PULL_PAGE_BYTES = 4 * 1024 * 1024;
/** The most data that one request reads from a collection, which bounds its memory. */
export const MAX_LOADED_BYTES = 32 * 1024 * 1024;

/** One user's records of one type. Every query is confined to one. */
export interface Collection {
  userId: string;
  type: CollectionType;
}

function matchCollection({ userId, type }: Collection, ...conditions: SQL[]): SQL | undefined {
  return and(eq(records.userId, userId), eq(records.type, type), ...conditions);
}

export async function listRecords(
  executor: QueryExecutor,
  collection: Collection,
  ...conditions: SQL[]
): Promise<CollectionRecord[]> {
  const rows = await executor
    .select({ data: records.data })
    .from(records)
    .where(matchCollection(collection, ...conditions))
    .orderBy(records.revision);
  return rows.map((row) => row.data);
}

export async function countStoredBytes(
  executor: QueryExecutor,
  collection: Collection,
  ...conditions: SQL[]
): Promise<number> {
  const [total] = await executor
    .select({ byteCount: sum(records.byteCount) })
    .from(records)
    .where(matchCollection(collection, ...conditions));
  return Number(total?.byteCount ?? 0);
}

export async function findRecordsByIds(
  executor: QueryExecutor,
  collection: Collection,
  ids: string[],
): Promise<CollectionRecord[]> {
  const hasListedId = sql`${records.id} = ANY(${sql.param(ids)})`;
  const byteCount = await countStoredBytes(executor, collection, hasListedId);
  if (byteCount === 0) return [];
  if (byteCount > MAX_LOADED_BYTES) {
    throw new ApiError(
      'payload_too_large',
      `items must refer to at most ${MAX_LOADED_BYTES} stored bytes, received ${byteCount}`,
    );
  }
  return listRecords(executor, collection, hasListedId);
}

export async function readChangePage(
  executor: QueryExecutor,
  collection: Collection,
  cursor: number,
): Promise<PullResponse> {
  const isAfterCursor = gt(records.revision, cursor);
  const changes = await executor
    .select({ revision: records.revision, byteCount: records.byteCount })
    .from(records)
    .where(matchCollection(collection, isAfterCursor))
    .orderBy(records.revision)
    .limit(PULL_PAGE_SIZE + 1);
  if (changes.length === 0) return { items: [], cursor, hasMore: false };

  let nextCursor = cursor;
  let pageByteCount = 0;
  for (const { revision, byteCount } of changes.slice(0, PULL_PAGE_SIZE)) {
    pageByteCount += byteCount;
    if (pageByteCount > MAX_PULL_PAGE_BYTES) break;
    nextCursor = revision;
  }
  // A record that changes between the two queries gets a revision after `nextCursor`, so a later pull has it.
  const items = await listRecords(executor, collection, isAfterCursor, lte(records.revision, nextCursor));
  return { items, cursor: nextCursor, hasMore: items.length < changes.length };
}

/** Gives the records the revisions that follow `lastRevision`. */
export async function upsertRecords(
  transaction: QueryExecutor,
  collection: Collection,
  changedRecords: CollectionRecord[],
  lastRevision: number,
): Promise<void> {
  await transaction
    .insert(records)
    .values(
      changedRecords.map((data, index) => ({
        ...collection,
        id: data.id,
        revision: lastRevision + index + 1,
        data,
      })),
    )
    .onConflictDoUpdate({
      target: [records.id, records.userId, records.type],
      set: { revision: sql`excluded.revision`, data: sql`excluded.data` },
    });
}
