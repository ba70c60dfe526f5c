import {
  RECORD_DEFINITIONS,
  RECORD_TYPES,
  type PushResult,
  type RecordsByType,
  type RecordType,
} from '@glosa/domain';
import type { ApiClient } from '../api/apiClient';
import { ApiError, isApiError } from '../api/ApiError';
import { logError } from '../logError';
import type { UserSession } from '../session/userSession';
import { adoptRecords } from './adoptRecords';
import { splitIntoBatches } from './splitIntoBatches';
import { sendRecords } from './syncRequests';

/** Record versions that the server refused. They stay in the queue, and an edit makes a new version. */
export type RejectedRecords = WeakSet<object>;

/** Halves a batch that is refused as a whole, as by a proxy with a lower body limit, down to single records. */
async function sendBatch(api: ApiClient, type: RecordType, batch: unknown[]): Promise<PushResult[]> {
  try {
    return await sendRecords(api, type, batch);
  } catch (error) {
    if (!isApiError(error, 'payload_too_large') && !isApiError(error, 'invalid_request')) throw error;
    if (batch.length === 1) return [{ status: 'rejected', message: String(error) }];
    const middleIndex = Math.ceil(batch.length / 2);
    return [
      ...(await sendBatch(api, type, batch.slice(0, middleIndex))),
      ...(await sendBatch(api, type, batch.slice(middleIndex))),
    ];
  }
}

async function pushBatch<Type extends RecordType>(
  session: UserSession,
  type: Type,
  batch: RecordsByType[Type][],
  rejectedRecords: RejectedRecords,
): Promise<void> {
  function isCurrentVersion(record: RecordsByType[Type]): boolean {
    return session.tables[type].getRecord(record.id) === record;
  }

  const results = await sendBatch(session.api, type, batch);
  const mergedRecords: RecordsByType[Type][] = [];
  for (const [index, record] of batch.entries()) {
    const result = results[index];
    if (result?.status !== 'merged') {
      rejectedRecords.add(record);
      logError(new ApiError('invalid_request', `${type} ${record.id} was rejected: ${result?.message}`));
    } else if (isCurrentVersion(record)) {
      mergedRecords.push(RECORD_DEFINITIONS[type].schema.parse(result.record));
    }
  }
  await adoptRecords(session, type, mergedRecords);
  // The user can edit a record during the request or during the write above. Its entry then stays.
  const confirmedIds = mergedRecords.filter(isCurrentVersion).map((record) => record.id);
  await session.syncQueue.removeEntries(type, confirmedIds);
}

async function listPendingRecords<Type extends RecordType>(
  { tables, syncQueue }: UserSession,
  type: Type,
): Promise<RecordsByType[Type][]> {
  const table = tables[type];
  if (syncQueue.listIds(type).length === 0) return [];
  await table.loadRecords();
  // A process killed between the two writes of `updateRecord` leaves an entry without a record.
  const orphanIds = syncQueue.listIds(type).filter((id) => !table.getRecord(id));
  await syncQueue.removeEntries(type, orphanIds);
  return syncQueue.listIds(type).flatMap((id) => table.getRecord(id) ?? []);
}

/**
 * The server clamps a future timestamp to the time of arrival, so a push that is repeated with one would overwrite
 * what another device has changed in between. Storing the clamped records makes every repetition the same.
 */
async function clampRecords<Type extends RecordType>(
  { tables }: UserSession,
  type: Type,
  records: RecordsByType[Type][],
  maxTimestamp: number | null,
): Promise<RecordsByType[Type][]> {
  if (maxTimestamp === null || records.length === 0) return records;
  const clampedRecords = records
    .flatMap(({ id }) => tables[type].getRecord(id) ?? [])
    .map((record) => RECORD_DEFINITIONS[type].clamp(record, maxTimestamp));
  await tables[type].putRecords(clampedRecords);
  return clampedRecords;
}

/**
 * Uploads the queued records, except `rejectedRecords`, and returns how many queued records are rejected.
 * `maxTimestamp` is the server's time when the device's clock is ahead of it.
 */
export async function pushChanges(
  session: UserSession,
  rejectedRecords: RejectedRecords,
  maxTimestamp: number | null,
): Promise<number> {
  let rejectedCount = 0;
  for (const type of RECORD_TYPES) {
    const pendingRecords = await listPendingRecords(session, type);
    const sendableRecords = pendingRecords.filter((record) => !rejectedRecords.has(record));
    rejectedCount += pendingRecords.length - sendableRecords.length;
    for (const batch of splitIntoBatches(await clampRecords(session, type, sendableRecords, maxTimestamp))) {
      await pushBatch(session, type, batch, rejectedRecords);
      rejectedCount += batch.filter((record) => rejectedRecords.has(record)).length;
    }
  }
  return rejectedCount;
}
