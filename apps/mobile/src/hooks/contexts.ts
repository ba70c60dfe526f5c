import { createContext, useContext, type Context } from 'react';
import type { Localization } from '../locales/localization';
import type { AppDependencies } from '../services/dependencies';
import type { UserSession } from '../services/session/userSession';
import type { SyncEngine } from '../services/sync/syncEngine';
import type { AppStores } from '../stores/appStores';

export const DependenciesContext = createContext<AppDependencies | null>(null);
export const AppStoresContext = createContext<AppStores | null>(null);
export const LocalizationContext = createContext<Localization | null>(null);
export const SessionContext = createContext<UserSession | null>(null);
export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, 'AppStoresContext');
}

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationContext');
}

/** Available on the screens of a signed-in user. */
export function useSession(): UserSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** Available on the screens of a signed-in user. */
export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncEngineContext, 'SyncEngineContext');
}
