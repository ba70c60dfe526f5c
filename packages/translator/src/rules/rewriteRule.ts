import type { PartOfSpeech } from '@glosa/domain';

/** Rewrites a form that the lexicon lacks into one that it may have. Earlier rules take precedence. */
export interface RewriteRule {
  pattern: RegExp;
  /** Tried in order. */
  replacements: string[];
  /** The part of speech that the rewritten form must have. */
  partOfSpeech: PartOfSpeech | null;
  /** True when the rule removes a negation, which the translation must then restore. */
  isNegation: boolean;
}

/** `replacements` is separated by `|`. */
export function defineRule(
  pattern: RegExp,
  replacements: string,
  partOfSpeech: PartOfSpeech | null = null,
): RewriteRule {
  return { pattern, replacements: replacements.split('|'), partOfSpeech, isNegation: false };
}

export function defineNegationRule(pattern: RegExp): RewriteRule {
  return { ...defineRule(pattern, ''), isNegation: true };
}
