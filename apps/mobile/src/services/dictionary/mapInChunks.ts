import { yieldThread } from '@glosa/book-parser';

const CHUNK_SIZE = 500;

/** Calls `mapChunk` on consecutive slices of `items`, and yields the thread between them. */
export async function mapInChunks<Item, Result>(
  items: Item[],
  mapChunk: (chunk: Item[]) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    if (start > 0) await yieldThread();
    results.push(mapChunk(items.slice(start, start + CHUNK_SIZE)));
  }
  return results;
}
