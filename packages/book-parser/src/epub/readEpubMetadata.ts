import type { BookMetadata } from '../bookContent';
import { findElement, findElements, getText, type TreeElement } from '../markup/elementTree';
import { stripMarkup } from '../markup/stripMarkup';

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
  };
}
