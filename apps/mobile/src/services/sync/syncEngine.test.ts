import { pushRequestSchema } from '@glosa/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTestDependencies, createTestSession, TEST_CREDENTIALS } from '../../../test/testDependencies';
import { recordPageTurn } from '../stats/recordActivity';
import { createSyncEngine } from './syncEngine';

// These tests cover when the engine runs. Those in dev/sync cover what it exchanges with the real API.

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function createResponseBody({ method, body }: RequestInit): unknown {
  if (method === 'POST') return { ...TEST_CREDENTIALS, serverTime: Date.now() };
  if (method === 'GET') return { items: [], cursor: 0, hasMore: false };
  const { items } = pushRequestSchema.parse(JSON.parse(String(body)));
  return { results: items.map((record) => ({ status: 'merged', record })) };
}

/** Returns after the first sync has ended. */
async function startEngine({ isOnline }: { isOnline: boolean }) {
  const network = { isOnline, reconnectListeners: new Set<() => void>() };
  const requests: { route: string; time: number }[] = [];
  const session = await createTestSession(
    createTestDependencies({
      async fetch(url, init) {
        requests.push({ route: `${init.method} ${new URL(url).pathname}`, time: Date.now() });
        if (!network.isOnline) throw new TypeError('Network request failed');
        return Response.json(createResponseBody(init));
      },
      subscribeToReconnect(listener) {
        network.reconnectListeners.add(listener);
        return () => void network.reconnectListeners.delete(listener);
      },
    }),
  );
  const engine = createSyncEngine(session);
  const stopAutomaticSync = engine.startAutomaticSync();
  await engine.requestSync();
  requests.length = 0;
  return { session, engine, network, requests, stopAutomaticSync };
}

it('sends a run of page turns in one push and pulls nothing', async () => {
  const { session, requests } = await startEngine({ isOnline: true });

  for (let turnIndex = 0; turnIndex < 3; turnIndex += 1) {
    await recordPageTurn(session);
    await vi.advanceTimersByTimeAsync(500);
  }
  await vi.advanceTimersByTimeAsync(60_000);

  expect(requests).toEqual([{ route: 'PUT /stats', time: 2000 }]);
});

it('does not scan the dictionary after a page turn', async () => {
  const { session } = await startEngine({ isOnline: true });
  const listWords = vi.spyOn(session.tables.word, 'listRecords');

  await recordPageTurn(session);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(listWords).not.toHaveBeenCalled();
});

it('doubles the retry delay up to five minutes', async () => {
  const { requests } = await startEngine({ isOnline: false });

  await vi.advanceTimersByTimeAsync(1_200_000);

  expect(requests.map(({ time }) => time / 1000)).toEqual([2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

it('reports the failure and the pending changes while offline', async () => {
  const { session, engine } = await startEngine({ isOnline: false });

  await recordPageTurn(session);

  expect(engine.store.getState()).toMatchObject({
    failure: { error: { code: 'unreachable' } },
    pendingCount: 1,
  });
});

it('syncs on reconnect without waiting for the retry', async () => {
  const { session, engine, network } = await startEngine({ isOnline: false });
  await recordPageTurn(session);

  network.isOnline = true;
  network.reconnectListeners.forEach((listener) => listener());
  await vi.advanceTimersByTimeAsync(1);

  expect(engine.store.getState()).toMatchObject({ failure: null, pendingCount: 0 });
});

it('sends no request after it is stopped', async () => {
  const { session, requests, stopAutomaticSync } = await startEngine({ isOnline: false });

  stopAutomaticSync();
  await recordPageTurn(session);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(requests).toEqual([]);
});
