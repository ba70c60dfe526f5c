import { BookParseError, parseBook, type BookFile } from '@glosa/book-parser';
import { MAX_CATALOG_QUERY_LENGTH } from '@glosa/domain';
import type { EditionDetails } from '../catalogEntry';
import { calculateVocabularyScore } from '../difficulty';
import { splitSearchTerms } from '../searchTerms';
import { convertCoverImage, typesetCoverImage } from './coverImage';
import { createEditionId, createSortTitle, createWorkKey } from './editionKeys';

/** The qualifier and subdivisions of a Library of Congress heading, as in "Whitby (England)--Fiction". */
const SUBJECT_SUFFIX = /(?:--| \().*/;

export interface Edition {
  details: EditionDetails;
  epub: Buffer;
  cover: Buffer;
}

function shortenSubjects(subjects: string[]): string[] {
  const headings = subjects.map((subject) =>
    subject.replace(SUBJECT_SUFFIX, '').slice(0, MAX_CATALOG_QUERY_LENGTH).trim(),
  );
  return [...new Set(headings)].filter((heading) => heading !== '');
}

/** Parses an EPUB as the app does, so that the catalog lists only complete books that the app can open. */
export async function parseEdition(file: BookFile): Promise<Edition> {
  const { metadata, cover, sections, charCount, missingPartCount } = await parseBook(file);
  if (missingPartCount > 0) {
    throw new BookParseError(
      'corrupt_book',
      `The archive lacks ${missingPartCount} of the spine's documents`,
    );
  }
  const { title, author, description, subjects, publicationYear = null } = metadata;
  const paragraphs = sections.flatMap(({ blocks }) => blocks.map((block) => block.text));
  return {
    details: {
      id: createEditionId(file.bytes),
      workKey: createWorkKey(title, author),
      title,
      author,
      description,
      subjects: shortenSubjects(subjects),
      publicationYear,
      charCount,
      vocabularyScore: calculateVocabularyScore(paragraphs),
      sortTitle: createSortTitle(title),
      searchText: splitSearchTerms([title, author, ...subjects].join(' ')).join(' '),
    },
    epub: Buffer.from(file.bytes),
    cover: await (cover ? convertCoverImage(cover.bytes) : typesetCoverImage({ title, author })),
  };
}
