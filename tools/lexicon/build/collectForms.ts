import type { Language, PartOfSpeech } from '@glosa/domain';
import { addWeight, appendValue, findHeaviestKey, getOrCreate } from '../collections';
import {
  applyPrefixes,
  applySuffixes,
  readHunspellDictionary,
  type HunspellDictionary,
  type HunspellStem,
} from '../hunspell';
import type { FormRow } from '../tables';
import { hasPartOfSpeech, type Vocabulary, type Word } from './wordGraph';

/** Flags whose suffix makes another word (`-ung`, `-ción`), not a form of the stem. */
const DERIVATION_FLAGS: Partial<Record<Language, string>> = { de: 'JBL', es: 'ABCFHJKLMOPQT' };
/** The Italian and French prefixes are elided words, which a rewrite rule removes. */
const LANGUAGES_WITH_ELISION_PREFIXES: Language[] = ['it', 'fr'];
const ENGLISH_INFLECTION_FLAGS: [PartOfSpeech, string][] = [
  ['noun', 'S'],
  ['verb', 'SDG'],
  ['adjective', 'RT'],
];
/** No noun or adjective of these languages has as many forms. */
const MIN_VERB_FORM_COUNTS: Partial<Record<Language, number>> = {
  es: 20,
  it: 20,
  fr: 20,
  pl: 30,
  cs: 50,
  uk: 25,
};
const ANALOGY_ENDING_LENGTH = 3;
const MIN_ANALOGY_WORD_LENGTH = 5;
const INFLECTED_PARTS_OF_SPEECH: (PartOfSpeech | null)[] = ['noun', 'verb', 'adjective'];

interface Context {
  language: Language;
  vocabulary: Vocabulary;
  dictionary: HunspellDictionary;
}

function generateForms(
  { dictionary }: Context,
  stem: HunspellStem,
  includesFlag: (flag: string) => boolean,
): string[] {
  return applySuffixes(dictionary, { word: stem.word, flags: stem.flags.filter(includesFlag) }).map((form) =>
    form.toLowerCase(),
  );
}

function inflectStem(context: Context, stem: HunspellStem, word: Word): FormRow[] {
  const lemma = word.text.toLowerCase();
  if (context.language === 'en') {
    return (
      ENGLISH_INFLECTION_FLAGS.filter(([partOfSpeech]) => hasPartOfSpeech([word], partOfSpeech))
        // Without the superlative flag T, the flag R makes an agent noun.
        .filter(([partOfSpeech]) => partOfSpeech !== 'adjective' || stem.flags.includes('T'))
        .map(([partOfSpeech, flags]) => ({
          lemma,
          partOfSpeech,
          forms: generateForms(context, stem, (flag) => flags.includes(flag)),
        }))
    );
  }
  const forms = generateForms(context, stem, (flag) => !DERIVATION_FLAGS[context.language]?.includes(flag));
  if (context.language === 'de') {
    const hasHomograph = (context.vocabulary.get(lemma)?.length ?? 0) > 1;
    return [
      {
        lemma,
        partOfSpeech:
          hasHomograph && INFLECTED_PARTS_OF_SPEECH.includes(word.partOfSpeech) ? word.partOfSpeech : null,
        forms,
      },
    ];
  }
  const isVerb =
    forms.length >= (MIN_VERB_FORM_COUNTS[context.language] ?? Infinity) &&
    word.partOfSpeech !== 'adjective' &&
    hasPartOfSpeech([word], 'verb');
  return [{ lemma, partOfSpeech: isVerb ? 'verb' : null, forms }];
}

function getAnalogyClass({ partOfSpeech, text }: Word): string {
  return `${partOfSpeech}|${text.slice(-ANALOGY_ENDING_LENGTH)}`;
}

