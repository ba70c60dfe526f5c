import type { Expression } from '@glosa/domain';
import { readExpressionKeys, type LexiconStore } from './lexiconStore';
import { listInflectedForms } from './morphology';

export const MAX_EXPRESSION_COUNT = 60;
/** Ends the indexed key of an expression that an object can split. */
export const SEPARABLE_MARK = '+';

/** Returns `gives up` and `gave up` for `give up`. `used to` stays as it is, because `used` is not a lemma. */
function listExpressionForms(store: LexiconStore, key: string, formsByWord: Map<string, string[]>): string[] {
  if (store.pair.source !== 'en') return [key];
  const [firstWord = ''] = key.split(' ');
  const forms =
    formsByWord.get(firstWord) ?? listInflectedForms(store, { key: firstWord, partOfSpeech: 'verb' });
  formsByWord.set(firstWord, forms);
  return forms.map((form) => form + key.slice(firstWord.length));
}

/** Returns the expressions that are indexed under any of `headKeys`, the most common first. */
export function listExpressions(store: LexiconStore, headKeys: string[]): Expression[] {
  const indexedKeys = new Set(
    [...new Set(headKeys)].flatMap((headKey) => readExpressionKeys(store, headKey)),
  );
  // Most expressions of a verb start with that verb.
  const formsByWord = new Map<string, string[]>();
  return [...indexedKeys].slice(0, MAX_EXPRESSION_COUNT).flatMap((indexedKey) => {
    const key = indexedKey.replace(SEPARABLE_MARK, '');
    const entries = store.getEntries(key);
    // A German verb shares its key with a noun: `aufsehen`, `das Aufsehen`.
    const entry = entries.find(({ partOfSpeech }) => partOfSpeech === 'verb') ?? entries[0];
    if (!entry) return [];
    const { lemma, partOfSpeech, gender, pronunciation, translations } = entry;
    const forms = listExpressionForms(store, key, formsByWord);
    return {
      lemma,
      partOfSpeech,
      gender,
      pronunciation,
      translations,
      forms,
      isSeparable: key !== indexedKey,
    };
  });
}
