import { describe, expect, it } from 'vitest';
import { createSpellChecker } from '../lexicon/hunspell/spellChecker';
import { readSenseFiles } from '../lexicon/test/readSenseFiles';
import { findScriptErrors, findSpellingErrors, listOwnWords } from './ownWords';

const HEADER = 'en\tpos\tuk\n';

it.each([
  ['a Latin i', 'кiт'],
  ['a Russian letter', 'сыр'],
  ['a typographic apostrophe', 'сім’я'],
])('reports %s in a Ukrainian word', (_description, text) => {
  const words = listOwnWords('uk', readSenseFiles({ 'a.tsv': `${HEADER}cat\tn\t${text}` }), []);
  expect(findScriptErrors('uk', words)).toEqual([`a.tsv:2: "${text}" has a character outside the uk script`]);
});

describe('findSpellingErrors', () => {
  async function findErrors(fileName: string, headword: string, exceptions: string[] = []) {
    const words = listOwnWords('en', readSenseFiles({ [fileName]: `${HEADER}${headword}\tn\tдім` }), []);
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