/** A headword that Hunspell lacks takes the flags of the known words with its ending and part of speech. */
function inflectByAnalogy(context: Context, flagsByWord: Map<Word, string[]>): FormRow[] {
  const flagCounts = new Map<string, Map<string, number>>();
  for (const [word, flags] of flagsByWord)
    addWeight(
      getOrCreate(flagCounts, getAnalogyClass(word), () => new Map()),
      flags.join(' '),
      1,
    );
  const commonFlags = new Map(
    [...flagCounts].map(([analogyClass, counts]) => [analogyClass, findHeaviestKey(counts)]),
  );

  return [...context.vocabulary.values()].flat().flatMap((word) => {
    const isCandidate =
      !flagsByWord.has(word) &&
      INFLECTED_PARTS_OF_SPEECH.includes(word.partOfSpeech) &&
      word.text.length >= MIN_ANALOGY_WORD_LENGTH &&
      !word.text.includes(' ');
    const flags = isCandidate && commonFlags.get(getAnalogyClass(word));
    return flags ? inflectStem(context, { word: word.text, flags: flags.split(' ') }, word) : [];
  });
}

const REFLEXIVE_PATTERNS: Partial<Record<Language, [RegExp, string]>> = {
  pl: [/ się$/, ''],
  cs: [/ s[ei]$/, ''],
  de: [/^sich /, ''],
  es: [/(?<=[aeií]r)se$/, ''],
  it: [/(?<=[aei]r)si$/, 'e'],
  fr: [/^s(?:e |')/, ''],
};

/** Maps a verb to its reflexive headwords: `bać` to `bać się`. */
function indexReflexiveVerbs({ language, vocabulary }: Context): Map<string, string[]> {
  const reflexiveKeys = new Map<string, string[]>();
  const [pattern, replacement = ''] = REFLEXIVE_PATTERNS[language] ?? [];
  for (const key of vocabulary.keys())
    if (pattern?.test(key)) appendValue(reflexiveKeys, key.replace(pattern, replacement), key);
  return reflexiveKeys;
}

/** Returns the inflected forms of the vocabulary's headwords, from Hunspell's affix rules and `irregularRows`. */
export function collectForms(
  language: Language,
  vocabulary: Vocabulary,
  irregularRows: FormRow[],
): FormRow[] {
  const dictionary = readHunspellDictionary(language);
  const context: Context = { language, vocabulary, dictionary };
  const reflexiveKeys = indexReflexiveVerbs(context);
  const rows: FormRow[] = [];
  const addRow = (row: FormRow): void => {
    const words = vocabulary.get(row.lemma);
    if (words && (row.partOfSpeech === null || hasPartOfSpeech(words, row.partOfSpeech))) rows.push(row);
    else if (words && language !== 'en') rows.push({ ...row, partOfSpeech: null });
    for (const lemma of reflexiveKeys.get(row.lemma) ?? [])
      rows.push({ lemma, partOfSpeech: null, forms: [row.lemma, ...row.forms] });
  };

  const irregularRowsByForm = new Map<string, FormRow[]>();
  for (const row of irregularRows) {
    if (!vocabulary.has(row.lemma) && !reflexiveKeys.has(row.lemma)) continue;
    addRow(row);
    for (const form of row.forms) appendValue(irregularRowsByForm, form, row);
  }

  const flagsByWord = new Map<Word, string[]>();
  const prefixedStems = LANGUAGES_WITH_ELISION_PREFIXES.includes(language)
    ? []
    : dictionary.stems.flatMap((stem) => applyPrefixes(dictionary, stem));
  for (const stem of dictionary.stems.concat(prefixedStems)) {
    const key = stem.word.toLowerCase();
    const word = vocabulary.get(key)?.find(({ text }) => text === stem.word);
    if (word) {
      flagsByWord.set(word, stem.flags);
      inflectStem(context, stem, word).forEach(addRow);
    } else if (language !== 'en' && (reflexiveKeys.has(stem.word) || irregularRowsByForm.has(stem.word))) {
      // The stem is a verb that is only reflexive (`bać`), or an irregular form with endings of its own (`ging`).
      const forms = generateForms(context, stem, (flag) => !DERIVATION_FLAGS[language]?.includes(flag));
      for (const row of irregularRowsByForm.get(key) ?? []) addRow({ ...row, forms });
      addRow({ lemma: key, partOfSpeech: 'verb', forms });
    }
  }
  return rows.concat(inflectByAnalogy(context, flagsByWord)).filter(({ forms }) => forms.length > 0);
}
