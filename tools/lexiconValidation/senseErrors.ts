import { getOrCreate } from '../lexicon/collections';
import { toEdgePartOfSpeech } from '../lexicon/graph/addOwnSenses';
import type { OwnSense } from '../lexicon/own/ownEntries';

const MAX_CELL_TRANSLATION_COUNT = 3;

function getFileName({ location }: OwnSense): string {
  return location.slice(0, location.indexOf(':'));
}

function joinFirstTranslations({ cells }: OwnSense): string {
  return cells.map(({ translations }) => translations[0]).join();
}

/** A headword's rows of one part of speech belong in one file, and must differ in a first translation. */
export function findDuplicateSenses(senses: OwnSense[]): string[] {
  const sensesByLexeme = new Map<string, OwnSense[]>();
  return senses.flatMap((sense) => {
    const { language, headword, partOfSpeech, location } = sense;
    const lexemeId = [language, headword, toEdgePartOfSpeech(partOfSpeech)].join();
    const earlierSenses = getOrCreate(sensesByLexeme, lexemeId, () => []);
    const original = earlierSenses.find(
      (other) =>
        getFileName(other) !== getFileName(sense) ||
        joinFirstTranslations(other) === joinFirstTranslations(sense),
    );
    earlierSenses.push(sense);
    return original ? `${location}: "${headword}" duplicates ${original.location}` : [];
  });
}

export function findMalformedCells(senses: OwnSense[]): string[] {
  return senses.flatMap(({ location, cells }) =>
    cells
      .filter(
        ({ translations }) =>
          translations.length > MAX_CELL_TRANSLATION_COUNT ||
          new Set(translations).size < translations.length ||
          translations.some((text) => text === '' || text !== text.trim()),
      )
      .map(
        ({ translations }) =>
          `${location}: expected 1 to ${MAX_CELL_TRANSLATION_COUNT} distinct, trimmed translations, received "${translations.join('|')}"`,
      ),
  );
}

/** Reports the translations that are headwords of a dialect or offensive file. */
export function findSourceOnlyTranslations(senses: OwnSense[]): string[] {
  const sourceOnlyIds = new Set(
    senses
      .filter((sense) => sense.isSourceOnly)
      .map(({ language, headword }) => `${language}|${headword.toLowerCase()}`),
  );
  return senses.flatMap(({ location, cells }) =>
    cells.flatMap(({ language, translations }) =>
      translations
        .filter((text) => sourceOnlyIds.has(`${language}|${text.toLowerCase()}`))
        .map((text) => `${location}: the translation "${text}" is listed as dialect or offensive`),
    ),
  );
}
