import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { Readable } from 'node:stream';
import type { QueryExecutor } from './database.service';

/** Bounds the memory of one download. */
const CHUNK_BYTE_COUNT = 512 * 1024;

/** Streams one row's `bytea` value with a query for each chunk, so that a slow client holds no connection. */
export function createColumnStream(
  executor: QueryExecutor,
  column: PgColumn,
  rowCondition: SQL,
  byteCount: number,
): Readable {
  async function* readChunks(): AsyncGenerator<Buffer> {
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
      const [row] = await executor
        .select({ chunk: sql<Buffer>`substr(${column}, ${offset + 1}, ${CHUNK_BYTE_COUNT})` })
        .from(column.table)
        .where(rowCondition);
      if (!row)
        throw new Error(`The row was deleted while column ${column.name} was read at offset ${offset}`);
      yield row.chunk;
    }
  }
  return Readable.from(readChunks(), { objectMode: false });
}
