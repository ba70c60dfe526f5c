import type { BookMetadata } from '../bookContent';
import { findElement, findElements, getText, type TreeElement } from '../markup/elementTree';

function getField(parent: TreeElement | undefined, name: string): string {
  return getText(findElement(parent, name)).trim();
}

function getAuthorName(author: TreeElement | undefined): string {
  const fullName = ['first-name', 'middle-name', 'last-name'].map((name) => getField(author, name)).join(' ');
  return fullName.trim() || getField(author, 'nickname');
}

export function readFb2Metadata(titleInfo: TreeElement | undefined): BookMetadata {
  return {
    title: getField(titleInfo, 'book-title'),
    author: getAuthorName(findElement(titleInfo, 'author')),
    language: getField(titleInfo, 'lang'),
    description: getField(titleInfo, 'annotation'),
    subjects: findElements(titleInfo, 'genre').map(getText),
  };
}
