import { defineNegationRule, defineRule, type RewriteRule } from './rewriteRule';

export const ENGLISH_RULES: RewriteRule[] = [
  // Contractions and possessives
  defineNegationRule(/n't$/),
  defineRule(/(?<=.{4})(?<!^(?:they|there|that|what|where|when))'d$/, 'ed', 'verb'),
  defineRule(/'(?:s|d|ll|re|ve|m)$/, ''),
  defineRule(/in$/, 'ing'),
  defineRule(/'/, 'e|v'),
  // British and American spelling
  defineRule(/(?<=..)our/, 'or'),
  defineRule(/([iy])s(?=e|ing|ation|able)/, '$1z'),
  defineRule(/([iy])z(?=e|ing|ation|able)/, '$1s'),
  defineRule(/(?<=[btg])re(?=s?$)/, 'er'),
  defineRule(/ll(?=ed|ing|er|or|ous)/, 'l'),
  defineRule(/ence(?=s?$|less)/, 'ense'),
  defineRule(/æ|œ|[ao]e(?=..)/, 'e'),
  // Inflections that the paradigms lack, and the old verb endings
  defineRule(/i(?:es|ed|eth|est|er)$/, 'y'),
  defineRule(/(?<=..[^s])s$/, ''),
  defineRule(/(?<=[sxzho])es$/, ''),
  defineRule(/(.)\1(?:ed|ing|eth|e?st)$/, '$1$1|$1', 'verb'),
  defineRule(/(?<=...)(?:ed|ing|eth|e?st)$/, 'e|', 'verb'),
  defineRule(/(?<=...)(?:er|est)$/, 'e|', 'adjective'),
  // Derivations
  defineRule(/i(?:ly|ness)$/, 'y'),
  defineRule(/(?<=ic)ally$|(?<=...)(?:ly|ness|ish|like)$/, '|le|e'),
  defineNegationRule(/^(?:un(?=.+(?:ed|en|ing|ble|ful|ous|al|ic|ive|nt|y)$)|non-?)(?=....)/),
];

export const GERMAN_RULES: RewriteRule[] = [
  // Contractions
  defineRule(/'s$/, ''),
  defineRule(/'/, 'e|i'),
  // Swiss spelling and spelling before the reforms
  defineRule(/ß/, 'ss'),
  defineRule(/ss/, 'ß'),
  defineRule(/th/, 't'),
  defineRule(/ey/, 'ei'),
  defineRule(/(?<=...)ir(?=t|en)/, 'ier'),
  // Declined adjectives and participles, comparison
  defineRule(/(?<=...)e[mnrs]?$/, '|e', 'adjective'),
  defineRule(/(?<=..(?:t|en|nd))e[mnrs]?$/, '', 'verb'),
  defineRule(/(?<=...)(?:er|e?st)(?:e[mnrs]?)?$/, '', 'adjective'),
  defineRule(/(?<=...n)d$/, '', 'verb'),
  // Case endings, a dropped final e, feminine nouns and diminutives
  defineRule(/(?<=...)(?:e?[sn]|e)$/, '|e', 'noun'),
  defineRule(/(?<=..[^e])$/, 'e'),
  defineRule(/(?<=...)(?:in|innen|chen|lein)$/, '|e|en', 'noun'),
  defineRule(/ä(u?[^aeiouäöü]+)(?:chen|lein)$/, 'a$1|a$1e|a$1en', 'noun'),
  defineRule(/ö([^aeiouäöü]+)(?:chen|lein)$/, 'o$1|o$1e', 'noun'),
  defineRule(/ü([^aeiouäöü]+)(?:chen|lein)$/, 'u$1|u$1e', 'noun'),
];
