import { updateShelf, type Shelf } from '@glosa/domain';
import { updateRecord } from '@glosa/mobile/src/services/records/updateRecord';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { runStatement } from '../database/databaseAdministration';
import { createTestShelf } from '../test/recordFactories';
import { setSystemTime } from '../test/setSystemTime';
import { startTestServer, type TestServer } from '../test/startTestServer';
import { createSyncClient, type SyncClient } from '../test/syncClient';
import { startDevice, syncDevices } from './test/testDevice';

const MINUTE_MS = 60_000;
const REQUESTS_PER_MINUTE = 10;
/** Exactly two shelves. */
const QUOTA_BYTE_COUNT = 2 * JSON.stringify(createTestShelf()).length;

let server: TestServer;
let client: SyncClient;

beforeAll(async () => {
  server = await startTestServer({
    SYNC_REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE),
    ACCOUNT_QUOTA_MIB: String(QUOTA_BYTE_COUNT / 2 ** 20),
  });
  return server.close;
});

beforeEach(async () => {
  client = await createSyncClient(server);
});

async function pushShelves(...shelves: Shelf[]): Promise<string[]> {
  return (await client.pushRecords('/shelves', shelves)).map(({ status }) => status);
}

describe('the storage quota', () => {
  const shelf = createTestShelf();

  it('rejects only the items of a batch that exceed it', async () => {
    expect(await pushShelves(shelf, createTestShelf(), createTestShelf())).toEqual([
      'merged',
      'merged',
      'rejected',
    ]);
  });

  it.each([
    ['a repeated record', shelf, 'merged'],
    ['a smaller record', updateShelf(shelf, { name: 'Old' }, 2000), 'merged'],
    ['a larger record', updateShelf(shelf, { name: 'Old classics' }, 2000), 'rejected'],
    ['a new record', createTestShelf(), 'rejected'],
  ])('of a full account decides on %s', async (_description, pushedShelf, expectedStatus) => {
    await pushShelves(shelf, createTestShelf());

    expect(await pushShelves(pushedShelf)).toEqual([expectedStatus]);
  });

  it('counts the bytes that the database stores', async () => {
    await pushShelves(shelf, updateShelf(createTestShelf(), { name: 'a' }, 2000));
    await pushShelves(updateShelf(shelf, { name: 'b' }, 2000), updateShelf(shelf, { name: 'żż' }, 8e15));

    const rows = await runStatement(
      server.databaseUrl,
      `SELECT (stored_byte_count - (SELECT sum(byte_count) FROM records WHERE user_id = $1))::int AS difference
      FROM users WHERE id = $1`,
      [client.user.id],
    );

    expect(rows).toEqual([{ difference: 0 }]);
  });

  it('leaves a record that exceeds it on the device and in the queue', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => undefined);
    await pushShelves(createTestShelf(), createTestShelf());
    const device = await startDevice(server.url, client);
    await updateRecord(device.session, 'shelf', shelf);

    await syncDevices(device);

    expect(device.session.tables.shelf.getRecord(shelf.id)).toEqual(shelf);
    expect(device.engine.store.getState()).toMatchObject({ pendingCount: 1, rejectedCount: 1 });
  });
});

describe('an account that has reached the rate limit', () => {
  beforeEach(async () => {
    setSystemTime('2026-03-02T12:00:15Z');
    await Promise.all(Array.from({ length: REQUESTS_PER_MINUTE }, () => client.pullRecords('/books')));
  });

  it('gets 429 on another sync route', async () => {
    const { status, headers } = await server.sendRequest('GET', '/words', { token: client.token });

    expect([status, headers.get('Retry-After')]).toEqual([429, '45']);
  });

  it('does not limit another account', async () => {
    const { token } = await server.createAccount();

    expect((await server.sendRequest('GET', '/words', { token })).status).toBe(200);
  });

  it('delivers a refused change in the next minute', async () => {
    const device = await startDevice(server.url, client);
    await updateRecord(device.session, 'shelf', createTestShelf('Gothic'));
    await expect(syncDevices(device)).rejects.toMatchObject({ code: 'rate_limited' });

    setSystemTime(Date.now() + MINUTE_MS);
    await syncDevices(device);

    expect((await client.pullRecords('/shelves')).items).toMatchObject([{ name: 'Gothic' }]);
  });
});
