import { foldSearchText } from '@glosa/text';

/** Control characters separate terms too, because PostgreSQL's `text` cannot hold U+0000. */
const TERM_PATTERN = /[^\s\p{Cc}\p{Pd},.;:"“”„«»]+/gu;

/** An entry matches a query when its `searchText` contains each of the query's terms. */
export function splitSearchTerms(text: string): string[] {
  return [...new Set(foldSearchText(text).match(TERM_PATTERN))];
}
