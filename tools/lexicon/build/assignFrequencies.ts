import { addWeight, getOrCreate } from '../collections';
import type { FormRow } from '../tables';
import type { Vocabulary } from './wordGraph';

/** Zipf's law: the form at rank r occurs about ZIPF_SCALE / r times as often as an unlisted one. */
const ZIPF_SCALE = 20_000;
/** A headword that is also another lemma's form (`saw`) counts as at most this multiple of its other forms. */
const MAX_AMBIGUOUS_FORM_RATIO = 4;
const MIN_AMBIGUOUS_FORM_SHARE = 0.05;

/** Estimates each lemma's frequency from `frequentForms`, which lists word forms from the most frequent down. */
export function assignFrequencies(
  vocabulary: Vocabulary,
  formRows: FormRow[],
  frequentForms: string[],
): void {
  const formFrequencies = new Map(frequentForms.map((form, index) => [form, ZIPF_SCALE / (index + 1)]));
  const lemmasByForm = new Map<string, Set<string>>();
  for (const { lemma, forms } of formRows) {
    for (const form of forms) {
      if (form !== lemma && formFrequencies.has(form))
        getOrCreate(lemmasByForm, form, () => new Set()).add(lemma);
    }
  }

  const getEvidence = (lemma: string): number =>
    (vocabulary.get(lemma) ?? []).reduce((sum, word) => sum + word.evidence, 1);
  const inflectedFrequencies = new Map<string, number>();
  for (const [form, lemmas] of lemmasByForm) {
    const totalEvidence = [form, ...lemmas].reduce((sum, lemma) => sum + getEvidence(lemma) ** 2, 0);
    const isHeadword = (lemma: string): boolean =>
      getEvidence(form) * MAX_AMBIGUOUS_FORM_RATIO > getEvidence(lemma) && vocabulary.has(form);
    for (const lemma of lemmas) {
      if (!isHeadword(lemma))
        addWeight(
          inflectedFrequencies,
          lemma,
          ((formFrequencies.get(form) ?? 0) * getEvidence(lemma) ** 2) / totalEvidence,
        );
    }
  }

  for (const [key, words] of vocabulary) {
    const inflectedFrequency = inflectedFrequencies.get(key) ?? 0;
    const formFrequency = formFrequencies.get(key) ?? 0;
    const limit = lemmasByForm.has(key)
      ? Math.max(inflectedFrequency * MAX_AMBIGUOUS_FORM_RATIO, formFrequency * MIN_AMBIGUOUS_FORM_SHARE)
      : Infinity;
    for (const word of words)
      word.logFrequency = Math.log1p(inflectedFrequency + Math.min(formFrequency, limit));
  }
}
