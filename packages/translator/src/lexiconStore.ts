import type { LanguagePair, LexicalEntry, PartOfSpeech } from '@glosa/domain';
import { z } from 'zod';

/** The tables that depend on the source language only. */
export const SOURCE_TABLES = ['expressions', 'roots', 'inflections', 'paradigms'] as const;
export type SourceTable = (typeof SOURCE_TABLES)[number];
export type LexiconTable = 'entries' | SourceTable;

/** One language pair's ranked entries and its source language's morphology. */
export interface LexiconStore {
  pair: LanguagePair;
  /** Returns the headword's entries, best first. */
  getEntries: (headwordKey: string) => readonly RankedEntry[];
  /** Returns the text that the `read…` function of `table` decodes, or null when `key` is absent. */
  getValue: (table: SourceTable, key: string) => string | null;
}

export interface RankedEntry extends Omit<LexicalEntry, 'forms'> {
  /** Orders the entry when the looked-up text is its headword. Higher is better, on a natural-log scale. */
  exactScore: number;
  /** Orders the entry when the looked-up text is one of its inflected forms. */
  inflectedScore: number;
}

/** `root` plus any ending of the paradigm is a form of the lemma. */
export type Inflection = [
  lemmaKey: string,
  partOfSpeech: PartOfSpeech | null,
  root: string,
  paradigmId: string,
];

export const ENDING_SEPARATOR = '|';

/** The items are not validated: the build wrote them, and the device verifies its dictionary's checksum. */
function createListParser<Item>(): (value: string | null) => Item[] {
  const schema = z.custom<Item[]>(Array.isArray);
  return (value) => (value === null ? [] : schema.parse(JSON.parse(value)));
}

export const parseEntries = createListParser<RankedEntry>();
const parseInflections = createListParser<Inflection>();
const parseKeys = createListParser<string>();

/** Returns the headword keys of the expressions whose head word is `lemmaKey`, the most common first. */
export function readExpressionKeys(store: LexiconStore, lemmaKey: string): string[] {
  return parseKeys(store.getValue('expressions', lemmaKey));
}

export function readInflectionsByRoot(store: LexiconStore, root: string): Inflection[] {
  return parseInflections(store.getValue('roots', root));
}

export function readInflectionsByLemma(store: LexiconStore, lemmaKey: string): Inflection[] {
  // This table holds only the roots that are not a prefix of the lemma: `went` for `go`.
  const inflections = parseInflections(store.getValue('inflections', lemmaKey));
  for (let rootLength = 1; rootLength <= lemmaKey.length && lemmaKey[rootLength - 1] !== ' '; rootLength++) {
    for (const inflection of readInflectionsByRoot(store, lemmaKey.slice(0, rootLength)))
      if (inflection[0] === lemmaKey) inflections.push(inflection);
  }
  return inflections;
}

/** Returns the `maxCount` shortest endings. */
export function readEndings(store: LexiconStore, paradigmId: string, maxCount: number): string[] {
  return store.getValue('paradigms', paradigmId)?.split(ENDING_SEPARATOR, maxCount) ?? [];
}

export function hasEnding(store: LexiconStore, paradigmId: string, ending: string): boolean {
  const endings = store.getValue('paradigms', paradigmId);
  const delimitText = (text: string): string => ENDING_SEPARATOR + text + ENDING_SEPARATOR;
  return endings !== null && delimitText(endings).includes(delimitText(ending));
}
