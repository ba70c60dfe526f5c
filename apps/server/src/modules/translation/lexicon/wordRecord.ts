import {
  genderSchema,
  LANGUAGES,
  partOfSpeechSchema,
  type Gender,
  type Language,
  type PartOfSpeech,
} from '@glosa/domain';

/** A headword in one part of speech. */
export interface Lexeme {
  lemma: string;
  partOfSpeech: PartOfSpeech | null;
  gender: Gender | null;
  pronunciation: string | null;
  /** True when the headword is a form of `lemma`, whose record holds the translations. */
  isReference: boolean;
  /** Grows with the logarithms of the word's frequency and of the dictionaries' evidence for this lexeme. */
  commonness: number;
  /** Added to `commonness` when the looked-up text is the headword, not one of its inflected forms. */
  exactMatchBonus: number;
}

/** The evidence of all dictionaries, in either direction, that a headword translates as `text`. */
export interface Link {
  text: string;
  partOfSpeech: PartOfSpeech | null;
  /** 0 for a grammar note. */
  weight: number;
  /** The position in the own rows of this headword, from 1. 0 when they do not list `text`. */
  ownRank: number;
}

/**
 * A value of the `words` table. Line 0 lists the lexemes. Each further line lists the links into one of
 * `LANGUAGES`, the heaviest first. An item is a header of integers, one UTF-16 code unit each, then its text and a TAB.
 */
export type WordRecord = string;

const LEXEME_OFFSETS = {
  partOfSpeech: 0,
  gender: 1,
  isReference: 2,
  commonness: 3,
  exactMatchBonus: 4,
  lemmaLength: 5,
  /** The lemma, then the pronunciation. */
  text: 6,
};
const LINK_OFFSETS = { partOfSpeech: 0, weight: 1, ownRank: 2, text: 3 };

const ITEM_TERMINATOR = '\t';
const LINE_SEPARATOR = '\n';
/** The code unit of the integer 0. The lower ones are control characters, such as the two above. */
const ZERO_CODE_UNIT = 0x20;
/** The higher code units are surrogates, which UTF-8 cannot encode singly. */
const MAX_INTEGER = 0xd7ff - ZERO_CODE_UNIT;
/** Scores and weights are stored as integer multiples of 1 / NUMBER_SCALE. */
const NUMBER_SCALE = 500;
/** Added to a stored score, which can be negative. */
const SCORE_BIAS = 4 * NUMBER_SCALE;
const PARTS_OF_SPEECH = [null, ...partOfSpeechSchema.options];
const GENDERS = [null, ...genderSchema.options];

function encodeInteger(value: number): number {
  if (value >= 0 && value <= MAX_INTEGER) return ZERO_CODE_UNIT + value;
  throw new RangeError(`value must be between 0 and ${MAX_INTEGER}, received ${value}`);
}

function encodeScore(score: number): number {
  return encodeInteger(Math.ceil(score * NUMBER_SCALE) + SCORE_BIAS);
}

function encodeLexeme(lexeme: Lexeme): string {
  const header = String.fromCharCode(
    encodeInteger(PARTS_OF_SPEECH.indexOf(lexeme.partOfSpeech)),
    encodeInteger(GENDERS.indexOf(lexeme.gender)),
    encodeInteger(Number(lexeme.isReference)),
    encodeScore(lexeme.commonness),
    encodeScore(lexeme.exactMatchBonus),
    encodeInteger(lexeme.lemma.length),
  );
  return header + lexeme.lemma + (lexeme.pronunciation ?? '') + ITEM_TERMINATOR;
}

function encodeLink(link: Link): string {
  const header = String.fromCharCode(
    encodeInteger(PARTS_OF_SPEECH.indexOf(link.partOfSpeech)),
    encodeInteger(Math.ceil(link.weight * NUMBER_SCALE)),
    encodeInteger(link.ownRank),
  );
  return header + link.text + ITEM_TERMINATOR;
}

export function encodeWordRecord(lexemes: Lexeme[], linksByLanguage: Link[][]): WordRecord {
  let record = '';
  for (const lexeme of lexemes) record += encodeLexeme(lexeme);
  for (const links of linksByLanguage) {
    record += LINE_SEPARATOR;
    for (const link of links) record += encodeLink(link);
  }
  return record;
}

function decodeInteger(record: WordRecord, offset: number): number {
  return record.charCodeAt(offset) - ZERO_CODE_UNIT;
}

function decodeScore(record: WordRecord, offset: number): number {
  return (decodeInteger(record, offset) - SCORE_BIAS) / NUMBER_SCALE;
}

function decodeLexeme(record: WordRecord, start: number, end: number): Lexeme {
  const lemmaStart = start + LEXEME_OFFSETS.text;
  const lemmaEnd = lemmaStart + decodeInteger(record, start + LEXEME_OFFSETS.lemmaLength);
  return {
    lemma: record.slice(lemmaStart, lemmaEnd),
    partOfSpeech: PARTS_OF_SPEECH[decodeInteger(record, start + LEXEME_OFFSETS.partOfSpeech)] ?? null,
    gender: GENDERS[decodeInteger(record, start + LEXEME_OFFSETS.gender)] ?? null,
    pronunciation: record.slice(lemmaEnd, end) || null,
    isReference: decodeInteger(record, start + LEXEME_OFFSETS.isReference) === 1,
    commonness: decodeScore(record, start + LEXEME_OFFSETS.commonness),
    exactMatchBonus: decodeScore(record, start + LEXEME_OFFSETS.exactMatchBonus),
  };
}

function decodeLink(record: WordRecord, start: number, end: number): Link {
  return {
    text: record.slice(start + LINK_OFFSETS.text, end),
    partOfSpeech: PARTS_OF_SPEECH[decodeInteger(record, start + LINK_OFFSETS.partOfSpeech)] ?? null,
    weight: decodeInteger(record, start + LINK_OFFSETS.weight) / NUMBER_SCALE,
    ownRank: decodeInteger(record, start + LINK_OFFSETS.ownRank),
  };
}

function decodeLine<Item>(
  record: WordRecord,
  lineIndex: number,
  decodeItem: (record: WordRecord, start: number, end: number) => Item,
  maxCount = Infinity,
): Item[] {
  let start = 0;
  for (let index = 0; index < lineIndex; index++) start = record.indexOf(LINE_SEPARATOR, start) + 1;
  const items: Item[] = [];
  while (items.length < maxCount && start < record.length && record[start] !== LINE_SEPARATOR) {
    const end = record.indexOf(ITEM_TERMINATOR, start);
    if (end === -1) throw new RangeError(`the item of record at offset ${start} has no terminator`);
    items.push(decodeItem(record, start, end));
    start = end + 1;
  }
  return items;
}

export function decodeLexemes(record: WordRecord): Lexeme[] {
  return decodeLine(record, 0, decodeLexeme);
}

export function decodeLinks(record: WordRecord, language: Language, maxCount?: number): Link[] {
  return decodeLine(record, LANGUAGES.indexOf(language) + 1, decodeLink, maxCount);
}
