import {
  COLLECTION_PATHS,
  PULL_PAGE_SIZE,
  pullQuerySchema,
  pushRequestSchema,
  type CollectionType,
  type PushResponse,
} from '@glosa/domain';
import { parseRequest } from '@glosa/server/common/parseRequest';
import { mergeBatch, validateItem, type CollectionRecord } from '@glosa/server/modules/sync/pushBatch';
import {
  calculateTotals,
  shouldIncludeTotals,
  type StatsResponse,
} from '@glosa/server/modules/sync/statsTotals';
import type { FastifyInstance } from 'fastify';
import { authenticateRequest, type AccountStore, type FakeAccount } from './accountStore';

function listRecords(account: FakeAccount, type: CollectionType): CollectionRecord[] {
  return account.records.filter((record) => record.type === type).map((record) => record.data);
}

function pullRecords(account: FakeAccount, type: CollectionType, cursor: number): StatsResponse {
  const changes = account.records.filter((record) => record.type === type && record.revision > cursor);
  const pageRecords = changes.slice(0, PULL_PAGE_SIZE);
  const page = {
    items: pageRecords.map((record) => record.data),
    cursor: pageRecords.at(-1)?.revision ?? cursor,
    hasMore: changes.length > PULL_PAGE_SIZE,
  };
  if (!shouldIncludeTotals(type, cursor)) return page;
  const books = listRecords(account, 'book');
  return { ...page, totals: calculateTotals(books, listRecords(account, type), account.settings.timezone) };
}

function pushRecords(account: FakeAccount, type: CollectionType, pushedItems: unknown[]): PushResponse {
  const items = pushedItems.map((item) => validateItem(type, item));
  const { results, changedRecords } = mergeBatch(type, items, listRecords(account, type), {
    now: Date.now(),
    freeByteCount: Infinity,
  });
  const changedIds = new Set(changedRecords.map((record) => record.id));
  const lastRevision = account.records.at(-1)?.revision ?? 0;
  account.records = [
    ...account.records.filter((record) => record.type !== type || !changedIds.has(record.data.id)),
    ...changedRecords.map((data, index) => ({ type, revision: lastRevision + index + 1, data })),
  ];
  return { results };
}

export function registerSyncRoutes(app: FastifyInstance, accounts: AccountStore, type: CollectionType): void {
  app.get(COLLECTION_PATHS[type], (request, reply) => {
    const { account } = authenticateRequest(accounts, request);
    reply.send(pullRecords(account, type, parseRequest(pullQuerySchema, request.query).cursor));
  });

  app.put(COLLECTION_PATHS[type], (request, reply) => {
    const { account } = authenticateRequest(accounts, request);
    reply.send(pushRecords(account, type, parseRequest(pushRequestSchema, request.body).items));
  });
}
