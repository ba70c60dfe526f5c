import { afterEach, describe, expect, it, vi } from 'vitest';
import { createEpub, createFb2, createImage, createMobi } from '../test';
import { checkBookFile, isArchiveFileName, parseBook } from '.';

const MAX_BYTE_COUNT = 100 * 1024 * 1024;
const LONG_HTML = '<p>The old house stood by the river.</p>'.repeat(1_000);
const LONG_FILES = [
  { fileName: 'a.epub', bytes: await createEpub({ chapters: [{ title: 'One', html: LONG_HTML }] }) },
  { fileName: 'a.fb2', bytes: createFb2({ body: LONG_HTML }) },
  { fileName: 'a.mobi', bytes: createMobi({ html: LONG_HTML }) },
  { fileName: 'a.txt', bytes: new TextEncoder().encode('The old house stood by the river.\n'.repeat(100)) },
];

/** Makes every time slice end at its first check. */
function accelerateClock(): void {
  let time = 0;
  vi.spyOn(Date, 'now').mockImplementation(() => (time += 1_000));
}

afterEach(() => vi.restoreAllMocks());

describe('checkBookFile', () => {
  it.each(['a.epub', 'a.FB2', 'a.Mobi', 'a.txt', 'a.fb2.ZIP'])('accepts %s of exactly 100 MB', (fileName) => {
    expect(() => checkBookFile(fileName, MAX_BYTE_COUNT)).not.toThrow();
  });

  it.each([
    ['a.PDF', 1, 'pdf_not_supported'],
    ['a.docx', 1, 'unsupported_format'],
    ['epub', 1, 'unsupported_format'],
    ['a.epub', MAX_BYTE_COUNT + 1, 'file_too_large'],
  ])('rejects %s of %i bytes as %s', (fileName, byteCount, code) => {
    expect(() => checkBookFile(fileName, byteCount)).toThrow(expect.objectContaining({ code }));
  });
});

describe('isArchiveFileName', () => {
  it.each([
    ['a.zip', true],
    ['a.FB2.ZIP', true],
    ['a.epub', false],
  ])('for %s returns %s', (fileName, expected) => {
    expect(isArchiveFileName(fileName)).toBe(expected);
  });
});

describe('parseBook', () => {
  it.each(LONG_FILES)('rejects an empty $fileName', async ({ fileName }) => {
    await expect(parseBook({ fileName, bytes: new Uint8Array() })).rejects.toMatchObject({
      code: 'corrupt_book',
    });
  });

  it.each(LONG_FILES)('rejects an image that is named $fileName', async ({ fileName }) => {
    await expect(parseBook({ fileName, bytes: createImage() })).rejects.toMatchObject({
      code: 'corrupt_book',
    });
  });

  it('rejects markup that is nested more than 512 deep', async () => {
    const bytes = createFb2({ body: `${'<section>'.repeat(512)}<p>Text</p>` });
    await expect(parseBook({ fileName: 'a.fb2', bytes })).rejects.toMatchObject({ code: 'limit_exceeded' });
  });

  it.each(LONG_FILES)('reports increasing progress up to 1 for $fileName', async (file) => {
    accelerateClock();
    const fractions: number[] = [];
    await parseBook(file, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.some((fraction) => fraction > 0 && fraction < 1)).toBe(true);
    expect(fractions.at(-1)).toBe(1);
  });

  it.each(LONG_FILES)('stops parsing $fileName at the first yield after an abort', async (file) => {
    accelerateClock();
    const controller = new AbortController();
    let yieldCount = 0;
    const onProgress = (): void => {
      yieldCount++;
      controller.abort();
    };
    await expect(parseBook(file, { signal: controller.signal, onProgress })).rejects.toMatchObject({
      code: 'canceled',
    });
    expect(yieldCount).toBe(1);
  });
});
