import type { LanguagePair } from '@glosa/domain';
import { createOfflineStore, type LexiconStore } from '@glosa/translator';
import type { ReadOnlyFile } from '../dependencies';
import { logError } from '../logError';
import type { UserSession } from '../session/userSession';
import { getUserDirectory } from '../storageKeys';

export interface DictionaryLocation extends LanguagePair {
  /** A random id for each download, so that none overwrites the installed file. */
  directoryName: string;
}

interface OpenedDictionary {
  file: ReadOnlyFile;
  store: LexiconStore;
}

const dictionariesByDirectoryName = new Map<string, Promise<OpenedDictionary>>();

function getRootDirectory({ user }: UserSession): string {
  return `${getUserDirectory(user.id)}/dictionaries`;
}

export function getDictionaryPath(session: UserSession, { directoryName }: DictionaryLocation): string {
  return `${getRootDirectory(session)}/${directoryName}/dictionary.bin`;
}

async function openDictionary(session: UserSession, location: DictionaryLocation): Promise<OpenedDictionary> {
  const { source, target, directoryName } = location;
  let file: ReadOnlyFile | undefined;
  try {
    file = await session.dependencies.fileStorage.openFile(getDictionaryPath(session, location));
    return { file, store: createOfflineStore({ source, target }, file.readRange) };
  } catch (error) {
    dictionariesByDirectoryName.delete(directoryName);
    file?.close();
    throw error;
  }
}

async function closeDictionary(directoryName: string): Promise<void> {
  const dictionary = dictionariesByDirectoryName.get(directoryName);
  dictionariesByDirectoryName.delete(directoryName);
  await dictionary?.then(({ file }) => file.close()).catch(logError);
}

/** The file stays open until it is deleted or the session ends. */
export async function openDictionaryStore(
  session: UserSession,
  location: DictionaryLocation,
): Promise<LexiconStore> {
  const { directoryName } = location;
  let dictionary = dictionariesByDirectoryName.get(directoryName);
  if (!dictionary) {
    dictionary = openDictionary(session, location);
    dictionariesByDirectoryName.set(directoryName, dictionary);
    session.signal.addEventListener('abort', () => void closeDictionary(directoryName));
  }
  return (await dictionary).store;
}

/** Deletes the files that no record names: replaced, removed or incomplete ones. */
export async function deleteUnusedDictionaryFiles(session: UserSession): Promise<void> {
  const { fileStorage } = session.dependencies;
  const usedNames = session.offlineDictionaries.listRecords().map((record) => record.directoryName);
  for (const directoryName of await fileStorage.listDirectory(getRootDirectory(session))) {
    if (usedNames.includes(directoryName)) continue;
    await closeDictionary(directoryName);
    await fileStorage.deleteDirectory(`${getRootDirectory(session)}/${directoryName}`);
  }
}
