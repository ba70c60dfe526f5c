import {
  createSavedWord,
  MAX_CONTEXT_LENGTH,
  MAX_TRANSLATION_LENGTH,
  resaveWord,
  updateSavedWord,
  type LanguagePair,
  type WordGrammar,
  type WordLookup,
  type WordOrigin,
} from '@glosa/domain';
import { findSentence } from '@glosa/text';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';
import { findSavedWords } from './findSavedWords';
import type { Interpretation } from './interpretation';

export interface SaveWordRequest extends Pick<WordOrigin, 'bookId' | 'positionLocator'> {
  pair: LanguagePair;
  /** The text that the interpretation's ranges refer to. */
  blockText: string;
  interpretation: Interpretation;
  /** Null keeps the stored translation. A new word then gets one during sync. */
  translation: string | null;
}

export function createFoundLookup(translation: string, grammar: WordGrammar | null): WordLookup {
  return { lookupStatus: 'found', translation: translation.slice(0, MAX_TRANSLATION_LENGTH), grammar };
}

function createOrigin({
  pair,
  blockText,
  interpretation,
  bookId,
  positionLocator,
}: SaveWordRequest): WordOrigin {
  const { text, ranges, grammar } = interpretation;
  const span = { start: ranges[0]?.start ?? 0, end: ranges.at(-1)?.end ?? 0 };
  const sentence = findSentence(blockText, span, MAX_CONTEXT_LENGTH);
  const toContextOffset = (offset: number): number =>
    Math.max(0, Math.min(offset, sentence.end) - sentence.start);
  // A word that starts a sentence or stands in a heading is saved without its capitals.
  const isLowerCaseLemma = grammar !== null && grammar.lemma === grammar.lemma.toLowerCase();
  return {
    text: isLowerCaseLemma ? text.toLowerCase() : text,
    sourceLang: pair.source,
    targetLang: pair.target,
    context: blockText.slice(sentence.start, sentence.end),
    contextRanges: ranges.map(({ start, end }) => ({
      start: toContextOffset(start),
      end: toContextOffset(end),
    })),
    bookId,
    positionLocator,
  };
}

/**
 * Adds a word to the dictionary, or updates its entry. An entry under another inflected form keeps its text and
 * its context, which belong together.
 */
export async function saveWord(session: UserSession, request: SaveWordRequest): Promise<void> {
  const { pair, interpretation, translation } = request;
  const table = session.tables.word;
  await table.loadRecords();
  const now = session.dependencies.getCurrentTime();
  const origin = createOrigin(request);

  let word = createSavedWord(session.user.id, origin, now);
  const savedWords = findSavedWords(table.listRecords(), session.user.id, pair, [interpretation]);
  const storedWord = savedWords.get(interpretation) ?? table.getRecord(word.id);
  if (storedWord) word = storedWord.id === word.id ? resaveWord(storedWord, origin, now) : storedWord;
  if (translation !== null)
    word = updateSavedWord(word, createFoundLookup(translation, interpretation.grammar), now);
  await updateRecord(session, 'word', word);
}
