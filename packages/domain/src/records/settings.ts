import { z } from 'zod';
import { languageSchema, uiLanguageSchema } from '../languages';
import { defineFieldGroups, timestampSchema } from './fieldGroups';

const GROUPS = ['uiLanguage', 'languagePair', 'timezone'] as const;

export const settingsFieldsSchema = z.object({
  /** Null follows the device's language. */
  uiLanguage: uiLanguageSchema.nullable(),
  defaultSourceLang: languageSchema,
  defaultTargetLang: languageSchema,
  /** An IANA time zone name. */
  timezone: z.string().min(1).max(64),
});
export type SettingsFields = z.infer<typeof settingsFieldsSchema>;

/** The synced settings of one user. `id` is the user's id. */
export const settingsSchema = settingsFieldsSchema
  .extend({ id: z.uuid(), updatedAt: z.record(z.enum(GROUPS), timestampSchema) })
  .refine((settings) => settings.defaultSourceLang !== settings.defaultTargetLang, {
    path: ['defaultTargetLang'],
    error: 'must differ from defaultSourceLang',
  });
export type Settings = z.infer<typeof settingsSchema>;

export const {
  update: updateSettings,
  merge: mergeSettings,
  clamp: clampSettings,
} = defineFieldGroups<(typeof GROUPS)[number], Settings>(GROUPS, {
  uiLanguage: ['uiLanguage'],
  languagePair: ['defaultSourceLang', 'defaultTargetLang'],
  timezone: ['timezone'],
});

export function createDefaultSettings(userId: string): Settings {
  return {
    id: userId,
    uiLanguage: null,
    defaultSourceLang: 'en',
    defaultTargetLang: 'pl',
    timezone: 'UTC',
    updatedAt: { uiLanguage: 0, languagePair: 0, timezone: 0 },
  };
}

export function hasChosenLanguagePair(settings: Settings): boolean {
  return settings.updatedAt.languagePair > 0;
}
