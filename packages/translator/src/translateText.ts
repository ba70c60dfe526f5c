import { MAX_LOOKUP_WORD_COUNT, type LexicalEntry, type TranslateResponse } from '@glosa/domain';
import { normalizeLookupKey } from '@glosa/text';
import { findPhraseEntries } from './findPhraseEntries';
import { findWordEntries } from './findWordEntries';
import type { LexiconStore, RankedEntry } from './lexiconStore';
import { listExpressions } from './listExpressions';
import { listInflectedForms } from './morphology';
import { splitCompound } from './splitCompound';

const MAX_ENTRY_COUNT = 6;
const MAX_ALTERNATIVE_COUNT = 8;
/** In `alternatives`, an entry's first translation ranks with the previous entry's third. */
const RANKS_PER_ENTRY = 2;
const UNKNOWN_WORD_MARK = '…';

function toLexicalEntry(entry: RankedEntry, forms: string[] = []): LexicalEntry {
  const { lemma, partOfSpeech, gender, pronunciation, translations } = entry;
  return { lemma, partOfSpeech, gender, pronunciation, translations, forms };
}

/** `was` has an entry of its own (`był`) and one through its lemma (`być`). */
function mergeEntries(entries: RankedEntry[]): RankedEntry[] {
  const mergedEntries = new Map<string, RankedEntry>();
  for (const entry of entries) {
    const id = `${entry.lemma}|${entry.partOfSpeech}`;
    const firstEntry = mergedEntries.get(id) ?? entry;
    const translations = [...new Set([...firstEntry.translations, ...entry.translations.slice(0, 1)])];
    mergedEntries.set(id, { ...firstEntry, translations });
  }
  return [...mergedEntries.values()];
}

function listTranslations(entries: LexicalEntry[]): string[] {
  const translations = entries
    .flatMap((entry, entryIndex) =>
      entry.translations.map((text, index) => ({ text, rank: entryIndex * RANKS_PER_ENTRY + index })),
    )
    .sort((left, right) => left.rank - right.rank);
  return [...new Set(translations.map(({ text }) => text))];
}

function createResponse(store: LexiconStore, key: string, entries: RankedEntry[]): TranslateResponse | null {
  const lexicalEntries = mergeEntries(entries)
    .slice(0, MAX_ENTRY_COUNT)
    .map((entry) =>
      toLexicalEntry(
        entry,
        listInflectedForms(store, { key: entry.lemma.toLowerCase(), partOfSpeech: entry.partOfSpeech }),
      ),
    );
  const [translation, ...alternatives] = listTranslations(lexicalEntries);
  if (translation === undefined) return null;
  return {
    translation,
    alternatives: alternatives.slice(0, MAX_ALTERNATIVE_COUNT),
    lexicalEntries,
    expressions: listExpressions(store, [key, ...lexicalEntries.map(({ lemma }) => lemma.toLowerCase())]),
    isWordByWord: false,
  };
}

/** Returns the best entry of `word`, or of each of its parts. */
function glossWord(store: LexiconStore, word: string): RankedEntry[] {
  const [entry] = findWordEntries(store, word);
  return entry ? [entry] : glossWordParts(store, word);
}

/** Returns no entries unless every part has one. */
function glossWordParts(store: LexiconStore, word: string): RankedEntry[] {
  if (!word.includes('-')) return store.pair.source === 'de' ? splitCompound(store, word) : [];
  const parts = word.split('-');
  if (parts.length > MAX_LOOKUP_WORD_COUNT) return [];
  const glosses = parts.map((part) => glossWord(store, part));
  return glosses.every((entries) => entries.length > 0) ? glosses.flat() : [];
}

/** A grammar note, such as `(rodzajnik określony)`, stands for a word that has no equivalent. */
export function isGrammarNote(translation: string): boolean {
  return translation.startsWith('(');
}

function createWordByWordResponse(entriesByWord: RankedEntry[][]): TranslateResponse | null {
  const glosses = entriesByWord
    .flatMap((entries) =>
      entries.length > 0
        ? entries.flatMap(({ translations }) => translations.slice(0, 1))
        : UNKNOWN_WORD_MARK,
    )
    .filter((gloss) => !isGrammarNote(gloss));
  if (glosses.every((gloss) => gloss === UNKNOWN_WORD_MARK)) return null;
  return {
    translation: glosses.join(' '),
    alternatives: [],
    lexicalEntries: mergeEntries(entriesByWord.flat()).map((entry) => toLexicalEntry(entry)),
    expressions: [],
    isWordByWord: true,
  };
}

/** Returns null when no word of `text` has an entry. The result depends only on the look-up key of `text`. */
export function translateText(store: LexiconStore, text: string): TranslateResponse | null {
  const key = normalizeLookupKey(text);
  const words = key.split(' ');
  if (words.length === 1) {
    return (
      createResponse(store, key, findWordEntries(store, key)) ??
      createWordByWordResponse([glossWordParts(store, key)])
    );
  }
  return (
    createResponse(store, key, findPhraseEntries(store, words)) ??
    createWordByWordResponse(words.map((word) => glossWord(store, word)))
  );
}
