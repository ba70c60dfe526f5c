import {
  genderSchema,
  LANGUAGES,
  partOfSpeechSchema,
  type Gender,
  type Language,
  type PartOfSpeech,
} from '@glosa/domain';
import type { LexiconTable } from '@glosa/translator';

// The lexicon is one SQLite table, `lexicon (key, value)`. This module is shared by its writer and its reader.

/** `words` holds the unranked evidence that `entries` derives from. The other tables are stored as served. */
export type StoredTable = Exclude<LexiconTable, 'entries'> | 'words';

/** The hash of the build's inputs. */
export const VERSION_KEY = 'version';
/** The licences and credits of the sources, as Markdown. */
export const NOTICES_KEY = 'notices';

export function createStorageKey(table: StoredTable, language: Language, key: string): string {
  return `${table.charAt(0)}${language}:${key}`;
}

/** A headword in one part of speech. */
export interface Lexeme {
  lemma: string;
  partOfSpeech: PartOfSpeech | null;
  gender: Gender | null;
  pronunciation: string | null;
  /** Grows with the logarithms of the word's frequency and of the dictionaries' evidence for this lexeme. */
  commonness: number;
  /** True when a `*-function` or `*-archaic` file defines the lexeme, which then precedes its homographs. */
  isPinned: boolean;
}

/** The evidence of all dictionaries, in either direction, that a headword translates as `text`. */
export interface Link {
  text: string;
  partOfSpeech: PartOfSpeech | null;
  weight: number;
  /** The position in the own rows of this headword, from 1. 0 when they do not list `text`. */
  ownRank: number;
  backTotal: number;
  evidence: number;
  frequency: number;
}

/** Line 0 lists the lexemes. Each further line lists the links into one of `LANGUAGES`, the heaviest first. */
export type WordRecord = string[];

const ITEM_SEPARATOR = '\t';
const FIELD_SEPARATOR = '|';
/** Numbers are stored as integer multiples of 1 / NUMBER_SCALE. */
const NUMBER_SCALE = 100;
const PARTS_OF_SPEECH = [null, ...partOfSpeechSchema.options];
const GENDERS = [null, ...genderSchema.options];

function encodeLexeme({ lemma, partOfSpeech, gender, pronunciation, commonness, isPinned }: Lexeme): string {
  return [
    lemma,
    PARTS_OF_SPEECH.indexOf(partOfSpeech),
    GENDERS.indexOf(gender),
    pronunciation,
    Math.round(commonness * NUMBER_SCALE),
    Number(isPinned),
  ].join(FIELD_SEPARATOR);
}

function encodeLink({ text, partOfSpeech, weight, ownRank, backTotal, evidence, frequency }: Link): string {
  return [
    text,
    PARTS_OF_SPEECH.indexOf(partOfSpeech),
    Math.round(weight * NUMBER_SCALE),
    ownRank,
    backTotal.toFixed(1),
    evidence.toFixed(1),
    frequency.toFixed(1),
  ].join(FIELD_SEPARATOR);
}

export function encodeWordRecord(lexemes: Lexeme[], getLinks: (language: Language) => Link[]): string {
  const lines = [
    lexemes.map(encodeLexeme),
    ...LANGUAGES.map((language) => getLinks(language).map(encodeLink)),
  ];
  return lines.map((items) => items.join(ITEM_SEPARATOR)).join('\n');
}

export function splitWordRecord(value: string | null): WordRecord {
  return value?.split('\n') ?? [];
}

function splitItems(line: string | undefined, maxCount?: number): string[][] {
  return line ? line.split(ITEM_SEPARATOR, maxCount).map((item) => item.split(FIELD_SEPARATOR)) : [];
}

export function decodeLexemes(record: WordRecord): Lexeme[] {
  return splitItems(record[0]).map(
    ([lemma = '', partOfSpeech, gender, pronunciation, commonness, isPinned]) => ({
      lemma,
      partOfSpeech: PARTS_OF_SPEECH[Number(partOfSpeech)] ?? null,
      gender: GENDERS[Number(gender)] ?? null,
      pronunciation: pronunciation || null,
      commonness: Number(commonness) / NUMBER_SCALE,
      isPinned: isPinned === '1',
    }),
  );
}

export function decodeLinks(record: WordRecord, language: Language, maxCount?: number): Link[] {
  return splitItems(record[LANGUAGES.indexOf(language) + 1], maxCount).map(
    ([text = '', partOfSpeech, weight, ownRank, backTotal, evidence, frequency]) => ({
      text,
      partOfSpeech: PARTS_OF_SPEECH[Number(partOfSpeech)] ?? null,
      weight: Number(weight) / NUMBER_SCALE,
      ownRank: Number(ownRank),
      backTotal: Number(backTotal),
      evidence: Number(evidence),
      frequency: Number(frequency),
    }),
  );
}
