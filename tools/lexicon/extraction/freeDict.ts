import type { PairRow } from '../tables';
import {
  cleanTerm,
  createRankedRows,
  findTags,
  parseGender,
  parseHeading,
  parsePartOfSpeech,
  splitTerms,
} from './articleParts';

const SENSE_NUMBER = /^\d+\. /;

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

const OBJECT_PLACEHOLDERS = /\b(?:sth|sb|etw|jdn|jdm|jds|jd)\.(?:'s)?\/?/g;
const DING_RANK_WITHOUT_EXAMPLES = 3;
const DING_RANK_PER_LABEL = 2;
const STRESSED_ONSET =
  /(s[ptk][ɹlwj]?|s[mnlw]|[pbkɡf][ɹl]|[tdθʃ]ɹ|[tdkɡ]w|[pbtdkɡfvmnh]j|tʃ|dʒ|[pbtdkɡfvθðszʃʒhmnlɹwj])([ˈˌ])/g;

/** eSpeak puts the stress mark before the vowel; IPA puts it before the syllable. */
function convertEspeakPronunciation(pronunciation: string): string {
  return pronunciation
    .replace(STRESSED_ONSET, '$2$1')
    .replaceAll('ɐ', 'ə')
    .replaceAll('ɹ', 'r')
    .replaceAll('ɛ', 'e')
    .replace(/a(?![ɪʊ])/g, 'æ');
}

/**
 * One article is one sense, in no order, so usage examples raise its rank and subject labels lower it.
 * Plurals, participles, sentences and English compound nouns are left out.
 */
export function parseDingArticle(article: string): PairRow[] {
  const [rawHeadingLine = '', translationLine = '', ...lines] = article.split('\n');
  const headingLine = rawHeadingLine.replace(OBJECT_PLACEHOLDERS, '');
  const heading = parseHeading(headingLine);
  const pronunciation =
    heading.pronunciation && headingLine === rawHeadingLine
      ? convertEspeakPronunciation(heading.pronunciation)
      : null;
  const partOfSpeech = heading.partOfSpeech ?? parsePartOfSpeech(findTags(translationLine));
  if (!partOfSpeech || (partOfSpeech === 'noun' && heading.headword.includes(' '))) return [];

  const exampleCount = lines.filter((line) => /^\s+"/.test(line)).length;
  const senseRank = Math.max(0, DING_RANK_WITHOUT_EXAMPLES - exampleCount);
  return translationLine
    .replace(OBJECT_PLACEHOLDERS, '')
    .split(/,(?![^<([]*[>)\]])/)
    .filter((term) => findTags(term) !== 'pl')
    .map((term, index) => ({
      ...heading,
      partOfSpeech,
      pronunciation,
      translation: cleanTerm(term),
      translationGender: parseGender(findTags(term)),
      rank: senseRank + index + (term.includes('[') ? DING_RANK_PER_LABEL : 0),
    }));
}
