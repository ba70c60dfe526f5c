import type { LanguagePair, OfflineDictionary } from '@glosa/domain';
import { and, eq, lt, ne, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.service';
import { offlineDictionaries as table } from '../../database/schema';
import type { BuiltDictionary } from './buildDictionary';

/** Returns the built dictionaries of `version`: all of them, or only that of `pair`. */
export function selectDictionaries(
  executor: QueryExecutor,
  version: string,
  pair?: LanguagePair,
): Promise<OfflineDictionary[]> {
  const { source, target, byteCount, sha256, downloadByteCount } = table;
  return executor
    .select({ source, target, version: table.version, byteCount, sha256, downloadByteCount })
    .from(table)
    .where(and(eq(table.version, version), pair && and(eq(source, pair.source), eq(target, pair.target))))
    .orderBy(source, target);
}

export async function insertDictionary(
  executor: QueryExecutor,
  { dictionary, gzipContent }: BuiltDictionary,
): Promise<void> {
  await executor.insert(table).values({ ...dictionary, gzipContent });
}

/** Keeps recent rows, because two versions are served during a rolling restart. */
export async function deleteOutdatedDictionaries(
  executor: QueryExecutor,
  currentVersion: string,
): Promise<void> {
  await executor
    .delete(table)
    .where(and(ne(table.version, currentVersion), lt(table.createdAt, sql`now() - interval '1 day'`)));
}
