import { expect, it } from 'vitest';
import { createOwnDirectory } from '../test/createOwnDirectory';
import { readOwnForms } from './ownForms';

function readCzechRow(row: string, fileName = 'cs-irregular.tsv') {
  const directory = createOwnDirectory('forms', { [fileName]: `lemma\tpos\tprefixes\tforms\n${row}\n` });
  return readOwnForms(directory, 'cs').map(({ lemma, forms }) => [lemma, ...forms].join(' '));
}

it('repeats a paradigm for each prefix', () => {
  expect(readCzechRow('nést\tv\tod při\tnesu nesl')).toEqual([
    'nést nesu nesl',
    'odnést odnesu odnesl',
    'přinést přinesu přinesl',
  ]);
});

it('omits the unprefixed paradigm of a bound lemma', () => {
  expect(readCzechRow('-čít\tv\tza\tčnu čal')).toEqual(['začít začnu začal']);
});

it('rejects a file name with an unknown kind', () => {
  expect(() => readCzechRow('jít\tv\t\tjdu', 'cs-verbs.tsv')).toThrow(
    'cs-verbs.tsv: the name must be cs-<kind>.tsv',
  );
});
