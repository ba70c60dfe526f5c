import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createEpub } from '@glosa/book-parser/test';
import { expect, it, onTestFinished } from 'vitest';

function inspectFile(fileName: string, content: Uint8Array | string) {
  const directory = mkdtempSync(join(tmpdir(), 'glosa-inspect-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, fileName);
  writeFileSync(path, content);
  const { status, stdout } = spawnSync('npm', ['run', '--silent', 'book:inspect', '--', '--text', path]);
  return { path, status, output: JSON.parse(stdout.toString()) };
}

it('prints a book as one line of JSON', async () => {
  const { path, output } = inspectFile('book.epub', await createEpub());

  expect(output).toEqual({
    file: path,
    format: 'epub',
    title: 'Test Book',
    author: 'Test Author',
    language: 'en',
    hasCover: true,
    tocEntryCount: 1,
    charCount: 44,
    text: 'Chapter 1\nThe old house stood by the river.',
  });
});

it('exits with status 1 and an error code for a refused file', () => {
  expect(inspectFile('book.pdf', '%PDF')).toMatchObject({
    status: 1,
    output: { errorCode: 'pdf_not_supported' },
  });
});
