import { createHash, randomUUID } from 'node:crypto';
import { createDefaultSettings, updateSettings, type AuthResponse } from '@glosa/domain';
import type { AppDependencies } from '../src/services/dependencies';
import { createUserSession, type UserSession } from '../src/services/session/userSession';
import {
  createMemoryFileStorage,
  createMemoryKeyValueStorage,
  createMemoryRecordStorage,
} from './memoryStorage';

export const TEST_USER_ID = '7d3f1c52-9a41-4b6e-8c07-2e5a9b1d4f60';

export const TEST_CREDENTIALS: AuthResponse = {
  token: 'test-token',
  user: {
    ...updateSettings(createDefaultSettings(TEST_USER_ID), { defaultTargetLang: 'pl' }, 1),
    email: 'reader@example.com',
    createdAt: 0,
  },
};

/** In-memory dependencies of a device that is offline, unless `overrides` has a `fetch`. */
export function createTestDependencies(overrides: Partial<AppDependencies> = {}): AppDependencies {
  return {
    apiUrl: 'http://localhost',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    fileStorage: createMemoryFileStorage(),
    recordStorage: createMemoryRecordStorage(),
    keyValueStorage: createMemoryKeyValueStorage(),
    secureStorage: createMemoryKeyValueStorage(),
    documentPicker: { pickFiles: async () => [] },
    subscribeToIncomingFiles: () => () => undefined,
    shareFile: async () => undefined,
    speech: { speakText: async () => 'finished', stopSpeaking: async () => undefined },
    notifications: {
      requestPermission: async () => true,
      scheduleDailyReminder: async () => undefined,
      cancelDailyReminder: async () => undefined,
    },
    getCurrentTime: () => Date.now(),
    createId: randomUUID,
    hashBytes: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    subscribeToReconnect: () => () => undefined,
    playHaptic: () => undefined,
    hasNativeAnimationDriver: true,
    ...overrides,
  };
}

/** Opening a second session on the same dependencies is equivalent to restarting the app. */
export function createTestSession(
  dependencies: AppDependencies = createTestDependencies(),
  credentials: AuthResponse = TEST_CREDENTIALS,
): Promise<UserSession> {
  return createUserSession(dependencies, credentials, () => undefined);
}
