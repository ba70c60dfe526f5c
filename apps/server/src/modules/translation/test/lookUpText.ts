import type { Language } from '@glosa/domain';
import { translateText } from '@glosa/translator';
import { LEXICON_PATH } from '../../../paths';
import { Lexicon } from '../lexicon/lexicon';

/** Stays open, because the test files of one worker share this module. */
export const lexicon = new Lexicon(LEXICON_PATH);

export function lookUpText(source: Language, text: string, target: Language = source === 'en' ? 'pl' : 'en') {
  return translateText(lexicon.createStore({ source, target }), text);
}

export function listLemmas(source: Language, text: string) {
  return lookUpText(source, text)?.lexicalEntries.map(({ lemma }) => lemma);
}
