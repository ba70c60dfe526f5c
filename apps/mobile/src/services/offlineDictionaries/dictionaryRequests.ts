import {
  offlineDictionaryListSchema,
  offlineDictionaryStatusSchema,
  type LanguagePair,
  type OfflineDictionary,
  type OfflineDictionaryList,
} from '@glosa/domain';
import type { ApiClient } from '../api/apiClient';
import { downloadBytes, type DownloadOptions } from '../api/downloadBytes';

export const POLL_INTERVAL_MS = 2000;

export function fetchDictionaryList(api: ApiClient, signal: AbortSignal): Promise<OfflineDictionaryList> {
  return api.requestJson(
    { method: 'GET', path: '/offline-dictionaries', signal },
    offlineDictionaryListSchema,
  );
}

/** Asks the server to build the dictionary of a pair, and polls until it has. */
export async function waitForDictionary(
  api: ApiClient,
  { source, target }: LanguagePair,
  signal: AbortSignal,
): Promise<OfflineDictionary> {
  const path = `/offline-dictionaries/${source}/${target}`;
  for (;;) {
    const response = await api.requestJson({ method: 'POST', path, signal }, offlineDictionaryStatusSchema);
    if (response.status === 'ready') return response.dictionary;
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

export function downloadDictionaryFile(
  api: ApiClient,
  { sha256, byteCount }: OfflineDictionary,
  options: Pick<DownloadOptions, 'signal' | 'onProgress'>,
): Promise<Uint8Array> {
  return downloadBytes(api, `/offline-dictionaries/files/${sha256}`, {
    ...options,
    maxByteCount: byteCount,
    decodedByteCount: byteCount,
  });
}
