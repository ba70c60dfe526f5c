import { appendValue } from '../collections';
import type { LemmaParadigm } from './inflectWord';

export type ParadigmsByRoot = Map<string, LemmaParadigm[]>;

export function indexByRoot(paradigms: LemmaParadigm[]): ParadigmsByRoot {
  const paradigmsByRoot: ParadigmsByRoot = new Map();
  for (const paradigm of paradigms) appendValue(paradigmsByRoot, paradigm.root, paradigm);
  return paradigmsByRoot;
}

/** Returns the lemmas of which `form` is an inflected form. */
export function findLemmaKeys(paradigmsByRoot: ParadigmsByRoot, form: string): string[] {
  const lemmas: string[] = [];
  for (let rootLength = 1; rootLength <= form.length; rootLength++) {
    const paradigms = paradigmsByRoot.get(form.slice(0, rootLength));
    if (!paradigms) continue;
    const ending = form.slice(rootLength);
    for (const { lemma, endings } of paradigms)
      if (lemma !== form && endings.includes(ending) && !lemmas.includes(lemma)) lemmas.push(lemma);
  }
  return lemmas;
}
