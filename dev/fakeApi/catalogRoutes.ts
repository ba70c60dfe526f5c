import { createCoverSvg } from '@glosa/cover';
import {
  CATALOG_PAGE_SIZE,
  catalogEntrySchema,
  catalogQuerySchema,
  type CatalogPage,
  type CatalogQuery,
} from '@glosa/domain';
import { ApiError } from '@glosa/server/common/apiError';
import { parseRequest } from '@glosa/server/common/parseRequest';
import { foldSearchText } from '@glosa/text';
import { Router } from 'express';
import sharp from 'sharp';
import {
  createCatalogEntry,
  createCatalogEpub,
  FAKE_CATALOG_BOOKS,
  type FakeCatalogBook,
} from './catalogBooks';

function getSortKey({ title, difficulty }: FakeCatalogBook, sort: CatalogQuery['sort']): string {
  const difficultyRank = catalogEntrySchema.shape.difficulty.options.indexOf(difficulty);
  return sort === 'title' ? title : `${difficultyRank} ${title}`;
}

function searchCatalog({ q, page, subject, sort }: CatalogQuery): CatalogPage {
  const matches = FAKE_CATALOG_BOOKS.filter(
    ({ title, author, subjects }) =>
      foldSearchText([title, author, ...subjects].join(' ')).includes(foldSearchText(q)) &&
      (!subject || subjects.includes(subject)),
  ).sort((left, right) => getSortKey(left, sort).localeCompare(getSortKey(right, sort)));
  const endIndex = page * CATALOG_PAGE_SIZE;
  const items = matches.slice(endIndex - CATALOG_PAGE_SIZE, endIndex).map(createCatalogEntry);
  return { items, page, hasMore: matches.length > endIndex };
}

function getBook(id: string): FakeCatalogBook {
  const book = FAKE_CATALOG_BOOKS.find((candidate) => candidate.id === id);
  if (!book) throw new ApiError('not_found', `No catalog entry has id ${id}`);
  return book;
}

export function createCatalogRouter(): Router {
  const router = Router();

  router.get('/', (request, response) => {
    response.json(searchCatalog(parseRequest(catalogQuerySchema, request.query)));
  });

  router.get('/:id/epub', async (request, response) => {
    const epub = await createCatalogEpub(getBook(request.params.id));
    response.type('epub').send(Buffer.from(epub));
  });

  router.get('/:id/cover', async (request, response) => {
    const svg = createCoverSvg(getBook(request.params.id));
    response.type('png').send(await sharp(Buffer.from(svg)).png().toBuffer());
  });

  return router;
}
