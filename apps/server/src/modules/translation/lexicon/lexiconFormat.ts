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

/** Line 0 lists the lexemes. Each further line lists the links into one of `LANGUAGES`, the heaviest first. */
export type WordRecord = string[];

const ITEM_SEPARATOR = '\t';
const REFERENCE_MARK = '>';
/** Scores and weights are stored as integer multiples of 1 / NUMBER_SCALE. */
const NUMBER_SCALE = 500;
const PARTS_OF_SPEECH = [null, ...partOfSpeechSchema.options];
const GENDERS = [null, ...genderSchema.options];

function encodeNumber(value: number): number {
  return Math.ceil(value * NUMBER_SCALE);
}

function encodeLexeme(lexeme: Lexeme): string {
  const grammar = `${PARTS_OF_SPEECH.indexOf(lexeme.partOfSpeech)}|${GENDERS.indexOf(lexeme.gender)}`;
  const scores = `${encodeNumber(lexeme.commonness)}|${encodeNumber(lexeme.exactMatchBonus)}`;
  return `${lexeme.lemma}|${grammar}|${lexeme.pronunciation ?? ''}|${scores}${lexeme.isReference ? `|${REFERENCE_MARK}` : ''}`;
}

function encodeLink({ text, partOfSpeech, weight, ownRank }: Link): string {
  return `${text}|${PARTS_OF_SPEECH.indexOf(partOfSpeech)}|${encodeNumber(weight)}|${ownRank || ''}`;
}

export function encodeWordRecord(lexemes: Lexeme[], linksByLanguage: Link[][]): string {
  const lines = [lexemes.map(encodeLexeme), ...linksByLanguage.map((links) => links.map(encodeLink))];
  return lines.map((items) => items.join(ITEM_SEPARATOR)).join('\n');
}

export function splitWordRecord(value: string | null): WordRecord {
  return value?.split('\n') ?? [];
}

function splitItems(line: string | undefined, maxCount?: number): string[] {
  return line ? line.split(ITEM_SEPARATOR, maxCount) : [];
}

export function decodeLexemes(record: WordRecord): Lexeme[] {
  return splitItems(record[0]).map((item) => {
    const [lemma = '', partOfSpeech, gender, pronunciation, commonness, exactMatchBonus, mark] =
      item.split('|');
    return {
      lemma,
      partOfSpeech: PARTS_OF_SPEECH[Number(partOfSpeech)] ?? null,
      gender: GENDERS[Number(gender)] ?? null,
      pronunciation: pronunciation || null,
      isReference: mark === REFERENCE_MARK,
      commonness: Number(commonness) / NUMBER_SCALE,
      exactMatchBonus: Number(exactMatchBonus) / NUMBER_SCALE,
    };
  });
}

const LINK_PATTERN = /([^|]*)\|(\d+)\|(\d+)\|(\d*)\t?/y;

/** Ranking one headword decodes about 100 links, and a sticky pattern does that faster than `split`. */
export function decodeLinks(record: WordRecord, language: Language, maxCount = Infinity): Link[] {
  const line = record[LANGUAGES.indexOf(language) + 1] ?? '';
  const links: Link[] = [];
  LINK_PATTERN.lastIndex = 0;
  while (links.length < maxCount) {
    const match = LINK_PATTERN.exec(line);
    if (!match) break;
    links.push({
      text: match[1] ?? '',
      partOfSpeech: PARTS_OF_SPEECH[Number(match[2])] ?? null,
      weight: Number(match[3]) / NUMBER_SCALE,
      ownRank: Number(match[4]),
    });
  }
  return links;
}
