import { createId, hashBytes } from '@glosa/mobile/src/adapters/cryptography';
import type { AppDependencies } from '@glosa/mobile/src/services/dependencies';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { documentPicker } from './documentPicker';
import { createFileStorage } from './fileStorage';
import { notifications } from './notifications';
import { subscribeToIncomingFiles } from './incomingFiles';
import { createRecordStorage } from './recordStorage';
import { shareFile } from './sharing';
import { createSpeech } from './speech';

/** End-to-end tests set the stored address, so that one export of the preview works with an API on any port. */
function getApiUrl(): string {
  const apiUrl: unknown = localStorage.getItem('preview.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string')
    throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API');
  return apiUrl;
}

export async function createBrowserDependencies(): Promise<AppDependencies> {
  return {
    apiUrl: getApiUrl(),
    fetch: (url, init) => fetch(url, init),
    fileStorage: await createFileStorage(),
    recordStorage: await createRecordStorage(),
    keyValueStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    documentPicker,
    subscribeToIncomingFiles,
    shareFile,
    speech: createSpeech(),
    notifications,
    getCurrentTime: () => Date.now(),
    createId,
    hashBytes,
    subscribeToReconnect(listener) {
      addEventListener('online', listener);
      return () => removeEventListener('online', listener);
    },
    playHaptic: () => undefined,
    hasNativeAnimationDriver: false,
  };
}
