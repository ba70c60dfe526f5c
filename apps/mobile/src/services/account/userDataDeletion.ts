import type { AppDependencies } from '../dependencies';
import { getDeviceKey, getUserDirectory, getUserKeyPrefix } from '../storageKeys';
import { userDirectoryMutex } from '../userDirectoryMutex';

const MARKER_KEY_PREFIX = getDeviceKey('deletedUsers.');

/** Stores the intent first, so that the next start completes a deletion that fails or is interrupted. */
export function markUserDeleted({ keyValueStorage }: AppDependencies, userId: string): Promise<void> {
  return keyValueStorage.setItem(MARKER_KEY_PREFIX + userId, '1');
}

/** Deletes the files, records and keys of every user passed to `markUserDeleted`. */
export async function purgeDeletedUsers({
  keyValueStorage,
  recordStorage,
  fileStorage,
}: AppDependencies): Promise<void> {
  const keys = await keyValueStorage.getAllKeys();
  for (const markerKey of keys.filter((key) => key.startsWith(MARKER_KEY_PREFIX))) {
    const userId = markerKey.slice(MARKER_KEY_PREFIX.length);
    await userDirectoryMutex.runExclusive(() => fileStorage.deleteDirectory(getUserDirectory(userId)));
    await recordStorage.deleteUserRecords(userId);
    await keyValueStorage.multiRemove(keys.filter((key) => key.startsWith(getUserKeyPrefix(userId))));
    await keyValueStorage.removeItem(markerKey);
  }
}
