import type { CatalogEntry } from '@glosa/domain';
import { tokenizeText } from '@glosa/text';

const SEGMENT_WORD_COUNT = 2000;
const MIN_MEDIUM_SCORE = 620;
const MIN_HARD_SCORE = 750;

/**
 * Returns the mean number of distinct words in a segment of `SEGMENT_WORD_COUNT` words (the mean segmental
 * type-token ratio). It needs no word list, and unlike the whole text's ratio it does not fall with length.
 */
export function calculateVocabularyScore(paragraphs: string[]): number {
  const segmentWords = new Set<string>();
  let wordCount = 0;
  let distinctWordTotal = 0;
  for (const paragraph of paragraphs) {
    for (const { text } of tokenizeText(paragraph.toLowerCase())) {
      segmentWords.add(text);
      wordCount += 1;
      if (wordCount % SEGMENT_WORD_COUNT === 0) {
        distinctWordTotal += segmentWords.size;
        segmentWords.clear();
      }
    }
  }
  const segmentCount = Math.floor(wordCount / SEGMENT_WORD_COUNT);
  return segmentCount === 0 ? segmentWords.size : Math.round(distinctWordTotal / segmentCount);
}

export function getDifficulty(vocabularyScore: number): CatalogEntry['difficulty'] {
  if (vocabularyScore >= MIN_HARD_SCORE) return 'hard';
  return vocabularyScore >= MIN_MEDIUM_SCORE ? 'medium' : 'easy';
}
