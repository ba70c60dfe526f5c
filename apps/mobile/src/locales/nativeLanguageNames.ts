import type { Language } from '@glosa/domain';

/** Each language's name for itself, which a user recognizes in any interface language. */
export const NATIVE_LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pl: 'Polski',
  uk: 'Українська',
  cs: 'Čeština',
  de: 'Deutsch',
  es: 'Español',
  it: 'Italiano',
  fr: 'Français',
};
