import { COLLECTION_PATHS, pushResponseSchema, type CollectionType, type RecordsByType } from '@glosa/domain';
import { splitIntoBatches } from '@glosa/mobile/src/services/sync/splitIntoBatches';
import type { ApiClient } from './apiClient';

/** Pushes any number of `records` for the user of `token`, and rejects if the API refuses one. */
export async function seedRecords<Type extends CollectionType>(
  api: ApiClient,
  token: string,
  type: Type,
  records: RecordsByType[Type][],
): Promise<void> {
  for (const items of splitIntoBatches(records)) {
    const { body } = await api.sendRequest('PUT', COLLECTION_PATHS[type], { token, body: { items } });
    const rejection = pushResponseSchema.parse(body).results.find((result) => result.status === 'rejected');
    if (rejection) throw new Error(`The API rejected a ${type} record: ${rejection.message}`);
  }
}
