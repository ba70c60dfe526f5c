import { createTestReadingDay } from '@glosa/dev/test/recordFactories';
import { startTestServer, type TestServer } from '@glosa/dev/test/startTestServer';
import { createSyncClient, type SyncClient } from '@glosa/dev/test/syncClient';
import { shiftLocalDate, type ReadingDay } from '@glosa/domain';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';

/** Each device adds 41 bytes to the record. */
function createPageCounts(deviceCount: number): ReadingDay['pagesTurnedByDevice'] {
  return Object.fromEntries(Array.from({ length: deviceCount }, () => [randomUUID(), 1]));
}

describe('a collection of 9 records of about 1 MB', () => {
  let server: TestServer;
  let client: SyncClient;
  let smallDays: ReadingDay[];

  beforeAll(async () => {
    server = await startTestServer();
    client = await createSyncClient(server);
    smallDays = Array.from({ length: 9 }, (_, index) =>
      createTestReadingDay(client.user.id, shiftLocalDate('2026-01-01', index)),
    );
    const pagesTurnedByDevice = createPageCounts(25_000);
    for (const day of smallDays) await client.pushRecords('/stats', [{ ...day, pagesTurnedByDevice }]);
    return server.close;
  });

  it('ends a pull page before 4 MiB', async () => {
    const { items, cursor, hasMore } = await client.pullRecords('/stats', 1);

    expect({ itemCount: items.length, cursor, hasMore }).toEqual({ itemCount: 4, cursor: 5, hasMore: true });
  });

  it('omits totals', async () => {
    const { status, body } = await server.sendRequest('GET', '/stats', { token: client.token });

    expect(status).toBe(200);
    expect(body).not.toHaveProperty('totals');
  });

  it('answers 413 to a push that refers to all of them', async () => {
    const response = await server.sendRequest('PUT', '/stats', {
      token: client.token,
      body: { items: smallDays },
    });

    expect(response.status).toBe(413);
  });

  it('rejects a record over 1 MiB', async () => {
    const day = { ...createTestReadingDay(client.user.id), pagesTurnedByDevice: createPageCounts(26_000) };

    expect(await client.pushRecords('/stats', [day])).toEqual([
      { status: 'rejected', message: expect.stringContaining('record must be at most 1048576 bytes') },
    ]);
  });
});
