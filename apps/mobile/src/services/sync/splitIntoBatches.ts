import { MAX_PUSH_BODY_BYTES, MAX_PUSH_RECORD_COUNT } from '@glosa/domain';

const ENVELOPE_BYTES = JSON.stringify({ items: [] }).length;
const SEPARATOR_BYTES = 1;

/** Splits `records` by the API's limits for one push. A record that exceeds the byte limit is a batch of its own. */
export function* splitIntoBatches<Item>(records: Item[]): Generator<Item[]> {
  const encoder = new TextEncoder();
  let batch: Item[] = [];
  let batchBytes = ENVELOPE_BYTES;
  for (const record of records) {
    const recordBytes = encoder.encode(JSON.stringify(record)).length + SEPARATOR_BYTES;
    const isFull = batch.length === MAX_PUSH_RECORD_COUNT || batchBytes + recordBytes > MAX_PUSH_BODY_BYTES;
    if (isFull && batch.length > 0) {
      yield batch;
      batch = [];
      batchBytes = ENVELOPE_BYTES;
    }
    batch.push(record);
    batchBytes += recordBytes;
  }
  if (batch.length > 0) yield batch;
}
