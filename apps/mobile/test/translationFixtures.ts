import type { Expression, LanguagePair, LexicalEntry, PartOfSpeech, TranslateResponse } from '@glosa/domain';
import type { UserSession } from '../src/services/session/userSession';
import { createInterpretation, type TextSelection } from '../src/services/translation/interpretation';
import { saveWord } from '../src/services/translation/saveWord';

export const ENGLISH_TO_POLISH: LanguagePair = { source: 'en', target: 'pl' };

function createEntry(
  forms: [string, ...string[]],
  partOfSpeech: PartOfSpeech,
  translations: string[],
): Expression {
  return {
    lemma: forms[0],
    partOfSpeech,
    gender: null,
    pronunciation: null,
    forms,
    translations,
    isSeparable: partOfSpeech === 'phrasalVerb',
  };
}

export const ENTRIES = {
  house: createEntry(['house', 'houses'], 'noun', ['dom', 'budynek']),
  see: createEntry(['see', 'saw'], 'verb', ['widzieć']),
  saw: createEntry(['saw', 'saws'], 'noun', ['piła']),
  give: createEntry(['give', 'gave'], 'verb', ['dać']),
  up: createEntry(['up'], 'adverb', ['w górę']),
  moss: createEntry(['moss'], 'noun', ['mech']),
  cover: createEntry(['cover', 'covered'], 'verb', ['pokryć']),
  motherInLaw: createEntry(['mother-in-law'], 'noun', ['teściowa']),
  giveUp: createEntry(['give up', 'gave up'], 'phrasalVerb', ['porzucić']),
};

function createResponseBody(key: string): TranslateResponse | null {
  const findEntries = (form: string): LexicalEntry[] =>
    Object.values(ENTRIES).filter(({ forms }) => forms.includes(form));
  const isWordByWord = findEntries(key).length === 0;
  const lexicalEntries = isWordByWord ? key.split(/[ -]/).flatMap(findEntries) : findEntries(key);
  if (lexicalEntries.length === 0) return null;
  return {
    translation: lexicalEntries
      .slice(0, isWordByWord ? undefined : 1)
      .map(({ translations }) => translations[0])
      .join(' '),
    alternatives: [],
    lexicalEntries,
    expressions: lexicalEntries.includes(ENTRIES.give) ? [ENTRIES.giveUp] : [],
    isWordByWord,
  };
}

/** Answers `POST /translate` from `ENTRIES`. */
export function createTranslateResponse(key: string): Response {
  const response = createResponseBody(key);
  return new Response(
    JSON.stringify(response ?? { code: 'translation_not_found', message: 'text has no entry' }),
    {
      status: response ? 200 : 404,
      headers: { 'Content-Type': 'application/json' },
    },
  );
}

/** In `markedText`, brackets enclose the selection. Its last character is the tapped one. */
export function createSelection(markedText: string): TextSelection {
  const range = { start: markedText.indexOf('['), end: markedText.indexOf(']') - 1 };
  return { blockText: markedText.replace(/[[\]]/g, ''), range, tappedOffset: range.end - 1 };
}

/** Without `entry`, the selection is saved with no translation. */
export function saveSelection(
  session: UserSession,
  markedText: string,
  entry?: LexicalEntry,
  translation = entry?.translations[0] ?? null,
): Promise<void> {
  const { blockText, range } = createSelection(markedText);
  const interpretation = createInterpretation(blockText, [range], entry);
  return saveWord(session, {
    pair: ENGLISH_TO_POLISH,
    bookId: null,
    positionLocator: '4/100',
    blockText,
    interpretation,
    translation,
  });
}
