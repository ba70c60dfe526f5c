import { PULL_PAGE_SIZE, type CollectionType, type PullResponse } from '@glosa/domain';
import { and, eq, gt, lte, sql, sum, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.service';
import { records } from '../../database/schema';
import type { CollectionRecord } from './pushBatch';
import { BatchTooLargeError, MAX_LOADED_BYTES, MAX_PULL_PAGE_BYTES } from './sizeLimits';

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

export async function countStoredBytes(executor: QueryExecutor, collection: Collection): Promise<number> {
  const [total] = await executor
    .select({ byteCount: sum(records.byteCount) })
    .from(records)
    .where(matchCollection(collection));
  return Number(total?.byteCount ?? 0);
}

export async function findRecordsByIds(
  executor: QueryExecutor,
  collection: Collection,
  ids: string[],
): Promise<CollectionRecord[]> {
  // `LATERAL` with `IS TRUE` forces one primary key look-up for each id. Given a plain condition, the
  // planner scans the whole collection of any user who is missing from its statistics.
  const { rows } = await executor.execute<{ data: CollectionRecord | null }>(sql`
    SELECT CASE WHEN sum(byte_count) OVER () <= ${MAX_LOADED_BYTES} THEN data END AS data
    FROM unnest(${sql.param(ids)}::text[]) AS pushed (id), LATERAL (
      SELECT data, byte_count FROM ${records}
      WHERE ${records.id} = pushed.id AND ${matchCollection(collection)} IS TRUE
      LIMIT 1
    ) AS stored`);
  return rows.map(({ data }) => {
    if (data === null) throw new BatchTooLargeError();
    return data;
  });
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
  // Two array parameters cost far less to build and parse than five parameters for each row.
  const ids = sql.param(changedRecords.map((record) => record.id));
  const documents = sql.param(changedRecords.map((record) => JSON.stringify(record)));
  await transaction.execute(sql`
    INSERT INTO ${records} (user_id, type, id, revision, data)
    SELECT ${collection.userId}, ${collection.type}, id, ${lastRevision} + ordinality, data
    FROM unnest(${ids}::text[], ${documents}::json[]) WITH ORDINALITY AS changed (id, data)
    ON CONFLICT (id, user_id, type) DO UPDATE SET revision = excluded.revision, data = excluded.data`);
}
