import { BookParseError, MAX_FILE_BYTE_COUNT } from '@glosa/book-parser';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import type { AppDependencies, PickedFile } from '../services/dependencies';
import { logError } from '../services/logError';
import { createId } from './cryptography';

const STAGING_DIRECTORY_NAME = 'incoming';

/** iOS passes its copy of the file in the app's Inbox. Android passes the URI of another app's document. */
const IS_SOURCE_A_COPY = Platform.OS === 'ios';
const SOURCE_URL_PREFIX = IS_SOURCE_A_COPY ? 'file://' : 'content://';

function deleteStagedFiles(): void {
  const directory = new Directory(Paths.cache, STAGING_DIRECTORY_NAME);
  try {
    if (directory.exists) directory.delete();
  } catch (error) {
    logError(error);
  }
}

/**
 * The path of a content URI often has no file name (`content://media/external/downloads/42`). expo-file-system
 * exposes the provider's display name only as the name of a copy into a directory.
 */
async function copyIntoDirectory(source: File, directory: Directory): Promise<File> {
  const byteCount = source.size;
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new BookParseError('file_too_large', `${source.uri} has ${byteCount} bytes`);
  }
  await source.copy(directory);
  const [copy] = directory.list();
  if (copy instanceof File) return copy;
  throw new BookParseError('unsupported_format', `${source.uri} is not a regular file`);
}

/** Copies the file at once, because Android's permission to read it can end before the user has signed in. */
async function stageFile(url: string): Promise<PickedFile> {
  const source = new File(url);
  const directory = new Directory(Paths.cache, STAGING_DIRECTORY_NAME, createId());
  const deleteCopy = (): void => directory.delete();
  directory.create({ intermediates: true });
  try {
    const copy = await copyIntoDirectory(source, directory);
    return { fileName: copy.name, byteCount: copy.size, readBytes: () => copy.bytes(), deleteCopy };
  } catch (error) {
    deleteCopy();
    throw error;
  } finally {
    // Any other file URL is not the system's copy.
    if (IS_SOURCE_A_COPY && source.parentDirectory.name.endsWith('Inbox') && source.exists) source.delete();
  }
}

/** Receives "Open with Glosa". The file types are declared in app.config.ts. */
export function createIncomingFileSubscriber(): AppDependencies['subscribeToIncomingFiles'] {
  let isFirstSubscription = true;

  return ({ onFile, onError }) => {
    function handleUrl(url: string | null): void {
      if (url?.startsWith(SOURCE_URL_PREFIX)) stageFile(url).then(onFile, onError);
    }

    if (isFirstSubscription) {
      isFirstSubscription = false;
      deleteStagedFiles();
      Linking.getInitialURL().then(handleUrl, logError);
    }
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  };
}
