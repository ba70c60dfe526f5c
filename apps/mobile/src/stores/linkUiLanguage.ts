import { getSettings, saveSettings } from '../services/account/userSettings';
import type { Unsubscribe } from '../services/dependencies';
import { logError } from '../services/logError';
import type { UserSession } from '../services/session/userSession';
import type { AppStores } from './appStores';

/**
 * Keeps the device's `uiLanguage` preference, which the screens use, equal to the signed-in user's synced setting.
 * At sign-in the account's value applies, unless it has none or the user has just chosen one on the Welcome screen.
 * Call it after the preferences are restored.
 */
export function linkUiLanguage({ auth, preferences }: AppStores): Unsubscribe {
  let isChosenWhileSignedOut = false;
  let unsubscribeFromSettings: Unsubscribe | undefined;

  function copyToSettings(session: UserSession): void {
    const { uiLanguage } = preferences.getState();
    if (uiLanguage !== getSettings(session).uiLanguage) saveSettings(session, { uiLanguage }).catch(logError);
  }

  function copyToPreferences(session: UserSession): void {
    const { uiLanguage } = getSettings(session);
    if (uiLanguage === preferences.getState().uiLanguage) return;
    Promise.resolve(preferences.setState({ uiLanguage })).catch(logError);
  }

  function linkSession(session: UserSession | null): void {
    unsubscribeFromSettings?.();
    if (!session) return;
    if (isChosenWhileSignedOut || getSettings(session).updatedAt.uiLanguage === 0) copyToSettings(session);
    else copyToPreferences(session);
    isChosenWhileSignedOut = false;
    unsubscribeFromSettings = session.tables.settings.store.subscribe(() => copyToPreferences(session));
  }

  linkSession(auth.getState().session);
  const unsubscribeFromAuth = auth.subscribe(({ session }, previousState) => {
    if (session !== previousState.session) linkSession(session);
  });
  const unsubscribeFromPreferences = preferences.subscribe(({ uiLanguage }, previousState) => {
    if (uiLanguage === previousState.uiLanguage) return;
    const { session } = auth.getState();
    if (session) copyToSettings(session);
    else isChosenWhileSignedOut = true;
  });

  return () => {
    unsubscribeFromAuth();
    unsubscribeFromPreferences();
    unsubscribeFromSettings?.();
  };
}
