import {
  COLLECTION_PATHS,
  pullResponseSchema,
  pushResponseSchema,
  settingsSchema,
  type CollectionType,
  type PullResponse,
  type PushResult,
  type RecordType,
} from '@glosa/domain';
import type { ApiClient } from '../api/apiClient';

/** A page or a batch can hold 4 MB, which takes longer than the default timeout on a mobile network. */
const TRANSFER_TIMEOUT_MS = 60_000;

export function fetchChangePage(api: ApiClient, type: CollectionType, cursor: number): Promise<PullResponse> {
  const path = `${COLLECTION_PATHS[type]}?cursor=${cursor}`;
  return api.requestJson({ method: 'GET', path, timeoutMs: TRANSFER_TIMEOUT_MS }, pullResponseSchema);
}

/** Returns one result for each of `records`, in their order. */
export async function sendRecords(
  api: ApiClient,
  type: RecordType,
  records: unknown[],
): Promise<PushResult[]> {
  if (type === 'settings') {
    const record = await api.requestJson(
      { method: 'PUT', path: '/account', body: records[0] },
      settingsSchema,
    );
    return [{ status: 'merged', record }];
  }
  const { results } = await api.requestJson(
    { method: 'PUT', path: COLLECTION_PATHS[type], body: { items: records }, timeoutMs: TRANSFER_TIMEOUT_MS },
    pushResponseSchema,
  );
  return results;
}
