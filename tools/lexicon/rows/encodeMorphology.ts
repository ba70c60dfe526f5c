import type { StoredTable } from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { ENDING_SEPARATOR, type Inflection } from '@glosa/translator';
import { appendValue, getOrCreate } from '../collections';
import type { LemmaParadigm } from '../morphology/inflectWord';
import type { ParadigmsByRoot } from '../morphology/paradigmIndex';

const PARADIGM_ID_RADIX = 36;

export type StoredValue = [table: StoredTable, key: string, value: string];

/** Yields the `roots`, `inflections` and `paradigms` tables. Lemmas that inflect alike share one paradigm. */
export function* encodeMorphology(paradigmsByRoot: ParadigmsByRoot): Generator<StoredValue> {
  const idsByText = new Map<string, string>();
  const idsByEndings = new Map<string[], string>();
  const toInflection = ({ lemma, partOfSpeech, root, endings }: LemmaParadigm): Inflection => {
    const paradigmId = getOrCreate(idsByEndings, endings, () =>
      getOrCreate(
        idsByText,
        endings.toSorted((left, right) => left.length - right.length).join(ENDING_SEPARATOR),
        () => idsByText.size.toString(PARADIGM_ID_RADIX),
      ),
    );
    return [lemma, partOfSpeech, root, paradigmId];
  };

  const irregularInflections = new Map<string, Inflection[]>();
  for (const [root, paradigms] of paradigmsByRoot) {
    yield ['roots', root, JSON.stringify(paradigms.map(toInflection))];
    for (const paradigm of paradigms) {
      if (!paradigm.lemma.startsWith(root))
        appendValue(irregularInflections, paradigm.lemma, toInflection(paradigm));
    }
  }
  for (const [lemma, inflections] of irregularInflections)
    yield ['inflections', lemma, JSON.stringify(inflections)];
  for (const [endings, paradigmId] of idsByText) yield ['paradigms', paradigmId, endings];
}
