import type { LanguagePair } from '@glosa/domain';
import { calculateMean, type PairScores } from './report';
import { METRICS, type Scores } from './scorePair';

const MIN_MEAN_SCORES: Scores = { coverage: 96, top1: 77, top5: 90 };
const MIN_PAIR_SCORES: Scores = { coverage: 90, top1: 66, top5: 82 };

/** By source language, or by pair. */
const MIN_SCORE_OVERRIDES: Partial<Record<string, Partial<Scores>>> = {
  en: { coverage: 98.5 },
  'en-pl': { top1: 73 },
  'en-uk': { top1: 72 },
  'en-cs': { top1: 69 },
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
