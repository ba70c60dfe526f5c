import { parseBook } from '@glosa/book-parser';
import { catalogPageSchema, type CatalogPage } from '@glosa/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { API_IMPLEMENTATIONS, type ContractApi } from '../test/apiImplementations';
import { createCatalogFile } from '../test/createCatalogFile';

const BOOKS = [
  {
    title: 'The House by the River',
    author: 'Ada Marsh',
    subjects: ['Novels', 'Children'],
    date: '1895-05-07',
  },
  {
    title: 'A Night at Sea',
    author: 'Émile Carrow',
    subjects: ['Novels', 'Whitby (England)--Fiction'],
    text: 'Sea.',
  },
  { title: 'Łódź 100%', author: 'Hugh Pendle', subjects: ['Novels'], text: 'It rained.' },
  ...Array.from({ length: 18 }, (_, index) => ({ title: `Yearbook ${1900 + index}` })),
];

describe.each(API_IMPLEMENTATIONS)('the catalog of the $name API', ({ startApi }) => {
  let api: ContractApi;

  beforeAll(async () => {
    api = await startApi();
    for (const book of BOOKS) await api.importEdition(await createCatalogFile(book));
    return api.close;
  });

  async function searchCatalog(query = ''): Promise<CatalogPage> {
    return catalogPageSchema.parse((await api.sendRequest('GET', `/catalog?${query}`)).body);
  }

  it.each([
    ['q=EMILE', ['A Night at Sea']],
    ['q=lodz', ['Łódź 100%']],
    ['q=rívér', ['The House by the River']],
    ['q=marsh,+house', ['The House by the River']],
    ['q=england', ['A Night at Sea']],
    ['q=%25', ['Łódź 100%']],
    ['q=_', []],
    ['q=sea%00', ['A Night at Sea']],
    ['subject=Novels', ['The House by the River', 'Łódź 100%', 'A Night at Sea']],
    ['subject=Novels&sort=difficulty', ['A Night at Sea', 'Łódź 100%', 'The House by the River']],
    ['subject=Children&q=sea', []],
    ['page=2', ['Yearbook 1917']],
    ['page=3', []],
  ])('lists the titles for query "%s"', async (query, expectedTitles) => {
    const { items, hasMore } = await searchCatalog(query);

    expect(items.map((entry) => entry.title)).toEqual(expectedTitles);
    expect(hasMore).toBe(false);
  });

  it('sets hasMore on a page of 20 entries that is not the last', async () => {
    expect(await searchCatalog()).toMatchObject({ items: { length: 20 }, page: 1, hasMore: true });
  });

  it("describes an entry with its EPUB's metadata", async () => {
    expect((await searchCatalog('q=river')).items).toMatchObject([
      {
        author: 'Ada Marsh',
        description: 'A quiet summer.',
        subjects: ['Novels', 'Children'],
        publicationYear: 1895,
        readingMinutes: 1,
        difficulty: 'easy',
      },
    ]);
  });

  it('lists the subjects from the most common one', async () => {
    const { body } = await api.sendRequest('GET', '/catalog/subjects');

    expect(body).toEqual({ subjects: ['Novels', 'Children', 'Whitby'] });
  });

  it('serves a readable book at epubUrl', async () => {
    const [entry] = (await searchCatalog('q=sea')).items;

    const response = await fetch(api.url + entry?.epubUrl);

    const book = await parseBook({
      fileName: 'book.epub',
      bytes: new Uint8Array(await response.arrayBuffer()),
    });
    expect(book.metadata.title).toBe('A Night at Sea');
  });

  it('serves a JPEG image at coverUrl', async () => {
    const [entry] = (await searchCatalog()).items;

    const { headers } = await api.sendRequest('GET', entry?.coverUrl ?? '');

    expect(headers.get('Content-Type')).toBe('image/jpeg');
  });

  it.each(['epub', 'cover'])('answers not_found for the %s of an unknown id', async (fileType) => {
    const response = await api.sendRequest('GET', `/catalog/unknown/${fileType}`);

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });

  it.each(['?page=0', '?sort=price', '?subject=%00', `?q=${'a'.repeat(101)}`, '/%00/epub'])(
    'answers invalid_request to /catalog%s',
    async (suffix) => {
      const response = await api.sendRequest('GET', `/catalog${suffix}`);

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    },
  );
});
