import type { AuthResponse } from '@glosa/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppDependencies } from '../services/dependencies';
import { logError } from '../services/logError';
import { deleteCredentials, loadCredentials, saveCredentials } from '../services/session/storedCredentials';
import { createUserSession, type UserSession } from '../services/session/userSession';

export interface AuthState {
  session: UserSession | null;
  /** True after the server ended the last session, until the next sign-in. */
  isSessionExpired: boolean;
  /** Opens the stored session, if there is one, without a request. */
  restoreSession: () => Promise<void>;
  startSession: (credentials: AuthResponse) => Promise<void>;
  /** Keeps the user's local data and sync queue. */
  endSession: () => Promise<void>;
}

export function createAuthStore(dependencies: AppDependencies): StoreApi<AuthState> {
  return createStore((setState, getState) => {
    async function openSession(credentials: AuthResponse): Promise<void> {
      const session: UserSession = await createUserSession(dependencies, credentials, () => {
        if (getState().session !== session) return;
        setState({ isSessionExpired: true });
        getState().endSession().catch(logError);
      });
      getState().session?.dispose();
      setState({ session, isSessionExpired: false });
    }

    return {
      session: null,
      isSessionExpired: false,

      async restoreSession() {
        const credentials = await loadCredentials(dependencies);
        if (credentials) await openSession(credentials);
      },

      async startSession(credentials) {
        await saveCredentials(dependencies, credentials);
        await openSession(credentials);
      },

      async endSession() {
        getState().session?.dispose();
        setState({ session: null });
        await deleteCredentials(dependencies);
      },
    };
  });
}
