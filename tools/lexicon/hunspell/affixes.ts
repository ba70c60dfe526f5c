import { getOrCreate } from '../collections';
import {
  RULE_INDEX_ENDING_LENGTH,
  type AffixRule,
  type HunspellDictionary,
  type HunspellStem,
} from './dictionary';

/** A set of word forms: `root` followed by each of `endings`. */
export interface Paradigm {
  root: string;
  endings: string[];
}

export function listForms({ root, endings }: Paradigm): string[] {
  return endings.map((ending) => root + ending);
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
