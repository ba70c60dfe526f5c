import {
  pullResponseSchema,
  pushResponseSchema,
  type PullResponse,
  type PushResult,
  type SignUpRequest,
} from '@glosa/domain';
import type { ApiClient, TestAccount } from './apiClient';

export interface SyncClient extends TestAccount {
  pushRecords: (path: string, items: unknown[]) => Promise<PushResult[]>;
  pullRecords: (path: string, cursor?: number) => Promise<PullResponse>;
}

/** Signs up a user and returns the sync requests of that user. */
export async function createSyncClient(api: ApiClient, fields?: Partial<SignUpRequest>): Promise<SyncClient> {
  const account = await api.createAccount(fields);
  const { token } = account;
  return {
    ...account,
    async pushRecords(path, items) {
      const { body } = await api.sendRequest('PUT', path, { token, body: { items } });
      return pushResponseSchema.parse(body).results;
    },
    async pullRecords(path, cursor) {
      const query = cursor === undefined ? '' : `?cursor=${cursor}`;
      const { body } = await api.sendRequest('GET', path + query, { token });
      return pullResponseSchema.parse(body);
    },
  };
}
