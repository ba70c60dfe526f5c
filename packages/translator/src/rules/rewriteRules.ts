import type { Language } from '@glosa/domain';
import { ENGLISH_RULES, GERMAN_RULES } from './germanic';
import { defineRule, type RewriteRule } from './rewriteRule';
import { FRENCH_RULES, ITALIAN_RULES, SPANISH_RULES } from './romance';
import { CZECH_RULES, POLISH_RULES, UKRAINIAN_RULES } from './slavic';

/** `to-morrow` is `tomorrow`, and `dining-room` is `dining room`. */
const HYPHEN_RULE = defineRule(/-/g, '| ');

export const REWRITE_RULES: Record<Language, RewriteRule[]> = {
  en: [HYPHEN_RULE, ...ENGLISH_RULES],
  pl: POLISH_RULES,
  uk: [HYPHEN_RULE, ...UKRAINIAN_RULES],
  cs: CZECH_RULES,
  de: [HYPHEN_RULE, ...GERMAN_RULES],
  es: SPANISH_RULES,
  it: ITALIAN_RULES,
  fr: [...FRENCH_RULES, HYPHEN_RULE],
};
