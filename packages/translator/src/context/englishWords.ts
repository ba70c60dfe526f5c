import { createWordSet } from './wordSet';

// The closed word classes. The device knows the class of no other word in the sentence.

export const ARTICLES = createWordSet('a an the');
export const POSSESSIVES = createWordSet("my your his her its our their thy one's");
export const DETERMINERS = new Set([
  ...ARTICLES,
  ...POSSESSIVES,
  ...createWordSet('this that these those some any no every each another all both one two three'),
]);
export const SUBJECT_PRONOUNS = createWordSet('i he she we they who thou');
export const REFLEXIVE_PRONOUNS = createWordSet(
  'myself yourself himself herself itself ourselves yourselves themselves thyself oneself',
);
export const OBJECT_PRONOUNS = new Set([
  ...REFLEXIVE_PRONOUNS,
  ...createWordSet(`me you him her it us them em thee this that these those one something anything everything
    nothing someone somebody anyone anybody everyone everybody things people`),
]);
export const MODAL_VERBS =
  createWordSet(`will would shall should can could may might must cannot won't wouldn't
  shan't shouldn't can't couldn't mustn't don't doesn't didn't i'll you'll he'll she'll we'll they'll let's`);
export const BE_FORMS = createWordSet(`be am is are was were been being isn't aren't wasn't weren't ain't i'm
  you're he's she's it's we're they're`);
export const HAVE_FORMS = createWordSet(
  "have has had having haven't hasn't hadn't i've you've we've they've",
);
export const CONJUNCTIONS =
  createWordSet(`and or but nor as if so than when while because though although till
  until unless where whether since lest`);
export const QUESTION_WORDS = createWordSet('what which who whom whose when where why how whether');

/** Particles that are prepositions when a noun phrase follows them: `walked up the hill`. */
export const AMBIGUOUS_PARTICLES = createWordSet(
  'up down in on off over through across along around round by about',
);
export const PARTICLES = new Set([
  ...AMBIGUOUS_PARTICLES,
  ...createWordSet('out away back aside apart forth forward together behind'),
]);
export const PREPOSITIONS =
  createWordSet(`of to at for from with without into onto upon after before against among
  between beside beyond beneath under above below toward towards within during like near past`);
const ADVERBS =
  createWordSet(`again now then here there too yet still once soon just very quite rather almost not
  never ever always often also even already today tonight tomorrow yesterday enough more somewhere anyway`);

const FUNCTION_WORDS = new Set(
  [
    DETERMINERS,
    SUBJECT_PRONOUNS,
    OBJECT_PRONOUNS,
    MODAL_VERBS,
    BE_FORMS,
    HAVE_FORMS,
    CONJUNCTIONS,
    QUESTION_WORDS,
    PARTICLES,
    PREPOSITIONS,
    ADVERBS,
  ].flatMap((words) => [...words]),
);

/** Each occurs in too many expressions for its response to list them. */
const DEPENDENT_WORDS = new Set([
  ...ARTICLES,
  ...POSSESSIVES,
  ...REFLEXIVE_PRONOUNS,
  ...PARTICLES,
  ...PREPOSITIONS,
  'and',
]);

export function isDependentWord(key: string): boolean {
  return DEPENDENT_WORDS.has(key);
}

/** True for a noun, an adjective or a lexical verb. An empty `key` is the end of the clause. */
export function isContentWord(key: string): boolean {
  return key !== '' && !FUNCTION_WORDS.has(key) && !key.endsWith('ly');
}

export function isPossessive(key: string): boolean {
  return POSSESSIVES.has(key) || (key.endsWith("'s") && !BE_FORMS.has(key));
}

export function canStartNounPhrase(key: string): boolean {
  return (
    DETERMINERS.has(key) ||
    OBJECT_PRONOUNS.has(key) ||
    /^wh(?:at|ich|om|ose)$/.test(key) ||
    isContentWord(key)
  );
}
