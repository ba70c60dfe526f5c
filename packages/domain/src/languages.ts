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

/** Sets one side of `pair`. The sides must differ, so choosing the other side's language swaps them. */
export function replacePairLanguage(
  pair: LanguagePair,
  side: keyof LanguagePair,
  language: Language,
): LanguagePair {
  const newPair = { ...pair, [side]: language };
  return newPair.source === newPair.target ? { source: pair.target, target: pair.source } : newPair;
}
