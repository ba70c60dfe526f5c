import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Language } from '@glosa/domain';
import { appendValue } from './collections';

// Format: hunspell(5), https://manpages.debian.org/hunspell.5

interface AffixRule {
  strip: string;
  affix: string;
  condition: RegExp;
  continuationFlags: string[];
}

export interface HunspellStem {
  word: string;
  flags: string[];
}

export interface HunspellDictionary {
  stems: HunspellStem[];
  prefixRules: Map<string, AffixRule[]>;
  suffixRules: Map<string, AffixRule[]>;
}

export function getHunspellDirectory(language: Language): string {
  return dirname(createRequire(import.meta.url).resolve(`dictionary-${language}`));
}

export function readHunspellDictionary(language: Language): HunspellDictionary {
  const readText = (name: string): string => readFileSync(join(getHunspellDirectory(language), name), 'utf8');
  return parseHunspellDictionary(readText('index.aff'), readText('index.dic'));
}

/** Leaves out forbidden words, and the stems and rules that are valid only inside a compound. */
export function parseHunspellDictionary(affixText: string, stemText: string): HunspellDictionary {
  const affixLines = affixText.split('\n').map((line) => line.trim().split(/\s+/));
  const findOption = (name: string): string | undefined => affixLines.find(([key]) => key === name)?.[1];
  const flagPattern = findOption('FLAG') === 'long' ? /../gu : /./gu;
  const parseFlags = (text = ''): string[] => text.match(flagPattern) ?? [];
  const excludedFlags = [findOption('FORBIDDENWORD'), findOption('ONLYINCOMPOUND')];
  const isExcluded = (flags: string[]): boolean => flags.some((flag) => excludedFlags.includes(flag));

  const dictionary: HunspellDictionary = { stems: [], prefixRules: new Map(), suffixRules: new Map() };
  for (const [kind, flag = '', strip = '', affixField = '', condition] of affixLines) {
    if ((kind !== 'PFX' && kind !== 'SFX') || !condition || condition.startsWith('#')) continue;
    const [affix = '', continuation] = affixField.split('/');
    const continuationFlags = parseFlags(continuation);
    if (isExcluded(continuationFlags)) continue;
    // A Hunspell character class has no ranges.
    const pattern = condition.replaceAll('-', '\\-');
    appendValue(kind === 'PFX' ? dictionary.prefixRules : dictionary.suffixRules, flag, {
      strip: strip === '0' ? '' : strip,
      affix: affix === '0' ? '' : affix,
      condition: new RegExp(kind === 'PFX' ? `^${pattern}` : `${pattern}$`),
      continuationFlags,
    });
  }
  for (const line of stemText.split('\n').slice(1)) {
    const [, word, flagText] = /^(\p{L}[^\s/]*)(?:\/(\S*))?/u.exec(line) ?? [];
    const flags = parseFlags(flagText);
    if (word && !isExcluded(flags)) dictionary.stems.push({ word, flags });
  }
  return dictionary;
}

const MAX_SUFFIX_COUNT = 2;

export function applySuffixes(
  dictionary: HunspellDictionary,
  { word, flags }: HunspellStem,
  suffixCount = MAX_SUFFIX_COUNT,
): string[] {
  const forms: string[] = [];
  for (const flag of flags) {
    for (const { strip, affix, condition, continuationFlags } of dictionary.suffixRules.get(flag) ?? []) {
      if (!word.endsWith(strip) || !condition.test(word)) continue;
      const form = word.slice(0, word.length - strip.length) + affix;
      forms.push(form);
      if (suffixCount > 1 && continuationFlags.length > 0) {
        forms.push(...applySuffixes(dictionary, { word: form, flags: continuationFlags }, suffixCount - 1));
      }
    }
  }
  return forms;
}

/** Returns each prefixed word as a stem of its own, because a prefix changes the meaning. */
export function applyPrefixes(dictionary: HunspellDictionary, { word, flags }: HunspellStem): HunspellStem[] {
  const stems: HunspellStem[] = [];
  for (const flag of flags) {
    for (const { strip, affix, condition } of dictionary.prefixRules.get(flag) ?? []) {
      if (word.startsWith(strip) && condition.test(word))
        stems.push({ word: affix + word.slice(strip.length), flags });
    }
  }
  return stems;
}
