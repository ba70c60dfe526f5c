import { expect, it } from 'vitest';
import { ReadThroughCache } from './readThroughCache';

function createFullCache(): ReadThroughCache<string> {
  const cache = new ReadThroughCache<string>(50);
  cache.getValue('first', () => 'cached');
  readDistinctKeys(cache, 'initial', 49);
  cache.getValue('first', () => 'reloaded');
  return cache;
}

function readDistinctKeys(cache: ReadThroughCache<string>, keyPrefix: string, keyCount: number): void {
  for (let index = 0; index < keyCount; index++) cache.getValue(keyPrefix + index, () => 'cached');
}

it('caches the value false', () => {
  const cache = new ReadThroughCache<boolean>(1);
  cache.getValue('key', () => false);

  expect(cache.getValue('key', () => true)).toBe(false);
});

it('retains a value while more keys than fit are read once', () => {
  const cache = createFullCache();
  readDistinctKeys(cache, 'rare', 500);

  expect(cache.getValue('first', () => 'reloaded')).toBe('cached');
});

it('serves an immediately repeated read when it is full', () => {
  const cache = createFullCache();
  readDistinctKeys(cache, 'rare', 3);

  expect(cache.getValue('rare2', () => 'reloaded')).toBe('cached');
});

it('evicts a value that is no longer read', () => {
  const cache = createFullCache();
  readDistinctKeys(cache, 'rare', 5000);

  expect(cache.getValue('first', () => 'reloaded')).toBe('reloaded');
});
