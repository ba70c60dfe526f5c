import AsyncStorage from '@react-native-async-storage/async-storage';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { parseApiUrl } from '../services/api/parseApiUrl';
import type { AppDependencies } from '../services/dependencies';
import { logError } from '../services/logError';
import { createId, hashBytes } from './cryptography';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { createIncomingFileSubscriber } from './incomingFiles';
import { subscribeToReconnect } from './network';
import { notifications } from './notifications';
import { createRecordStorage } from './recordStorage';
import { shareFile } from './sharing';
import { createSpeech } from './speech';

export function createPhoneDependencies(): AppDependencies {
  return {
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ }),
    fetch: (url, init) => fetch(url, init),
    fileStorage,
    recordStorage: createRecordStorage(),
    keyValueStorage: AsyncStorage,
    secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    documentPicker,
    subscribeToIncomingFiles: createIncomingFileSubscriber(),
    shareFile,
    speech: createSpeech(),
    notifications,
    getCurrentTime: () => Date.now(),
    createId,
    hashBytes,
    subscribeToReconnect,
    playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(logError),
    hasNativeAnimationDriver: true,
  };
}
