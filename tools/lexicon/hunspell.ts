import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Language } from '@glosa/domain';
import { appendValue, getOrCreate } from './collections';

// Format: hunspell(5), https://manpages.debian.org/hunspell.5

/** A flag has up to 1,000 rules, so they are first narrowed by this many final letters of the stem. */
const RULE_INDEX_ENDING_LENGTH = 2;

/** The affix lines of one flag that have the same `strip` and `condition`. */
interface AffixRule {
  id: number;
  strip: string;
  condition: RegExp;
  /** The part of `condition` that applies to the last `RULE_INDEX_ENDING_LENGTH` letters. */
  endingCondition: RegExp;
  affixes: { text: string; flags: string[] }[];
}

/** A set of word forms: `root` followed by each of `endings`. */
export interface Paradigm {
  root: string;
  endings: string[];
}

export interface HunspellStem {
  word: string;
  flags: string[];
}

export interface HunspellDictionary {
  stems: HunspellStem[];
  prefixRules: Map<string, AffixRule[]>;
  suffixRules: Map<string, AffixRule[]>;
  suffixRuleCache: Map<string, AffixRule[]>;
  endingCache: Map<string, string[]>;
}

export function listForms({ root, endings }: Paradigm): string[] {
  return endings.map((ending) => root + ending);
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

  const dictionary: HunspellDictionary = {
    stems: [],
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
  for (const line of stemText.split('\n').slice(1)) {
    const [, word, flagText] = /^(\p{L}[^\s/]*)(?:\/(\S*))?/u.exec(line) ?? [];
    const flags = parseFlags(flagText);
    if (word && !isExcluded(flags)) dictionary.stems.push({ word, flags });
  }
  return dictionary;
}

function findSuffixRules(dictionary: HunspellDictionary, { word, flags }: HunspellStem): AffixRule[] {
  const matchingRules: AffixRule[] = [];
  const wordEnding = word.slice(-RULE_INDEX_ENDING_LENGTH);
  for (const flag of flags) {
    const rules = dictionary.suffixRules.get(flag);
    if (!rules) continue;
    const candidates = getOrCreate(dictionary.suffixRuleCache, flag + wordEnding, () =>
      rules.filter(
        ({ strip, endingCondition }) =>
          wordEnding.endsWith(strip.slice(-RULE_INDEX_ENDING_LENGTH)) && endingCondition.test(wordEnding),
      ),
    );
    for (const rule of candidates)
      if (word.endsWith(rule.strip) && rule.condition.test(word)) matchingRules.push(rule);
  }
  return matchingRules;
}

function applySuffixRule({ strip, affixes }: AffixRule, word: string): HunspellStem[] {
  return affixes.map(({ text, flags }) => ({
    word: word.slice(0, word.length - strip.length) + text,
    flags,
  }));
}

/** Returns the lower-case forms with one or two suffixes. Stems that match the same rules share `endings`. */
export function applySuffixes(dictionary: HunspellDictionary, stem: HunspellStem): Paradigm {
  const rules = findSuffixRules(dictionary, stem);
  const rootLength =
    stem.word.length - rules.reduce((length, { strip }) => Math.max(length, strip.length), 0);
  const root = stem.word.slice(0, rootLength);
  const endings = getOrCreate(dictionary.endingCache, rules.map(({ id }) => id).join(), () => {
    const forms = rules.flatMap((rule) => applySuffixRule(rule, stem.word));
    const secondForms = forms.flatMap((form) =>
      findSuffixRules(dictionary, form).flatMap((rule) => applySuffixRule(rule, form.word)),
    );
    return [
      ...new Set(
        [...forms, ...secondForms]
          .filter(({ word }) => word.startsWith(root))
          .map(({ word }) => word.slice(rootLength).toLowerCase()),
      ),
    ];
  });
  return { root: root.toLowerCase(), endings };
}

/** Returns each prefixed word as a stem of its own, because a prefix changes the meaning. */
export function applyPrefixes(dictionary: HunspellDictionary, { word, flags }: HunspellStem): HunspellStem[] {
  const stems: HunspellStem[] = [];
  for (const flag of flags) {
    for (const { strip, affixes, condition } of dictionary.prefixRules.get(flag) ?? []) {
      if (!word.startsWith(strip) || !condition.test(word)) continue;
      for (const { text } of affixes) stems.push({ word: text + word.slice(strip.length), flags });
    }
  }
  return stems;
}
