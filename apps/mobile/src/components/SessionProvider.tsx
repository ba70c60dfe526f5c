import { useCalendars } from 'expo-localization';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { SessionContext, SyncEngineContext } from '../hooks/contexts';
import { getSettings, saveSettings } from '../services/account/userSettings';
import { logError } from '../services/logError';
import type { UserSession } from '../services/session/userSession';
import { createSyncEngine } from '../services/sync/syncEngine';

/** Provides `session` to the screens and keeps its records in sync. */
export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: UserSession }>): ReactNode {
  const syncEngine = useMemo(() => createSyncEngine(session), [session]);

  const [{ timeZone }] = useCalendars();
  useEffect(() => {
    if (timeZone && timeZone !== getSettings(session).timezone) {
      saveSettings(session, { timezone: timeZone }).catch(logError);
    }
  }, [session, timeZone]);

  useEffect(() => syncEngine.startAutomaticSync(), [syncEngine]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void syncEngine.requestSync();
      // Timers stop in the background, so a delayed push would wait until the next start.
      if (status === 'background') void syncEngine.requestSync('push');
    });
    return () => subscription.remove();
  }, [syncEngine]);

  return (
    <SessionContext value={session}>
      <SyncEngineContext value={syncEngine}>{children}</SyncEngineContext>
    </SessionContext>
  );
}
