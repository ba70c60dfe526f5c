import { addWeight, findHeaviestKey, getOrCreate } from '../collections';
import type { Word } from '../graph/wordGraph';
import { inflectWord, isInflected, type InflectionContext, type LemmaParadigm } from './inflectWord';

const ANALOGY_ENDING_LENGTH = 3;
const MIN_ANALOGY_WORD_LENGTH = 5;

function getAnalogyClass({ partsOfSpeech, text }: Word): string {
  return `${partsOfSpeech[0]}|${text.slice(-ANALOGY_ENDING_LENGTH)}`;
}

/** A headword that Hunspell lacks takes the flags of the known words with its ending and part of speech. */
export function* inflectByAnalogy(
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
