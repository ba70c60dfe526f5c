import { describe, expect, it } from 'vitest';
import { readOwnSenses } from '../lexicon/build/ownEntries';
import { createOwnDirectory } from '../lexicon/test/createOwnDirectory';
import { findScriptErrors, findSpellingErrors, listOwnWords } from './ownWords';
import { findDuplicateSenses, findMalformedCells, findSourceOnlyTranslations } from './senseErrors';
import { createSpellChecker } from './spellChecker';

const HEADER = 'en\tpos\tuk\n';

function readFiles(files: Record<string, string>) {
  return readOwnSenses(createOwnDirectory('entries', files));
}

describe('findDuplicateSenses', () => {
  it('reports a part of speech of a headword in a second file', () => {
    const senses = readFiles({ 'a.tsv': `${HEADER}cat\tn\tкіт`, 'b.tsv': `${HEADER}cat\tn\tкішка` });
    expect(findDuplicateSenses(senses)).toEqual(['b.tsv:2: "cat" duplicates a.tsv:2']);
  });

  it('reports a repeated sense in one file, but not a further sense', () => {
    const senses = readFiles({ 'a.tsv': `${HEADER}bank\tn\tбанк\nbank\tn\tберег\nbank\tn\tбанк|каса` });
    expect(findDuplicateSenses(senses)).toEqual(['a.tsv:4: "bank" duplicates a.tsv:2']);
  });
});

it.each(['кіт|кіт', 'кіт|', 'кіт| кішка', 'а|б|в|г'])('reports the malformed cell "%s"', (cell) => {
  expect(findMalformedCells(readFiles({ 'a.tsv': `${HEADER}cat\tn\t${cell}` }))).toEqual([
    `a.tsv:2: expected 1 to 3 distinct, trimmed translations, received "${cell}"`,
  ]);
});

it('reports a dialect headword that another row gives as a translation', () => {
  const senses = readFiles({
    'a.tsv': `${HEADER}reply\tv\tодказати`,
    'uk-dialect.tsv': 'uk\tpos\ten\nодказати\tv\treply',
  });
  expect(findSourceOnlyTranslations(senses)).toEqual([
    'a.tsv:2: the translation "одказати" is listed as dialect or offensive',
  ]);
});

it.each([
  ['a Latin i', 'кiт'],
  ['a Russian letter', 'сыр'],
  ['a typographic apostrophe', 'сім’я'],
])('reports %s in a Ukrainian word', (_description, text) => {
  const words = listOwnWords('uk', readFiles({ 'a.tsv': `${HEADER}cat\tn\t${text}` }), []);
  expect(findScriptErrors('uk', words)).toEqual([`a.tsv:2: "${text}" has a character outside the uk script`]);
});

describe('findSpellingErrors', () => {
  async function findErrors(fileName: string, headword: string, exceptions: string[] = []) {
    const words = listOwnWords('en', readFiles({ [fileName]: `${HEADER}${headword}\tn\tдім` }), []);
    return findSpellingErrors(words, await createSpellChecker('en'), exceptions);
  }

  it('reports a misspelled word with its file and line', async () => {
    expect(await findErrors('a.tsv', 'hoose')).toEqual(['a.tsv:2: Hunspell rejects "hoose"']);
  });

  it('accepts a listed exception', async () => {
    expect(await findErrors('a.tsv', 'hoose', ['hoose'])).toEqual([]);
  });

  it('accepts a dialect headword', async () => {
    expect(await findErrors('en-dialect.tsv', 'hoose')).toEqual([]);
  });

  it('reports an unused exception', async () => {
    expect(await findErrors('a.tsv', 'house', ['hoose'])).toEqual([
      'The spelling exception "hoose" is unused',
    ]);
  });
});
