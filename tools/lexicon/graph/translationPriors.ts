import { LANGUAGES } from '@glosa/domain';
import { capitalizeText } from '../capitalizeText';
import { readFrequencyTable } from '../tables';
import { estimateFrequency } from './assignFrequencies';
import type { Translation } from './translationTable';
import type { WordGraph } from './wordGraph';

/** A translation gains from being frequent. */
const FREQUENCY_EXPONENT = 0.14;
/** Sets the weight of a path through a pivot, which multiplies two priors, against a direct link's. */
const PRIOR_SCALE = 0.75;

export function assignTranslationFrequencies(graph: WordGraph): void {
  for (const language of LANGUAGES.filter((other) => other !== graph.language)) {
    readFrequencyTable(language).forEach((form, index) => {
      for (const text of [form, capitalizeText(form), form.toUpperCase()]) {
        const translation = graph.translations.findByText(language, text);
        if (translation) translation.frequency ??= estimateFrequency(language, index);
      }
    });
  }
}

/** Returns the factor by which a translation is likelier than the weights of its edges say. */
export function calculatePrior({ frequency, evidence }: Translation): number {
  const frequencyFactor = frequency === null ? 1 : (1 + frequency) ** FREQUENCY_EXPONENT;
  // A translation of many words is ambiguous. Two square roots are faster than `** 0.25`.
  return (PRIOR_SCALE * frequencyFactor) / Math.sqrt(Math.sqrt(1 + evidence));
}
