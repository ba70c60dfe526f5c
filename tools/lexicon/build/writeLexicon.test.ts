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

it('stores keys and values unchanged', async () => {
  const path = createLexiconPath();
  await writeLexicon(path, async (insertBatch) => insertBatch(JSON.stringify({ "сім'я": '["a"]\t1\n' })));
  expect(readValue(path, "сім'я")).toBe('["a"]\t1\n');
});

it('leaves only the previous file after a failed build', async () => {
  const path = createLexiconPath();
  await writeLexicon(path, async (insertBatch) => insertBatch('{"version":"1"}'));
  const build = writeLexicon(path, async (insertBatch) => {
    insertBatch('{"version":"2"}');
    throw new Error('Malformed row');
  });
  await expect(build).rejects.toThrow('Malformed row');
  expect(readValue(path, 'version')).toBe('1');
  expect(readdirSync(dirname(path))).toEqual(['lexicon.sqlite']);
});
