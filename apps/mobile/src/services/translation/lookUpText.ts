import {
  translateRequestSchema,
  translateResponseSchema,
  type LanguagePair,
  type TranslateRequest,
  type TranslateResponse,
} from '@glosa/domain';
import { normalizeLookupKey } from '@glosa/text';
import { translateText } from '@glosa/translator';
import { isApiError } from '../api/ApiError';
import { logError } from '../logError';
import { openDictionaryStore } from '../offlineDictionaries/dictionaryFiles';
import { getInstalledDictionary } from '../offlineDictionaries/installedDictionaries';
import type { UserSession } from '../session/userSession';
import { queueCacheWrite, readCacheEntry } from './translationCache';

export const LOOKUP_TIMEOUT_MS = 5000;

async function fetchTranslation(
  { api }: UserSession,
  body: TranslateRequest,
): Promise<TranslateResponse | null> {
  try {
    return await api.requestJson(
      { method: 'POST', path: '/translate', body, timeoutMs: LOOKUP_TIMEOUT_MS },
      translateResponseSchema,
    );
  } catch (error) {
    if (isApiError(error, 'translation_not_found')) return null;
    throw error;
  }
}

/** The one entry for translations. Returns null when `text` has no entry, and rejects with an `ApiError`. */
export async function lookUpText(
  session: UserSession,
  pair: LanguagePair,
  text: string,
): Promise<TranslateResponse | null> {
  const { data: request } = translateRequestSchema.safeParse({ ...pair, text: normalizeLookupKey(text) });
  // No headword exceeds the limits of a request.
  if (!request) return null;

  const offlineDictionary = getInstalledDictionary(session, pair);
  if (offlineDictionary) {
    try {
      return translateText(await openDictionaryStore(session, offlineDictionary), request.text);
    } catch (error) {
      // The file is missing or damaged, and the server can still answer.
      logError(error);
    }
  }

  const cacheEntry = await readCacheEntry(session, request);
  if (cacheEntry) return cacheEntry.value;

  const response = await fetchTranslation(session, request);
  queueCacheWrite(session, request, response);
  return response;
}
