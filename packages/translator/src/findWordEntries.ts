import type { Language, PartOfSpeech } from '@glosa/domain';
import type { LexiconStore, RankedEntry } from './lexiconStore';
import { findLemmas, matchesPartOfSpeech } from './morphology';
import { REWRITE_RULES } from './rules/rewriteRules';

const MAX_REWRITE_DEPTH = 2;
/** Bounds the cost of a word that has no entry. */
const MAX_REWRITE_COUNT = 60;
const MAX_WORD_LENGTH = 45;

/** A paradigm without a part of speech is seldom an adverb's: `ganzen` is a form of the adjective `ganz`. */
const INFLECTED_ADVERB_PENALTY = 2;
const UNINFLECTED_PARTS_OF_SPEECH: (PartOfSpeech | null)[] = [
  'preposition',
  'conjunction',
  'particle',
  'interjection',
];

const NEGATION_PREFIXES: Record<Language, string> = {
  en: 'not ',
  pl: 'nie ',
  uk: 'не ',
  cs: 'ne',
  de: 'nicht ',
  es: 'no ',
  it: 'non ',
  fr: 'pas ',
};
const INFINITIVE_NEGATION_PREFIXES: Partial<Record<Language, string>> = { en: 'not to ', fr: 'ne pas ' };

interface Rewrite {
  form: string;
  partOfSpeech: PartOfSpeech | null;
  isNegation: boolean;
}

/** Returns the entries of `form` itself and of its lemmas, the likeliest first. */
export function findFormEntries(store: LexiconStore, form: string): RankedEntry[] {
  const exactMatches = store.getEntries(form).map((entry) => ({ entry, score: entry.exactScore }));
  const inflectedMatches = findLemmas(store, form).flatMap(({ key, partOfSpeech }) =>
    store
      .getEntries(key)
      .filter((entry) => matchesPartOfSpeech(entry.partOfSpeech, partOfSpeech))
      .filter((entry) => !UNINFLECTED_PARTS_OF_SPEECH.includes(entry.partOfSpeech))
      .map((entry) => ({
        entry,
        score:
          entry.inflectedScore -
          (entry.partOfSpeech === 'adverb' && partOfSpeech === null ? INFLECTED_ADVERB_PENALTY : 0),
      })),
  );
  return [...exactMatches, ...inflectedMatches]
    .sort((left, right) => right.score - left.score)
    .map(({ entry }) => entry);
}

/** Negates the dictionary form, because a prefix cannot negate an inflected translation such as `said`. */
function negateEntry(store: LexiconStore, entry: RankedEntry): RankedEntry {
  const { source, target } = store.pair;
  const { translations } =
    store
      .getEntries(entry.lemma.toLowerCase())
      .find(({ partOfSpeech }) => partOfSpeech === entry.partOfSpeech) ?? entry;
  const isVerb = entry.partOfSpeech === 'verb' || entry.partOfSpeech === 'phrasalVerb';
  const prefix = (isVerb && INFINITIVE_NEGATION_PREFIXES[target]) || NEGATION_PREFIXES[target];
  return {
    ...entry,
    lemma: source === 'en' ? `not ${entry.lemma}` : NEGATION_PREFIXES[source].trim() + entry.lemma,
    pronunciation: null,
    translations: translations.slice(0, 1).map((translation) => prefix + translation),
  };
}

function applyRules(language: Language, rewrite: Rewrite): Rewrite[] {
  // A rule with a part of speech has replaced the ending. A second guess would match unrelated words.
  if (rewrite.partOfSpeech !== null) return [];
  return REWRITE_RULES[language]
    .filter(({ pattern }) => rewrite.form.search(pattern) !== -1)
    .flatMap(({ pattern, replacements, partOfSpeech, isNegation }) =>
      replacements.map((replacement) => ({
        form: rewrite.form.replace(pattern, replacement),
        partOfSpeech,
        isNegation: isNegation !== rewrite.isNegation,
      })),
    );
}

/** Yields `form`, then its rewrites, those that need the fewest rules first. */
function* generateRewrites(language: Language, form: string): Generator<Rewrite> {
  const seenForms = new Set<string>();
  let rewrites: Rewrite[] = [{ form, partOfSpeech: null, isNegation: false }];
  for (let depth = 0; depth <= MAX_REWRITE_DEPTH; depth++) {
    const candidates = depth === 0 ? rewrites : rewrites.flatMap((rewrite) => applyRules(language, rewrite));
    rewrites = [];
    for (const rewrite of candidates) {
      if (seenForms.has(rewrite.form)) continue;
      if (rewrite.partOfSpeech === null) seenForms.add(rewrite.form);
      rewrites.push(rewrite);
      yield rewrite;
    }
  }
}

/** Returns the entries of the look-up key of one word, the likeliest first. */
export function findWordEntries(store: LexiconStore, word: string): RankedEntry[] {
  if (word.length > MAX_WORD_LENGTH) return [];
  let rewriteCount = 0;
  for (const { form, partOfSpeech, isNegation } of generateRewrites(store.pair.source, word)) {
    const entries = findFormEntries(store, form).filter((entry) =>
      matchesPartOfSpeech(entry.partOfSpeech, partOfSpeech),
    );
    if (entries[0]) return isNegation ? [negateEntry(store, entries[0]), ...entries] : entries;
    if (++rewriteCount > MAX_REWRITE_COUNT) break;
  }
  return [];
}
