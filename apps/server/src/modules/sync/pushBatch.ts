import {
  mergePushedRecord,
  RECORD_DEFINITIONS,
  type CollectionType,
  type PushResult,
  type RecordsByType,
} from '@glosa/domain';
import { isDeepStrictEqual } from 'node:util';
import { formatIssues } from '../../common/formatIssues';

export const MAX_RECORD_BYTES = 1024 * 1024;

export type CollectionRecord = RecordsByType[CollectionType];
export type ValidatedItem =
  { status: 'valid'; record: CollectionRecord } | { status: 'rejected'; message: string };

export interface MergedBatch {
  results: PushResult[];
  /** The records that differ from their stored version, one for each id. */
  changedRecords: CollectionRecord[];
}

export function validateItem(type: CollectionType, item: unknown): ValidatedItem {
  const result = RECORD_DEFINITIONS[type].schema.safeParse(item);
  if (!result.success) return { status: 'rejected', message: formatIssues(result.error.issues) };

  const byteCount = Buffer.byteLength(JSON.stringify(result.data));
  if (byteCount > MAX_RECORD_BYTES) {
    return {
      status: 'rejected',
      message: `record must be at most ${MAX_RECORD_BYTES} bytes, received ${byteCount}`,
    };
  }
  return { status: 'valid', record: result.data };
}

export function mergeBatch(
  type: CollectionType,
  items: ValidatedItem[],
  storedRecords: CollectionRecord[],
  now: number,
): MergedBatch {
  const storedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
  const changedRecordsById = new Map<string, CollectionRecord>();

  const results = items.map((item): PushResult => {
    if (item.status === 'rejected') return item;
    const { id } = item.record;
    const currentRecord = changedRecordsById.get(id) ?? storedRecordsById.get(id);
    // The union of two valid records can exceed a limit, and no device could parse it.
    const merged = validateItem(type, mergePushedRecord(type, currentRecord, item.record, now));
    if (merged.status === 'rejected') return merged;
    if (!isDeepStrictEqual(merged.record, currentRecord)) changedRecordsById.set(id, merged.record);
    return { status: 'merged', record: merged.record };
  });
  return { results, changedRecords: [...changedRecordsById.values()] };
}
