import {
  mergePushedRecord,
  RECORD_DEFINITIONS,
  type CollectionType,
  type PushResult,
  type RecordsByType,
} from '@glosa/domain';
import { isDeepStrictEqual } from 'node:util';
import { formatIssues } from '../../common/formatIssues';
import { BatchTooLargeError, MAX_LOADED_BYTES, MAX_RECORD_BYTES } from './sizeLimits';

export type CollectionRecord = RecordsByType[CollectionType];

interface ValidItem {
  status: 'valid';
  record: CollectionRecord;
  byteCount: number;
}
export type ValidatedItem = ValidItem | { status: 'rejected'; message: string };

export interface MergedBatch {
  results: PushResult[];
  /** The records that differ from their stored version, one for each id. */
  changedRecords: CollectionRecord[];
  /** By how much `changedRecords` are larger than their stored versions. It can be negative. */
  addedByteCount: number;
}

/** Equals the `byteCount` column of the stored record. */
function countRecordBytes(record: CollectionRecord | undefined): number {
  return record ? Buffer.byteLength(JSON.stringify(record)) : 0;
}

export function validateItem(type: CollectionType, item: unknown): ValidatedItem {
  const result = RECORD_DEFINITIONS[type].schema.safeParse(item);
  if (!result.success) return { status: 'rejected', message: formatIssues(result.error.issues) };

  const byteCount = countRecordBytes(result.data);
  if (byteCount > MAX_RECORD_BYTES) {
    return {
      status: 'rejected',
      message: `record must be at most ${MAX_RECORD_BYTES} bytes, received ${byteCount}`,
    };
  }
  return { status: 'valid', record: result.data, byteCount };
}

function mergeItem(
  type: CollectionType,
  storedRecord: CollectionRecord | undefined,
  item: ValidItem,
  now: number,
): ValidatedItem {
  const record = mergePushedRecord(type, storedRecord, item.record, now);
  // The union of two valid records can exceed a limit, and then no device could parse it.
  return storedRecord ? validateItem(type, record) : { ...item, record, byteCount: countRecordBytes(record) };
}

/** Rejects each item whose growth exceeds what the items before it have left of `freeByteCount`. */
export function mergeBatch(
  type: CollectionType,
  items: ValidatedItem[],
  storedRecords: CollectionRecord[],
  { now, freeByteCount }: { now: number; freeByteCount: number },
): MergedBatch {
  const storedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
  const changedRecordsById = new Map<string, CollectionRecord>();
  let mergedByteCount = 0;
  let addedByteCount = 0;

  const results = items.map((item): PushResult => {
    if (item.status === 'rejected') return item;
    const { id } = item.record;
    const currentRecord = changedRecordsById.get(id) ?? storedRecordsById.get(id);
    const merged = mergeItem(type, currentRecord, item, now);
    if (merged.status === 'rejected') return merged;
    mergedByteCount += merged.byteCount;
    if (mergedByteCount > MAX_LOADED_BYTES) throw new BatchTooLargeError();
    if (!isDeepStrictEqual(merged.record, currentRecord)) {
      const growthByteCount = merged.byteCount - countRecordBytes(currentRecord);
      if (growthByteCount > Math.max(freeByteCount - addedByteCount, 0)) {
        return {
          status: 'rejected',
          message: `${growthByteCount} more bytes would exceed the account's quota`,
        };
      }
      addedByteCount += growthByteCount;
      changedRecordsById.set(id, merged.record);
    }
    return { status: 'merged', record: merged.record };
  });
  return { results, changedRecords: [...changedRecordsById.values()], addedByteCount };
}
