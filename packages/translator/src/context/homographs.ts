import type { Language, LexicalEntry } from '@glosa/domain';
import { getKey, type Clause } from './clause';
import {
  ARTICLES,
  HAVE_FORMS,
  isContentWord,
  MODAL_VERBS,
  POSSESSIVES,
  SUBJECT_PRONOUNS,
} from './englishWords';
import { isVerb } from './expressionMatcher';
import { createWordSet } from './wordSet';

type EntryFilter = (entry: LexicalEntry) => boolean;

interface ContextCues {
  /** Determiners and prepositions. Those that are also object pronouns (`her`, `le`, `la`) are left out. */
  beforeNominal: ReadonlySet<string>;
  beforeVerb?: ReadonlySet<string>;
}

const CONTEXT_CUES: Record<Language, ContextCues> = {
  en: {
    beforeNominal: new Set([...ARTICLES, ...POSSESSIVES, 'every', 'whose'].filter((key) => key !== 'her')),
    beforeVerb: SUBJECT_PRONOUNS,
  },
  de: {
    beforeNominal: createWordSet('im am zum zur vom beim des'),
    beforeVerb: createWordSet('ich du er wir man'),
  },
  fr: {
    beforeNominal: createWordSet('un une du des au aux cet cette ces mon ma mes sa ses'),
    beforeVerb: createWordSet('je tu il ils on ne se'),
  },
  es: {
    beforeNominal: createWordSet('el un una del mi mis su sus'),
    beforeVerb: createWordSet('yo tú él se me te'),
  },
  it: {
    beforeNominal: createWordSet('il un una del della nel nella al alla'),
    beforeVerb: createWordSet('io tu egli si mi ti'),
  },
  pl: { beforeNominal: createWordSet('w we na do z ze od po za przy przez bez dla pod nad przed') },
  cs: { beforeNominal: createWordSet('v ve na do z ze od po za při přes bez pro pod nad před k ke') },
  uk: { beforeNominal: createWordSet('в у на до з із від по за при через без для під над перед') },
};

const ENGLISH_DEGREE_ADVERBS = createWordSet('very too');
/** Nouns that follow the preposition `to` without an article. */
const ENGLISH_BARE_NOUNS = createWordSet(
  'bed school church town sea market court prison side hand face foot head time man house place',
);
const REFLEXIVE_LEMMA = / (?:się|se|si)$/;

const isNoun: EntryFilter = ({ partOfSpeech }) => partOfSpeech === 'noun';
const isAdjective: EntryFilter = ({ partOfSpeech }) => partOfSpeech === 'adjective';
const isAdverb: EntryFilter = ({ partOfSpeech }) => partOfSpeech === 'adverb';
const canFollowDeterminer: EntryFilter = (entry) =>
  !isVerb(entry) &&
  !isAdverb(entry) &&
  entry.partOfSpeech !== 'preposition' &&
  entry.partOfSpeech !== 'conjunction';
/** An adverb or a quantifier can precede the verb: `she still hoped`, `they all left`. */
const canFollowSubject: EntryFilter = (entry) => !isNoun(entry) && !isAdjective(entry);

/** `to bed`, `to Doctor Livesey`, `from group to group` */
function followsPrepositionTo(clause: Clause): boolean {
  const { words, tappedIndex } = clause;
  return (
    words[tappedIndex]?.isCapitalized ||
    ENGLISH_BARE_NOUNS.has(getKey(clause, tappedIndex)) ||
    getKey(clause, tappedIndex - 3) === 'from'
  );
}

function listEnglishFilters(clause: Clause): EntryFilter[] {
  const key = getKey(clause, clause.tappedIndex);
  const previousKey = getKey(clause, clause.tappedIndex - 1);
  const isInfinitive: EntryFilter = (entry) => isVerb(entry) && entry.lemma === key;
  const isInflectedVerb: EntryFilter = (entry) => isVerb(entry) && entry.lemma !== key;

  if (MODAL_VERBS.has(key)) return [];
  if (previousKey === 'to') return followsPrepositionTo(clause) ? [] : [isInfinitive];
  if (MODAL_VERBS.has(previousKey)) return [(entry) => canFollowSubject(entry) && !isInflectedVerb(entry)];
  if (/^s?he$/.test(previousKey)) return [(entry) => !isInfinitive(entry)];
  if (HAVE_FORMS.has(previousKey) && !key.endsWith('s')) return [isInflectedVerb];
  if (
    ENGLISH_DEGREE_ADVERBS.has(previousKey) &&
    !CONTEXT_CUES.en.beforeNominal.has(getKey(clause, clause.tappedIndex - 2))
  ) {
    return [(entry) => !isNoun(entry) && !isVerb(entry)];
  }
  const nextKey = getKey(clause, clause.tappedIndex + 1);
  const endsNounPhrase =
    !isContentWord(nextKey) && !/^(?:|and|or|but|one|two|three|things|people)$/.test(nextKey);
  return CONTEXT_CUES.en.beforeNominal.has(previousKey) && endsNounPhrase ? [isNoun] : [];
}

function listFilters(clause: Clause, language: Language): EntryFilter[] {
  const { words, tappedIndex } = clause;
  const isCapitalized = words[tappedIndex]?.isCapitalized;
  const previousKey = getKey(clause, tappedIndex - 1);
  const { beforeNominal, beforeVerb } = CONTEXT_CUES[language];

  // `findExpression` reports a reflexive verb whose particle is present.
  const filters: EntryFilter[] = [({ lemma }) => !REFLEXIVE_LEMMA.test(lemma)];
  // The first word of a clause can be capitalized because it starts the sentence.
  if (tappedIndex > 0 || !isCapitalized)
    filters.push(({ lemma }) => /^\p{Lu}/u.test(lemma) === isCapitalized);
  // A participle can follow a determiner: `a covered wagon`.
  const isParticiple = language === 'en' && /..[^e]ed$/.test(getKey(clause, tappedIndex));
  if (beforeNominal.has(previousKey) && !isParticiple) filters.push(canFollowDeterminer);
  if (beforeVerb?.has(previousKey)) filters.push(canFollowSubject);
  return language === 'en' ? [...filters, ...listEnglishFilters(clause)] : filters;
}

/**
 * Returns the entries of the tapped word that fit its letter case and its neighbors, in their given order.
 * A rule that would leave no entry is skipped.
 */
export function selectFittingEntries(
  entries: LexicalEntry[],
  clause: Clause,
  language: Language,
): LexicalEntry[] {
  return listFilters(clause, language).reduce(
    (remainingEntries, filter) =>
      remainingEntries.some(filter) ? remainingEntries.filter(filter) : remainingEntries,
    entries,
  );
}
