import { createPairId, type LanguagePair, type OfflineDictionary } from '@glosa/domain';
import { OfflineDictionaryError } from '@glosa/translator';
import { logError } from '../logError';
import type { UserSession } from '../session/userSession';
import { userDirectoryMutex } from '../userDirectoryMutex';
import {
  deleteUnusedDictionaryFiles,
  getDictionaryPath,
  openDictionaryStore,
  type DictionaryLocation,
} from './dictionaryFiles';

/** Written after its file, so that writing this record is what switches to a new version. */
export interface InstalledDictionary extends OfflineDictionary, DictionaryLocation {
  /** From `createPairId`. */
  id: string;
}

export function getInstalledDictionary(
  session: UserSession,
  pair: LanguagePair,
): InstalledDictionary | undefined {
  return session.offlineDictionaries.getRecord(createPairId(pair));
}

/** Verifies and stores a download. If it rejects, or `signal` is aborted, the installed version stays in use. */
export async function installDictionary(
  session: UserSession,
  dictionary: OfflineDictionary,
  bytes: Uint8Array,
  signal: AbortSignal,
): Promise<void> {
  const { fileStorage, hashBytes, createId } = session.dependencies;
  const sha256 = await hashBytes(bytes);
  if (sha256 !== dictionary.sha256)
    throw new OfflineDictionaryError(
      'checksum_mismatch',
      `sha256 must be ${dictionary.sha256}, received ${sha256}`,
    );

  const record: InstalledDictionary = {
    ...dictionary,
    id: createPairId(dictionary),
    directoryName: createId(),
  };
  // Account deletion waits for this mutex before it deletes the user's directory.
  await userDirectoryMutex.runExclusive(async () => {
    if (signal.aborted) return;
    try {
      await fileStorage.writeFile(getDictionaryPath(session, record), bytes);
      // Rejects an incomplete write, and a format that this version of the app cannot read.
      await openDictionaryStore(session, record);
      if (!signal.aborted) await session.offlineDictionaries.putRecords([record]);
    } finally {
      await deleteUnusedDictionaryFiles(session).catch(logError);
    }
  });
}

export function removeDictionary(session: UserSession, pair: LanguagePair): Promise<void> {
  return userDirectoryMutex.runExclusive(async () => {
    await session.offlineDictionaries.removeRecord(createPairId(pair));
    await deleteUnusedDictionaryFiles(session);
  });
}
