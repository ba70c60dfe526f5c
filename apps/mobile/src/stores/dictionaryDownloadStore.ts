import { createPairId, type LanguagePair } from '@glosa/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { logUnexpectedError } from '../services/logError';
import {
  downloadDictionaryFile,
  waitForDictionary,
} from '../services/offlineDictionaries/dictionaryRequests';
import { installDictionary } from '../services/offlineDictionaries/installedDictionaries';
import type { UserSession } from '../services/session/userSession';
import { fillTranslationsOffline } from '../services/translation/fillPendingTranslations';

export interface DownloadProgress {
  /** An integer from 0 to 100. */
  percent: number;
  totalByteCount: number;
}

export interface DictionaryDownload {
  /** Null while the server prepares the dictionary. */
  progress: DownloadProgress | null;
  cancelDownload: () => void;
}

export interface DictionaryDownloadState {
  downloadsByPairId: Partial<Record<string, DictionaryDownload>>;
  /** Installs or updates a dictionary. Returns false if the download was canceled or is already running. */
  downloadDictionary: (pair: LanguagePair) => Promise<boolean>;
}

const storesBySession = new WeakMap<UserSession, StoreApi<DictionaryDownloadState>>();

async function runDownload(
  session: UserSession,
  pair: LanguagePair,
  signal: AbortSignal,
  onProgress: (progress: DownloadProgress) => void,
): Promise<void> {
  const dictionary = await waitForDictionary(session.api, pair, signal);
  const reportFraction = (fraction: number): void =>
    onProgress({ percent: Math.floor(fraction * 100), totalByteCount: dictionary.downloadByteCount });
  reportFraction(0);
  const bytes = await downloadDictionaryFile(session.api, dictionary, { signal, onProgress: reportFraction });
  await installDictionary(session, dictionary, bytes, signal);
  await fillTranslationsOffline(session).catch(logUnexpectedError);
}

function createDictionaryDownloadStore(session: UserSession): StoreApi<DictionaryDownloadState> {
  return createStore((setState, getState) => ({
    downloadsByPairId: {},

    async downloadDictionary(pair) {
      const pairId = createPairId(pair);
      if (getState().downloadsByPairId[pairId]) return false;
      const abortController = new AbortController();
      const signal = AbortSignal.any([abortController.signal, session.signal]);

      function setDownload(download: DictionaryDownload | undefined): void {
        if (!signal.aborted)
          setState({ downloadsByPairId: { ...getState().downloadsByPairId, [pairId]: download } });
      }
      function cancelDownload(): void {
        setDownload(undefined);
        abortController.abort();
      }
      function setProgress(progress: DownloadProgress): void {
        const shownPercent = getState().downloadsByPairId[pairId]?.progress?.percent;
        if (progress.percent !== shownPercent) setDownload({ progress, cancelDownload });
      }

      setDownload({ progress: null, cancelDownload });
      try {
        await runDownload(session, pair, signal, setProgress);
      } catch (error) {
        if (!signal.aborted) throw error;
      } finally {
        setDownload(undefined);
      }
      return !signal.aborted;
    },
  }));
}

/** One store a session, so that a download continues after the screen that started it has closed. */
export function getDictionaryDownloadStore(session: UserSession): StoreApi<DictionaryDownloadState> {
  const store = storesBySession.get(session) ?? createDictionaryDownloadStore(session);
  storesBySession.set(session, store);
  return store;
}
