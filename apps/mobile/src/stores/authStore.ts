import type { AuthResponse } from '@glosa/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { requestAccountDeletion, revokeToken } from '../services/account/authRequests';
import { markUserDeleted, purgeDeletedUsers } from '../services/account/userDataDeletion';
import { createApiClient } from '../services/api/apiClient';
import { isApiError } from '../services/api/ApiError';
import type { AppDependencies } from '../services/dependencies';
import { logError } from '../services/logError';
import { deleteCredentials, loadCredentials, saveCredentials } from '../services/session/storedCredentials';
import { createUserSession, type UserSession } from '../services/session/userSession';

/** A 401 this soon after an unanswered deletion request means that the server did delete the account. */
const DELETION_CONFIRMATION_WINDOW_MS = 10 * 60_000;

export interface AuthState {
  session: UserSession | null;
  /** The address of the user whose session the server ended, until the next sign-in. */
  expiredSessionEmail: string | null;
  /** Opens the stored session, if there is one, without a request. */
  restoreSession: () => Promise<void>;
  startSession: (credentials: AuthResponse) => Promise<void>;
  /** Signs out without waiting for the server. Keeps the user's local data and sync queue. */
  endSession: () => Promise<void>;
  /** Deletes the account on the server, then its data on this device, and signs out. */
  deleteAccount: () => Promise<void>;
}

export function createAuthStore(dependencies: AppDependencies): StoreApi<AuthState> {
  return createStore((setState, getState) => {
    let deletionConfirmationDeadline = 0;

    async function closeSession(session: UserSession, expiredSessionEmail: string | null): Promise<void> {
      session.dispose();
      setState({ session: null, expiredSessionEmail });
      await deleteCredentials(dependencies);
    }

    async function closeDeletedSession(session: UserSession): Promise<void> {
      session.dispose();
      await markUserDeleted(dependencies, session.user.id).finally(() => closeSession(session, null));
      await purgeDeletedUsers(dependencies);
    }

    async function handleUnauthorized(session: UserSession): Promise<void> {
      if (session.signal.aborted) return;
      if (dependencies.getCurrentTime() < deletionConfirmationDeadline) await closeDeletedSession(session);
      else await closeSession(session, session.user.email);
    }

    async function openSession(credentials: AuthResponse): Promise<void> {
      const session: UserSession = await createUserSession(
        dependencies,
        credentials,
        () => void handleUnauthorized(session).catch(logError),
      );
      getState().session?.dispose();
      deletionConfirmationDeadline = 0;
      setState({ session, expiredSessionEmail: null });
    }

    return {
      session: null,
      expiredSessionEmail: null,

      async restoreSession() {
        purgeDeletedUsers(dependencies).catch(logError);
        const credentials = await loadCredentials(dependencies);
        if (credentials) await openSession(credentials);
      },

      async startSession(credentials) {
        await saveCredentials(dependencies, credentials);
        await openSession(credentials);
      },

      async endSession() {
        const { session } = getState();
        if (!session) return;
        revokeToken(createApiClient(dependencies), session.token).catch((error: unknown) => {
          // Offline, the token leaves the device and expires on the server.
          if (!isApiError(error, 'unreachable')) logError(error);
        });
        await closeSession(session, null);
      },

      async deleteAccount() {
        const { session } = getState();
        if (!session) return;
        try {
          await requestAccountDeletion(session.api);
        } catch (error) {
          if (isApiError(error, 'unreachable')) {
            deletionConfirmationDeadline = dependencies.getCurrentTime() + DELETION_CONFIRMATION_WINDOW_MS;
          }
          throw error;
        }
        await closeDeletedSession(session);
      },
    };
  });
}
