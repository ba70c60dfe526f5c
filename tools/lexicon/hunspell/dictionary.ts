import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Language } from '@glosa/domain';
import { appendValue, getOrCreate } from '../collections';

// Format: hunspell(5), https://manpages.debian.org/hunspell.5

/** A flag has up to 1,000 rules, so they are first narrowed by this many final letters of the stem. */
export const RULE_INDEX_ENDING_LENGTH = 2;
/** A word and its flags. The first line of a file is the number of stems. */
const STEM_LINE_PATTERN = /\n(\p{L}[^\s/]*)(?:\/(\S*))?/gu;

/** The affix lines of one flag that have the same `strip` and `condition`. */
export interface AffixRule {
  id: number;
  strip: string;
  condition: RegExp;
  /** The part of `condition` that applies to the last `RULE_INDEX_ENDING_LENGTH` letters. */
  endingCondition: RegExp;
  affixes: { text: string; flags: string[] }[];
}

export interface HunspellStem {
  word: string;
  flags: string[];
}

export interface HunspellDictionary {
  /** Parses the stems on each call, so that those that the caller discards are never held together. */
  generateStems: () => Generator<HunspellStem>;
  prefixRules: Map<string, AffixRule[]>;
  suffixRules: Map<string, AffixRule[]>;
  suffixRuleCache: Map<string, AffixRule[]>;
  endingCache: Map<string, string[]>;
}

export function getHunspellDirectory(language: Language | 'en-gb'): string {
  return dirname(createRequire(import.meta.url).resolve(`dictionary-${language}`));
}

export function readHunspellDictionary(language: Language): HunspellDictionary {
  const readText = (name: string): string => readFileSync(join(getHunspellDirectory(language), name), 'utf8');
  return parseHunspellDictionary(readText('index.aff'), readText('index.dic'));
}

function createRule(id: number, kind: 'PFX' | 'SFX', strip: string, condition: string): AffixRule {
  // A character class has no ranges.
  const pattern = condition.replaceAll('-', '\\-');
  // The Ukrainian conditions also use groups and `^`.
  const letterPatterns = pattern.match(/\[[^\]]*\]|\\?[^()^|]/g) ?? [];
  return {
    id,
    strip: strip === '0' ? '' : strip,
    condition: new RegExp(kind === 'PFX' ? `^${pattern}` : `${pattern}$`),
    endingCondition: new RegExp(`${letterPatterns.slice(-RULE_INDEX_ENDING_LENGTH).join('')}$`),
    affixes: [],
  };
}

/** Leaves out forbidden words, and the stems and rules that are valid only inside a compound. */
export function parseHunspellDictionary(affixText: string, stemText: string): HunspellDictionary {
  const affixLines = affixText.split('\n').map((line) => line.trim().split(/\s+/));
  const findOption = (name: string): string | undefined => affixLines.find(([key]) => key === name)?.[1];
  const flagPattern = findOption('FLAG') === 'long' ? /../gu : /./gu;
  const flagLists = new Map<string, string[]>();
  const parseFlags = (text = ''): string[] =>
    getOrCreate(flagLists, text, () => text.match(flagPattern) ?? []);
  const excludedFlags = [findOption('FORBIDDENWORD'), findOption('ONLYINCOMPOUND')];
  const isExcluded = (flags: string[]): boolean => flags.some((flag) => excludedFlags.includes(flag));

  function* generateStems(): Generator<HunspellStem> {
    for (const match of stemText.matchAll(STEM_LINE_PATTERN)) {
      const flags = parseFlags(match[2]);
      if (!isExcluded(flags)) yield { word: match[1] ?? '', flags };
    }
  }

  const dictionary: HunspellDictionary = {
    generateStems,
    prefixRules: new Map(),
    suffixRules: new Map(),
    suffixRuleCache: new Map(),
    endingCache: new Map(),
  };
  const rules = new Map<string, AffixRule>();
  for (const [kind, flag = '', strip = '', affixField = '', condition] of affixLines) {
    if ((kind !== 'PFX' && kind !== 'SFX') || !condition || condition.startsWith('#')) continue;
    const [affix = '', flagText] = affixField.split('/');
    const flags = parseFlags(flagText);
    if (isExcluded(flags)) continue;
    const rule = getOrCreate(rules, [kind, flag, strip, condition].join(), () =>
      createRule(rules.size, kind, strip, condition),
    );
    if (rule.affixes.length === 0)
      appendValue(kind === 'PFX' ? dictionary.prefixRules : dictionary.suffixRules, flag, rule);
    rule.affixes.push({ text: affix === '0' ? '' : affix, flags });
  }
  return dictionary;
}
