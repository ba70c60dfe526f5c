import { createServerDependencies } from '@glosa/dev/test/createServerDependencies';
import type { LanguagePair } from '@glosa/domain';
import { createNounSource } from '@glosa/translator/test/createNounSource';
import { Logger } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { EventEmitter, once } from 'node:events';
import { afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { openDatabase, type DatabaseService } from '../../database/database.service';
import { offlineDictionaries } from '../../database/schema';
import { buildDictionary } from './buildDictionary';
import { BUILD_RETRY_DELAY_MS, BuildQueue, type DictionaryBuilder } from './buildQueue';
import { selectDictionaries } from './dictionaryQueries';

const POLISH_PAIR: LanguagePair = { source: 'en', target: 'pl' };
const CZECH_PAIR: LanguagePair = { source: 'en', target: 'cs' };

let database: DatabaseService;
let buildEvents: string[];

/** Each queue stands for one API process. */
function createQueue(version = '1', runDuringBuild?: (signal: AbortSignal) => Promise<unknown>): BuildQueue {
  return new BuildQueue(database, version, async (pair, signal) => {
    buildEvents.push(`start ${pair.target}`);
    await runDuringBuild?.(signal);
    buildEvents.push(`end ${pair.target}`);
    return buildDictionary(createNounSource(pair, { house: 'dom' }), version);
  });
}

function runBuilds(queue: BuildQueue, pairs = [POLISH_PAIR]): Promise<void> {
  for (const pair of pairs) queue.enqueueBuild(pair);
  return queue.waitUntilIdle();
}

beforeAll(async () => {
  Logger.overrideLogger(false);
  const dependencies = await createServerDependencies();
  database = await openDatabase(dependencies.databaseUrl);
  return () => database.onApplicationShutdown().then(dependencies.close);
});

beforeEach(async () => {
  buildEvents = [];
  await database.orm.delete(offlineDictionaries);
});

afterEach(() => vi.useRealTimers());

it('builds each requested pair once, one at a time', async () => {
  const queue = createQueue('1', () => database.orm.execute(sql`SELECT pg_sleep(0.1)`));

  await runBuilds(queue, [POLISH_PAIR, CZECH_PAIR, POLISH_PAIR]);

  expect(buildEvents).toEqual(['start pl', 'end pl', 'start cs', 'end cs']);
});

it('skips a pair that another process is building', async () => {
  await runBuilds(createQueue('1', () => runBuilds(createQueue())));

  expect(buildEvents).toEqual(['start pl', 'end pl']);
});

it('skips a pair that another process has built', async () => {
  await runBuilds(createQueue());
  await runBuilds(createQueue());

  expect(buildEvents).toEqual(['start pl', 'end pl']);
});

it('reports a failed build', async () => {
  const queue = createQueue('1', () => Promise.reject(new Error('out of memory')));

  await runBuilds(queue);

  expect(() => queue.enqueueBuild(POLISH_PAIR)).toThrow('The build of the en-pl dictionary failed');
});

it('repeats a failed build after the retry delay', async () => {
  const queue = createQueue('1', vi.fn().mockRejectedValueOnce(new Error('out of memory')));
  await runBuilds(queue);

  vi.setSystemTime(Date.now() + BUILD_RETRY_DELAY_MS);
  await runBuilds(queue);

  expect(await selectDictionaries(database.orm, '1')).toMatchObject([POLISH_PAIR]);
});

it('stores nothing when the lexicon file was replaced after the start', async () => {
  const buildNewVersion: DictionaryBuilder = async (pair) => buildDictionary(createNounSource(pair, {}), '2');

  await runBuilds(new BuildQueue(database, '1', buildNewVersion));

  expect(await database.orm.$count(offlineDictionaries)).toBe(0);
});

it('aborts the running build and drops the queued ones at shutdown', async () => {
  const queue = createQueue('1', (signal) => {
    void queue.onModuleDestroy();
    return once(new EventEmitter(), 'end', { signal });
  });

  await runBuilds(queue, [POLISH_PAIR, CZECH_PAIR]);

  expect(buildEvents).toEqual(['start pl']);
});

it.each([
  ['keeps', '1 hour', 1],
  ['deletes', '2 days', 0],
])('%s a dictionary of another version that was built %s ago', async (_action, age, expectedCount) => {
  await runBuilds(createQueue('1'));
  await database.orm.update(offlineDictionaries).set({ createdAt: sql`now() - ${age}::interval` });

  await runBuilds(createQueue('2'));

  expect(await selectDictionaries(database.orm, '1')).toHaveLength(expectedCount);
});
