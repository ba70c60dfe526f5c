import type { TranslateResponse } from '@glosa/domain';

const TOP_ANSWER_COUNT = 5;

export const METRICS = ['coverage', 'top1', 'top5'] as const;
export type Metric = (typeof METRICS)[number];
/** In percent. */
export type Scores = Record<Metric, number>;

export interface GoldRow {
  text: string;
  acceptedTranslations: string[];
}

type Translator = (text: string) => Pick<TranslateResponse, 'translation' | 'alternatives'> | null;

function calculatePercentage<Item>(items: Item[], isCounted: (item: Item) => boolean): number {
  return Math.round((1000 * items.filter(isCounted).length) / items.length) / 10;
}

/** Returns the index of the first accepted answer, or -1. */
function findAcceptedIndex(translateText: Translator, { text, acceptedTranslations }: GoldRow): number {
  const response = translateText(text);
  const acceptedKeys = acceptedTranslations.map((translation) => translation.toLowerCase());
  const answers = response ? [response.translation, ...response.alternatives] : [];
  return answers.findIndex((answer) => acceptedKeys.includes(answer.toLowerCase()));
}

export function scorePair(translateText: Translator, tokens: string[], goldRows: GoldRow[]): Scores {
  const acceptedIndexes = goldRows.map((row) => findAcceptedIndex(translateText, row));
  return {
    coverage: calculatePercentage(tokens, (token) => translateText(token) !== null),
    top1: calculatePercentage(acceptedIndexes, (index) => index === 0),
    top5: calculatePercentage(acceptedIndexes, (index) => index >= 0 && index < TOP_ANSWER_COUNT),
  };
}
