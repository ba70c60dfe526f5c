import type { Language, PartOfSpeech } from '@glosa/domain';
import type { Vocabulary, Word } from '../graph/wordGraph';
import { applySuffixes, type Paradigm } from '../hunspell/affixes';
import type { HunspellDictionary, HunspellStem } from '../hunspell/dictionary';

/** Flags whose suffix makes another word (`-ung`, `-ción`), not a form of the stem. */
const DERIVATION_FLAGS: Partial<Record<Language, string>> = { de: 'JBL', es: 'ABCFHJKLMOPQT' };
const ENGLISH_INFLECTION_FLAGS: [PartOfSpeech, string][] = [
  ['noun', 'S'],
  ['verb', 'SDG'],
  ['adjective', 'RT'],
];
/** No noun of these languages has as many forms. */
const MIN_VERB_FORM_COUNT = 20;

export interface InflectionContext {
  language: Language;
  vocabulary: Vocabulary;
  wordsByText: Map<string, Word>;
  dictionary: HunspellDictionary;
}

export interface LemmaParadigm extends Paradigm {
  /** A look-up key. */
  lemma: string;
  /** Null when the forms can belong to any of the lemma's parts of speech. */
  partOfSpeech: PartOfSpeech | null;
}

export function isInflected(partOfSpeech: PartOfSpeech | null): boolean {
  return partOfSpeech === 'noun' || partOfSpeech === 'verb' || partOfSpeech === 'adjective';
}

export function inflectStem(
  { dictionary, language }: InflectionContext,
  { word, flags }: HunspellStem,
): Paradigm {
  return applySuffixes(dictionary, {
    word,
    flags: flags.filter((flag) => !DERIVATION_FLAGS[language]?.includes(flag)),
  });
}

function inflectEnglishWord(context: InflectionContext, word: Word, flags: string[]): LemmaParadigm[] {
  return ENGLISH_INFLECTION_FLAGS.filter(
    // Without the superlative flag T, the flag R makes an agent noun.
    ([partOfSpeech]) =>
      word.partsOfSpeech.includes(partOfSpeech) && (partOfSpeech !== 'adjective' || flags.includes('T')),
  ).map(([partOfSpeech, validFlags]) => {
    const { root, endings } = inflectStem(context, {
      word: word.text,
      flags: flags.filter((flag) => validFlags.includes(flag)),
    });
    return { lemma: word.key, partOfSpeech, root, endings };
  });
}

/** Hunspell has no parts of speech. German tells them apart by letter case, the others by the number of forms. */
function guessPartOfSpeech(
  { language, vocabulary }: InflectionContext,
  word: Word,
  formCount: number,
): PartOfSpeech | null {
  const [mainPartOfSpeech = null] = word.partsOfSpeech;
  if (language === 'de')
    return vocabulary.get(word.key)?.length !== 1 && isInflected(mainPartOfSpeech) ? mainPartOfSpeech : null;
  return formCount >= MIN_VERB_FORM_COUNT &&
    mainPartOfSpeech !== 'adjective' &&
    word.partsOfSpeech.includes('verb')
    ? 'verb'
    : null;
}

export function inflectWord(context: InflectionContext, word: Word, flags: string[]): LemmaParadigm[] {
  if (context.language === 'en') return inflectEnglishWord(context, word, flags);
  const { root, endings } = inflectStem(context, { word: word.text, flags });
  return [{ lemma: word.key, partOfSpeech: guessPartOfSpeech(context, word, endings.length), root, endings }];
}
