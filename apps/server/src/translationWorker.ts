/** The worker thread of `TranslationService`. */
import type { TranslateRequest } from '@glosa/domain';
import { translateText } from '@glosa/translator';
import { Lexicon } from './modules/translation/lexicon/lexicon';
import { LEXICON_PATH } from './paths';

const lexicon = new Lexicon(LEXICON_PATH);

/** Returns the `TranslateResponse` as JSON, which is cheaper to pass between threads than an object. */
export default function translateRequest({ text, source, target }: TranslateRequest): string | null {
  const response = translateText(lexicon.createStore({ source, target }), text);
  return response && JSON.stringify(response);
}
