import type { Language } from '@glosa/domain';
import { addWeight, appendValue, findHeaviestKey, getOrCreate } from '../collections';
import {
  applyPrefixes,
  listForms,
  readHunspellDictionary,
  type HunspellStem,
  type Paradigm,
} from '../hunspell';
import type { FormRow } from '../tables';
import {
  inflectStem,
  inflectWord,
  isInflected,
  type InflectionContext,
  type LemmaParadigm,
} from './inflectWord';
import { hasPartOfSpeech, type Vocabulary, type Word } from './wordGraph';

/** The Italian and French prefixes are elided words, which a rewrite rule removes. */
const LANGUAGES_WITH_ELISION_PREFIXES: Language[] = ['it', 'fr'];
const ANALOGY_ENDING_LENGTH = 3;
const MIN_ANALOGY_WORD_LENGTH = 5;
/** A short root would be shared by many lemmas, all of which a look-up must then check. */
const MIN_ROOT_LENGTH = 3;
const MAX_LEMMA_ENDING_LENGTH = 4;

const REFLEXIVE_PATTERNS: Partial<Record<Language, [RegExp, string]>> = {
  pl: [/ się$/, ''],
  cs: [/ s[ei]$/, ''],
  de: [/^sich /, ''],
  es: [/(?<=[aeií]r)se$/, ''],
  it: [/(?<=[aei]r)si$/, 'e'],
  fr: [/^s(?:e |')/, ''],
};

function findCommonPrefix(texts: string[]): string {
  return texts.reduce((prefix, text) => {
    let length = 0;
    while (length < prefix.length && prefix.charCodeAt(length) === text.charCodeAt(length)) length++;
    return prefix.slice(0, length);
  });
}

function groupByRoot(lemma: string, forms: string[]): Paradigm[] {
  const prefixLength = Math.max(MIN_ROOT_LENGTH, lemma.length - MAX_LEMMA_ENDING_LENGTH);
  const groups = new Map<string, string[]>();
  for (const form of forms) if (form) appendValue(groups, form.slice(0, prefixLength), form);
  return Array.from(groups.values(), (group) => {
    const root = findCommonPrefix(group);
    return { root, endings: group.map((form) => form.slice(root.length)) };
  });
}

/** Maps a verb to its reflexive headwords: `bać` to `bać się`. */
function indexReflexiveVerbs({ language, vocabulary }: InflectionContext): Map<string, string[]> {
  const reflexiveKeys = new Map<string, string[]>();
  const [pattern, replacement = ''] = REFLEXIVE_PATTERNS[language] ?? [];
  for (const key of vocabulary.keys())
    if (pattern?.test(key)) appendValue(reflexiveKeys, key.replace(pattern, replacement), key);
  return reflexiveKeys;
}

function getAnalogyClass({ partsOfSpeech, text }: Word): string {
  return `${partsOfSpeech[0]}|${text.slice(-ANALOGY_ENDING_LENGTH)}`;
}

/** A headword that Hunspell lacks takes the flags of the known words with its ending and part of speech. */
function* inflectByAnalogy(
  context: InflectionContext,
  flagsByWord: Map<Word, string[]>,
): Generator<LemmaParadigm> {
  const flagCounts = new Map<string, Map<string[], number>>();
  for (const [word, flags] of flagsByWord)
    addWeight(
      getOrCreate(flagCounts, getAnalogyClass(word), () => new Map()),
      flags,
      1,
    );
  const commonFlags = new Map(
    [...flagCounts].map(([analogyClass, counts]) => [analogyClass, findHeaviestKey(counts)]),
  );

  for (const [key, words] of context.vocabulary) {
    if (key.length < MIN_ANALOGY_WORD_LENGTH || key.includes(' ')) continue;
    for (const word of words) {
      const flags =
        isInflected(word.partsOfSpeech[0] ?? null) &&
        !flagsByWord.has(word) &&
        commonFlags.get(getAnalogyClass(word));
      if (flags) yield* inflectWord(context, word, flags);
    }
  }
}

function* generateParadigms(
  context: InflectionContext,
  irregularRows: FormRow[],
  reflexiveKeys: Map<string, string[]>,
): Generator<LemmaParadigm> {
  const { language, vocabulary, dictionary } = context;
  const irregularRowsByForm = new Map<string, FormRow[]>();
  for (const row of irregularRows) {
    const { lemma, partOfSpeech, forms } = row;
    if (!vocabulary.has(lemma) && !reflexiveKeys.has(lemma)) continue;
    for (const { root, endings } of groupByRoot(lemma, forms)) yield { lemma, partOfSpeech, root, endings };
    if (language !== 'en') for (const form of forms) appendValue(irregularRowsByForm, form, row);
  }

  const stems: HunspellStem[] = [...dictionary.stems];
  if (!LANGUAGES_WITH_ELISION_PREFIXES.includes(language))
    for (const stem of dictionary.stems) stems.push(...applyPrefixes(dictionary, stem));
  const flagsByWord = new Map<Word, string[]>();
  for (const stem of stems) {
    const word = vocabulary.get(stem.word.toLowerCase())?.find(({ text }) => text === stem.word);
    if (word) {
      flagsByWord.set(word, stem.flags);
      yield* inflectWord(context, word, stem.flags);
    } else if (reflexiveKeys.has(stem.word)) {
      yield { lemma: stem.word, partOfSpeech: 'verb', ...inflectStem(context, stem) };
    } else if (stem.flags.length > 0) {
      // An irregular form can be a stem with endings of its own: `ging`, `gingen`.
      for (const { lemma, partOfSpeech } of irregularRowsByForm.get(stem.word) ?? [])
        yield { lemma, partOfSpeech, ...inflectStem(context, stem) };
    }
  }
  yield* inflectByAnalogy(context, flagsByWord);
}

/** Returns the inflected forms of the vocabulary's headwords, from Hunspell's affix rules and `irregularRows`. */
export function collectParadigms(
  language: Language,
  vocabulary: Vocabulary,
  irregularRows: FormRow[],
): LemmaParadigm[] {
  const context = { language, vocabulary, dictionary: readHunspellDictionary(language) };
  const reflexiveKeys = indexReflexiveVerbs(context);
  const paradigms: LemmaParadigm[] = [];
  const addParadigm = (paradigm: LemmaParadigm): void => {
    const { lemma, partOfSpeech, root, endings } = paradigm;
    const words = vocabulary.get(lemma);
    if (words && (partOfSpeech === null || hasPartOfSpeech(words, partOfSpeech))) paradigms.push(paradigm);
    // Outside English, a mismatch mostly means that the sources label one word differently.
    else if (words && language !== 'en') paradigms.push({ lemma, partOfSpeech: null, root, endings });
    for (const key of reflexiveKeys.get(lemma) ?? [])
      paradigms.push({ lemma: key, partOfSpeech: null, root, endings });
  };

  for (const paradigm of generateParadigms(context, irregularRows, reflexiveKeys)) {
    if (paradigm.endings.length === 0) continue;
    if (paradigm.root.length >= MIN_ROOT_LENGTH) addParadigm(paradigm);
    else
      for (const group of groupByRoot(paradigm.lemma, listForms(paradigm)))
        addParadigm({ ...paradigm, ...group });
  }
  for (const [verb, keys] of reflexiveKeys) {
    if (!verb.includes(' '))
      for (const lemma of keys) paradigms.push({ lemma, partOfSpeech: null, root: verb, endings: [''] });
  }
  return paradigms;
}
