import { getKey, listIndexes, type Clause } from './clause';
import { isVerb, type ClauseMatch, type ExpressionMatcher, type ResponsesByKey } from './expressionMatcher';
import { createWordSet } from './wordSet';

interface ReflexiveGrammar {
  particles: ReadonlySet<string>;
  /** Clitics, pronouns and prepositions, which can stand between a verb and its particle. */
  skippedWords: ReadonlySet<string>;
  conjunctions: ReadonlySet<string>;
  /** Lemmas of the verbs that leave the particle to their infinitive: `chce się uczyć`. */
  auxiliaryLemmas: ReadonlySet<string>;
  /** Matches a particle and the next word where the particle is a preposition: `se sestrou`. */
  prepositionPattern?: RegExp;
}

/** The words after a particle that are tried as its verb, skipped words not counted. */
const MAX_FOLLOWING_WORD_COUNT = 3;

/** Returns the words that can be the verb of a particle, the likeliest first. */
function listVerbIndexes(clause: Clause, particleIndex: number, grammar: ReflexiveGrammar): number[] {
  function listCandidates(indexes: number[], maxCount: number): number[] {
    const candidates = indexes
      .filter((index) => !grammar.skippedWords.has(getKey(clause, index)))
      .slice(0, maxCount);
    const conjunctionIndex = candidates.findIndex((index) => grammar.conjunctions.has(getKey(clause, index)));
    return conjunctionIndex === -1 ? candidates : candidates.slice(0, conjunctionIndex);
  }
  return [
    ...listCandidates(listIndexes(0, particleIndex).reverse(), 1),
    ...listCandidates(listIndexes(particleIndex + 1, clause.words.length), MAX_FOLLOWING_WORD_COUNT),
  ];
}

/** Returns the tapped particle, or the last one whose verb can be the tapped word. */
function findParticleIndex(clause: Clause, grammar: ReflexiveGrammar): number | undefined {
  return listIndexes(0, clause.words.length).findLast(
    (index) =>
      grammar.particles.has(getKey(clause, index)) &&
      !grammar.prepositionPattern?.test(`${getKey(clause, index)} ${getKey(clause, index + 1)}`) &&
      (index === clause.tappedIndex || listVerbIndexes(clause, index, grammar).includes(clause.tappedIndex)),
  );
}

function findMatches(clause: Clause, responses: ResponsesByKey, grammar: ReflexiveGrammar): ClauseMatch[] {
  const particleIndex = findParticleIndex(clause, grammar);
  if (particleIndex === undefined) return [];
  const particleSuffix = ` ${getKey(clause, particleIndex)}`;
  for (const verbIndex of listVerbIndexes(clause, particleIndex, grammar)) {
    const response = responses.get(getKey(clause, verbIndex));
    // The particle can belong to the word whose look-up failed.
    if (response === undefined) return [];
    const likeliestEntry = response?.lexicalEntries[0];
    if (
      !response ||
      !likeliestEntry ||
      response.lexicalEntries.some(({ lemma }) => grammar.auxiliaryLemmas.has(lemma))
    )
      continue;
    const entry = [...response.lexicalEntries, ...response.expressions].find(({ lemma }) =>
      lemma.endsWith(particleSuffix),
    );
    if (!isVerb(likeliestEntry)) continue;
    return entry
      ? [{ entry: { ...entry, partOfSpeech: 'verb' }, wordIndexes: [verbIndex, particleIndex] }]
      : [];
  }
  return [];
}

function createReflexiveMatcher(grammar: ReflexiveGrammar): ExpressionMatcher {
  return {
    listHeadIndexes(clause) {
      const particleIndex = findParticleIndex(clause, grammar);
      return particleIndex === undefined ? [] : listVerbIndexes(clause, particleIndex, grammar);
    },
    findMatches: (clause, responses) => findMatches(clause, responses, grammar),
  };
}

export const POLISH_MATCHER = createReflexiveMatcher({
  particles: createWordSet('się'),
  skippedWords:
    createWordSet(`mi ci mu jej nam wam im go ją je mnie nim nią niej tym to by nie już też tak tu tam
    jeszcze tylko więc w we z ze na do o od po za przy przez nad pod przed ku u`),
  conjunctions: createWordSet('i a ale lecz oraz lub albo ani że aż bo gdy jak'),
  auxiliaryLemmas: createWordSet('być chcieć móc musieć mieć zacząć zaczynać przestać umieć kazać'),
});

export const CZECH_MATCHER = createReflexiveMatcher({
  particles: createWordSet('se si'),
  skippedWords:
    createWordSet(`jsem jsi jsme jste bych bys by bychom byste mi ti mu jí nám vám jim mě tě ho ji nás
    vás to tím tom už již tak tu tam ještě jen v ve s z ze na do o od po za při před nad pod k ke u`),
  conjunctions: createWordSet('a ale nebo že až když jako než'),
  auxiliaryLemmas: createWordSet('být chtít moci moct muset musit smět začít začínat přestat umět'),
  prepositionPattern: /^se (?:[szšž]|mn|vš|dv|tř|čt|ps)\p{L}*(?:[eěíý]m|ou|mi|ma)$/u,
});
