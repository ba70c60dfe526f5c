import { estimateReadingMinutes, type CatalogEntry } from '@glosa/domain';
import { ApiError } from '../../common/apiError';
import type { CatalogEntryRow } from '../../database/schema';
import { getDifficulty } from './difficulty';

/** What is stored about an edition, apart from its files. */
export type EditionDetails = Omit<CatalogEntryRow, 'origin'>;

export function createCatalogEntry(details: EditionDetails): CatalogEntry {
  const { id, title, author, description, subjects, publicationYear } = details;
  return {
    id,
    title,
    author,
    description,
    coverUrl: `/catalog/${id}/cover`,
    epubUrl: `/catalog/${id}/epub`,
    subjects,
    publicationYear,
    readingMinutes: estimateReadingMinutes(details.charCount),
    difficulty: getDifficulty(details.vocabularyScore),
  };
}

export class EditionNotFoundError extends ApiError {
  constructor(id: string) {
    super('not_found', `No catalog edition has id ${JSON.stringify(id)}`);
  }
}
