import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { LexiconFile } from '@glosa/server/modules/translation/lexicon/lexiconFile';
import { expect, it, onTestFinished } from 'vitest';
import { writeLexicon } from './writeLexicon';

function createLexiconPath(): string {
  const directory = mkdtempSync(join(tmpdir(), 'glosa lexicon #'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return join(directory, 'lexicon.sqlite');
}

function readValue(path: string, key: string): string | null {
  const file = new LexiconFile(path);
  onTestFinished(() => file.close());
  return file.getValue(key);
}

function* generateFailingRows(): Generator<[string, string]> {
  yield ['version', '2'];
  throw new Error('Malformed row');
}

it('stores keys and values unchanged', () => {
  const path = createLexiconPath();
  writeLexicon(path, [["сім'я", '["a"]\t1\n']]);
  expect(readValue(path, "сім'я")).toBe('["a"]\t1\n');
});

it('leaves only the previous file after a failed build', () => {
  const path = createLexiconPath();
  writeLexicon(path, [['version', '1']]);
  expect(() => writeLexicon(path, generateFailingRows())).toThrow('Malformed row');
  expect(readValue(path, 'version')).toBe('1');
  expect(readdirSync(dirname(path))).toEqual(['lexicon.sqlite']);
});
