import type { Language } from '@glosa/domain';
import { appendValue } from '../collections';
import { hasPartOfSpeech, type Word, type WordGraph } from '../graph/wordGraph';
import { applyPrefixes, listForms, type Paradigm } from '../hunspell/affixes';
import { readHunspellDictionary, type HunspellStem } from '../hunspell/dictionary';
import type { FormRow } from '../tables';
import { inflectByAnalogy } from './inflectByAnalogy';
import { inflectStem, inflectWord, type InflectionContext, type LemmaParadigm } from './inflectWord';

/** The Italian and French prefixes are elided words, which a rewrite rule removes. */
const LANGUAGES_WITH_ELISION_PREFIXES: Language[] = ['it', 'fr'];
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

function* generateInflectableStems({ language, dictionary }: InflectionContext): Generator<HunspellStem> {
  const prefixedStems: HunspellStem[] = [];
  const hasPrefixes = !LANGUAGES_WITH_ELISION_PREFIXES.includes(language);
  for (const stem of dictionary.generateStems()) {
    yield stem;
    if (hasPrefixes) prefixedStems.push(...applyPrefixes(dictionary, stem));
  }
  yield* prefixedStems;
}

function* generateParadigms(
  context: InflectionContext,
  irregularRows: FormRow[],
  reflexiveKeys: Map<string, string[]>,
): Generator<LemmaParadigm> {
  const { language, vocabulary, wordsByText } = context;
  const irregularRowsByForm = new Map<string, FormRow[]>();
  for (const row of irregularRows) {
    const { lemma, partOfSpeech, forms } = row;
    if (!vocabulary.has(lemma) && !reflexiveKeys.has(lemma)) continue;
    for (const { root, endings } of groupByRoot(lemma, forms)) yield { lemma, partOfSpeech, root, endings };
    if (language !== 'en') for (const form of forms) appendValue(irregularRowsByForm, form, row);
  }

  const flagsByWord = new Map<Word, string[]>();
  for (const stem of generateInflectableStems(context)) {
    const word = wordsByText.get(stem.word);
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
  { language, vocabulary, wordsByText }: WordGraph,
  irregularRows: FormRow[],
): LemmaParadigm[] {
  const context = { language, vocabulary, wordsByText, dictionary: readHunspellDictionary(language) };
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
