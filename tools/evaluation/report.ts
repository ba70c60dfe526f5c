import { LANGUAGES, type LanguagePair } from '@glosa/domain';
import type { Metric, Scores } from './scorePair';

const CELL_WIDTH = 6;

export type PairScores = LanguagePair & Scores;

export function calculateMean(results: PairScores[], metric: Metric): number {
  return results.reduce((sum, result) => sum + result[metric], 0) / results.length;
}

export function formatTable(results: PairScores[], metric: Metric): string {
  const rows = LANGUAGES.map((source) => [
    source,
    ...LANGUAGES.map(
      (target) =>
        results.find((result) => result.source === source && result.target === target)?.[metric].toFixed(1) ??
        '-',
    ),
  ]);
  const lines = [['', ...LANGUAGES], ...rows].map((cells) =>
    cells.map((cell) => cell.padStart(CELL_WIDTH)).join(''),
  );
  return [
    `${metric}, % (row: source, column: target), mean ${calculateMean(results, metric).toFixed(1)}`,
    ...lines,
  ].join('\n');
}
