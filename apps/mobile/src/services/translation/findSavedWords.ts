import { createSavedWordId, type LanguagePair, type SavedWord, type WordGrammar } from '@glosa/domain';
import { normalizeLookupKey } from '@glosa/text';
import type { Interpretation } from './interpretation';

export type SavedWordsByInterpretation = ReadonlyMap<Interpretation, SavedWord | undefined>;

/** A lemma of several words has one lexeme, which can be labelled as a verb or as a phrasal verb. */
function isSameLexeme(left: WordGrammar, right: WordGrammar): boolean {
  return left.lemma === right.lemma && (left.partOfSpeech === right.partOfSpeech || left.lemma.includes(' '));
}

/** Finds the saved word with each interpretation's text, or another inflected form of it. A homograph is another word. */
export function findSavedWords(
  words: SavedWord[],
  userId: string,
  pair: LanguagePair,
  interpretations: Interpretation[],
): SavedWordsByInterpretation {
  const ids = interpretations.map(({ text }) => createSavedWordId(userId, pair, text));
  const lemmas = new Set(interpretations.map(({ grammar }) => grammar?.lemma));
  const hasUnknownLemma = lemmas.has(undefined);
  // One pass over the dictionary serves all interpretations.
  const candidates = words.filter(
    (word) =>
      (hasUnknownLemma || lemmas.has(word.grammar?.lemma) || ids.includes(word.id)) &&
      word.deletedAt === null &&
      word.sourceLang === pair.source &&
      word.targetLang === pair.target,
  );

  return new Map(
    interpretations.map((interpretation, index) => {
      const key = normalizeLookupKey(interpretation.text);
      const hasSameLexeme = ({ grammar }: SavedWord): boolean =>
        grammar !== null &&
        (interpretation.grammar
          ? isSameLexeme(grammar, interpretation.grammar)
          : grammar.forms.includes(key));
      const sameTextWord = candidates.find(
        (word) => word.id === ids[index] && (!word.grammar || !interpretation.grammar || hasSameLexeme(word)),
      );
      return [interpretation, sameTextWord ?? candidates.find(hasSameLexeme)];
    }),
  );
}

/** Prefers the interpretation that was saved at `positionLocator`, then a saved one that fits the sentence. */
export function findDefaultInterpretation(
  interpretations: Interpretation[],
  savedWords: SavedWordsByInterpretation,
  positionLocator: string,
): Interpretation | undefined {
  return (
    interpretations.find((candidate) => savedWords.get(candidate)?.positionLocator === positionLocator) ??
    interpretations.find((candidate) => candidate.fitsContext && savedWords.get(candidate)) ??
    interpretations[0]
  );
}
