import {
  createDefaultSettings,
  updateSettings,
  type LanguagePair,
  type Settings,
  type SettingsFields,
} from '@glosa/domain';
import { updateRecord } from '../records/updateRecord';
import type { UserSession } from '../session/userSession';

export function getSettings({ tables, user }: UserSession): Settings {
  return tables.settings.getRecord(user.id) ?? createDefaultSettings(user.id);
}

export function saveSettings(session: UserSession, changes: Partial<SettingsFields>): Promise<void> {
  const settings = updateSettings(getSettings(session), changes, session.dependencies.getCurrentTime());
  return updateRecord(session, 'settings', settings);
}

export function saveDefaultLanguagePair(
  session: UserSession,
  { source, target }: LanguagePair,
): Promise<void> {
  return saveSettings(session, { defaultSourceLang: source, defaultTargetLang: target });
}
