import { updateSavedWord, type AuthResponse, type SavedWord } from '@glosa/domain';
import type { AppDependencies } from '@glosa/mobile/src/services/dependencies';
import type { UserSession } from '@glosa/mobile/src/services/session/userSession';
import { createSyncEngine, type SyncEngine } from '@glosa/mobile/src/services/sync/syncEngine';
import { createTestDependencies, createTestSession } from '@glosa/mobile/test/testDependencies';
import { createTestWord } from '../../test/recordFactories';

/** The app's session and sync engine on in-memory storage. It syncs only on request. */
export interface TestDevice {
  session: UserSession;
  engine: SyncEngine;
}

/** Passing another device's `session.dependencies` as `overrides` is equivalent to restarting that device. */
export async function startDevice(
  apiUrl: string,
  account: AuthResponse,
  overrides: Partial<AppDependencies> = {},
): Promise<TestDevice> {
  const session = await createTestSession(createTestDependencies({ apiUrl, fetch, ...overrides }), account);
  return { session, engine: createSyncEngine(session) };
}

/** Runs a full sync on each device in turn, and rejects if one fails. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const { engine } of devices) {
    await engine.requestSync();
    const { failure } = engine.store.getState();
    if (failure) throw failure.error;
  }
}

/** Sync does not look up a word that has a translation. */
export function createTranslatedWord(userId: string, text = 'house'): SavedWord {
  const word = createTestWord(userId, text);
  return updateSavedWord(word, { lookupStatus: 'found', translation: 'dom' }, word.createdAt);
}
