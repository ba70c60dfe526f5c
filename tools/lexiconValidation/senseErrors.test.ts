import { describe, expect, it } from 'vitest';
import { readSenseFiles } from '../lexicon/test/readSenseFiles';
import { findDuplicateSenses, findMalformedCells, findSourceOnlyTranslations } from './senseErrors';

const HEADER = 'en\tpos\tuk\n';

describe('findDuplicateSenses', () => {
  it('reports a part of speech of a headword in a second file', () => {
    const senses = readSenseFiles({ 'a.tsv': `${HEADER}cat\tn\tкіт`, 'b.tsv': `${HEADER}cat\tn\tкішка` });
    expect(findDuplicateSenses(senses)).toEqual(['b.tsv:2: "cat" duplicates a.tsv:2']);
  });

  it('reports a repeated sense in one file', () => {
    const senses = readSenseFiles({ 'a.tsv': `${HEADER}bank\tn\tбанк\nbank\tn\tбанк|каса` });
    expect(findDuplicateSenses(senses)).toEqual(['a.tsv:3: "bank" duplicates a.tsv:2']);
  });

  it('accepts a further sense in one file', () => {
    const senses = readSenseFiles({ 'a.tsv': `${HEADER}bank\tn\tбанк\nbank\tn\tберег` });
    expect(findDuplicateSenses(senses)).toEqual([]);
  });
});

it.each(['кіт|кіт', 'кіт|', 'кіт| кішка', 'а|б|в|г'])('reports the malformed cell "%s"', (cell) => {
  expect(findMalformedCells(readSenseFiles({ 'a.tsv': `${HEADER}cat\tn\t${cell}` }))).toEqual([
    `a.tsv:2: expected 1 to 3 distinct, trimmed translations, received "${cell}"`,
  ]);
});

it('reports a dialect headword that another row gives as a translation', () => {
  const senses = readSenseFiles({
    'a.tsv': `${HEADER}reply\tv\tодказати`,
    'uk-dialect.tsv': 'uk\tpos\ten\nодказати\tv\treply',
  });
  expect(findSourceOnlyTranslations(senses)).toEqual([
    'a.tsv:2: the translation "одказати" is listed as dialect or offensive',
  ]);
});
