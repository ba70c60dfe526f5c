import { z } from 'zod';

export const LANGUAGES = ['en', 'pl', 'uk', 'cs', 'de', 'es', 'it', 'fr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const UI_LANGUAGES = ['en', 'pl', 'uk', 'cs'] as const;
export const uiLanguageSchema = z.enum(UI_LANGUAGES);
export type UiLanguage = z.infer<typeof uiLanguageSchema>;

export interface LanguagePair {
  source: Language;
  target: Language;
}

export const LANGUAGE_PAIRS: LanguagePair[] = LANGUAGES.flatMap((source) =>
  LANGUAGES.filter((target) => target !== source).map((target) => ({ source, target })),
);

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function isUiLanguage(code: string | null): code is UiLanguage {
  return UI_LANGUAGES.some((language) => language === code);
}
