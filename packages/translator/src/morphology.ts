import { MAX_INFLECTED_FORM_COUNT, type PartOfSpeech } from '@glosa/domain';
import {
  hasEnding,
  readEndings,
  readInflectionsByLemma,
  readInflectionsByRoot,
  type LexiconStore,
} from './lexiconStore';

export interface Lemma {
  key: string;
  /** Null when the form can belong to any of the lemma's entries. */
  partOfSpeech: PartOfSpeech | null;
}

/** An unknown part of speech matches any, and a phrasal verb inflects as a verb. */
export function matchesPartOfSpeech(actual: PartOfSpeech | null, expected: PartOfSpeech | null): boolean {
  return (
    actual === null ||
    expected === null ||
    actual === expected ||
    (actual === 'phrasalVerb' && expected === 'verb')
  );
}

/** Returns the lemmas of which the look-up key `form` is an inflected form. */
export function findLemmas(store: LexiconStore, form: string): Lemma[] {
  const lemmas: Lemma[] = [];
  for (let rootLength = form.length; rootLength > 0; rootLength--) {
    const ending = form.slice(rootLength);
    for (const [key, partOfSpeech, , paradigmId] of readInflectionsByRoot(store, form.slice(0, rootLength))) {
      if (key !== form && hasEnding(store, paradigmId, ending)) lemmas.push({ key, partOfSpeech });
    }
  }
  return lemmas;
}

/** Returns the lemma's key and its inflected forms. The cap drops the longest, which carry clitics. */
export function listInflectedForms(store: LexiconStore, lemma: Lemma): string[] {
  // Loops, because V8's `flatMap` is slow for the hundreds of forms of a verb.
  const forms: string[] = [];
  for (const [, partOfSpeech, root, paradigmId] of readInflectionsByLemma(store, lemma.key)) {
    if (!matchesPartOfSpeech(lemma.partOfSpeech, partOfSpeech)) continue;
    for (const ending of readEndings(store, paradigmId, MAX_INFLECTED_FORM_COUNT)) forms.push(root + ending);
  }
  forms.sort((left, right) => left.length - right.length);
  return [...new Set([lemma.key, ...forms])].slice(0, MAX_INFLECTED_FORM_COUNT);
}
