import type { LanguagePair } from '@glosa/domain';
import { calculateMean, type PairScores } from './report';
import { METRICS, type Scores } from './scorePair';

const MIN_MEAN_SCORES: Scores = { coverage: 97, top1: 78, top5: 90.5 };
const MIN_PAIR_SCORES: Scores = { coverage: 95.5, top1: 69, top5: 84 };

/** By source language, or by pair. */
const MIN_SCORE_OVERRIDES: Partial<Record<string, Partial<Scores>>> = {
  en: { coverage: 98.5 },
  // The Ukrainian text has historical spellings.
  uk: { coverage: 90.5 },
  'en-pl': { top1: 73 },
  'en-uk': { top1: 73 },
  'en-cs': { top1: 70 },
  'de-cs': { top1: 71 },
};

function getMinScores({ source, target }: LanguagePair): Scores {
  return {
    ...MIN_PAIR_SCORES,
    ...MIN_SCORE_OVERRIDES[source],
    ...MIN_SCORE_OVERRIDES[`${source}-${target}`],
  };
}

/** Returns one message for each score below its threshold. */
export function listRegressions(results: PairScores[]): string[] {
  return METRICS.flatMap((metric) =>
    [
      { name: 'mean', score: calculateMean(results, metric), minScore: MIN_MEAN_SCORES[metric] },
      ...results.map((result) => ({
        name: `${result.source}-${result.target}`,
        score: result[metric],
        minScore: getMinScores(result)[metric],
      })),
    ]
      .filter(({ score, minScore }) => score < minScore)
      .map(
        ({ name, score, minScore }) =>
          `${name} ${metric} must be at least ${minScore}, received ${score.toFixed(1)}`,
      ),
  );
}
