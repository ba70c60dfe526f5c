import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Language } from '@glosa/domain';
import { capitalizeText } from '../lexicon/capitalizeText';
import type { SpellChecker } from '../lexicon/hunspell/spellChecker';
import type { OwnSense } from '../lexicon/own/ownEntries';
import type { OwnFormRow } from '../lexicon/own/ownForms';

const WORD_PATTERN = /[\p{L}\p{M}]+(?:['’ʼ-][\p{L}\p{M}]+)*/gu;
const LATIN_WORD = /^[\p{Script=Latin}'-]+$/u;
/** Excludes Latin lookalikes and the Russian letters ы, э, ъ and ё. */
const UKRAINIAN_WORD = /^[а-щьюяєіїґ'-]+$/iu;

export interface OwnWord {
  location: string;
  text: string;
  /** False for a headword or form that is listed because of its old or dialect spelling. */
  isStandard: boolean;
}

function splitWords(location: string, texts: string[], isStandard: boolean): OwnWord[] {
  return (texts.join(' ').match(WORD_PATTERN) ?? []).map((text) => ({ location, text, isStandard }));
}

/** Returns every word of `language` in the headwords, lemmas, translations, grammar notes and forms. */
export function listOwnWords(language: Language, senses: OwnSense[], formRows: OwnFormRow[]): OwnWord[] {
  const headwords = senses
    .filter((sense) => sense.language === language)
    .flatMap(({ location, headword, lemma, isSourceOnly }) =>
      splitWords(location, [headword, lemma ?? ''], !isSourceOnly && !location.includes('-archaic')),
    );
  const translations = senses.flatMap(({ location, cells }) =>
    cells
      .filter((cell) => cell.language === language)
      .flatMap((cell) => splitWords(location, cell.translations, true)),
  );
  const forms = formRows.flatMap((row) => [
    ...splitWords(row.location, [row.lemma], true),
    ...splitWords(row.location, row.forms, row.kind !== 'archaic'),
  ]);
  return [...headwords, ...translations, ...forms];
}

export function findScriptErrors(language: Language, words: OwnWord[]): string[] {
  const pattern = language === 'uk' ? UKRAINIAN_WORD : LATIN_WORD;
  return words
    .filter(({ text }) => !pattern.test(text))
    .map(({ location, text }) => `${location}: "${text}" has a character outside the ${language} script`);
}

export function readSpellingExceptions(ownDirectory: string, language: Language): string[] {
  const path = join(ownDirectory, 'spelling-exceptions', `${language}.txt`);
  return existsSync(path) ? (readFileSync(path, 'utf8').match(/\S+/g) ?? []) : [];
}

/** Reports the standard words that Hunspell rejects, and the `exceptions` that no word needs. */
export function findSpellingErrors(
  words: OwnWord[],
  checkSpelling: SpellChecker,
  exceptions: string[],
): string[] {
  const locations = new Map(
    words.filter((word) => word.isStandard).map((word) => [word.text, word.location]),
  );
  // Forms are stored in lower case, and Hunspell accepts any word with an initial capital.
  const rejectedTexts = [...locations.keys()].filter(
    (text) => !checkSpelling(text) && !checkSpelling(capitalizeText(text)),
  );
  return [
    ...rejectedTexts
      .filter((text) => !exceptions.includes(text))
      .map((text) => `${locations.get(text)}: Hunspell rejects "${text}"`),
    ...exceptions
      .filter((text) => !rejectedTexts.includes(text))
      .map((text) => `The spelling exception "${text}" is unused`),
  ];
}
