import type { LanguagePair } from '@glosa/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeDictionary } from './encodeDictionary';
import { createOfflineStore } from './offlineStore';

const PAIR: LanguagePair = { source: 'en', target: 'uk' };
const LARGE_TABLE = new Map(
  Array.from({ length: 20_000 }, (_, index) => [`key${index}`, `значення ${index}`.repeat(5)]),
);

function encodeRoots(valuesByKey: Map<string, string>): Uint8Array {
  return encodeDictionary({
    store: { pair: PAIR, getEntries: () => [], getValue: (_table, key) => valuesByKey.get(key) ?? null },
    listKeys: (table) => (table === 'roots' ? valuesByKey.keys() : []),
    notices: 'First line\nSecond line',
  });
}

function openStore(bytes: Uint8Array) {
  return createOfflineStore(PAIR, (offset, byteCount) => bytes.subarray(offset, offset + byteCount));
}

it('returns the stored value of any key, and null for any other key', () => {
  const keyArbitrary = fc.string({
    unit: fc.constantFrom('a', 'b', ' ', ':', 'ż', 'ї', 'ﬁ', '😀'),
    maxLength: 4,
  });
  const valueArbitrary = fc.nat(700).map((repeatCount) => 'é\t\n|'.repeat(repeatCount));

  fc.assert(
    fc.property(
      fc.array(fc.tuple(keyArbitrary, valueArbitrary), { size: 'medium' }),
      fc.array(keyArbitrary),
      (rows, otherKeys) => {
        const valuesByKey = new Map(rows);
        const store = openStore(encodeRoots(valuesByKey));

        for (const key of [...valuesByKey.keys(), ...otherKeys])
          expect(store.getValue('roots', key)).toBe(valuesByKey.get(key) ?? null);
      },
    ),
  );
});

it('finds every key of a table that is larger than its cache', () => {
  const store = openStore(encodeRoots(LARGE_TABLE));

  expect([...LARGE_TABLE].filter(([key, value]) => store.getValue('roots', key) !== value)).toEqual([]);
});

it('keeps the tables apart', () => {
  expect(openStore(encodeRoots(new Map([['go', 'value']]))).getValue('inflections', 'go')).toBeNull();
});

it('reads less than a tenth of the file to open it and find a key', () => {
  const bytes = encodeRoots(LARGE_TABLE);
  let readByteCount = 0;

  createOfflineStore(PAIR, (offset, byteCount) => {
    readByteCount += byteCount;
    return bytes.subarray(offset, offset + byteCount);
  }).getValue('roots', 'key12345');

  expect(readByteCount).toBeLessThan(bytes.length / 10);
});

it.each([
  ['an empty file', 'truncated_file', new Uint8Array()],
  ['a file without its last byte', 'truncated_file', encodeRoots(LARGE_TABLE).subarray(0, -1)],
  ['a web page', 'unsupported_format', new TextEncoder().encode('<!doctype html>')],
])('rejects %s with %s', (_description, code, bytes) => {
  expect(() => openStore(bytes)).toThrow(expect.objectContaining({ code }));
});

it('refuses to encode a key that contains a terminator', () => {
  expect(() => encodeRoots(new Map([['a\tb', 'value']]))).toThrow('contains a terminator character');
});
