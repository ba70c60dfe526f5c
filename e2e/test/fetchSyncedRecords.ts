import type { TestAccount } from '@glosa/dev/test/apiClient';
import { COLLECTION_PATHS, pullResponseSchema, type CollectionType } from '@glosa/domain';
import type { AppDriver } from './appDriver';

export async function fetchSyncedRecords(
  { api }: AppDriver,
  { token }: TestAccount,
  type: CollectionType,
): Promise<unknown[]> {
  const { body } = await api.sendRequest('GET', COLLECTION_PATHS[type], { token });
  return pullResponseSchema.parse(body).items;
}
