import type { BookMetadata } from '../bookContent';
import { findElement, findElements, getText, type TreeElement } from '../markup/elementTree';
import { stripMarkup } from '../markup/stripMarkup';

/** Calibre writes this year for an unknown date. */
const UNKNOWN_YEAR = 101;
/** From this year on, `dc:date` is usually the release date of the e-book. */
const FIRST_EBOOK_YEAR = 1971;

function findPublicationYear(dates: string[]): number | undefined {
  return dates
    .map((date) => Number.parseInt(date, 10))
    .find((year) => year > UNKNOWN_YEAR && year < FIRST_EBOOK_YEAR);
}

export function readEpubMetadata(packageRoot: TreeElement): BookMetadata {
  const metadata = findElement(packageRoot, 'metadata');
  const refinements = new Map(
    findElements(metadata, 'meta').map((meta) => [
      `${meta.attributes.refines} ${meta.attributes.property}`,
      getText(meta).trim(),
    ]),
  );
  const getRefinement = ({ attributes }: TreeElement, property: string): string | undefined =>
    attributes[`opf:${property}`] ?? refinements.get(`#${attributes.id} ${property}`);
  const listFields = (name: string): TreeElement[] =>
    findElements(metadata, name).filter((field) => getText(field).trim() !== '');

  const titles = listFields('title');
  const creators = listFields('creator');
  return {
    title: getText(titles.find((title) => getRefinement(title, 'title-type') === 'main') ?? titles[0]),
    author: getText(
      creators.find((creator) => (getRefinement(creator, 'role') ?? 'aut') === 'aut') ?? creators[0],
    ),
    language: getText(listFields('language')[0]),
    description: stripMarkup(getText(listFields('description')[0])),
    subjects: listFields('subject').map(getText),
    publicationYear: findPublicationYear(listFields('date').map(getText)),
  };
}
