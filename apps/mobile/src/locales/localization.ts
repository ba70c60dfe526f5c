import type { UiLanguage } from '@glosa/domain';
import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural/cardinals';
import { cs } from './cs';
import { en } from './en';
import type { MessageKey } from './messages';
import { pl } from './pl';
import { uk } from './uk';

export const MESSAGES_BY_LANGUAGE = { en, pl, uk, cs };

export interface Localization {
  language: UiLanguage;
  /** Fills `%{name}` placeholders from `values`. Numbers are formatted, and `count` selects the plural form. */
  getText: (key: MessageKey, values?: Record<string, string | number>) => string;
  formatNumber: (value: number) => string;
  /** `percent` ranges from 0 to 100. */
  formatPercent: (percent: number) => string;
}

export function createLocalization(
  language: UiLanguage,
  messages: object = MESSAGES_BY_LANGUAGE,
): Localization {
  const numberFormat = new Intl.NumberFormat(language);
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent', maximumFractionDigits: 1 });

  const i18n = new I18n(messages, { locale: language, defaultLocale: 'en', enableFallback: true });
  i18n.pluralization.register(language, (_i18n, count) => [pluralRules[language](count), 'other']);
  // A single pass, so that a value that contains a placeholder, such as a book's title, stays text.
  i18n.interpolate = (_i18n, message, values: Record<string, unknown>) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
      const value = values[name];
      return typeof value === 'number' ? numberFormat.format(value) : String(value);
    });

  return {
    language,
    getText: (key, values) => i18n.t(key, values),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent) => percentFormat.format(percent / 100),
  };
}
