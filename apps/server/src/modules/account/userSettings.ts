import {
  createDefaultSettings,
  mergePushedRecord,
  settingsSchema,
  updateSettings,
  type Settings,
  type SettingsFields,
  type User,
} from '@glosa/domain';
import { ApiError } from '../../common/apiError';
import { parseRequest } from '../../common/parseRequest';
import type { UserRow } from '../../database/schema';

/** Applies the optional sign-up fields to the default settings. */
export function createInitialSettings(
  userId: string,
  fields: Partial<SettingsFields>,
  now: number,
): Settings {
  return parseRequest(settingsSchema, updateSettings(createDefaultSettings(userId), fields, now));
}

export function mergePushedSettings(stored: Settings, pushed: Settings, now: number): Settings {
  if (pushed.id !== stored.id) {
    throw new ApiError('invalid_request', `id must be the signed-in user's id, received ${pushed.id}`);
  }
  return mergePushedRecord('settings', stored, pushed, now);
}

export function serializeUser(row: Pick<UserRow, 'settings' | 'email' | 'createdAt'>): User {
  return { ...row.settings, email: row.email, createdAt: row.createdAt.getTime() };
}
