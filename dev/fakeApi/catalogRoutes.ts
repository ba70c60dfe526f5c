import {
  CATALOG_PAGE_SIZE,
  catalogFileParametersSchema,
  catalogQuerySchema,
  MAX_CATALOG_SUBJECT_COUNT,
  type CatalogPage,
  type CatalogQuery,
  type CatalogSubjects,
} from '@glosa/domain';
import { parseRequest } from '@glosa/server/common/parseRequest';
import {
  createCatalogEntry,
  EditionNotFoundError,
  type EditionDetails,
} from '@glosa/server/modules/catalog/catalogEntry';
import type { Edition } from '@glosa/server/modules/catalog/import/parseEdition';
import { splitSearchTerms } from '@glosa/server/modules/catalog/searchTerms';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const COMPARATORS: Record<CatalogQuery['sort'], (left: EditionDetails, right: EditionDetails) => number> = {
  title: (left, right) => left.sortTitle.localeCompare(right.sortTitle),
  difficulty: (left, right) => left.vocabularyScore - right.vocabularyScore,
};

function listLatestEditions(editions: Edition[]): EditionDetails[] {
  return [...new Map(editions.map(({ details }) => [details.workKey, details])).values()];
}

function searchEntries(editions: Edition[], { q, page, subject, sort }: CatalogQuery): CatalogPage {
  const matches = listLatestEditions(editions)
    .filter(({ searchText }) => splitSearchTerms(q).every((term) => searchText.includes(term)))
    .filter(({ subjects }) => !subject || subjects.includes(subject))
    .sort(COMPARATORS[sort]);
  const endIndex = page * CATALOG_PAGE_SIZE;
  const items = matches.slice(endIndex - CATALOG_PAGE_SIZE, endIndex).map(createCatalogEntry);
  return { items, page, hasMore: matches.length > endIndex };
}

function listSubjects(editions: Edition[]): CatalogSubjects {
  const occurrences = listLatestEditions(editions).flatMap(({ subjects }) => subjects);
  const countEntries = (subject: string): number => occurrences.filter((other) => other === subject).length;
  const subjects = [...new Set(occurrences)].sort(
    (left, right) => countEntries(right) - countEntries(left) || left.localeCompare(right),
  );
  return { subjects: subjects.slice(0, MAX_CATALOG_SUBJECT_COUNT) };
}

function getEdition(editions: Edition[], request: FastifyRequest): Edition {
  const { id } = parseRequest(catalogFileParametersSchema, request.params);
  const edition = editions.find(({ details }) => details.id === id);
  if (!edition) throw new EditionNotFoundError(id);
  return edition;
}

export function registerCatalogRoutes(app: FastifyInstance, editions: Edition[]): void {
  app.get('/catalog', (request) => searchEntries(editions, parseRequest(catalogQuerySchema, request.query)));
  app.get('/catalog/subjects', () => listSubjects(editions));
  app.get('/catalog/:id/epub', (request, reply) => {
    const { epub } = getEdition(editions, request);
    reply.type('application/epub+zip').send(epub);
  });
  app.get('/catalog/:id/cover', (request, reply) => {
    const { cover } = getEdition(editions, request);
    reply.type('image/jpeg').send(cover);
  });
}
