import { defineRule, type RewriteRule } from './rewriteRule';

const ELISION_RULE = defineRule(/^[^']+'/, '');

const SPANISH_CLITICS = '(?:me|te|se|nos|os|l[aeo]s?){1,3}$';

/** A clitic adds a written accent to the stressed vowel: `di` + `me` + `lo` is `dímelo`. */
const SPANISH_ACCENTED_CLITIC_RULES = Object.entries({ á: 'a', é: 'e', í: 'i', ó: 'o', ú: 'u' }).map(
  ([accentedVowel, vowel]) =>
    defineRule(new RegExp(`${accentedVowel}(.*?)${SPANISH_CLITICS}`), `${vowel}$1`, 'verb'),
);

export const SPANISH_RULES: RewriteRule[] = [
  // Clitics
  defineRule(/(?<=...[éó]|[^áéíóú]{2}[rdn])(?:me|te|se|nos|os|l[aeo]s?)$/, '', 'verb'),
  ...SPANISH_ACCENTED_CLITIC_RULES,
  defineRule(new RegExp(`(?<=..)${SPANISH_CLITICS}`), '|d', 'verb'),
  // Old accents on monosyllables
  defineRule(/^á$/, 'a'),
  defineRule(/(?<=^fu)é$/, 'e'),
  defineRule(/(?<=^|^[dv]i)ó$/, 'o'),
  // Number and gender
  defineRule(/ones$/, 'ón'),
  defineRule(/(?<=...)e?s$/, '|e'),
  defineRule(/(?<=...)a$/, 'o|'),
  // Adverbs, superlatives and diminutives
  defineRule(/(?<=...)mente$/, ''),
  defineRule(/qu(?:ísim|it|ill)([oa])$/, 'c$1'),
  defineRule(/(?<=...)(?:ísim|(?:e?c)?(?:it|ill))([oa])$/, '$1|e|'),
];

export const ITALIAN_RULES: RewriteRule[] = [
  ELISION_RULE,
  // Clitics. After a monosyllable the clitic's consonant doubles: `dimmi`.
  defineRule(/^(da|di|fa|sta|va)([mtclvn])\2(?:[aeio]|e(?:l[aeio]|ne))$/, '$1', 'verb'),
  defineRule(/(?<=..)(?:(?:[mtscv]e|glie)(?:l[aeio]|ne)|[mtscv]i|gli|l[aeio]|ne)$/, '|e|re', 'verb'),
  // Truncation (`amor`, `fuggon`) and poetic forms (`avea`, `core`)
  defineRule(/(?<=.[lmnr])$/, 'e|o|no|a|i|lo'),
  defineRule(/(?<=..[ei])a(n|no)?$/, 'va$1', 'verb'),
  defineRule(/(?<=^[^aeiou]+)o/, 'uo'),
  defineRule(/(?<=..t)a[dt]e$/, 'à', 'noun'),
  // A dropped initial vowel (`’nferno`), and the marks of meter and stress (`avëa`, `sùbito`)
  defineRule(/^(?=n[cdfgstv]|m[bp])/, 'i'),
  ...Object.entries({ a: 'àä', e: 'èéë', i: 'ìï', o: 'òóö', u: 'ùü' }).map(([vowel, markedVowels]) =>
    defineRule(new RegExp(`[${markedVowels}](?=.)`), vowel),
  ),
  defineRule(/è$/, 'é'),
  // Adverbs, superlatives, number, gender and diminutives
  defineRule(/(?<=...)mente$/, '|e'),
  defineRule(/h?issim[aeio]$/, 'o|e'),
  defineRule(/(?<=...)h?i$/, 'o|e|io|a'),
  defineRule(/(?<=...)h?[ae]$/, 'a|o'),
  defineRule(/(?<=...)(?:in|ett|ell|ucci)([ao])$/, '$1|e', 'noun'),
];

export const FRENCH_RULES: RewriteRule[] = [
  ELISION_RULE,
  // Inverted subjects, object pronouns after an imperative, and `-ci` and `-là`
  defineRule(
    /(?:-(?:t|je|tu|ils?|elles?|on|[nv]ous|ce|moi|toi|lui|leur|les?|la|y|(?:[mt]')?en|ci|là|mêmes?))+$/,
    '',
  ),
  // Typography and old spelling
  defineRule(/oe/, 'œ'),
  defineRule(/œ/, 'oe'),
  defineRule(/^e/, 'é|ê'),
  defineRule(/oi(s|t|ent)$/, 'ai$1'),
  defineRule(/(?<=[ae]n)s$/, 'ts'),
  // Number, gender and adverbs
  defineRule(/(?<=...)[sx]$/, ''),
  defineRule(/(?<=...)e$/, '', 'adjective'),
  defineRule(/([ae])mment$/, '$1nt'),
  defineRule(/(?<=...)ment$/, '', 'adjective'),
];
