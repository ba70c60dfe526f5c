import { updateSavedWord, type SavedWord, type WordLookup } from '@glosa/domain';
import { isApiError } from '../api/ApiError';
import { logError } from '../logError';
import { getInstalledDictionary } from '../offlineDictionaries/installedDictionaries';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';
import { interpretResponse } from './interpretSelection';
import { lookUpText } from './lookUpText';
import { createFoundLookup } from './saveWord';

/** Keeps one sync run short. The filled words start another run, which fills the next ones. */
const MAX_WORDS_PER_RUN = 50;

function isPending(word: SavedWord): boolean {
  return word.lookupStatus === 'pending' && word.deletedAt === null;
}

async function lookUpWord(session: UserSession, word: SavedWord): Promise<WordLookup> {
  const pair = { source: word.sourceLang, target: word.targetLang };
  const selection = { blockText: word.context, range: word.contextRanges[0] ?? { start: 0, end: 0 } };
  const [interpretation] = interpretResponse(await lookUpText(session, pair, word.text), selection, pair);
  return interpretation?.translations[0]
    ? createFoundLookup(interpretation.translations[0], interpretation.grammar)
    : { lookupStatus: 'notFound', translation: '', grammar: null };
}

async function fillTranslation(session: UserSession, pendingWord: SavedWord): Promise<void> {
  const lookup = await lookUpWord(session, pendingWord);
  // The user can edit, delete or save the word again during the look-up.
  const word = session.tables.word.getRecord(pendingWord.id);
  if (word && isPending(word) && !session.signal.aborted) {
    await updateRecord(session, 'word', updateSavedWord(word, lookup, session.dependencies.getCurrentTime()));
  }
}

async function listPendingWords({ tables }: UserSession): Promise<SavedWord[]> {
  await tables.word.loadRecords();
  return tables.word.listRecords().filter(isPending);
}

/** Translates the pending words of the pairs that have an offline dictionary. */
export async function fillTranslationsOffline(session: UserSession): Promise<void> {
  for (const word of await listPendingWords(session)) {
    if (getInstalledDictionary(session, { source: word.sourceLang, target: word.targetLang }))
      await fillTranslation(session, word);
  }
}

/** Translates the words that were saved without a translation. It scans the whole dictionary. */
export async function fillPendingTranslations(session: UserSession): Promise<void> {
  for (const word of (await listPendingWords(session)).slice(0, MAX_WORDS_PER_RUN)) {
    await fillTranslation(session, word).catch((error: unknown) => {
      // A server error can be specific to this word, and must not block the others.
      if (!isApiError(error, 'internal_error')) throw error;
      logError(error);
    });
  }
}
