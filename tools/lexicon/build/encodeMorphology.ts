import type { PartOfSpeech } from '@glosa/domain';
import type { StoredTable } from '@glosa/server/modules/translation/lexicon/lexiconFormat';
import { ENDING_SEPARATOR, type Inflection } from '@glosa/translator';
import { appendValue, getOrCreate } from '../collections';
import type { FormRow } from '../tables';

/** A short root would be shared by many lemmas, all of which a look-up must then check. */
const MIN_ROOT_LENGTH = 3;
const MAX_LEMMA_ENDING_LENGTH = 4;
const PARADIGM_ID_RADIX = 36;

export type StoredValue = [table: StoredTable, key: string, value: string];

function findCommonPrefix(texts: string[]): string {
  return texts.reduce((prefix, text) => {
    let length = 0;
    while (length < prefix.length && prefix.charCodeAt(length) === text.charCodeAt(length)) length++;
    return prefix.slice(0, length);
  });
}

function mergeRows(rows: FormRow[]): FormRow[] {
  const mergedRows = new Map<`${string}|${PartOfSpeech | null}`, FormRow>();
  for (const { lemma, partOfSpeech, forms } of rows) {
    getOrCreate(mergedRows, `${lemma}|${partOfSpeech}`, () => ({
      lemma,
      partOfSpeech,
      forms: [],
    })).forms.push(...forms);
  }
  return [...mergedRows.values()];
}

/** Splits each lemma's forms into roots and lists of endings. Lemmas that inflect alike share one list. */
export function* encodeMorphology(rows: FormRow[]): Generator<StoredValue> {
  const paradigmIds = new Map<string, string>();
  const inflectionsByRoot = new Map<string, Inflection[]>();
  const inflectionsByLemma = new Map<string, Inflection[]>();
  for (const { lemma, partOfSpeech, forms } of mergeRows(rows)) {
    const prefixLength = Math.max(
      MIN_ROOT_LENGTH,
      lemma.length - MAX_LEMMA_ENDING_LENGTH * lemma.split(' ').length,
    );
    const groups = new Map<string, string[]>();
    for (const form of new Set(forms)) if (form) appendValue(groups, form.slice(0, prefixLength), form);
    for (const group of groups.values()) {
      const root = findCommonPrefix(group);
      const endings = group.map((form) => form.slice(root.length)).join(ENDING_SEPARATOR);
      const paradigmId = getOrCreate(paradigmIds, endings, () =>
        paradigmIds.size.toString(PARADIGM_ID_RADIX),
      );
      const inflection: Inflection = [lemma, partOfSpeech, root, paradigmId];
      appendValue(inflectionsByRoot, root, inflection);
      appendValue(inflectionsByLemma, lemma, inflection);
    }
  }
  for (const [endings, paradigmId] of paradigmIds) yield ['paradigms', paradigmId, endings];
  for (const [root, inflections] of inflectionsByRoot) yield ['roots', root, JSON.stringify(inflections)];
  for (const [lemma, inflections] of inflectionsByLemma)
    yield ['inflections', lemma, JSON.stringify(inflections)];
}
