import { parseBook } from '@glosa/book-parser';
import { createEpub } from '@glosa/book-parser/test';
import { describe, expect, it } from 'vitest';
import { listMismatches, type ManifestEntry } from './corpusManifest';

async function compareSampleBook(overrides: Partial<ManifestEntry>): Promise<string[]> {
  const fileName = 'book.epub';
  const entry: ManifestEntry = {
    path: fileName,
    title: 'Test Book',
    author: 'Test Author',
    hasCover: true,
    textCharCount: 43,
    snippet: 'old house',
    ...overrides,
  };
  const book = await parseBook({ fileName, bytes: await createEpub() });
  return listMismatches(entry, [{ fileName, book }], [entry]);
}

describe('listMismatches', () => {
  it('reports nothing for a matching book', async () => {
    expect(await compareSampleBook({})).toEqual([]);
  });

  it.each([
    [{ title: 'Other' }, 'title must be "Other", received "Test Book"'],
    [{ author: 'Other' }, 'author must be "Other", received "Test Author"'],
    [{ hasCover: false }, 'hasCover must be false, received true'],
    [{ snippet: 'new house' }, 'text must contain "new house"'],
    [{ textCharCount: 46 }, 'textCharCount must be within 5% of 46, received 43'],
    [{ isEncrypted: true }, 'error must be "drm_protected", received undefined'],
  ])('reports a book that differs from %j', async (overrides, expected) => {
    expect(await compareSampleBook(overrides)).toEqual([expected]);
  });
});
