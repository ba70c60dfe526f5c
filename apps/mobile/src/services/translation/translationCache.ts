import { translateResponseSchema, type TranslateRequest, type TranslateResponse } from '@glosa/domain';
import { z } from 'zod';
import { logError } from '../logError';
import type { UserSession } from '../session/userSession';
import { getUserKeyPrefix } from '../storageKeys';

export const CACHE_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
/** AsyncStorage holds 6 MB on Android, for the sync queue and the caches of all users of the device. */
export const MAX_CACHE_BYTE_COUNT = 1_500_000;

/** A null `value` records that the text has no entry. */
const cacheEntrySchema = z.object({ value: translateResponseSchema.nullable(), fetchedAt: z.number() });
export type CacheEntry = z.infer<typeof cacheEntrySchema>;

/** The cache key and byte count of each entry, the oldest first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));
type CacheIndex = Map<string, number>;

/** Resolves after the session's last write, so that writes run one at a time. Null makes the next one reload it. */
const indexesBySession = new WeakMap<UserSession, Promise<CacheIndex | null>>();

function createCacheKey({ source, target, text }: TranslateRequest): string {
  return `${source}|${target}|${text}`;
}

function getStorageKey({ user }: UserSession, name: string): string {
  return `${getUserKeyPrefix(user.id)}translations.${name}`;
}

/** A value that is unreadable or has another format counts as missing, because it can be fetched again. */
async function readValue<Value>(
  session: UserSession,
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    const json = await session.dependencies.keyValueStorage.getItem(getStorageKey(session, name));
    return json === null ? undefined : schema.safeParse(JSON.parse(json)).data;
  } catch (error) {
    logError(error);
    return undefined;
  }
}

/** Without an index the entries' size is unknown, so they are removed. */
async function loadIndex(session: UserSession): Promise<CacheIndex> {
  const { keyValueStorage } = session.dependencies;
  const storedIndex = await readValue(session, 'index', indexSchema);
  if (!storedIndex) {
    const entryKeys = (await keyValueStorage.getAllKeys()).filter((key) =>
      key.startsWith(getStorageKey(session, '')),
    );
    if (entryKeys.length > 0) await keyValueStorage.multiRemove(entryKeys);
  }
  return new Map(storedIndex);
}

/** Removes the oldest keys from `index` until it is within the size limit, and returns them. */
function evictOldestKeys(index: CacheIndex): string[] {
  let totalByteCount = [...index.values()].reduce((sum, byteCount) => sum + byteCount, 0);
  const evictedKeys: string[] = [];
  for (const [cacheKey, byteCount] of index) {
    if (totalByteCount <= MAX_CACHE_BYTE_COUNT) break;
    totalByteCount -= byteCount;
    index.delete(cacheKey);
    evictedKeys.push(cacheKey);
  }
  return evictedKeys;
}

async function writeEntry(
  session: UserSession,
  index: CacheIndex,
  cacheKey: string,
  entry: CacheEntry,
): Promise<void> {
  const { keyValueStorage } = session.dependencies;
  const storageKey = getStorageKey(session, cacheKey);
  const json = JSON.stringify(entry);
  index.delete(cacheKey);
  index.set(cacheKey, new TextEncoder().encode(storageKey + json).length);
  const evictedKeys = evictOldestKeys(index).map((key) => getStorageKey(session, key));
  if (evictedKeys.length > 0) await keyValueStorage.multiRemove(evictedKeys);
  // The index is stored first, so that a process killed in between leaves no entry that it does not count.
  await keyValueStorage.setItem(getStorageKey(session, 'index'), JSON.stringify([...index]));
  await keyValueStorage.setItem(storageKey, json);
}

/** Returns null when there is no entry from the last 30 days. `request.text` is a look-up key. */
export async function readCacheEntry(
  session: UserSession,
  request: TranslateRequest,
): Promise<CacheEntry | null> {
  await indexesBySession.get(session);
  const entry = await readValue(session, createCacheKey(request), cacheEntrySchema);
  return entry && session.dependencies.getCurrentTime() - entry.fetchedAt < CACHE_LIFETIME_MS ? entry : null;
}

/** Stores `value` in the background. A failed write is logged. */
export function queueCacheWrite(
  session: UserSession,
  request: TranslateRequest,
  value: TranslateResponse | null,
): void {
  const entry = { value, fetchedAt: session.dependencies.getCurrentTime() };

  async function writeAfter(
    previousWrite: Promise<CacheIndex | null> | undefined,
  ): Promise<CacheIndex | null> {
    try {
      const index = (await previousWrite) ?? (await loadIndex(session));
      if (!session.signal.aborted) await writeEntry(session, index, createCacheKey(request), entry);
      return index;
    } catch (error) {
      logError(error);
      return null;
    }
  }
  indexesBySession.set(session, writeAfter(indexesBySession.get(session)));
}
