import type { Language } from '@glosa/domain';
import { addWeight } from '../collections';
import { findLemmaKeys, type ParadigmsByRoot } from '../morphology/paradigmIndex';
import { sumEvidence, type WordGraph } from './wordGraph';

/** Zipf's law: the form at rank r occurs about ZIPF_SCALE / r times as often as an unlisted one. */
const ZIPF_SCALE = 20_000;
/** The Ukrainian table is about half as long as the others, so its unlisted forms are more frequent. */
const UKRAINIAN_ZIPF_SCALE = 10_700;
/** A headword that is also another lemma's form (`saw`) counts as at most this multiple of its other forms. */
const MAX_AMBIGUOUS_FORM_RATIO = 4;
const MIN_AMBIGUOUS_FORM_SHARE = 0.05;
/** A form with this share of a lemma's evidence is a word in its own right: `para` does not count for `parar`. */
const MIN_HEADWORD_EVIDENCE_SHARE = 0.25;

export function estimateFrequency(language: Language, rankIndex: number): number {
  return (language === 'uk' ? UKRAINIAN_ZIPF_SCALE : ZIPF_SCALE) / (rankIndex + 1);
}

/** Estimates each lemma's frequency from `frequentForms`, which lists word forms from the most frequent down. */
export function assignFrequencies(
  { language, vocabulary }: WordGraph,
  paradigmsByRoot: ParadigmsByRoot,
  frequentForms: string[],
): void {
  const getEvidence = (key: string): number => sumEvidence(vocabulary.get(key));
  const forms = frequentForms.map((form, index) => ({
    form,
    frequency: estimateFrequency(language, index),
    lemmas: findLemmaKeys(paradigmsByRoot, form),
  }));

  const frequencies = new Map<string, number>();
  for (const { form, frequency, lemmas } of forms) {
    const totalWeight = lemmas.reduce((sum, lemma) => sum + getEvidence(lemma) ** 2, 0);
    for (const lemma of lemmas) {
      if (getEvidence(form) >= MIN_HEADWORD_EVIDENCE_SHARE * getEvidence(lemma)) continue;
      addWeight(frequencies, lemma, (frequency * getEvidence(lemma) ** 2) / totalWeight);
    }
  }
  for (const { form, frequency, lemmas } of forms) {
    const limit = Math.max(
      (frequencies.get(form) ?? 0) * MAX_AMBIGUOUS_FORM_RATIO,
      frequency * MIN_AMBIGUOUS_FORM_SHARE,
    );
    addWeight(frequencies, form, lemmas.length > 0 ? Math.min(frequency, limit) : frequency);
  }
  for (const [key, frequency] of frequencies) {
    for (const word of vocabulary.get(key) ?? []) word.logFrequency = Math.log1p(frequency);
  }
}
