import { readFrequencyTable } from '../tables';
import { estimateFrequency } from './assignFrequencies';
import type { WordGraph } from './wordGraph';

/** A translation gains from being frequent. */
const FREQUENCY_EXPONENT = 0.14;
/** It loses when it also translates many other words of the graph. */
const AMBIGUITY_EXPONENT = -0.25;
/** Sets the weight of a path through a pivot, which multiplies two priors, against a direct link's. */
const PRIOR_SCALE = 0.75;

export function assignPriors(graph: WordGraph): void {
  for (const [language, translations] of graph.translations) {
    const frequencies = new Map(
      readFrequencyTable(language).map((form, index) => [form, estimateFrequency(index)]),
    );
    for (const translation of translations.values()) {
      const frequency = frequencies.get(translation.text.toLowerCase()) ?? 0;
      translation.prior =
        PRIOR_SCALE *
        (1 + frequency) ** FREQUENCY_EXPONENT *
        (1 + translation.evidence) ** AMBIGUITY_EXPONENT;
    }
  }
}
