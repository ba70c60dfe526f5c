import type { PairRow } from '../tables';
import { createRankedRows, findTags, parseHeading, parsePartOfSpeech, splitTerms } from './articleParts';

const SENSE_NUMBER = /^\d+\. /;

/** The Czech-English dictionary writes every `š` as a capital. Only the names of countries start with one. */
export function repairCzechLetterCase(article: string): string {
  return article.replace(/Š(?!\S+sko\s)/g, 'š');
}

/** Every line after the heading lists the translations of one sense. */
export function parsePlainArticle(article: string): PairRow[] {
  const [headingLine = '', ...lines] = article.split('\n');
  const senses = lines.map((line) => splitTerms(line.replace(SENSE_NUMBER, '')));
  // These dictionaries' transcriptions are approximations or synthesized.
  return createRankedRows({ ...parseHeading(headingLine), pronunciation: null }, senses);
}

/** Definitions lie between the translation lines, which can end with the next definition's number. */
export function parseWikDictArticle(article: string): PairRow[] {
  const [headingLine = '', firstLine = '', ...lines] = article.split('\n');
  const senseLines = [firstLine];
  for (const line of SENSE_NUMBER.test(firstLine) ? lines : []) {
    if (line.startsWith(`${senseLines.length + 1}. `)) senseLines.push(line);
  }
  const senses = senseLines.map((line) => splitTerms(line.replace(SENSE_NUMBER, '').replace(/ \d+\.$/, '')));
  return createRankedRows(parseHeading(headingLine), senses);
}

/** Roman numerals open a part of speech, or a nested compound or phrasal verb with its own headword. */
export function parsePiotrowskiArticle(article: string): PairRow[] {
  const [headingLine = '', ...lines] = article.split('\n');
  const heading = parseHeading(headingLine);
  const body = lines.filter((line) => !/^\s*(?:"|See also|Synonym)/i.test(line)).join('\n');
  return body.split(/^[IVX]+\./m).flatMap((block) => {
    const partOfSpeech = parsePartOfSpeech(findTags(block)) ?? heading.partOfSpeech;
    const [nestedPrefix = '', nestedHeading] = /^\s*<[^>]*>(\S.*?)(?: {2}|\n)/.exec(block) ?? [];
    const senses: string[][] = [];
    const idiomRows: PairRow[] = [];
    for (const sense of block.slice(nestedPrefix.length).split(/(?<=^|\s)(?:\d+|[a-h])\.\s/)) {
      const [, idiom, idiomTranslations = ''] = /^([^(]+)\([^)]*:.*\n - (.*)/.exec(sense) ?? [];
      if (idiom) idiomRows.push(...createRankedRows(parseHeading(idiom), [splitTerms(idiomTranslations)]));
      else senses.push(splitTerms(sense));
    }
    const blockHeading = nestedHeading ? parseHeading(nestedHeading) : heading;
    return [...createRankedRows({ ...blockHeading, partOfSpeech }, senses), ...idiomRows];
  });
}
