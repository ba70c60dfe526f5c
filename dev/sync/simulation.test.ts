import { countPagesTurned, RECORD_TYPES } from '@glosa/domain';
import { beforeAll, expect, it } from 'vitest';
import { setSystemTime } from '../test/setSystemTime';
import { startTestServer, type TestServer } from '../test/startTestServer';
import { getFieldKey, type ChangeLog } from './test/changeLog';
import { createRandom } from './test/createRandom';
import { Simulation } from './test/simulation';
import { startDevice, syncDevices, type TestDevice } from './test/testDevice';

const SEEDS = Array.from({ length: Number(process.env.SIMULATION_SEED_COUNT ?? 2) }, (_, index) => index + 1);
const ROUND_COUNT = 5;
const EVENTS_PER_ROUND = 60;
const HOUR_MS = 3_600_000;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

function listFields({ session }: TestDevice): Record<string, unknown> {
  const records = RECORD_TYPES.flatMap((type): { id: string }[] => session.tables[type].listRecords());
  return Object.fromEntries(
    records.flatMap((record) =>
      Object.entries(record).map(([field, value]) => [getFieldKey(record.id, field), value]),
    ),
  );
}

function expectTotals({ session: { tables } }: TestDevice, log: ChangeLog): void {
  const days = tables.readingDay.listRecords();
  const words = tables.word.listRecords();
  const createdRecords = [
    ...tables.book.listRecords(),
    ...tables.shelf.listRecords(),
    ...tables.bookmark.listRecords(),
    ...words,
  ];
  expect(new Set(createdRecords.map((record) => record.id))).toEqual(log.createdIds);
  expect(days.reduce((sum, day) => sum + countPagesTurned(day), 0)).toBe(log.pageTurnCount);
  expect(days.flatMap((day) => day.translatedWordKeys)).toHaveLength(log.translatedWords.size);
  expect(words.reduce((sum, word) => sum + word.reviewCount, 0)).toBe(log.knewItCount);
}

/** `listAllowedValues` selects the acceptable results among the values that devices wrote concurrently. */
async function runSimulation(
  seed: number,
  clockOffsetsMs: number[],
  listAllowedValues: (liveValues: unknown[]) => unknown[],
): Promise<void> {
  setSystemTime('2026-03-01T23:00:00');
  const account = await server.createAccount();
  const simulation = new Simulation(server.url, account, createRandom(seed));
  for (const clockOffsetMs of clockOffsetsMs) await simulation.addDevice(clockOffsetMs);

  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    for (let eventIndex = 0; eventIndex < EVENTS_PER_ROUND; eventIndex += 1)
      await simulation.runRandomEvent();
    const devices = await simulation.settleDevices();
    const newDevice = await startDevice(server.url, account);
    await syncDevices(newDevice);

    const fields = listFields(newDevice);
    for (const device of devices) {
      expect(listFields(device)).toEqual(fields);
      expect(device.session.syncQueue.countEntries()).toBe(0);
    }
    expectTotals(newDevice, simulation.log);
    for (const [key, liveValues] of simulation.log.liveValuesByField) {
      expect(listAllowedValues(liveValues), key).toContain(fields[key]);
    }
  }
}

it.each(SEEDS)('converges on the last write of each field when the clocks are correct (seed %d)', (seed) =>
  runSimulation(seed, [0, 0, 0], (liveValues) => liveValues.slice(-1)),
);

it.each(SEEDS)('converges on a value that no user replaced when the clocks are skewed (seed %d)', (seed) =>
  runSimulation(seed, [0, 26 * HOUR_MS, -3 * HOUR_MS], (liveValues) => liveValues),
);
