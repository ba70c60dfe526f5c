import { titleCase } from 'title-case';
import { convertPunctuation } from './punctuation';

/** "Chapter 2", "Book One" or "II", and the title after it. */
const LABELLED_HEADING = /^((?:volume|book|chapter|scene) \w+|\w+ epilogue|[IVX]+(?=[.\n]|$))[.:]?\s*(.*)$/is;
const ROMAN_NUMERAL = /\b[IVXL]+$/i;

function convertToTitleCase(text: string): string {
  return text === text.toUpperCase() ? titleCase(text.toLowerCase()) : text;
}

/** Returns the heading's label and its title, where it has them, as separate lines. */
export function formatHeading(text: string): string[] {
  const [, label = '', title = text] = LABELLED_HEADING.exec(text) ?? [];
  return [
    convertToTitleCase(label).replace(ROMAN_NUMERAL, (numeral) => numeral.toUpperCase()),
    convertPunctuation(convertToTitleCase(title.replaceAll('\n', ' ').replace(/\.$/, ''))),
  ].filter((line) => line !== '');
}
