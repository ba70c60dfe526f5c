import type { Gender, PartOfSpeech } from '@glosa/domain';
import { cleanLookupText } from '@glosa/text';
import type { PairRow } from '../tables';

export type Heading = Pick<PairRow, 'headword' | 'partOfSpeech' | 'gender' | 'pronunciation'>;

const MAX_TERM_WORD_COUNT = 5;
/** A later sense's first translation ranks as the third translation of the sense before it. */
const RANKS_PER_SENSE = 2;

const PART_OF_SPEECH_PATTERNS: [PartOfSpeech, RegExp][] = [
  ['properNoun', /^(?:pn|np)\b/i],
  ['noun', /^(?:n|masc|fem|neut)\b/i],
  ['verb', /^(?:v|vt|vi|vti|vblex|vbser|vbhaver|vbmod|vbdo|vaux)\b/i],
  ['adjective', /^(?:a|adj)\b/i],
  ['adverb', /^(?:adv|preadv)\b/i],
  ['pronoun', /^(?:pron|prn|\w*pronoun)\b/i],
  ['determiner', /^det\b/i],
  ['article', /^(?:art|article)\b/i],
  ['numeral', /^(?:num|\w*numeral)\b/i],
  ['preposition', /^(?:pr|prep|preposition)\b/i],
  ['conjunction', /^(?:cj|conj|conjunction|cnj\w+)\b/i],
  ['particle', /^(?:part|particle)\b/i],
  ['interjection', /^(?:ij|int|interj|interjection)\b/i],
];
const GENDER_PATTERNS: [Gender, RegExp][] = [
  ['masculine', /\bmasc\b|^n, m$/],
  ['feminine', /\bfem\b|^n, f$/],
  ['neuter', /\bneut\b|^n, n$/],
];

export function parsePartOfSpeech(tags: string): PartOfSpeech | null {
  return PART_OF_SPEECH_PATTERNS.find(([, pattern]) => pattern.test(tags))?.[0] ?? null;
}

export function parseGender(tags: string): Gender | null {
  return GENDER_PATTERNS.find(([, pattern]) => pattern.test(tags))?.[0] ?? null;
}

/** Returns the content of the first `<…>` group. */
export function findTags(text: string): string {
  return /<([^>]*)>/.exec(text)?.[1] ?? '';
}

export function removeAnnotations(text: string): string {
  const result = text.replace(/\([^()]*\)|\[[^[\]]*\]|<[^<>]*>|\{[^{}]*\}/g, '');
  return result === text ? text : removeAnnotations(result);
}

/** Returns an empty string unless `text` is a word or a short phrase of letters only. */
export function cleanTerm(text: string): string {
  const term = removeAnnotations(text)
    .trim()
    .replace(/[!?:]$/, '');
  const isTerm = /^\p{L}(?:[\p{L}\p{M}'’ -]*[\p{L}\p{M}])?$/u.test(term) && !/ -|- /.test(term);
  return isTerm && term.split(/ +/).length <= MAX_TERM_WORD_COUNT ? cleanLookupText(term) : '';
}

export function splitTerms(text: string): string[] {
  return removeAnnotations(text).split(/[,;]/).map(cleanTerm).filter(Boolean);
}

/** Parses FreeDict's `headword /pronunciation/ <tags>` line. */
export function parseHeading(line: string): Heading {
  const tags = findTags(line);
  return {
    headword: cleanTerm(line.split(/ [/<]/)[0] ?? ''),
    partOfSpeech: parsePartOfSpeech(tags),
    gender: parseGender(tags),
    pronunciation: / \/+([^/<>{}]+)\//.exec(line)?.[1]?.trim() ?? null,
  };
}

/** `senses` holds each sense's translations, both in the dictionary's order. */
export function createRankedRows(heading: Heading, senses: string[][]): PairRow[] {
  return senses
    .filter((translations) => translations.length > 0)
    .flatMap((translations, senseIndex) =>
      translations.map((translation, index) => ({
        ...heading,
        translation,
        translationGender: null,
        rank: senseIndex * RANKS_PER_SENSE + index,
      })),
    );
}
