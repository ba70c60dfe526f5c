import { createPairId, type LanguagePair } from '@glosa/domain';
import { useStore } from 'zustand';
import { getDownloadErrorMessageKey } from '../locales/formatOfflineDictionary';
import { formatLanguagePair } from '../locales/formatWord';
import { logUnexpectedError } from '../services/logError';
import type { InstalledDictionary } from '../services/offlineDictionaries/installedDictionaries';
import { getDictionaryDownloadStore, type DictionaryDownload } from '../stores/dictionaryDownloadStore';
import { useLocalization, useSession } from './contexts';
import { useShowToast } from './useToast';

interface OfflineDictionaryState {
  installedDictionary: InstalledDictionary | undefined;
  download: DictionaryDownload | undefined;
  /** Reports its result in a toast, on whichever screen is open by then. */
  startDownload: () => void;
}

export function useInstalledDictionaries(): InstalledDictionary[] {
  const { recordsById } = useStore(useSession().offlineDictionaries.store);
  return [...recordsById.values()].sort((left, right) => left.id.localeCompare(right.id));
}

export function useOfflineDictionary(pair: LanguagePair): OfflineDictionaryState {
  const session = useSession();
  const { getText } = useLocalization();
  const showToast = useShowToast();
  const downloadStore = getDictionaryDownloadStore(session);
  const pairId = createPairId(pair);

  async function downloadDictionary(): Promise<void> {
    try {
      if (await downloadStore.getState().downloadDictionary(pair))
        showToast({
          message: getText('offlineDictionaries.ready', { pair: formatLanguagePair(pair) }),
        });
    } catch (error) {
      logUnexpectedError(error);
      const reason = getText(getDownloadErrorMessageKey(error));
      showToast({ message: getText('offlineDictionaries.errors.downloadFailed', { reason }), isError: true });
    }
  }

  return {
    installedDictionary: useStore(session.offlineDictionaries.store, (state) =>
      state.recordsById.get(pairId),
    ),
    download: useStore(downloadStore, (state) => state.downloadsByPairId[pairId]),
    startDownload: () => void downloadDictionary(),
  };
}
