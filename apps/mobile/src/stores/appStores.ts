import type { StoreApi } from 'zustand/vanilla';
import type { AppDependencies } from '../services/dependencies';
import { createAuthStore, type AuthState } from './authStore';
import { createIncomingFilesStore, type IncomingFilesState } from './incomingFilesStore';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createToastStore, type ToastState } from './toastStore';

/** The stores that outlive a user's session. */
export interface AppStores {
  auth: StoreApi<AuthState>;
  incomingFiles: StoreApi<IncomingFilesState>;
  preferences: PreferencesStore;
  toast: StoreApi<ToastState>;
}

export function createAppStores(dependencies: AppDependencies): AppStores {
  const auth = createAuthStore(dependencies);
  const toast = createToastStore();
  // A toast can quote the previous user's data, and its action needs that user's session.
  auth.subscribe(({ session }, previousState) => {
    if (session !== previousState.session) toast.getState().hideToast();
  });
  return {
    auth,
    incomingFiles: createIncomingFilesStore(),
    preferences: createPreferencesStore(dependencies.keyValueStorage),
    toast,
  };
}

export async function restoreAppStores({ auth, preferences }: AppStores): Promise<void> {
  await Promise.all([Promise.resolve(preferences.persist.rehydrate()), auth.getState().restoreSession()]);
}
