import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { LexiconFile } from '@glosa/server/modules/translation/lexicon/lexiconFile';
import { expect, it, onTestFinished } from 'vitest';
import { LexiconWriter, type LexiconRow } from './lexiconWriter';
import { writeLexicon } from './writeLexicon';

function createLexiconPath(): string {
  const directory = mkdtempSync(join(tmpdir(), 'glosa lexicon #'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return join(directory, 'lexicon.sqlite');
}

function openFile(path: string): LexiconFile {
  const file = new LexiconFile(path);
  onTestFinished(() => file.close());
  return file;
}

it('stores keys and values unchanged', async () => {
  const path = createLexiconPath();
  await writeLexicon(path, async (writer) => writer.insertRows([["сім'я", '["a"]\t1\n']]));
  expect(openFile(path).getValue("сім'я")).toBe('["a"]\t1\n');
});

it.each([1000, 2001])('stores each of %d rows', async (rowCount) => {
  const path = createLexiconPath();
  const rows = Array.from({ length: rowCount }, (_, index): LexiconRow => [`key${index}`, 'value']);

  await writeLexicon(path, async (writer) => writer.insertRows(rows));

  expect([...openFile(path).listKeys('key')]).toHaveLength(rowCount);
});

it('gives each queued language to one writer only', async () => {
  await writeLexicon(createLexiconPath(), async (firstWriter) => {
    const secondWriter = new LexiconWriter(firstWriter.path);
    onTestFinished(() => secondWriter.close());
    firstWriter.enqueueLanguage('de');
    firstWriter.enqueueLanguage('en');

    const languages = [secondWriter, firstWriter, secondWriter].map((writer) => writer.dequeueLanguage());

    expect(languages).toEqual(['de', 'en', null]);
  });
});

it('leaves only the previous file after a failed build', async () => {
  const path = createLexiconPath();
  await writeLexicon(path, async (writer) => writer.insertRows([['version', '1']]));
  const build = writeLexicon(path, async (writer) => {
    writer.insertRows([['version', '2']]);
    throw new Error('Malformed row');
  });
  await expect(build).rejects.toThrow('Malformed row');
  expect(openFile(path).getValue('version')).toBe('1');
  expect(readdirSync(dirname(path))).toEqual(['lexicon.sqlite']);
});
