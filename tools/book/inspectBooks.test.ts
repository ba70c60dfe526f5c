import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createEpub } from '@glosa/book-parser/test';
import { beforeAll, describe, expect, it } from 'vitest';

describe('book:inspect with a PDF and an EPUB', () => {
  let pdfPath: string;
  let epubPath: string;
  let result: SpawnSyncReturns<string>;

  beforeAll(async () => {
    const directory = mkdtempSync(join(tmpdir(), 'glosa-inspect-'));
    pdfPath = join(directory, 'book.pdf');
    epubPath = join(directory, 'book.epub');
    writeFileSync(pdfPath, '%PDF');
    writeFileSync(epubPath, await createEpub());
    const npmArguments = ['run', '--silent', 'book:inspect', '--', '--text', pdfPath, epubPath];
    result = spawnSync('npm', npmArguments, { encoding: 'utf8' });
    return () => rmSync(directory, { recursive: true });
  });

  function parseOutputLine(lineIndex: number): unknown {
    return JSON.parse(result.stdout.split('\n')[lineIndex] ?? '');
  }

  it('prints the error code of the refused file', () => {
    expect(parseOutputLine(0)).toEqual({ file: pdfPath, errorCode: 'pdf_not_supported' });
  });

  it('prints the book as one line of JSON', () => {
    expect(parseOutputLine(1)).toEqual({
      file: epubPath,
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

  it('exits with status 1', () => {
    expect(result.status).toBe(1);
  });
});
